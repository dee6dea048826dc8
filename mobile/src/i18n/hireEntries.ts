/** The wording of hire entries, which the calendar, the chat and notifications share. */
import type { TFunction } from "i18next";

import type { Schemas } from "../api/types";
import { type DateRange, type HireEntry, MINUTES_PER_HOUR } from "../domain/calendars";
import { formatBaht } from "../domain/numbers";
import { formatShortDate, formatWeekdayDate } from "./dates";

/** Monday 12 Apr, or 12 Apr – 16 Apr. */
export function formatEntryDates(t: TFunction, { firstDate, lastDate }: DateRange): string {
  return firstDate === lastDate
    ? formatWeekdayDate(t, firstDate)
    : `${formatShortDate(t, firstDate)} – ${formatShortDate(t, lastDate)}`;
}

export function formatHours(t: TFunction, minuteCount: number): string {
  return t("entry.hours", { count: minuteCount / MINUTES_PER_HOUR });
}

/** Returns the amount, the hours or "Half day". An entry of whole days has none. */
export function formatEntryQuantity(t: TFunction, entry: HireEntry): string | undefined {
  if (entry.amountThb !== null) return formatBaht(entry.amountThb);
  if (entry.minuteCount !== null) return formatHours(t, entry.minuteCount);
  return entry.isHalfDay ? t("entry.halfDay") : undefined;
}

export function formatEntryTitle(t: TFunction, { kind, expenseCategory }: HireEntry): string {
  const title = t(`entry.kind.${kind}`);
  return expenseCategory ? `${title} · ${t(`entry.expense.${expenseCategory}`)}` : title;
}

/** Advance · ฿4,000 · Monday 12 Apr */
export function formatEntrySummary(t: TFunction, entry: HireEntry): string {
  return [t(`entry.kind.${entry.kind}`), formatEntryQuantity(t, entry), formatEntryDates(t, entry)]
    .filter(Boolean)
    .join(" · ");
}

/** Words the `data` of a "hire_entry" notification. */
export function formatEntryNotification(t: TFunction, data: Record<string, string>): string {
  const { entryKind, event, firstDate, lastDate } = data;
  return t("notifications.bodies.hire_entry", {
    event: t(`entry.events.${event}`, { defaultValue: "" }),
    kind: t(`entry.kind.${entryKind}`, { defaultValue: "" }),
    dates: firstDate && lastDate ? formatEntryDates(t, { firstDate, lastDate }) : "",
  });
}

export function formatHolidayName(t: TFunction, key: Schemas["HolidayOption"]["key"]): string {
  return t(`holidays.names.${key ?? "custom"}`);
}
