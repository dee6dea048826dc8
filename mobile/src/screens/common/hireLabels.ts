import type { TFunction } from "i18next";

import type { Hire } from "../../domain/hires";
import { formatDate } from "../../i18n/dates";

export function formatHirePeriod(
  t: TFunction,
  { startedAt, endedAt }: Pick<Hire, "startedAt" | "endedAt">,
): string {
  return endedAt === null
    ? t("hires.agreedOn", { date: formatDate(t, startedAt) })
    : t("hires.endedOn", { date: formatDate(t, endedAt) });
}
