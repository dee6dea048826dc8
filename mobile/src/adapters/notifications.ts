export type NotificationAdapters = object;
