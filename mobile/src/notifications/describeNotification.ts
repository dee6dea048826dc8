/** The wording, channel and tap target of every notification kind. */
import type { TFunction } from "i18next";

import type {
  LocalNotification,
  NotificationChannel,
  NotificationTarget,
} from "../adapters/localNotifications";
import type { InboxNotification } from "../api/notifications";
import type { IconName } from "../components/Icon";
import { formatBaht } from "../domain/numbers";
import { formatDate, formatMonth } from "../i18n/dates";
import { formatLogNotification } from "../i18n/dayLogs";
import { formatEntryNotification } from "../i18n/hireEntries";
import { getUserName } from "../i18n/labels";
import { getTaskTitle } from "../i18n/tasks";
import type { Tone } from "../theme/useTheme";

interface KindStyle {
  screen: Exclude<NotificationTarget["screen"], "Call">;
  channel: NotificationChannel;
  icon: IconName;
  tone: Tone;
}

const OFFER = { screen: "Chat", channel: "updates", icon: "document-text" } as const;
const INTERVIEW = { screen: "Chat", channel: "updates", icon: "calendar" } as const;
const TASK = { screen: "Tasks", channel: "tasks" } as const;
const HIRE = { screen: "Hire", channel: "updates" } as const;
const PAY = { screen: "PayStatement", channel: "updates", icon: "wallet" } as const;
const PROFILE = { screen: "MyProfile", channel: "updates" } as const;

export const KIND_STYLES: Record<InboxNotification["kind"], KindStyle> = {
  message: { screen: "Chat", channel: "messages", icon: "chatbubble", tone: "blue" },
  support_message: { screen: "Support", channel: "messages", icon: "chatbubble", tone: "primary" },
  missed_call: { screen: "Chat", channel: "calls", icon: "videocam", tone: "danger" },
  liked: { screen: "ProfileLike", channel: "updates", icon: "heart", tone: "primary" },
  helpers_matched: {
    screen: "Feed",
    channel: "updates",
    icon: "compass",
    tone: "primary",
  },
  jobs_matched: { screen: "JobBoard", channel: "updates", icon: "briefcase", tone: "teal" },
  profile_approved: { ...PROFILE, icon: "shield-checkmark", tone: "success" },
  profile_rejected: { ...PROFILE, icon: "create", tone: "warning" },
  work_permit_expiring: { ...PROFILE, icon: "document-text", tone: "warning" },
  reference_received: { ...HIRE, icon: "ribbon", tone: "success" },
  reference_reply: { ...HIRE, icon: "arrow-undo", tone: "success" },
  offer_received: { ...OFFER, tone: "primary" },
  offer_declined: { ...OFFER, tone: "neutral" },
  offer_withdrawn: { ...OFFER, tone: "neutral" },
  hire_started: { ...HIRE, icon: "briefcase", tone: "success" },
  terms_accepted: { ...HIRE, icon: "document-text", tone: "success" },
  hire_ended: { ...HIRE, icon: "briefcase", tone: "neutral" },
  notice_given: { ...HIRE, icon: "hourglass", tone: "warning" },
  notice_withdrawn: { ...HIRE, icon: "hourglass", tone: "neutral" },
  pay_due: { ...PAY, tone: "warning" },
  pay_marked_paid: { ...PAY, tone: "success" },
  pay_corrected: { ...PAY, tone: "olive" },
  pay_received: { ...PAY, tone: "success" },
  pay_disputed: { ...PAY, tone: "danger" },
  pay_leave_bonus: { ...PAY, tone: "olive" },
  hire_entry: { screen: "HireCalendar", channel: "updates", icon: "calendar", tone: "blue" },
  holidays_changed: { screen: "HireHolidays", channel: "updates", icon: "flag", tone: "orange" },
  guide_updated: { screen: "Guide", channel: "tasks", icon: "book", tone: "teal" },
  log_medicine: { screen: "DayLog", channel: "tasks", icon: "medkit", tone: "pink" },
  log_summary: { screen: "DayLog", channel: "tasks", icon: "sunny", tone: "orange" },
  task_added: { ...TASK, icon: "add-circle", tone: "teal" },
  task_edited: { ...TASK, icon: "create", tone: "teal" },
  task_deleted: { ...TASK, icon: "trash", tone: "neutral" },
  task_done: { ...TASK, icon: "checkmark-circle", tone: "success" },
  task_reopened: { ...TASK, icon: "refresh-circle", tone: "warning" },
  task_skipped: { ...TASK, icon: "close-circle", tone: "warning" },
  tasks_changed: { ...TASK, icon: "list", tone: "teal" },
  interview_proposed: { ...INTERVIEW, tone: "primary" },
  interview_scheduled: { ...INTERVIEW, tone: "success" },
  interview_declined: { ...INTERVIEW, tone: "neutral" },
  interview_cancelled: { ...INTERVIEW, tone: "neutral" },
  interview_auto_cancelled: { ...INTERVIEW, tone: "neutral" },
  reinstated: { screen: "Chats", channel: "updates", icon: "checkmark-circle", tone: "success" },
  warning: { screen: "Safety", channel: "updates", icon: "warning", tone: "danger" },
};

