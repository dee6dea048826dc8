import { isRetryable } from "../adapters/apiErrors";
import { api } from "../api/client";
import { storeTask, tasksApi } from "../api/tasks";
import type { ApiError } from "../api/types";
import type { SessionContext } from "../auth/sessionContext";
import type { OutboxItem } from "../store/outboxSlice";

export async function sendTick(
  { store }: SessionContext,
  { id, hireId, taskId, date, isDone, tappedAt }: OutboxItem & { kind: "tick" },
): Promise<void> {
  const request = tasksApi.endpoints.tickTask.initiate(
    { taskId, tick: { clientId: id, date, isDone, tappedAt } },
    { track: false },
  );
  try {
    store.dispatch(storeTask(await store.dispatch(request).unwrap()));
  } catch (cause) {
    const error = cause as ApiError;
    if (!isRetryable(error)) {
      store.dispatch(api.util.invalidateTags(["Hires", { type: "Tasks", id: hireId }]));
    }
    // The tick of a deleted task has nothing left to change.
    if (error.status !== 404) throw error;
  }
}
