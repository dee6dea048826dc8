export type NotificationChannel = "messages" | "tasks" | "calls" | "ongoingCall" | "updates";
export type CallAction = "answer" | "decline";

/** The screen that a tap on a notification opens. */
export type NotificationTarget =
  | { screen: "Chat"; chatId: string }
  | { screen: "Tasks"; hireId?: string }
  | { screen: "Hire" | "Guide"; hireId: string }
  | { screen: "HireHolidays"; hireId: string; year: number }
  | { screen: "PayStatement"; hireId: string; month: string }
  | { screen: "DayLog" | "HireCalendar"; hireId: string; date?: string }
  | { screen: "ProfileLike"; familyId: string; familyName: string }
  | { screen: "Safety"; warningReason?: string }
  | { screen: "Feed" | "JobBoard" | "Chats" | "Support" | "MyProfile" | "Notifications" | "Call" };

export interface NotificationContent {
  /** A notification replaces the displayed one with the same id. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface LocalNotification extends NotificationContent {
  channel: NotificationChannel;
  /** Adds Answer and Decline. On Android the sound also repeats until the ring timeout. */
  hasCallActions?: boolean;
  /** Replaces the displayed notification of the same id without a second sound. */
  isUpdate?: boolean;
}

export interface Reminder extends NotificationContent {
  channel: NotificationChannel;
  timestampMs: number;
}

export interface NotificationPress {
  target: NotificationTarget;
  /** The action is null for a tap on the notification itself. */
  action: CallAction | null;
}

export interface NotificationLabels {
  channels: Record<NotificationChannel, string>;
  actions: Record<CallAction, string>;
}

/** Without permission every method still resolves, and nothing is displayed. */
export interface LocalNotifications {
  /** Creates the channels and actions, or renames them after a language change. */
  configure(labels: NotificationLabels): Promise<void>;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  display(notification: LocalNotification): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Cancels all scheduled reminders and schedules the future ones of `reminders`. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Resolves false where the system may delay a reminder until the user allows exact alarms. */
  hasExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Keeps the microphone open while the app is in the background. */
  startOngoingCall(notification: NotificationContent): Promise<void>;
  stopOngoingCall(): Promise<void>;
  /** Removes every displayed notification and scheduled reminder. */
  clearAll(): Promise<void>;
  /** A press that precedes the subscription, such as the one that launched the app, is replayed. */
  subscribeToPresses(listener: (press: NotificationPress) => void): () => void;
}
