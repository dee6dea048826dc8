import type { Message } from "../api/types";

type AttachmentMessage = Extract<Message, { attachment: unknown }>;

/** Returns false for a message whose attachment is deleted. */
export function hasAttachment(message: Message): message is AttachmentMessage {
  return "attachment" in message && message.attachment !== null;
}

/** Returns `messages` itself if none of `deletedIds` still has its attachment. */
export function applyAttachmentDeletions(messages: Message[], deletedIds: string[]): Message[] {
  const deletedIdSet = new Set(deletedIds);
  const isOutdated = (message: Message): message is AttachmentMessage =>
    deletedIdSet.has(message.id) && hasAttachment(message);
  if (!messages.some(isOutdated)) return messages;
  return messages.map((message) =>
    isOutdated(message) ? { ...message, attachment: null, text: "", translations: {} } : message,
  );
}

/** Returns whether `userId` wrote a message after one of the other user's. */
export function hasAnswered(messages: Message[], userId: string): boolean {
  const firstIncomingIndex = messages.findIndex(({ senderId }) => senderId !== userId);
  // Only a message that its sender wrote has a client id: a declined call is no answer.
  const lastOwnIndex = messages.findLastIndex(
    ({ senderId, clientId }) => senderId === userId && clientId !== null,
  );
  return firstIncomingIndex !== -1 && lastOwnIndex > firstIncomingIndex;
}
