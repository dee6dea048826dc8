import type { TFunction } from "i18next";

import type { Agreement } from "../../api/agreements";
import { formatHirePeriod } from "../common/hireLabels";

export function getParties({ family, helper }: Agreement, userId: string) {
  return userId === family.user.id
    ? { ownParty: family, otherParty: helper }
    : { ownParty: helper, otherParty: family };
}

export function formatAgreementPeriod(t: TFunction, { terms, endedAt }: Agreement): string {
  return formatHirePeriod(t, { startedAt: terms.acceptedAt, endedAt });
}
