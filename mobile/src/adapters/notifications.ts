import type { LocalNotifications } from "./localNotifications";
import type { PushGateway } from "./pushGateway";

export interface NotificationAdapters {
  localNotifications: LocalNotifications;
  pushGateway: PushGateway;
}
