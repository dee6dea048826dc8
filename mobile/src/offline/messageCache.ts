/** Stores each chat's newest messages under a key of its own, and restores them at launch. */
import type { Message } from "../api/types";
import type { SessionController } from "../auth/sessionContext";
import { messagesReceived, RETAINED_MESSAGE_COUNT } from "../store/chatSlice";
import { observeState } from "../store/observeState";
import { CACHE_LIMITS, countJsonCharacters, openBoundedCache } from "./boundedCache";

type Histories = Record<string, Message[]>;

const MAX_STORED_CHARACTER_COUNT =
  CACHE_LIMITS.messages.maxCharacterCount / CACHE_LIMITS.messages.maxEntryCount;

function selectStoredMessages(messages: Message[]): Message[] {
  const storedMessages: Message[] = [];
  let characterCount = 0;
  for (const message of messages.slice(-RETAINED_MESSAGE_COUNT).reverse()) {
    characterCount += countJsonCharacters(message);
    if (characterCount > MAX_STORED_CHARACTER_COUNT) break;
    storedMessages.unshift(message);
  }
  return storedMessages;
}

function getLastTimeMs(messages: Message[]): number {
  return Math.max(0, ...messages.map(({ sentAt }) => Date.parse(sentAt)));
}

export const startMessageCache: SessionController = async ({ store, storage }) => {
  const cache = await openBoundedCache(storage, "messages", getLastTimeMs);

  function storeChangedHistories(histories: Histories, previousHistories: Histories) {
    for (const [chatId, messages] of Object.entries(histories)) {
      if (messages === previousHistories[chatId]) continue;
      cache.setValue(chatId, selectStoredMessages(messages));
    }
  }

  for (const { key: chatId, value: messages } of cache.listEntries()) {
    store.dispatch(messagesReceived({ chatId, messages }));
  }
  return [observeState(store, (state) => state.chat.histories, storeChangedHistories)];
};
