import type {
  LocalNotifications,
  NotificationContent,
  NotificationPress,
} from "mobile/src/adapters/localNotifications";

// A longer delay overflows setTimeout.
const MAX_REMINDER_DELAY_MS = 2 ** 31 - 1;

const notificationsById = new Map<string, Notification>();
const pressListeners = new Set<(press: NotificationPress) => void>();
let reminderTimers: number[] = [];

async function hasPermission() {
  return (await navigator.permissions.query({ name: "notifications" })).state === "granted";
}

async function displayNotification({ id, title, body, target }: NotificationContent) {
  if (!(await hasPermission())) return;
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    pressListeners.forEach((listener) => listener({ target, action: null }));
  };
  notificationsById.set(id, notification);
}

export const browserNotifications: LocalNotifications = {
  configure: async () => undefined,
  hasPermission,
  requestPermission: async () => (await Notification.requestPermission()) === "granted",
  display: displayNotification,
  dismiss: async (id) => notificationsById.get(id)?.close(),
  async replaceReminders(reminders) {
    reminderTimers.forEach(clearTimeout);
    reminderTimers = reminders.flatMap((reminder) => {
      const delayMs = reminder.timestampMs - Date.now();
      const isSchedulable = delayMs > 0 && delayMs < MAX_REMINDER_DELAY_MS;
      return isSchedulable ? [window.setTimeout(() => displayNotification(reminder), delayMs)] : [];
    });
  },
  // A page's timers need no permission. This key shows the state that Android 14 starts in.
  hasExactAlarms: async () => localStorage.getItem("waijai.inexactAlarms") === null,
  openExactAlarmSettings: async () => alert("A phone opens its Alarms & reminders setting."),
  // A background tab keeps its microphone without help.
  startOngoingCall: async () => undefined,
  stopOngoingCall: async () => undefined,
  async clearAll() {
    reminderTimers.forEach(clearTimeout);
    notificationsById.forEach((notification) => notification.close());
  },
  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
