import { buildCompletion, buildTask, buildTaskCalendar } from "../../test-utils/hires";
import {
  isOverdue,
  listMissedOccurrences,
  listTodayOccurrences,
  listUpcomingOccurrences,
  type Occurrence,
  type Task,
} from "../taskOccurrences";

const MONDAY = "2027-01-11";
const SUNDAY = "2027-01-10";
const WEEKENDS = buildTaskCalendar({
  "2027-01-09": "rest_day",
  "2027-01-10": "rest_day",
  "2027-01-16": "rest_day",
  "2027-01-17": "rest_day",
});
const WORKDAY_TASK = buildTask({ recurrence: "workdays" });

const listDays = (occurrences: Occurrence[]) =>
  occurrences.map(({ date }) => Number(date.slice(8)));
const listMissedDays = (task: Task) => listDays(listMissedOccurrences([task], MONDAY, WEEKENDS));

test("a workdays task is not listed on a rest day", () => {
  expect(listTodayOccurrences([WORKDAY_TASK], SUNDAY, WEEKENDS)).toEqual([]);
});

test("a workdays task is listed on the rest day on which it is added", () => {
  const task = { ...WORKDAY_TASK, createdAt: "2027-01-09T17:30:00Z" };

  expect(listTodayOccurrences([task], SUNDAY, WEEKENDS)).toMatchObject([{ isDayOff: true }]);
});

test("a workdays task is listed before the start date", () => {
  const calendar = buildTaskCalendar({ [MONDAY]: "before_start" });

  expect(listTodayOccurrences([WORKDAY_TASK], MONDAY, calendar)).toHaveLength(1);
});

test("a daily task stays listed on a rest day without turning overdue", () => {
  const occurrences = listTodayOccurrences([buildTask()], SUNDAY, WEEKENDS);

  expect(occurrences.map((item) => isOverdue(item, "2027-01-10T22:00:00+07:00"))).toEqual([false]);
});

test("Upcoming has a workdays task on working days only", () => {
  expect(listDays(listUpcomingOccurrences([WORKDAY_TASK], MONDAY, WEEKENDS))).toEqual([
    12, 13, 14, 15, 18,
  ]);
});

test("Upcoming reaches the next working day after a long absence", () => {
  const calendar = { ...WEEKENDS, nextWorkingDate: "2027-01-25" };

  expect(listUpcomingOccurrences([WORKDAY_TASK], MONDAY, calendar).at(-1)?.date).toBe("2027-01-25");
});

describe("missed occurrences", () => {
  test("are those of the last seven days' working days", () => {
    expect(listMissedDays(buildTask())).toEqual([8, 7, 6, 5, 4]);
  });

  test("omit a day that was ticked", () => {
    expect(
      listMissedDays(buildTask({ completions: [buildCompletion({ date: "2027-01-07" })] })),
    ).toEqual([8, 6, 5, 4]);
  });

  test.each(["createdAt", "rescheduledAt"])("omit what was due before %s", (field) => {
    expect(listMissedDays(buildTask({ [field]: "2027-01-07T18:00:00+07:00" }))).toEqual([8]);
  });
});
