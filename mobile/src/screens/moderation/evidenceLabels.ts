import type { TFunction } from "i18next";

import type { Schemas } from "../../api/types";
import { formatBaht } from "../../domain/numbers";
import { formatDateTime } from "../../i18n/dates";
import { formatScheduleTerms, joinTerms } from "../offers/offerLabels";

/** The lines that state a copied offer's terms or interview's times. An older copy has none. */
export function listEvidenceFacts(
  t: TFunction,
  { offer, interview }: Schemas["EvidenceMessage"],
): string[] {
  if (offer) {
    return [
      `${formatBaht(offer.salaryThb)} ${t("offers.terms.perMonth")}`,
      joinTerms(formatScheduleTerms(t, offer).filter((term) => term !== undefined)),
    ];
  }
  if (!interview) return [];
  const { mode, scheduledAt, proposedTimes, trialHours, trialPayThb } = interview;
  const terms = [t(`interviews.titles.${mode}`)];
  if (trialHours !== null) terms.push(t("offers.terms.hours", { count: trialHours }));
  if (trialPayThb !== null) terms.push(formatBaht(trialPayThb));
  const times = scheduledAt
    ? [`${formatDateTime(t, scheduledAt)} · ${t("interviews.confirmed")}`]
    : proposedTimes.map((time) => formatDateTime(t, time));
  return [joinTerms(terms), ...times];
}
