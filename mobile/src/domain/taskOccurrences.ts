/** Which tasks fall on which Bangkok dates. Dates are YYYY-MM-DD, so they compare as strings. */
import type { Schemas } from "../api/types";
import { addDays, parseBangkokTime } from "./dates";

export type TaskSummary = Schemas["TaskSummary"];
export type Completion = Schemas["CompletionResponse"] & { isPending?: boolean };
export type Task = TaskSummary & { completions: Completion[] };
export type TaskCalendar = Schemas["TaskCalendar"];
export type DayOffReason = Schemas["DayOff"]["reason"];
export type SkipReason = NonNullable<Completion["skipReason"]>;

export interface Tick {
  taskId: string;
  date: string;
  isDone: boolean;
  skipReason?: SkipReason;
  tappedAt: string;
}

export interface Occurrence {
  task: TaskSummary;
  /** The due date, or the completion's date in a list of done occurrences. */
  date: string;
  /** The latest tick or untick, if there was one. */
  completion: Completion | undefined;
  /** Whether it is listed on a day off, on which it neither reminds nor turns overdue. */
  isDayOff?: boolean;
}

const UPCOMING_DAY_COUNT = 7;
const MISSED_DAY_COUNT = 7;
const NO_DAYS_OFF: TaskCalendar = { daysOff: [], nextWorkingDate: null };

export function findDayOffReason(calendar: TaskCalendar, date: string): DayOffReason | undefined {
  return calendar.daysOff.find((dayOff) => dayOff.date === date)?.reason;
}

export function isDone({ completion }: Occurrence): boolean {
  return completion?.isDone === true;
}

/** Whether the occurrence still asks for work. */
export function isOpen(occurrence: Occurrence): boolean {
  return !isDone(occurrence) && !occurrence.isDayOff;
}

export function getDueTimestamp({ task, date }: Occurrence): number {
  return parseBangkokTime(`${date}T${task.dueTime}`).toMillis();
}

/** A task that was added after its due time is not overdue on that day. */
export function isOverdue(occurrence: Occurrence, nowIso: string): boolean {
  if (!isOpen(occurrence)) return false;
  const now = parseBangkokTime(nowIso);
  if (occurrence.date < now.toISODate()) return true;
  const dueTimestamp = getDueTimestamp(occurrence);
  return Date.parse(occurrence.task.createdAt) < dueTimestamp && dueTimestamp < now.toMillis();
}

/** Overlays the ticks that the server has not acknowledged, in their order. */
export function applyPendingTicks(tasks: Task[], ticks: Tick[], userId: string): Task[] {
  return tasks.map((task) =>
    ticks
      .filter((tick) => tick.taskId === task.id)
      .reduce((current, tick) => applyTick(current, tick, userId), task),
  );
}

function applyTick(task: Task, tick: Tick, userId: string): Task {
  const date = task.completedOn ?? tick.date;
  const completion = {
    date,
    isDone: tick.isDone,
    skipReason: tick.skipReason ?? null,
    changedBy: userId,
    changedAt: tick.tappedAt,
    isPending: true,
  };
  return {
    ...task,
    completedOn: task.recurrence === "once" && tick.isDone ? date : null,
    completions: [...task.completions.filter((other) => other.date !== date), completion],
  };
}

/** Builds the tick that inverts `occurrence`, tapped at `nowIso`. */
export function createTick(occurrence: Occurrence, nowIso: string): Tick {
  const { task, completion } = occurrence;
  // The latest tap wins on the server, so a slow clock must not date it before what the user saw.
  const earliestTimestamp = completion ? Date.parse(completion.changedAt) + 1 : 0;
  return {
    taskId: task.id,
    date: completion?.isDone ? completion.date : parseBangkokTime(nowIso).toISODate(),
    isDone: !isDone(occurrence),
    tappedAt: new Date(Math.max(Date.parse(nowIso), earliestTimestamp)).toISOString(),
  };
}

/** Builds the tick of a missed `occurrence`: done after all, or not done for `skipReason`. */
export function createLateTick(
  occurrence: Occurrence,
  nowIso: string,
  skipReason?: SkipReason,
): Tick {
  return {
    ...createTick(occurrence, nowIso),
    date: occurrence.date,
    isDone: !skipReason,
    skipReason,
  };
}

