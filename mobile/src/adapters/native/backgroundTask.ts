import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { BackgroundTask } from "../backgroundTask";

const TASK_NAME = "background-sync";
// Android's minimum. Both systems treat it as a lower bound.
const MINIMUM_INTERVAL_MINUTES = 15;

function logFailure(error: unknown): void {
  console.warn(`task=${TASK_NAME} failed`, error);
}

/** The entry point calls this as it loads: the system may start the task without any screen. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logFailure(error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export const backgroundTask: BackgroundTask = {
  register: () =>
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(logFailure),
  unregister: () => unregisterTaskAsync(TASK_NAME).catch(logFailure),
};
