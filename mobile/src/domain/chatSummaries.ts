/** How socket events change a chat's summary. Applying an event twice changes nothing more. */
import type { ChatSummary, Message, Schemas } from "../api/types";
import { getLoadedEnd } from "./messageHistory";

export function getLastSequenceNumber(chat: ChatSummary): number {
  return chat.lastMessage?.sequenceNumber ?? 0;
}

/**
 * Returns false for a job post's row, and for the row of a call that its recipient answered or
 * declined.
 */
function countsAsUnread(message: Message): boolean {
  return message.kind === "call" ? message.call.status === "missed" : message.kind !== "job_post";
}

function isUnread(chat: ChatSummary, message: Message): boolean {
  return (
    message.senderId === chat.otherUser.id &&
    message.sequenceNumber > chat.readSequenceNumber &&
    countsAsUnread(message)
  );
}

export function listUnreadMessages(chat: ChatSummary, messages: Message[]): Message[] {
  return messages.filter((message) => isUnread(chat, message));
}

/** Returns how many messages stay unread once the user has read up to `readNumber`. */
export function countUnreadAfter(
  chat: ChatSummary,
  messages: Message[],
  readNumber: number,
): number {
  if (readNumber >= getLastSequenceNumber(chat)) return 0;
  const readMessages = listUnreadMessages(chat, messages).filter(
    ({ sequenceNumber }) => sequenceNumber <= readNumber,
  );
  return Math.max(0, chat.unreadCount - readMessages.length);
}

/** Returns the sequence number of the first unread message that `messages` lack, if any. */
export function findMissingUnreadNumber(chat: ChatSummary, messages: Message[]): number | null {
  const loadedEnd = getLoadedEnd(messages, chat.readSequenceNumber);
  return chat.unreadCount > 0 && loadedEnd < getLastSequenceNumber(chat) ? loadedEnd + 1 : null;
}

export function getMessageChanges(chat: ChatSummary, message: Message): Partial<ChatSummary> {
  if (message.sequenceNumber <= getLastSequenceNumber(chat)) return {};
  return {
    lastMessage: message,
    lastMessageAt: message.sentAt,
    unreadCount: chat.unreadCount + (isUnread(chat, message) ? 1 : 0),
  };
}

export function getReadChanges(
  chat: ChatSummary,
  { readerId, sequenceNumber, unreadCount }: Schemas["ReadEvent"],
): Partial<ChatSummary> {
  if (readerId === chat.otherUser.id) {
    return { otherReadSequenceNumber: Math.max(chat.otherReadSequenceNumber, sequenceNumber) };
  }
  // The server's count replaces the one that the app computed for the same position.
  return sequenceNumber >= chat.readSequenceNumber
    ? { readSequenceNumber: sequenceNumber, unreadCount }
    : {};
}
