import type { NotificationAdapters } from "../notifications";
import { createNativeLocalNotifications } from "./localNotifications";
import { createNativePushGateway } from "./pushGateway";

// Created when the entry point loads, since a background event can arrive before any screen.
const localNotifications = createNativeLocalNotifications();

export const notificationAdapters: NotificationAdapters = {
  localNotifications,
  pushGateway: createNativePushGateway(localNotifications),
};
