/** Formats dates in Bangkok time with the catalogues. Each `isoText` is a date or a timestamp. */
import type { TFunction } from "i18next";

import { getBangkokNow, parseBangkokTime } from "../domain/dates";

const WEEKDAY_KEYS = {
  long: "dates.weekdays",
  short: "dates.shortWeekdays",
  narrow: "dates.narrowWeekdays",
} as const;

/** `weekday` is the ISO number: 1 is Monday. */
export function formatWeekday(
  t: TFunction,
  weekday: number,
  length: keyof typeof WEEKDAY_KEYS = "long",
) {
  const names = t(WEEKDAY_KEYS[length], { returnObjects: true });
  return names[weekday - 1] ?? "";
}

function getDateParts(t: TFunction, isoText: string) {
  const { day, month, year, weekday } = parseBangkokTime(isoText);
  return {
    day,
    month: t("dates.months", { returnObjects: true })[month - 1],
    year,
    weekday: formatWeekday(t, weekday),
  };
}

/** 1 Feb 2027 */
export function formatDate(t: TFunction, isoText: string): string {
  return t("dates.dayMonthYear", getDateParts(t, isoText));
}

/** 1 Feb, with the year if it is not the current one. */
export function formatShortDate(t: TFunction, isoText: string): string {
  const parts = getDateParts(t, isoText);
  return t(parts.year === getBangkokNow().year ? "dates.dayMonth" : "dates.dayMonthYear", parts);
}

/** 1 Feb, where the context gives the year. */
export function formatDayMonth(t: TFunction, isoText: string): string {
  return t("dates.dayMonth", getDateParts(t, isoText));
}

/** February 2027 */
export function formatMonth(t: TFunction, isoText: string): string {
  const { month, year } = parseBangkokTime(isoText);
  const monthName = t("dates.longMonths", { returnObjects: true })[month - 1];
  return t("dates.monthYear", { month: monthName, year });
}

/** Monday 1 Feb */
export function formatWeekdayDate(t: TFunction, isoText: string): string {
  const { weekday } = getDateParts(t, isoText);
  return t("dates.weekdayDate", { weekday, date: formatShortDate(t, isoText) });
}

/** 9:05, from a timestamp or an HH:mm time. */
export function formatTime(isoText: string): string {
  return parseBangkokTime(isoText).toFormat("H:mm");
}

/** 1 Feb, 9:05 */
export function formatDateTime(t: TFunction, isoText: string): string {
  return t("dates.dateTime", { date: formatShortDate(t, isoText), time: formatTime(isoText) });
}

/** Today, Yesterday, Tomorrow, or the weekday and date. */
export function formatRelativeDay(t: TFunction, isoText: string): string {
  const today = getBangkokNow().startOf("day");
  const dayOffset = parseBangkokTime(isoText).startOf("day").diff(today, "days").days;
  if (dayOffset === 0) return t("dates.today");
  if (dayOffset === -1) return t("dates.yesterday");
  if (dayOffset === 1) return t("dates.tomorrow");
  return formatWeekdayDate(t, isoText);
}

/** just now, 5 min ago, 2 hours ago, 3 days ago. */
export function formatTimeAgo(t: TFunction, isoText: string): string {
  const elapsed = getBangkokNow().diff(parseBangkokTime(isoText), ["days", "hours", "minutes"]);
  if (elapsed.days >= 1) return t("dates.daysAgo", { count: elapsed.days });
  if (elapsed.hours >= 1) return t("dates.hoursAgo", { count: elapsed.hours });
  if (elapsed.minutes >= 1) return t("dates.minutesAgo", { count: Math.floor(elapsed.minutes) });
  return t("dates.justNow");
}
