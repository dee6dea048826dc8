/** The wording of a row in the list of chats. */
import type { TFunction } from "i18next";

import type { ChatSummary, Me, Message } from "../../api/types";
import type { IconName } from "../../components/Icon";
import { getBangkokNow, parseBangkokTime } from "../../domain/dates";
import { formatBaht } from "../../domain/numbers";
import { isCounterOffer } from "../../domain/offers";
import type { OutboxMessage } from "../../domain/outbox";
import { getSenderId, isSupportTeam } from "../../domain/support";
import { formatVoiceTime } from "../../domain/voice";
import { formatShortDate, formatTime, formatWeekday } from "../../i18n/dates";
import { formatJobHeadline } from "../../i18n/jobPosts";
import { findMessagePhrase } from "../../i18n/phrases";
import type { ColorName } from "../../theme/colors";
import { ENTRY_STYLES } from "../calendar/entryStyles";
import { describeCall } from "../calls/describeCall";
import { DELIVERY_ICONS } from "./DeliveryMark";

const DAYS_PER_WEEK = 7;

interface ChatPreview {
  text: string;
  icon?: IconName;
  color?: ColorName;
}

/** Describes the first of these that exists: a failed message, a draft, or the newest message. */
export function getChatPreview(
  t: TFunction,
  chat: ChatSummary,
  me: Me,
  draft: string | undefined,
  outboxMessages: OutboxMessage[],
): ChatPreview {
  const failedMessage = outboxMessages.find(({ errorCode }) => errorCode !== null);
  if (failedMessage) {
    const text = t("chats.notSent", { text: describeOutboxMessage(t, failedMessage) });
    return { text, icon: DELIVERY_ICONS.failed, color: "danger" };
  }
  if (draft !== undefined && chat.unreadCount === 0) {
    return { text: t("chats.draft", { text: draft }), icon: "create-outline", color: "primary" };
  }
  const pendingMessage = outboxMessages.at(-1);
  if (pendingMessage) {
    return { text: describeOutboxMessage(t, pendingMessage), icon: DELIVERY_ICONS.pending };
  }
  if (chat.isLastMessageWithheld) {
    return { text: t("chats.withheldMessage"), icon: "lock-closed-outline" };
  }
  if (chat.lastMessage) return describeMessage(t, chat, me, chat.lastMessage);
  return { text: t(isSupportTeam(chat.otherUser) ? "support.preview" : "chats.noMessages") };
}

function describeOutboxMessage(t: TFunction, { text, attachment }: OutboxMessage): string {
  return text || (attachment ? t(`attachments.kinds.${attachment.kind}`) : "");
}

/** An incoming text is previewed in its cached translation. */
function getPreviewText(message: Message, me: Me): string {
  const translatedText =
    message.senderId === getSenderId(me) ? undefined : message.translations[me.chatLang];
  return translatedText ?? findMessagePhrase(message, me)?.text ?? message.text;
}

export function describeMessage(
  t: TFunction,
  chat: ChatSummary,
  me: Me,
  message: Message,
): ChatPreview {
  switch (message.kind) {
    case "text": {
      const text = getPreviewText(message, me);
      if (message.senderId !== getSenderId(me)) {
        const isTranslated = text !== message.text && text === message.translations[me.chatLang];
        return isTranslated ? { text, icon: "language" } : { text };
      }
      const isRead = message.sequenceNumber <= chat.otherReadSequenceNumber;
      return { text, icon: DELIVERY_ICONS[isRead ? "read" : "sent"] };
    }
    case "photo":
      if (message.attachment === null) return { text: t("photos.deleted"), icon: "ban-outline" };
      return {
        text: getPreviewText(message, me) || t("attachments.kinds.photo"),
        icon: "image-outline",
      };
    case "voice": {
      if (message.attachment === null) return { text: t("voice.deleted"), icon: "ban-outline" };
      const duration = formatVoiceTime(message.attachment.durationMs);
      return { text: t("voice.preview", { duration }), icon: "mic" };
    }
    case "job_post": {
      const { jobPostHeadline: headline, translations, text } = message;
      const typedTitle = (me.role === "helper" && translations[me.chatLang]) || text;
      const title = headline?.roleType ? formatJobHeadline(t, headline) : typedTitle;
      return { text: t("chats.jobPost", { title }), icon: "briefcase-outline" };
    }
    case "call":
      return { text: describeCall(t, message.call, me.id), icon: "videocam-outline" };
    case "interview":
    case "interview_answer":
      return { text: t(`interviews.events.${message.interview.status}`), icon: "calendar-outline" };
    case "offer":
    case "offer_answer": {
      const { kind, offer } = message;
      const openLabel = isCounterOffer(offer) ? "countered" : "sent";
      const label = kind === "offer" ? openLabel : offer.status;
      return { text: t(`chats.offers.${label}`, { salary: formatBaht(offer.salaryThb) }) };
    }
    case "hire_entry": {
      const { kind } = message.hireEntry;
      const text = `${t(`entry.kind.${kind}`)} · ${t(`entry.events.${message.hireEntryEvent}`)}`;
      return { text, icon: ENTRY_STYLES[kind].icon };
    }
    case "hire_ended":
      return { text: t("chats.hireEnded"), icon: "briefcase-outline" };
    default:
      message satisfies never;
      return { text: t("update.unknownKind"), icon: "download-outline" };
  }
}

/** 9:38, Yesterday, Fri or 5 Jan. */
export function formatChatTime(t: TFunction, timestamp: string): string {
  const time = parseBangkokTime(timestamp);
  const ageDays = getBangkokNow().startOf("day").diff(time.startOf("day"), "days").days;
  if (ageDays <= 0) return formatTime(timestamp);
  if (ageDays === 1) return t("dates.yesterday");
  if (ageDays < DAYS_PER_WEEK) return formatWeekday(t, time.weekday, "short");
  return formatShortDate(t, timestamp);
}
