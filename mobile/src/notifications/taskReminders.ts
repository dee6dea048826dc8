/** A reminder at each due time of the helper's open tasks. */
import { createSelector } from "@reduxjs/toolkit";

import type { Reminder } from "../adapters/localNotifications";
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
  type TaskSummary,
} from "../domain/taskOccurrences";
import { findTranslation, getTaskTexts } from "../domain/translations";
import { i18n } from "../i18n";
import { formatTime } from "../i18n/dates";
import { getUserName } from "../i18n/labels";
import { getTaskTitle } from "../i18n/tasks";
import type { RootState } from "../store";
import {
  createTaskPagesSelector,
  selectPendingTicks,
  selectWritableHires,
} from "../store/taskSelectors";

function listFutureOccurrences(tasks: Task[], calendar?: TaskCalendar): Occurrence[] {
  const today = getBangkokToday();
  return [
    ...listTodayOccurrences(tasks, today, calendar),
    ...listUpcomingOccurrences(tasks, today, calendar),
  ].filter((occurrence) => isOpen(occurrence) && getDueTimestamp(occurrence) > Date.now());
}

/** The selector's result keeps its reference until a reminder may have changed. */
export function createTaskReminderSelector(userId: string) {
  return createSelector(
    [
      selectWritableHires,
      createTaskPagesSelector(),
      selectPendingTicks,
      (state: RootState) => state.preferences.uiLang,
      ({ session: { me } }: RootState) => me?.role === "helper" && me.pushEnabled && me.notifyTasks,
      (state: RootState) => state.session.me?.chatLang,
      (state: RootState) => state.translation.texts,
    ],
    (
      hires,
      taskPages,
      pendingTicks,
      language,
      isEnabled,
      chatLang,
      translatedTexts,
    ): Reminder[] => {
      if (!isEnabled || !chatLang) return [];
      const t = i18n.getFixedT(language);
      const getTitle = (task: TaskSummary) =>
        findTranslation(
          translatedTexts,
          getTaskTexts(task, { id: userId, chatLang }).title,
          chatLang,
        ) ?? getTaskTitle(t, task);
      return hires.flatMap((hire, index) => {
        const tasks = applyPendingTicks(taskPages[index]?.items ?? [], pendingTicks, userId);
        return listFutureOccurrences(tasks, taskPages[index]?.calendar).map((occurrence) => ({
          id: `${occurrence.task.id}:${occurrence.date}`,
          title: getTitle(occurrence.task),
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
