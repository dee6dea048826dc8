import type {
  LocalNotification,
  NotificationPress,
  Reminder,
} from "../../adapters/localNotifications";
import { createLocalPushGateway } from "../../adapters/pushGateway";

function createFakeLocalNotifications() {
  let pressListener: ((press: NotificationPress) => void) | null = null;
  const fake = {
    isPermitted: true,
    isOngoingCallShown: false,
    displayed: new Map<string, LocalNotification>(),
    reminders: [] as Reminder[],
    press: (press: NotificationPress) => pressListener?.(press),
    configure: jest.fn(async () => undefined),
    hasPermission: async (): Promise<boolean> => fake.isPermitted,
    requestPermission: jest.fn(async (): Promise<boolean> => fake.isPermitted),
    async display(notification: LocalNotification) {
      if (fake.isPermitted) fake.displayed.set(notification.id, notification);
    },
    async dismiss(id: string) {
      fake.displayed.delete(id);
    },
    async replaceReminders(reminders: Reminder[]) {
      fake.reminders = reminders;
    },
    hasExactAlarms: jest.fn(async () => true),
    openExactAlarmSettings: jest.fn(async () => undefined),
    async startOngoingCall() {
      fake.isOngoingCallShown = true;
    },
    async stopOngoingCall() {
      fake.isOngoingCallShown = false;
    },
    async clearAll() {
      fake.displayed.clear();
      fake.reminders = [];
    },
    subscribeToPresses(listener: (press: NotificationPress) => void) {
      pressListener = listener;
      return () => void (pressListener = null);
    },
  };
  return fake;
}

export function createFakeNotificationAdapters() {
  const localNotifications = createFakeLocalNotifications();
  const getDeviceToken = jest.fn(async (): Promise<string | null> => null);
  const pushGateway = createLocalPushGateway(localNotifications, getDeviceToken);
  return {
    localNotifications,
    pushGateway: { ...pushGateway, getDeviceToken },
    backgroundTask: {
      register: jest.fn(async () => undefined),
      unregister: jest.fn(async () => undefined),
    },
    openAppStore: jest.fn(async () => undefined),
  };
}
