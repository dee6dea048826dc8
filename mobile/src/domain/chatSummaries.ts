/** How socket events change a chat's summary. Applying an event twice changes nothing more. */
import type { ChatSummary, Message } from "../api/chats";
import type { Schemas } from "../api/types";

export function getLastSequenceNumber(chat: ChatSummary): number {
  return chat.lastMessage?.sequenceNumber ?? 0;
}

/** False for the row of a call that its recipient answered or declined. */
function countsAsUnread({ call }: Message): boolean {
  return call === null || call.status === "missed";
}

export function getMessageChanges(chat: ChatSummary, message: Message): Partial<ChatSummary> {
  if (message.sequenceNumber <= getLastSequenceNumber(chat)) return {};
  const isUnread =
    message.senderId === chat.otherUser.id &&
    message.sequenceNumber > chat.readSequenceNumber &&
    countsAsUnread(message);
  return {
    lastMessage: message,
    lastMessageAt: message.sentAt,
    unreadCount: chat.unreadCount + (isUnread ? 1 : 0),
  };
}

export function getReadChanges(
  chat: ChatSummary,
  { readerId, sequenceNumber, unreadCount }: Schemas["ReadEvent"],
): Partial<ChatSummary> {
  if (readerId === chat.otherUser.id) {
    return { otherReadSequenceNumber: Math.max(chat.otherReadSequenceNumber, sequenceNumber) };
  }
  return sequenceNumber > chat.readSequenceNumber
    ? { readSequenceNumber: sequenceNumber, unreadCount }
    : {};
}
