import type { Schemas } from "../api/types";
import { parseBangkokTime } from "./dates";

export type MonthCalendar = Schemas["MonthCalendar"];
export type CalendarDay = Schemas["CalendarDay"];
export type HireEntry = Schemas["HireEntryResponse"];
export type EntryDetail = Schemas["HireEntryDetail"];
export type EntryKind = HireEntry["kind"];
export type EntryAction = EntryDetail["actions"][number];
export type EntryCost = NonNullable<EntryDetail["cost"]>;

/** Both ends are included. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

const DAYS_PER_WEEK = 7;
export const MINUTES_PER_HOUR = 60;

export function isLeaveKind(kind: EntryKind): boolean {
  return kind.endsWith("_leave");
}

/** Whether the kind takes dates off, and so has a date range. The others add to or take from pay. */
export function isTimeOffKind(kind: EntryKind): boolean {
  return isLeaveKind(kind) || kind === "family_away";
}

export function includesDate({ firstDate, lastDate }: DateRange, date: string): boolean {
  return firstDate <= date && date <= lastDate;
}

/** Returns the first date of the month that is `monthCount` months after that of `date`. */
export function addMonths(date: string, monthCount: number): string {
  return parseBangkokTime(date).startOf("month").plus({ months: monthCount }).toISODate();
}

/** Arranges a month's days in weeks from Monday, with null for the dates of other months. */
export function groupIntoWeeks<Day extends { date: string }>(days: Day[]): (Day | null)[][] {
  const offset = days[0] ? parseBangkokTime(days[0].date).weekday - 1 : 0;
  return Array.from({ length: Math.ceil((offset + days.length) / DAYS_PER_WEEK) }, (_, week) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_cell, index) => days[week * DAYS_PER_WEEK + index - offset] ?? null,
    ),
  );
}

/** A tap after a single date makes a range up to it. Any other tap starts again. */
export function selectDate(range: DateRange | null, date: string): DateRange {
  const isExtension = range && range.firstDate === range.lastDate && date > range.firstDate;
  return { firstDate: isExtension ? range.firstDate : date, lastDate: date };
}

/** Lists the accepted entries and the requests that cover `date`, each once. */
export function listEntriesOn({ entries, requests }: MonthCalendar, date: string): EntryDetail[] {
  return [...entries, ...requests.filter(({ status }) => status === "pending")].filter((entry) =>
    includesDate(entry, date),
  );
}

export function countRequestsToAnswer({ requests }: MonthCalendar): number {
  return requests.filter(isAwaitingAnswer).length;
}

/** Whether the user must accept or decline the entry or its cancellation. */
export function isAwaitingAnswer({ actions }: EntryDetail): boolean {
  return actions.includes("accept");
}

/** Whether `date` is a working day with no leave that is accepted or requested. */
export function canReportSickDay(calendar: MonthCalendar, date: string): boolean {
  return (
    calendar.days.some((day) => day.date === date && day.type === "working_day") &&
    !listEntriesOn(calendar, date).some(({ kind }) => isLeaveKind(kind))
  );
}

/** Returns the ids of the last message of each entry. */
export function collectLatestEntryRowIds(messages: Schemas["MessagePage"]["items"]): Set<string> {
  const rows = messages.filter((message) => message.kind === "hire_entry");
  return new Set(new Map(rows.map(({ id, hireEntry }) => [hireEntry.id, id])).values());
}
