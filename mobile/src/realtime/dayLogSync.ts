/** Refetches a day log after each change. */
import { invalidateTags } from "../api/client";
import { dayLogsApi } from "../api/dayLogs";
import type { SessionController } from "../auth/sessionContext";

export const startDayLogSync: SessionController = ({ store, adapters: { socket } }) => [
  socket.subscribe("log.updated", async ({ hireId }) => {
    // An invalidation skips a request in flight, whose response may predate this change.
    await store.dispatch(dayLogsApi.util.getRunningQueryThunk("getCurrentLog", hireId));
    store.dispatch(invalidateTags([{ type: "DayLog", id: hireId }]));
  }),
];
