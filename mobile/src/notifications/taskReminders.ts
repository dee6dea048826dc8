/** A reminder at each due time of the helper's open tasks. */
import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import type { Reminder } from "../adapters/localNotifications";
import { tasksApi } from "../api/tasks";
import { getBangkokToday } from "../domain/dates";
import {
  applyPendingTicks,
  getDueTimestamp,
  isOpen,
  listTodayOccurrences,
  listUpcomingOccurrences,
  type Occurrence,
  type Task,
  type TaskCalendar,
} from "../domain/taskOccurrences";
import { i18n } from "../i18n";
import { formatTime } from "../i18n/dates";
import { getUserName } from "../i18n/labels";
import { getTaskTitle } from "../i18n/tasks";
import type { RootState } from "../store";
import { selectPendingTicks, selectWritableHires } from "../store/taskSelectors";

function listFutureOccurrences(tasks: Task[], calendar?: TaskCalendar): Occurrence[] {
  const today = getBangkokToday();
  return [
    ...listTodayOccurrences(tasks, today, calendar),
    ...listUpcomingOccurrences(tasks, today, calendar),
  ].filter((occurrence) => isOpen(occurrence) && getDueTimestamp(occurrence) > Date.now());
}

/** The selector's result keeps its reference until a reminder may have changed. */
export function createTaskReminderSelector(userId: string) {
  const selectTaskPages = lruMemoize(
    (state: RootState) =>
      selectWritableHires(state).map(
        ({ id }) => tasksApi.endpoints.getTasks.select(id)(state).data,
      ),
    { resultEqualityCheck: shallowEqual },
  );
  return createSelector(
    [
      selectWritableHires,
      selectTaskPages,
      selectPendingTicks,
      (state: RootState) => state.preferences.uiLang,
      ({ session: { me } }: RootState) => me?.role === "helper" && me.pushEnabled && me.notifyTasks,
    ],
    (hires, taskPages, pendingTicks, language, isEnabled): Reminder[] => {
      if (!isEnabled) return [];
      const t = i18n.getFixedT(language);
      return hires.flatMap((hire, index) => {
        const tasks = applyPendingTicks(taskPages[index]?.items ?? [], pendingTicks, userId);
        return listFutureOccurrences(tasks, taskPages[index]?.calendar).map((occurrence) => ({
          id: `${occurrence.task.id}:${occurrence.date}`,
          title: getTaskTitle(t, occurrence.task),
          body: t("tasks.reminder", {
            time: formatTime(occurrence.task.dueTime),
            name: getUserName(t, hire.otherUser),
          }),
          channel: "tasks",
          timestampMs: getDueTimestamp(occurrence),
          target: { screen: "Tasks", hireId: hire.id },
        }));
      });
    },
  );
}
