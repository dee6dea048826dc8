/** A chat's loaded messages: ascending by sequence number, possibly with gaps. */
import type { Message } from "../api/chats";
import { createRequiredTextField } from "./fields";
import { mergeOffers, type Offer } from "./offers";

export const MAX_MESSAGE_LENGTH = 2000;
export const messageField = createRequiredTextField(MAX_MESSAGE_LENGTH);

/** Returns the union of both lists. A message that is in both keeps its cached translations. */
export function mergeMessages(messages: Message[], incomingMessages: Message[]): Message[] {
  if (incomingMessages.length === 0) return messages;
  const messagesByNumber = new Map(messages.map((message) => [message.sequenceNumber, message]));
  for (const message of incomingMessages) {
    const knownTranslations = messagesByNumber.get(message.sequenceNumber)?.translations;
    const translations = { ...knownTranslations, ...message.translations };
    messagesByNumber.set(message.sequenceNumber, { ...message, translations });
  }
  return [...messagesByNumber.values()].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

/** Returns the highest sequence number before the first gap, or 0 without messages. */
export function getContiguousEnd(messages: Message[]): number {
  const lastMessage = messages.find(
    ({ sequenceNumber }, index) => messages[index + 1]?.sequenceNumber !== sequenceNumber + 1,
  );
  return lastMessage?.sequenceNumber ?? 0;
}

export function hasGap(messages: Message[]): boolean {
  return getContiguousEnd(messages) < (messages.at(-1)?.sequenceNumber ?? 0);
}

export function hasOlderMessages(messages: Message[]): boolean {
  return (messages[0]?.sequenceNumber ?? 1) > 1;
}

/** Returns the latest state of each offer that `messages` embed, oldest first. */
export function collectOffers(messages: Message[]): Offer[] {
  return mergeOffers(messages.flatMap(({ offer }) => offer ?? []));
}
