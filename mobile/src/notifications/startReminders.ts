/** Schedules the local reminders. Tasks and interviews share one list, which is replaced whole. */
import { createSelector } from "@reduxjs/toolkit";
import { AppState } from "react-native";

import type { Reminder } from "../adapters/localNotifications";
import type { SessionController } from "../auth/sessionContext";
import type { AppThunk } from "../store";
import { observeState } from "../store/observeState";
import { selectInterviewReminders } from "./interviewReminders";
import { createTaskReminderSelector } from "./taskReminders";

function createReminderSelector(userId: string) {
  return createSelector(
    [createTaskReminderSelector(userId), selectInterviewReminders],
    (taskReminders, interviewReminders) => [...taskReminders, ...interviewReminders],
  );
}

/** Schedules the reminders afresh, since neither the date nor the alarm permission is state. */
export function renewReminders(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { localNotifications }) => {
    const { me } = getState().session;
    if (me) await localNotifications.replaceReminders(createReminderSelector(me.id)(getState()));
  };
}

export const startReminders: SessionController = ({ store, user, adapters }) => {
  const selectReminders = createReminderSelector(user.id);
  let scheduledJson: string | undefined;

  function scheduleReminders(reminders: Reminder[]) {
    const json = JSON.stringify(reminders);
    if (json === scheduledJson) return;
    scheduledJson = json;
    void adapters.localNotifications.replaceReminders(reminders);
  }

  scheduleReminders(selectReminders(store.getState()));
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") void store.dispatch(renewReminders());
  });
  return [
    observeState(store, selectReminders, scheduleReminders),
    () => appStateSubscription.remove(),
  ];
};
