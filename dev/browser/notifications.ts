import type { NotificationAdapters } from "mobile/src/adapters/notifications";

export const notificationAdapters: NotificationAdapters = {};
