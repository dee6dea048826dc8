import type { TFunction } from "i18next";

import type { Schemas, UserSummary } from "../../api/types";
import type { IconName } from "../../components/Icon";
import { formatBaht } from "../../domain/numbers";
import {
  isCounterOffer,
  type Offer,
  type OfferTerms,
  type TermsAssessment,
} from "../../domain/offers";
import { formatDate, formatShortDate, formatTime, formatWeekday } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";

const MIN_WEEKDAY_RANGE_LENGTH = 3;

/** Joins short terms so that a line breaks only between them. */
export function joinTerms(labels: string[]): string {
  return labels.map((label) => label.replaceAll(" ", "\u00a0")).join("\u00a0· ");
}

export function getOfferTitle(t: TFunction, offer: Offer, otherUser: UserSummary): string {
  const isCounter = isCounterOffer(offer);
  if (offer.isTermsChange && !isCounter) {
    return offer.fromId === otherUser.id
      ? t("offers.newTerms.fromOther", { name: getUserName(t, otherUser) })
      : t("offers.newTerms.fromSelf");
  }
  if (offer.fromId !== otherUser.id) {
    return t(isCounter ? "offers.card.ownCounter" : "offers.card.ownOffer");
  }
  const name = getUserName(t, otherUser);
  return t(isCounter ? "offers.card.otherCounter" : "offers.card.otherOffer", { name });
}

type WorkSchedule = Omit<OfferTerms, "startDate">;

/** "Mon–Fri" or "Mon, Wed", from ISO weekdays in ascending order. */
export function formatWeekdays(t: TFunction, weekdays: number[]): string {
  const names = weekdays.map((weekday) => formatWeekday(t, weekday, "short"));
  const isUnbroken = Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
  return isUnbroken && weekdays.length >= MIN_WEEKDAY_RANGE_LENGTH
    ? t("offers.terms.weekdayRange", { first: names[0], last: names.at(-1) })
    : names.join(", ");
}

/** "8:00–17:00", or undefined for terms from release 1.0.0. */
export function formatWorkHours({
  startTime,
  endTime,
}: Pick<WorkSchedule, "startTime" | "endTime">): string | undefined {
  return startTime && endTime ? `${formatTime(startTime)}–${formatTime(endTime)}` : undefined;
}

export function formatWorkDays(t: TFunction, { weekdays, daysPerWeek }: WorkSchedule): string {
  return weekdays ? formatWeekdays(t, weekdays) : t("offers.terms.days", { count: daysPerWeek });
}

/** Words each term but the salary, always at the same index. A term that is not set is undefined. */
export function formatScheduleTerms(t: TFunction, terms: OfferTerms): (string | undefined)[] {
  const { extraHourRateThb: rateThb } = terms;
  return [
    formatWorkDays(t, terms),
    formatWorkHours(terms),
    t("offers.terms.hours", { count: terms.hoursPerDay }),
    rateThb === null ? undefined : t("offers.terms.extraHourShort", { rate: formatBaht(rateThb) }),
    t(terms.liveIn ? "liveIn.yes" : "liveIn.no"),
    t("offers.terms.from", { date: formatShortDate(t, terms.startDate) }),
  ];
}

/** The terms besides the salary, for the table on screen and in the agreement. */
export function listTermRows(t: TFunction, terms: OfferTerms & { isTermsChange?: boolean }) {
  const { weekdays, extraHourRateThb: rateThb } = terms;
  const rows: { icon: IconName; label: string; value: string | undefined }[] = [
    {
      icon: "calendar-outline",
      label: t(weekdays ? "offers.terms.weekdays" : "offers.terms.daysPerWeek"),
      value: weekdays ? formatWeekdays(t, weekdays) : String(terms.daysPerWeek),
    },
    { icon: "time-outline", label: t("offers.terms.workHours"), value: formatWorkHours(terms) },
    {
      icon: "hourglass-outline",
      label: t("offers.terms.hoursPerDay"),
      value: String(terms.hoursPerDay),
    },
    {
      icon: "add-circle-outline",
      label: t("offers.terms.extraHourRate"),
      value: rateThb === null ? undefined : formatBaht(rateThb),
    },
    {
      icon: "home-outline",
      label: t("offers.terms.living"),
      value: t(terms.liveIn ? "liveIn.yes" : "liveIn.no"),
    },
    {
      icon: "flag-outline",
      label: t(terms.isTermsChange ? "offers.terms.effectiveDate" : "offers.terms.startDate"),
      value: formatDate(t, terms.startDate),
    },
  ];
  return rows.flatMap(({ value, ...row }) => (value === undefined ? [] : [{ ...row, value }]));
}

export function formatWageEquivalents(t: TFunction, assessment: TermsAssessment): string {
  return t("offers.terms.equivalents", {
    daily: formatBaht(assessment.dailyRateThb),
    hourly: formatBaht(assessment.hourlyRateThb),
  });
}

export function formatLabourWarning(
  t: TFunction,
  { code, limit }: Schemas["LabourWarning"],
  { minimumSalaryThb, weeklyHours }: TermsAssessment,
): string {
  return t(`offers.law.${code}`, {
    minimumWage: formatBaht(limit),
    maxHoursPerDay: limit,
    maxHoursPerWeek: limit,
    minimumSalary: formatBaht(minimumSalaryThb),
    weeklyHours,
  });
}
