import type { DateTime } from "luxon";
import { z } from "zod";

import { noteField, titleField } from "./fields";
import type { TaskSummary } from "./taskOccurrences";
import { TASK_CATEGORIES } from "./taskTemplates";

export const RECURRENCES = ["once", "workdays", "daily", "weekly"] as const;
const LAST_HOUR = 23;

export const taskFormSchema = z.object({
  title: titleField,
  category: z
    .enum(TASK_CATEGORIES)
    .nullable()
    .transform((category) => category ?? "other"),
  recurrence: z.enum(RECURRENCES),
  weekday: z.number(),
  dueDate: z.string(),
  dueTime: z.string(),
  notes: noteField,
});

export type TaskFormValues = z.input<typeof taskFormSchema>;
export type TaskFormOutput = z.output<typeof taskFormSchema>;

/** Returns the values of `task`, or of a blank task that is due at the next full hour. */
export function buildTaskFormValues(
  now: DateTime<true>,
  task?: Partial<TaskSummary>,
): TaskFormValues {
  const nextHour = now.set({ hour: Math.min(now.hour + 1, LAST_HOUR), minute: 0 });
  return {
    title: task?.title ?? "",
    category: task?.category ?? null,
    recurrence: task?.recurrence ?? "once",
    weekday: task?.weekday ?? now.weekday,
    dueDate: task?.dueDate ?? now.toISODate(),
    dueTime: task?.dueTime ?? nextHour.toFormat("HH:mm"),
    notes: task?.notes ?? "",
  };
}
