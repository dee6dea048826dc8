/** A chat's loaded messages: ascending by sequence number, possibly with gaps. */
import type { Message, Schemas } from "../api/types";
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

/** Returns the highest sequence number up to which every message that follows `after` is loaded. */
export function getLoadedEnd(messages: Message[], after: number): number {
  let end = after;
  for (const { sequenceNumber } of messages) {
    if (sequenceNumber === end + 1) end = sequenceNumber;
  }
  return end;
}

/** Returns the highest sequence number before the first gap, or 0 without messages. */
export function getContiguousEnd(messages: Message[]): number {
  return getLoadedEnd(messages, messages[0]?.sequenceNumber ?? 0);
}

export function hasGap(messages: Message[]): boolean {
  return getContiguousEnd(messages) < (messages.at(-1)?.sequenceNumber ?? 0);
}

export function hasOlderMessages(messages: Message[]): boolean {
  return (messages[0]?.sequenceNumber ?? 1) > 1;
}

function isOfferMessage(message: Message): message is Schemas["OfferMessage"] {
  return (
    message.kind === "offer" || message.kind === "offer_answer" || message.kind === "hire_ended"
  );
}

/** Returns the latest state of each offer that `messages` embed, oldest first. */
export function collectOffers(messages: Message[]): Offer[] {
  return mergeOffers(messages.flatMap((message) => (isOfferMessage(message) ? message.offer : [])));
}
