import type { LocalNotification } from "./localNotifications";

export interface PushGateway {
  /** Binds this device to the user. Resolves the device's push token, or null if it has none. */
  register(userId: string): Promise<string | null>;
  unregister(): void;
  /** Displays `payload` if `userId` is the registered user. */
  send(userId: string, payload: LocalNotification): Promise<void>;
}
