/** Stores each chat's newest messages under a key of its own, and restores them at launch. */
import type { Message } from "../api/chats";
import type { SessionController } from "../auth/sessionContext";
import { messagesReceived, RETAINED_MESSAGE_COUNT } from "../store/chatSlice";
import { observeState } from "../store/observeState";
import type { JsonStorage } from "./jsonStorage";

type Histories = Record<string, Message[]>;

const NAME_PREFIX = "cache:messages:";
// Android's AsyncStorage holds 6 MB in all. These bounds use at most 3 MB, at 3 bytes a character.
const MAX_STORED_CHAT_COUNT = 20;
const MAX_STORED_CHARACTER_COUNT = 50_000;

function selectStoredMessages(messages: Message[]): Message[] {
  const storedMessages: Message[] = [];
  let characterCount = 0;
  for (const message of messages.slice(-RETAINED_MESSAGE_COUNT).reverse()) {
    characterCount += JSON.stringify(message).length;
    if (characterCount > MAX_STORED_CHARACTER_COUNT) break;
    storedMessages.unshift(message);
  }
  return storedMessages;
}

/** Returns the stored histories of the most recent chats, and removes the others. */
async function loadHistories(storage: JsonStorage): Promise<[name: string, Message[]][]> {
  const getLastTimeMs = (messages: Message[]) =>
    Math.max(0, ...messages.map(({ sentAt }) => Date.parse(sentAt)));
  const histories = await storage.readCache<Message[]>(NAME_PREFIX);
  histories.sort(([, first], [, second]) => getLastTimeMs(second) - getLastTimeMs(first));
  await storage.remove(histories.slice(MAX_STORED_CHAT_COUNT).map(([name]) => name));
  return histories.slice(0, MAX_STORED_CHAT_COUNT);
}

export const startMessageCache: SessionController = async ({ store, storage }) => {
  function storeChangedHistories(histories: Histories, previousHistories: Histories) {
    for (const [chatId, messages] of Object.entries(histories)) {
      if (messages === previousHistories[chatId]) continue;
      storage.writeCache(NAME_PREFIX + chatId, selectStoredMessages(messages));
    }
  }

  for (const [name, messages] of await loadHistories(storage)) {
    store.dispatch(messagesReceived({ chatId: name.slice(NAME_PREFIX.length), messages }));
  }
  return [observeState(store, (state) => state.chat.histories, storeChangedHistories)];
};
