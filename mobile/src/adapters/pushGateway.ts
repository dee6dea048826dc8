import type { LocalNotification, LocalNotifications } from "./localNotifications";

export interface PushGateway {
  /** Binds this device to the user. Resolves the device's push token, or null if it has none. */
  register(userId: string): Promise<string | null>;
  unregister(): void;
  /** Displays `payload` if `userId` is the registered user. */
  send(userId: string, payload: LocalNotification): Promise<void>;
}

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