/** Today's recurring tasks, and the one-time tasks that are due, overdue or completed today. */
export function listTodayOccurrences(
  tasks: Task[],
  today: string,
  calendar = NO_DAYS_OFF,
): Occurrence[] {
  const reason = findDayOffReason(calendar, today);
  const oneTimeOccurrences = listOneTimeOccurrences(tasks, today).filter(({ task, date }) =>
    task.completedOn === null ? date <= today : task.completedOn >= today,
  );
  // Both members see the routine before the start, and a task on the day off on which it is added.
  const recurringOccurrences = tasks.flatMap((task) => {
    const ignoresDaysOff =
      reason === "before_start" || parseBangkokTime(task.createdAt).toISODate() === today;
    return listRecurringOccurrences([task], today, ignoresDaysOff ? NO_DAYS_OFF : calendar);
  });
  const occurrences = [...recurringOccurrences, ...oneTimeOccurrences];
  return sortByDueTime(occurrences.map((item) => ({ ...item, isDayOff: reason !== undefined })));
}

/** Recurring tasks of the next seven days and the next working day, and later one-time tasks. */
export function listUpcomingOccurrences(
  tasks: Task[],
  today: string,
  calendar = NO_DAYS_OFF,
): Occurrence[] {
  const dates = Array.from({ length: UPCOMING_DAY_COUNT }, (_, index) => addDays(today, index + 1));
  const { nextWorkingDate } = calendar;
  if (nextWorkingDate && nextWorkingDate > addDays(today, UPCOMING_DAY_COUNT))
    dates.push(nextWorkingDate);
  const oneTimeOccurrences = listOneTimeOccurrences(tasks, today).filter(
    ({ task, date }) => task.completedOn === null && date > today,
  );
  const occurrences = [
    ...dates.flatMap((date) => listRecurringOccurrences(tasks, date, calendar)),
    ...oneTimeOccurrences,
  ];
  return sortByDueTime(
    occurrences.map((item) => ({
      ...item,
      isDayOff: findDayOffReason(calendar, item.date) !== undefined,
    })),
  );
}

/** Recurring occurrences that were due on the last seven days and are not done, latest day first. */
export function listMissedOccurrences(
  tasks: Task[],
  today: string,
  calendar: TaskCalendar,
): Occurrence[] {
  return Array.from({ length: MISSED_DAY_COUNT }, (_, index) => addDays(today, -index - 1))
    .filter((date) => findDayOffReason(calendar, date) === undefined)
    .flatMap((date) => sortByDueTime(listRecurringOccurrences(tasks, date, calendar)))
    .filter((occurrence) => {
      const { rescheduledAt, createdAt } = occurrence.task;
      return (
        !isDone(occurrence) && Date.parse(rescheduledAt ?? createdAt) < getDueTimestamp(occurrence)
      );
    });
}

/** The occurrences completed on or after `fromDate`, latest first. */
export function listDoneOccurrences(tasks: Task[], fromDate: string): Occurrence[] {
  return tasks
    .flatMap((task) =>
      task.completions.map((completion) => ({ task, date: completion.date, completion })),
    )
    .filter((occurrence) => isDone(occurrence) && occurrence.date >= fromDate)
    .sort(
      (first, second) =>
        second.date.localeCompare(first.date) ||
        Date.parse(second.completion.changedAt) - Date.parse(first.completion.changedAt),
    );
}

function listRecurringOccurrences(
  tasks: Task[],
  date: string,
  calendar: TaskCalendar,
): Occurrence[] {
  const { weekday } = parseBangkokTime(date);
  const isWorkingDay = findDayOffReason(calendar, date) === undefined;
  return tasks
    .filter(
      (task) =>
        task.recurrence === "daily" ||
        (task.recurrence === "workdays" && isWorkingDay) ||
        task.weekday === weekday,
    )
    .map((task) => ({ task, date, completion: findCompletion(task, date) }));
}

function listOneTimeOccurrences(tasks: Task[], today: string): Occurrence[] {
  return tasks.flatMap((task) => {
    if (task.dueDate === null) return [];
    const completion = findCompletion(task, task.completedOn ?? today);
    return [{ task, date: task.dueDate, completion }];
  });
}

function findCompletion(task: Task, date: string): Completion | undefined {
  return task.completions.find((completion) => completion.date === date);
}

function sortByDueTime(occurrences: Occurrence[]): Occurrence[] {
  const getSortKey = ({ date, task }: Occurrence) => `${date} ${task.dueTime} ${task.createdAt}`;
  return occurrences.sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}