const UNKNOWN_KIND_STYLE: KindStyle = {
  screen: "Notifications",
  channel: "updates",
  icon: "download",
  tone: "neutral",
};

/** False for a kind that a later release of the server added. */
export function isKnownKind(kind: string): boolean {
  return kind in KIND_STYLES;
}

export function getKindStyle(kind: InboxNotification["kind"]): KindStyle {
  return isKnownKind(kind) ? KIND_STYLES[kind] : UNKNOWN_KIND_STYLE;
}

/** A chat's messages share one id, so that its latest replaces the earlier ones. */
export function getChatNotificationId(chatId: string): string {
  return `chat-${chatId}`;
}

export function describeNotification(
  t: TFunction,
  notification: InboxNotification,
): LocalNotification {
  const { id, kind, actor, data } = notification;
  const { channel } = getKindStyle(kind);
  const { chatId = "" } = data;
  return {
    id: kind === "message" || kind === "support_message" ? getChatNotificationId(chatId) : id,
    title: actor ? getUserName(t, actor) : t("common.appName"),
    body: buildBody(t, notification),
    channel,
    target: buildTarget(t, notification),
  };
}

function buildBody(t: TFunction, { kind, data }: InboxNotification): string {
  const { text, title = "", templateKey, outcome, reason = "", month, amountThb } = data;
  const date = data.date ?? data.expiresOn;
  if (!isKnownKind(kind)) return t("update.unknownKind");
  if (data.phraseKey) return t(`quickReplies.${data.phraseKey}`, { defaultValue: text ?? "" });
  // The server withholds `text` and `title` from a paywalled family.
  if (kind === "message") {
    if (text === undefined) return t("notifications.bodies.withheldMessage");
    const attachmentName = t(`attachments.kinds.${data.messageKind}`, { defaultValue: "" });
    return attachmentName ? `${text} ${attachmentName}` : text;
  }
  if (kind === "log_medicine" || kind === "log_summary")
    return formatLogNotification(t, kind, data);
  if (kind === "hire_entry") return formatEntryNotification(t, data);
  if (kind.startsWith("task_") && title === "") return t("notifications.bodies.tasks_changed");
  if (data.rejectionReason === "background_check_failed") return t("reviewOutcomes.checkFailed");
  if (outcome === "paused" || outcome === "updated" || outcome === "unchanged") {
    return t(`reviewOutcomes.${outcome}`);
  }
  return t(`notifications.bodies.${kind}`, {
    date: date && formatDate(t, date),
    month: month && formatMonth(t, month),
    amount: amountThb && formatBaht(Number(amountThb)),
    task: getTaskTitle(t, { title, templateKey }),
    reason: t(`safety.reasons.${reason}`, { defaultValue: reason }),
  });
}

function buildTarget(t: TFunction, { kind, actor, data }: InboxNotification): NotificationTarget {
  const { screen } = getKindStyle(kind);
  const { chatId = "", hireId = "", month = "", date } = data;
  if (screen === "ProfileLike") {
    if (!actor) return { screen: "JobBoard" };
    return { screen, familyId: actor.id, familyName: getUserName(t, actor) };
  }
  if (screen === "Safety") return { screen, warningReason: data.reason };
  if (screen === "HireHolidays") return { screen, hireId, year: Number(data.year) };
  if (screen === "PayStatement") return { screen, hireId, month };
  if (screen === "DayLog") return { screen, hireId, date };
  if (screen === "HireCalendar") return { screen, hireId, date: data.firstDate };
  if (screen === "Chat") return { screen, chatId };
  if (screen === "Tasks" || screen === "Hire" || screen === "Guide") return { screen, hireId };
  return { screen };
}
