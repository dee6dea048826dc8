import notifeeModule, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from "@notifee/react-native";
import { Platform } from "react-native";

import type { LocalNotification } from "../../localNotifications";
import { createNativeLocalNotifications } from "../localNotifications";

jest.mock("@notifee/react-native", () => ({
  ...jest.requireActual("@notifee/react-native/dist/types/Notification"),
  ...jest.requireActual("@notifee/react-native/dist/types/NotificationAndroid"),
  ...jest.requireActual("@notifee/react-native/dist/types/Trigger"),
  __esModule: true,
  default: Object.fromEntries(
    [
      "cancelAllNotifications",
      "cancelDisplayedNotification",
      "cancelTriggerNotifications",
      "createChannels",
      "createTriggerNotification",
      "displayNotification",
      "getInitialNotification",
      "getNotificationSettings",
      "onBackgroundEvent",
      "onForegroundEvent",
      "openAlarmPermissionSettings",
      "registerForegroundService",
      "requestPermission",
      "setNotificationCategories",
      "stopForegroundService",
    ].map((name) => [name, jest.fn()]),
  ),
}));

const notifee = notifeeModule as unknown as Record<keyof typeof notifeeModule, jest.Mock>;
const TARGET = { screen: "Chat", chatId: "chat-1" } as const;
const MESSAGE: LocalNotification = {
  id: "1",
  title: "Emma",
  body: "Hello",
  channel: "messages",
  target: TARGET,
};
const PRESS_DETAIL = { notification: { data: { target: JSON.stringify(TARGET) } } };
const LABELS = {
  channels: { messages: "M", tasks: "T", calls: "C", ongoingCall: "O", updates: "U" },
  actions: { answer: "Answer", decline: "Decline" },
};

function setAuthorization(
  authorizationStatus: AuthorizationStatus,
  alarm = AndroidNotificationSetting.ENABLED,
) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

function buildReminderAfter(offsetMinutes: number) {
  return {
    ...MESSAGE,
    id: String(offsetMinutes),
    timestampMs: Date.now() + offsetMinutes * 60_000,
  };
}

function getScheduledIds() {
  return notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id);
}

beforeEach(() => {
  Object.values(notifee).forEach((mock) => mock.mockReset());
  jest.replaceProperty(Platform, "OS", "android");
  setAuthorization(AuthorizationStatus.AUTHORIZED);
});

test.each([
  ["android", "&lt;b&gt;Tom &amp; Ann"],
  ["ios", "<b>Tom & Ann"],
])("markup in a user's text is displayed literally on %s", async (platform, expected) => {
  jest.replaceProperty(Platform, "OS", platform);
  const text = "<b>Tom & Ann";

  await createNativeLocalNotifications().display({ ...MESSAGE, title: text, body: text });

  expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
    title: expected,
    body: expected,
  });
});

test("configure creates every channel", async () => {
  await createNativeLocalNotifications().configure(LABELS);

  const [channels] = notifee.createChannels.mock.calls[0];
  expect(channels.map(({ id }: { id: string }) => id)).toEqual([
    "messages",
    "tasks",
    "calls",
    "ongoingCall",
    "updates",
  ]);
});

test("an incoming call passes Notifee's validation, and only Answer opens the app", async () => {
  const adapter = createNativeLocalNotifications();
  await adapter.configure(LABELS);

  await adapter.display({ ...MESSAGE, hasCallActions: true });

  const [{ android }] = notifee.displayNotification.mock.calls[0];
  const validateAndroidNotification = jest.requireActual(
    "@notifee/react-native/dist/validators/validateAndroidNotification",
  ).default;
  expect(validateAndroidNotification(android).actions).toMatchObject([
    { title: "Decline", pressAction: expect.not.objectContaining({ launchActivity: "default" }) },
    { title: "Answer", pressAction: { launchActivity: "default" } },
  ]);
});

test("nothing is displayed without permission", async () => {
  setAuthorization(AuthorizationStatus.DENIED);

  await createNativeLocalNotifications().display(MESSAGE);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test("provisional authorization counts as permission", async () => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.PROVISIONAL,
  });

  expect(await createNativeLocalNotifications().requestPermission()).toBe(true);
});

