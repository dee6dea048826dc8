/** The form of a hire entry. The server checks the dates and computes the cost. */
import type { Schemas } from "../api/types";
import { type DateRange, type EntryKind, isLeaveKind, isTimeOffKind } from "./calendars";
import { createIntegerField, MAX_SALARY_THB } from "./fields";

export type ExpenseCategory = NonNullable<Schemas["HireEntryValues"]["expenseCategory"]>;

// The same limits as the server's schemas/hire_entries.py.
export const MINUTE_STEP = 30;
export const MAX_MINUTE_COUNT = 24 * 60;
export const MAX_INSTALMENT_COUNT = 12;

export const amountField = createIntegerField(1, MAX_SALARY_THB, "validation.amount");

export interface EntryDraft {
  dates: DateRange | null;
  isHalfDay: boolean;
  minuteCount: number;
  amountText: string;
  expenseCategory: ExpenseCategory;
  instalmentCount: number;
}

export function buildEntryDraft(date: string | undefined): EntryDraft {
  return {
    dates: date ? { firstDate: date, lastDate: date } : null,
    isHalfDay: false,
    minuteCount: 60,
    amountText: "",
    expenseCategory: "transport",
    instalmentCount: 1,
  };
}

export function allowsHalfDay(kind: EntryKind, dates: DateRange | null): boolean {
  return isLeaveKind(kind) && dates !== null && dates.firstDate === dates.lastDate;
}

/** Returns the fields that apply to `kind`, or null while one is missing or invalid. */
export function parseEntryDraft(
  kind: EntryKind,
  draft: EntryDraft,
): Schemas["HireEntryValues"] | null {
  const { dates, minuteCount, expenseCategory, instalmentCount } = draft;
  if (dates === null) return null;
  const values = { kind, ...dates, isHalfDay: draft.isHalfDay && allowsHalfDay(kind, dates) };
  if (isTimeOffKind(kind)) return values;
  if (kind === "extra_hours") return { ...values, minuteCount };

  const amountThb = amountField.safeParse(draft.amountText).data;
  if (amountThb === undefined) return null;
  if (kind === "expense") return { ...values, amountThb, expenseCategory };
  return kind === "advance" ? { ...values, amountThb, instalmentCount } : { ...values, amountThb };
}
