import type { NotificationAdapters } from "../notifications";

export const notificationAdapters: NotificationAdapters = {};
