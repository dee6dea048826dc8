import fc from "fast-check";

import { buildCompletion, buildTask } from "../../test-utils/hires";
import { addDays } from "../dates";
import {
  applyPendingTicks,
  createTick,
  getDueTimestamp,
  isDone,
  isOverdue,
  listDoneOccurrences,
  listTodayOccurrences,
  listUpcomingOccurrences,
  type Task,
} from "../taskOccurrences";

const MONDAY = "2027-01-11";

const getTodayOccurrence = (task: Task, today = MONDAY) => listTodayOccurrences([task], today)[0]!;
const buildOneTimeTask = (dueDate: string, overrides = {}) =>
  buildTask({ recurrence: "once", dueDate, ...overrides });

function tapTask(task: Task, today: string) {
  const tick = createTick(getTodayOccurrence(task, today), `${today}T12:00:00+07:00`);
  return applyPendingTicks([task], [tick], "helper-1")[0]!;
}

describe("properties", () => {
  const checkProperty = <Inputs>(property: fc.IProperty<Inputs>) =>
    fc.assert(property, { seed: 20270111, numRuns: 200 });
  // Spans the leap day of 2028 and three year ends.
  const anyDate = fc.integer({ min: -400, max: 700 }).map((offset) => addDays(MONDAY, offset));
  const anyWeekday = fc.integer({ min: 1, max: 7 });
  const anyTask = fc
    .tuple(
      fc.record({ id: fc.uuid(), dueTime: fc.constantFrom("00:00", "09:30", "23:59") }),
      fc.oneof(
        fc.constant({}),
        anyWeekday.map((weekday) => ({ recurrence: "weekly" as const, weekday })),
        anyDate.map((dueDate) => ({ recurrence: "once" as const, dueDate })),
      ),
    )
    .map(([fields, schedule]) => buildTask({ ...fields, ...schedule }));
  const listOccurrences = (tasks: Task[], today: string) => [
    ...listTodayOccurrences(tasks, today),
    ...listUpcomingOccurrences(tasks, today),
  ];

  test("a daily task occurs on each of the eight days from today", () => {
    checkProperty(
      fc.property(anyDate, (today) => {
        const dayOffsets = listOccurrences([buildTask()], today).map(
          ({ date }) => (Date.parse(date) - Date.parse(today)) / 86_400_000,
        );
        expect(dayOffsets).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
      }),
    );
  });

  test("a weekly task is upcoming exactly once, on its weekday", () => {
    checkProperty(
      fc.property(anyDate, anyWeekday, (today, weekday) => {
        const task = buildTask({ recurrence: "weekly", weekday });
        const weekdays = listUpcomingOccurrences([task], today).map(
          ({ date }) => new Date(date).getUTCDay() || 7,
        );
        expect(weekdays).toEqual([weekday]);
      }),
    );
  });

  test("a weekly task is in Today on its weekday and on no other day", () => {
    checkProperty(
      fc.property(anyDate, anyWeekday, (today, weekday) => {
        const task = buildTask({ recurrence: "weekly", weekday });
        const isTaskWeekday = (new Date(today).getUTCDay() || 7) === weekday;
        expect(listTodayOccurrences([task], today)).toHaveLength(isTaskWeekday ? 1 : 0);
      }),
    );
  });

  test("an open one-time task is in Today from its due date on, and Upcoming before", () => {
    checkProperty(
      fc.property(anyDate, anyDate, (today, dueDate) => {
        const tasks = [buildOneTimeTask(dueDate)];
        expect(listTodayOccurrences(tasks, today)).toHaveLength(dueDate <= today ? 1 : 0);
        expect(listOccurrences(tasks, today)).toHaveLength(1);
      }),
    );
  });

  test("Today and Upcoming together are in the order of their due times", () => {
    checkProperty(
      fc.property(fc.array(anyTask), anyDate, (tasks, today) => {
        const timestamps = listOccurrences(tasks, today).map(getDueTimestamp);
        expect(timestamps).toEqual([...timestamps].sort((first, second) => first - second));
      }),
    );
  });

  test("an odd number of taps leaves today's occurrence done, and no later one", () => {
    checkProperty(
      fc.property(anyTask, anyDate, fc.integer({ min: 1, max: 5 }), (task, today, tapCount) => {
        fc.pre(listTodayOccurrences([task], today).length > 0);
        let tappedTask: Task = task;
        for (let index = 0; index < tapCount; index++) tappedTask = tapTask(tappedTask, today);

        expect(isDone(getTodayOccurrence(tappedTask, today))).toBe(tapCount % 2 === 1);
        expect(listDoneOccurrences([tappedTask], today)).toHaveLength(tapCount % 2);
        expect(listUpcomingOccurrences([tappedTask], today).filter(isDone)).toEqual([]);
      }),
    );
  });

  test("a tick carries the Bangkok date of its tap", () => {
    const anyTime = fc.date({
      min: new Date(2026, 0),
      max: new Date(2030, 0),
      noInvalidDate: true,
    });
    checkProperty(
      fc.property(anyTime, (time) => {
        const expectedDate = new Date(time.getTime() + 7 * 3_600_000).toISOString().slice(0, 10);
        const tick = createTick(getTodayOccurrence(buildTask()), time.toISOString());
        expect(tick.date).toBe(expectedDate);
      }),
    );
  });
});

test("a completed one-time task leaves Today on the next day", () => {
  const task = tapTask(buildOneTimeTask(MONDAY), MONDAY);

  expect(listTodayOccurrences([task], "2027-01-12")).toEqual([]);
});

test("an untick from a slow clock is dated after the tick that it undoes", () => {
  const task = buildTask({ completions: [buildCompletion({ changedAt: "2027-01-11T03:00:00Z" })] });

  const tick = createTick(getTodayOccurrence(task), "2027-01-11T02:55:00Z");

  expect(tick).toMatchObject({ isDone: false, tappedAt: "2027-01-11T03:00:00.001Z" });
});

test("an untick in Done names the date of the completion", () => {
  const task = buildTask({ completions: [buildCompletion({ date: "2027-01-09" })] });
  const [occurrence] = listDoneOccurrences([task], "2027-01-05");

  expect(createTick(occurrence!, "2027-01-11T05:00:00Z").date).toBe("2027-01-09");
});

test("Done lists the latest completion first and none before the range", () => {
  const completions = ["2027-01-04", "2027-01-10", MONDAY].map((date) => buildCompletion({ date }));
  const laterCompletion = buildCompletion({ changedAt: "2027-01-11T09:00:00Z" });
  const tasks = [
    buildTask({ completions }),
    buildTask({ id: "task-2", completions: [laterCompletion] }),
  ];

  const keys = listDoneOccurrences(tasks, "2027-01-05").map(
    ({ task, date }) => `${task.id} ${date}`,
  );

  expect(keys).toEqual(["task-2 2027-01-11", "task-1 2027-01-11", "task-1 2027-01-10"]);
});

test.each([
  ["before its due time", buildTask({ dueTime: "18:30" }), false],
  ["after its due time", buildTask(), true],
  ["done", buildTask({ completions: [buildCompletion()] }), false],
  ["added after its due time", buildTask({ createdAt: "2027-01-11T17:30:00+07:00" }), false],
  ["due on an earlier day", buildOneTimeTask("2027-01-10", { dueTime: "23:00" }), true],
])("whether a task that is %s is overdue at 18:00", (_state, task, isExpected) => {
  expect(isOverdue(getTodayOccurrence(task), "2027-01-11T18:00:00+07:00")).toBe(isExpected);
});
