/** Schedules the local reminders. Tasks and interviews share one list, which is replaced whole. */
import { createSelector } from "@reduxjs/toolkit";

import type { Reminder } from "../adapters/localNotifications";
import type { SessionController } from "../auth/sessionContext";
import { observeState } from "../store/observeState";
import { selectInterviewReminders } from "./interviewReminders";
import { createTaskReminderSelector } from "./taskReminders";

export const startReminders: SessionController = ({ store, user, adapters }) => {
  const selectReminders = createSelector(
    [createTaskReminderSelector(user.id), selectInterviewReminders],
    (taskReminders, interviewReminders) => [...taskReminders, ...interviewReminders],
  );
  let scheduledJson: string | undefined;

  function scheduleReminders(reminders: Reminder[]) {
    const json = JSON.stringify(reminders);
    if (json === scheduledJson) return;
    scheduledJson = json;
    void adapters.localNotifications.replaceReminders(reminders);
  }

  scheduleReminders(selectReminders(store.getState()));
  return [observeState(store, selectReminders, scheduleReminders)];
};
