import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from "@notifee/react-native";
import { Platform } from "react-native";

import type {
  LocalNotification,
  LocalNotifications,
  NotificationLabels,
  NotificationPress,
  NotificationTarget,
  Reminder,
} from "../localNotifications";

// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 50;
const CALL_CATEGORY_ID = "incoming-call";
// The server's ring timeout. It ends the sound even if the app is frozen while it rings.
const RING_TIMEOUT_MS = 30_000;
const OPEN_APP = { launchActivity: "default" };

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

async function hasPermission(): Promise<boolean> {
  return isAuthorized(await notifee.getNotificationSettings());
}

async function hasExactAlarms(): Promise<boolean> {
  if (Platform.OS !== "android") return true;
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Notifee parses the title and body as HTML on Android, and users write both. */
function escapeMarkup(text: string): string {
  if (Platform.OS !== "android") return text;
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}

function buildNotifeeNotification({
  id,
  title,
  body,
  target,
  channel,
  isUpdate,
}: LocalNotification): Notification {
  return {
    id,
    title: escapeMarkup(title),
    body: escapeMarkup(body),
    data: { target: JSON.stringify(target) },
    android: {
      channelId: channel,
      smallIcon: "notification_icon",
      visibility: AndroidVisibility.PRIVATE,
      showTimestamp: true,
      onlyAlertOnce: isUpdate === true,
      pressAction: { id: "default", ...OPEN_APP },
    },
    ios: isUpdate ? { threadId: channel } : { sound: "default", threadId: channel },
  };
}

function addCallActions(notification: Notification, labels: NotificationLabels): Notification {
  return {
    ...notification,
    android: {
      ...notification.android,
      category: AndroidCategory.CALL,
      loopSound: true,
      timeoutAfter: RING_TIMEOUT_MS,
      actions: [
        { title: labels.actions.decline, pressAction: { id: "decline" } },
        { title: labels.actions.answer, pressAction: { id: "answer", ...OPEN_APP } },
      ],
    },
    ios: { ...notification.ios, categoryId: CALL_CATEGORY_ID },
  };
}

async function createChannelsAndCategories({ channels, actions }: NotificationLabels) {
  // Android never raises the importance of an existing channel.
  await notifee.createChannels(
    Object.entries(channels).map(([id, name]) => ({
      id,
      name,
      sound: "default",
      importance: id === "ongoingCall" ? AndroidImportance.LOW : AndroidImportance.HIGH,
    })),
  );
  await notifee.setNotificationCategories([
    {
      id: CALL_CATEGORY_ID,
      actions: [
        { id: "answer", title: actions.answer, foreground: true },
        { id: "decline", title: actions.decline, destructive: true },
      ],
    },
  ]);
}

async function scheduleReminders(reminders: Reminder[]): Promise<void> {
  // WorkManager, the default, is deferred by Doze. An inexact alarm can come an hour late.
  const alarmType = (await hasExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.cancelTriggerNotifications();
  const upcomingReminders = reminders
    .filter((reminder) => reminder.timestampMs > Date.now())
    .sort((first, second) => first.timestampMs - second.timestampMs)
    .slice(0, MAX_REMINDER_COUNT);
  for (const reminder of upcomingReminders) {
    // Notifee throws for a past timestamp, and time passes in this loop.
    if (reminder.timestampMs <= Date.now()) continue;
    await notifee.createTriggerNotification(buildNotifeeNotification(reminder), {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.timestampMs,
      alarmManager: { type: alarmType },
    });
  }
}

function parsePress({ notification, pressAction }: Event["detail"]): NotificationPress | null {
  const target = notification?.data?.target;
  if (typeof target !== "string") return null;
  const actionId = pressAction?.id;
  return {
    target: JSON.parse(target) as NotificationTarget,
    action: actionId === "answer" || actionId === "decline" ? actionId : null,
  };
}

/**
 * The entry point must call this, since it registers the background handler and the foreground
 * service.
 */
export function createNativeLocalNotifications(): LocalNotifications {
  let labels: NotificationLabels | null = null;
  let pressListener: ((press: NotificationPress) => void) | null = null;
  let pendingPress: NotificationPress | null = null;
  let finishForegroundService: (() => void) | null = null;
  let lastOperation = Promise.resolve();

  // Operations run in order, so that a channel exists before its use and a dismissal follows its
  // display.
  function enqueueOperation(operation: () => Promise<unknown>): Promise<void> {
    lastOperation = lastOperation.then(operation).then(
      () => undefined,
      (error: unknown) => console.warn("Notifee operation failed", error),
    );
    return lastOperation;
  }

  function deliverPress(detail: Event["detail"]): void {
    const press = parsePress(detail);
    if (press && pressListener) pressListener(press);
    else pendingPress = press;
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) deliverPress(detail);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
  notifee.registerForegroundService(
    () => new Promise((resolve) => (finishForegroundService = resolve)),
  );
  // iOS reports the launching press as a foreground event.
  if (Platform.OS === "android") {
    void enqueueOperation(async () => {
      const initialNotification = await notifee.getInitialNotification();
      if (initialNotification) deliverPress(initialNotification);
    });
  }

  return {
    configure(newLabels) {
      labels = newLabels;
      return enqueueOperation(() => createChannelsAndCategories(newLabels));
    },
    hasPermission,
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    display: (content) =>
      enqueueOperation(async () => {
        if (!(await hasPermission())) return;
        const notification = buildNotifeeNotification(content);
        await notifee.displayNotification(
          content.hasCallActions && labels ? addCallActions(notification, labels) : notification,
        );
      }),
    dismiss: (id) => enqueueOperation(() => notifee.cancelDisplayedNotification(id)),
    replaceReminders: (reminders) => enqueueOperation(() => scheduleReminders(reminders)),
    hasExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    startOngoingCall: (content) =>
      enqueueOperation(async () => {
        // iOS keeps the microphone open through the audio background mode.
        if (Platform.OS !== "android") return;
        const notification = buildNotifeeNotification({ ...content, channel: "ongoingCall" });
        await notifee.displayNotification({
          ...notification,
          android: {
            ...notification.android,
            ongoing: true,
            autoCancel: false,
            asForegroundService: true,
            foregroundServiceTypes: [
              AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
            ],
          },
        });
      }),
    stopOngoingCall: () =>
      enqueueOperation(async () => {
        await notifee.stopForegroundService();
        finishForegroundService?.();
      }),
    clearAll: () => enqueueOperation(() => notifee.cancelAllNotifications()),
    subscribeToPresses(listener) {
      pressListener = listener;
      if (pendingPress) listener(pendingPress);
      pendingPress = null;
      return () => {
        pressListener = null;
      };
    },
  };
}