test("a failed display does not stop the dismissal that follows it", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  notifee.displayNotification.mockRejectedValue(new Error("no channel"));
  const adapter = createNativeLocalNotifications();

  await Promise.all([adapter.display(MESSAGE), adapter.dismiss("1")]);

  expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith("1");
});

test("replaceReminders cancels the old reminders and skips past ones", async () => {
  await createNativeLocalNotifications().replaceReminders([-5, 5].map(buildReminderAfter));

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalled();
  expect(getScheduledIds()).toEqual(["5"]);
});

test("replaceReminders keeps the earliest 50", async () => {
  const reminders = Array.from({ length: 70 }, (_, index) => buildReminderAfter(70 - index));

  await createNativeLocalNotifications().replaceReminders(reminders);

  expect(getScheduledIds()).toHaveLength(50);
  expect(getScheduledIds().at(-1)).toBe("50");
});

test("the press that launched the app is replayed to the first subscriber", async () => {
  notifee.getInitialNotification.mockResolvedValue(PRESS_DETAIL);
  const adapter = createNativeLocalNotifications();
  await adapter.configure(LABELS);
  const listener = jest.fn();

  adapter.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[{ target: TARGET, action: null }]]);
});

test("an action pressed in the background reaches the subscriber", async () => {
  const listener = jest.fn();
  createNativeLocalNotifications().subscribeToPresses(listener);

  await notifee.onBackgroundEvent.mock.calls[0][0]({
    type: EventType.ACTION_PRESS,
    detail: { ...PRESS_DETAIL, pressAction: { id: "decline" } },
  });

  expect(listener).toHaveBeenCalledWith({ target: TARGET, action: "decline" });
});

test("a dismissal is not a press", () => {
  const listener = jest.fn();
  createNativeLocalNotifications().subscribeToPresses(listener);

  notifee.onForegroundEvent.mock.calls[0][0]({ type: EventType.DISMISSED, detail: PRESS_DETAIL });

  expect(listener).not.toHaveBeenCalled();
});

test("an ongoing call is a microphone service on Android", async () => {
  await createNativeLocalNotifications().startOngoingCall(MESSAGE);

  expect(notifee.displayNotification.mock.calls[0][0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [128],
  });
});

test("an ongoing call shows no notification on iOS", async () => {
  jest.replaceProperty(Platform, "OS", "ios");

  await createNativeLocalNotifications().startOngoingCall(MESSAGE);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test("stopOngoingCall finishes the service's task", async () => {
  const adapter = createNativeLocalNotifications();
  const serviceTask = notifee.registerForegroundService.mock.calls[0][0]();

  await adapter.stopOngoingCall();

  await expect(serviceTask).resolves.toBeUndefined();
});

test("an incoming call repeats its sound for 30 seconds", async () => {
  const adapter = createNativeLocalNotifications();
  await adapter.configure(LABELS);

  await adapter.display({ ...MESSAGE, hasCallActions: true });

  expect(notifee.displayNotification.mock.calls[0][0].android).toMatchObject({
    loopSound: true,
    timeoutAfter: 30_000,
  });
});

test.each([
  ["ENABLED", "SET_EXACT_AND_ALLOW_WHILE_IDLE"],
  ["DISABLED", "SET_AND_ALLOW_WHILE_IDLE"],
] as const)("with exact alarms %s a reminder uses %s", async (setting, alarmType) => {
  setAuthorization(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting[setting]);

  await createNativeLocalNotifications().replaceReminders([buildReminderAfter(5)]);

  const [, trigger] = notifee.createTriggerNotification.mock.calls[0];
  expect(trigger.alarmManager).toEqual({ type: AlarmType[alarmType] });
});

test("iOS always has exact alarms", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  setAuthorization(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting.DISABLED);

  expect(await createNativeLocalNotifications().hasExactAlarms()).toBe(true);
});

test("openExactAlarmSettings opens the system's setting", async () => {
  await createNativeLocalNotifications().openExactAlarmSettings();

  expect(notifee.openAlarmPermissionSettings).toHaveBeenCalled();
});
