import type { TFunction } from "i18next";

import type { UserSummary } from "../../api/types";
import {
  calculateMinimumSalary,
  calculateWages,
  type DraftTerms,
  LABOUR_LAW,
  type LabourWarning,
  type WorkTerms,
} from "../../domain/labourLaw";
import { formatBaht } from "../../domain/numbers";
import { isCounterOffer, type Offer, type OfferTerms } from "../../domain/offers";
import { formatShortDate } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";

/** Joins short terms so that a line breaks only between them. */
export function joinTerms(labels: string[]): string {
  return labels.map((label) => label.replaceAll(" ", "\u00a0")).join("\u00a0· ");
}

export function getOfferTitle(t: TFunction, offer: Offer, otherUser: UserSummary): string {
  const isCounter = isCounterOffer(offer);
  if (offer.fromId !== otherUser.id) {
    return t(isCounter ? "offers.card.ownCounter" : "offers.card.ownOffer");
  }
  const name = getUserName(t, otherUser);
  return t(isCounter ? "offers.card.otherCounter" : "offers.card.otherOffer", { name });
}

/** Formats the days, hours, accommodation and start date, in that order. */
export function formatScheduleTerms(
  t: TFunction,
  terms: OfferTerms,
): [string, string, string, string] {
  return [
    t("offers.terms.days", { count: terms.daysPerWeek }),
    t("offers.terms.hours", { count: terms.hoursPerDay }),
    t(terms.liveIn ? "liveIn.yes" : "liveIn.no"),
    t("offers.terms.from", { date: formatShortDate(t, terms.startDate) }),
  ];
}

export function formatWageEquivalents(t: TFunction, terms: WorkTerms): string {
  const { dailyThb, hourlyThb } = calculateWages(terms);
  return t("offers.terms.equivalents", {
    daily: formatBaht(dailyThb),
    hourly: formatBaht(hourlyThb),
  });
}

export function formatLabourWarning(
  t: TFunction,
  code: LabourWarning["code"],
  terms: DraftTerms,
): string {
  return t(`offers.law.${code}`, {
    ...LABOUR_LAW,
    minimumWage: formatBaht(LABOUR_LAW.minimumDailyWageThb),
    minimumSalary: formatBaht(calculateMinimumSalary(terms.daysPerWeek)),
    weeklyHours: terms.daysPerWeek * terms.hoursPerDay,
  });
}
