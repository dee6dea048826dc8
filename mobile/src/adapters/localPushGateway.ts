import type { LocalNotifications } from "./localNotifications";
import type { PushGateway } from "./pushGateway";

/** A `PushGateway` without a vendor: pushes arrive over the socket and are displayed locally. */
export function createLocalPushGateway(
  localNotifications: LocalNotifications,
  getDeviceToken: () => Promise<string | null>,
): PushGateway {
  let registeredUserId: string | null = null;
  return {
    register(userId) {
      registeredUserId = userId;
      return getDeviceToken();
    },
    unregister() {
      registeredUserId = null;
    },
    async send(userId, payload) {
      if (userId === registeredUserId) await localNotifications.display(payload);
    },
  };
}
