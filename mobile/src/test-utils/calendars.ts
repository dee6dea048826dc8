import type { Schemas } from "../api/types";
import type { CalendarDay, EntryDetail, MonthCalendar } from "../domain/calendars";
import { parseBangkokTime } from "../domain/dates";
import { pressButton, pressControl } from "./controls";
import type { FakeAdapters } from "./fakes";
import { buildHire, createHireAdapters } from "./hires";
import { renderApp } from "./renderApp";
import { buildHelper } from "./users";

/** Monday to Friday are working days. */
function buildDays(month: string): CalendarDay[] {
  const start = parseBangkokTime(month);
  return Array.from({ length: start.daysInMonth }, (_, index) => {
    const day = start.plus({ days: index });
    const type = day.weekday > 5 ? "rest_day" : "working_day";
    return { date: day.toISODate(), type, holidayDate: null, holidayKey: null };
  });
}

/** January 2027, as the helper receives it. */
export function buildCalendar(overrides: Partial<MonthCalendar> = {}): MonthCalendar {
  const { month = "2027-01-01" } = overrides;
  return {
    month,
    firstDate: "2027-01-01",
    lastDate: null,
    weekdays: [1, 2, 3, 4, 5],
    startTime: "08:00",
    endTime: "17:00",
    days: buildDays(month),
    entries: [],
    requests: [],
    balances: [
      { kind: "annual_leave", allowanceDays: 0, remainingDays: 0 },
      { kind: "sick_leave", allowanceDays: 30, remainingDays: 29.5 },
      { kind: "personal_leave", allowanceDays: 3, remainingDays: 3 },
    ],
    leaveYearLastDate: "2027-12-31",
    recordableKinds: ["sick_leave", "personal_leave", "extra_hours", "expense", "advance"],
    kindsNeedingAgreement: ["personal_leave", "extra_hours", "expense", "advance"],
    ...overrides,
  };
}

export function buildLeaveCost(
  overrides: Partial<Schemas["LeaveCostResponse"]> = {},
): Schemas["LeaveCostResponse"] {
  return {
    type: "leave",
    allowanceDays: 2,
    excessDays: 0,
    remainingDays: 1,
    deductionThb: 0,
    holidayCount: 0,
    restDayCount: 0,
    ...overrides,
  };
}

/** The family's request for personal leave on 14 and 15 January, as the helper receives it. */
export function buildEntry(overrides: Partial<EntryDetail> = {}): EntryDetail {
  return {
    id: "entry-1",
    hireId: "hire-1",
    authorId: "family-1",
    kind: "personal_leave",
    status: "pending",
    firstDate: "2027-01-14",
    lastDate: "2027-01-15",
    isHalfDay: false,
    isExcessPaid: false,
    minuteCount: null,
    amountThb: null,
    expenseCategory: null,
    instalmentCount: null,
    cancellationRequesterId: null,
    version: 1,
    cost: buildLeaveCost(),
    actions: ["decline", "accept"],
    ...overrides,
  };
}

export function serveCalendar({ server }: FakeAdapters, calendar: MonthCalendar | null) {
  server.setHandler("GET /hires/hire-1/calendar", ({ params }) => ({
    calendar: params?.month ? buildCalendar({ month: String(params.month) }) : calendar,
  }));
}

export function createCalendarAdapters(
  calendar: MonthCalendar | null = buildCalendar(),
  hire = buildHire(),
) {
  const adapters = createHireAdapters([], hire);
  serveCalendar(adapters, calendar);
  return adapters;
}

export async function openCalendar(adapters: FakeAdapters, me = buildHelper()) {
  const app = await renderApp(adapters, me);
  await pressControl("tab", "Tasks");
  await pressButton("Calendar");
  return app;
}
