/** Stores each chat's newest messages under a key of its own, and restores them at launch. */
import type { Message } from "../api/chats";
import type { SessionController } from "../auth/sessionContext";
import { messagesReceived, RETAINED_MESSAGE_COUNT } from "../store/chatSlice";
import { observeState } from "../store/observeState";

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

function getLastTimeMs(messages: Message[]): number {
  const lastMessage = messages.at(-1);
  return lastMessage ? Date.parse(lastMessage.sentAt) : 0;
}

export const startMessageCache: SessionController = async ({ store, storage }) => {
  const names = await storage.listNames(NAME_PREFIX);
  const entries = await Promise.all(
    names.map(async (name) => ({ name, messages: (await storage.read<Message[]>(name)) ?? [] })),
  );
  entries.sort((first, second) => getLastTimeMs(second.messages) - getLastTimeMs(first.messages));
  await storage.remove(entries.splice(MAX_STORED_CHAT_COUNT).map(({ name }) => name));
  for (const { name, messages } of entries) {
    store.dispatch(messagesReceived({ chatId: name.slice(NAME_PREFIX.length), messages }));
  }

  return observeState(
    store,
    (state) => state.chat.histories,
    (histories, previousHistories) => {
      for (const [chatId, messages] of Object.entries(histories)) {
        if (messages === previousHistories[chatId]) continue;
        void storage.write(NAME_PREFIX + chatId, selectStoredMessages(messages));
      }
    },
  );
};
