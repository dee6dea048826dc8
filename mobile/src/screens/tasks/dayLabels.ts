import type { TFunction } from "i18next";

import type { Hire } from "../../domain/hires";
import {
  type DayOffReason,
  findDayOffReason,
  type TaskCalendar,
} from "../../domain/taskOccurrences";
import { formatRelativeDay, formatShortDate } from "../../i18n/dates";
import { formatHirePeriod } from "../common/hireLabels";
import { formatWorkDays, formatWorkHours, joinTerms } from "../offers/offerLabels";

export function formatDayOffReason(t: TFunction, hire: Hire, reason: DayOffReason): string {
  return t(`tasks.daysOff.${reason}`, { date: formatShortDate(t, hire.offer.startDate) });
}

/** Today's hours on a working day, and otherwise the weekly schedule. */
export function formatHireSubtitle(t: TFunction, hire: Hire, isWorkingDay: boolean): string {
  if (hire.status === "ended") return formatHirePeriod(t, hire);
  const { terms } = hire;
  const hours = formatWorkHours(terms);
  if (hours !== undefined && isWorkingDay) return t("tasks.workingToday", { hours });
  return joinTerms([
    formatWorkDays(t, terms),
    hours ?? t("offers.terms.hours", { count: terms.hoursPerDay }),
  ]);
}

export function formatDayHeading(
  t: TFunction,
  hire: Hire,
  date: string,
  calendar?: TaskCalendar,
): string {
  const reason = calendar && findDayOffReason(calendar, date);
  const day = formatRelativeDay(t, date);
  return reason ? `${day} · ${formatDayOffReason(t, hire, reason)}` : day;
}
