import type { Adapters } from "mobile/src/adapters";
import type { LocalNotification } from "mobile/src/adapters/localNotifications";

declare global {
  /** Every push that the app has sent to its gateway, for the debugger and browser tests. */
  var recordedPushes: { userId: string; payload: LocalNotification }[];
}

/** Wraps the `PushGateway` in one that records each send in memory. */
export function addPushRecording(adapters: Adapters): Adapters {
  const { pushGateway } = adapters;
  globalThis.recordedPushes = [];
  return {
    ...adapters,
    pushGateway: {
      ...pushGateway,
      send(userId, payload) {
        globalThis.recordedPushes.push({ userId, payload });
        return pushGateway.send(userId, payload);
      },
    },
  };
}
