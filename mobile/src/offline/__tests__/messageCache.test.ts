import type { Message } from "../../api/types";
import { messagesReceived } from "../../store/chatSlice";
import { buildMessage, buildMessages } from "../../test-utils/chats";
import { createFakeAdapters, type FakeAdapters } from "../../test-utils/fakes";
import { startSession } from "../../test-utils/startSession";
import { buildFamily } from "../../test-utils/users";

/** Runs a session that receives `histories`, and returns the phone's adapters. */
async function storeHistories(histories: Record<string, Message[]>) {
  const adapters = createFakeAdapters();
  const { store, stopApp } = await startSession(adapters, buildFamily());
  for (const [chatId, messages] of Object.entries(histories)) {
    store.dispatch(messagesReceived({ chatId, messages }));
  }
  stopApp();
  return adapters;
}

async function restoreHistories(adapters: FakeAdapters) {
  const { store } = await startSession(adapters, buildFamily());
  return store.getState().chat.histories;
}

/** Returns 21 histories whose last messages are from 10 to 30 January. */
function buildDailyHistories() {
  const days = Array.from({ length: 21 }, (_, index) => index + 10);
  return Object.fromEntries(
    days.map((day) => [`day-${day}`, [buildMessage(1, { sentAt: `2027-01-${day}T02:00:00Z` })]]),
  );
}

test("messages are restored without a network", async () => {
  const adapters = await storeHistories({ "chat-1": buildMessages(1, 3) });

  expect(await restoreHistories(adapters)).toEqual({ "chat-1": buildMessages(1, 3) });
});

test("long messages are capped by size, newest kept", async () => {
  const messages = buildMessages(1, 100).map((message) => ({
    ...message,
    text: "ก".repeat(2000),
  }));
  const adapters = await storeHistories({ "chat-1": messages });

  expect(await restoreHistories(adapters)).toEqual({ "chat-1": messages.slice(-23) });
});

test("only the 20 most recent chats are restored", async () => {
  const adapters = await storeHistories({ "no-messages": [], ...buildDailyHistories() });

  const chatIds = Object.keys(await restoreHistories(adapters));

  expect(chatIds.sort()).toEqual(Object.keys(buildDailyHistories()).slice(1));
});

test("a chat beyond the 20 most recent is removed from the phone", async () => {
  const adapters = await storeHistories(buildDailyHistories());

  await restoreHistories(adapters);

  expect(await adapters.storage.getItem("waijai:1:family-1:cache:messages:day-10")).toBeNull();
});

test("an unreadable history does not stop the others from being restored", async () => {
  const adapters = await storeHistories({ "chat-1": buildMessages(1, 3) });
  await adapters.storage.setItem("waijai:1:family-1:cache:messages:chat-2", "[{truncated");

  expect(await restoreHistories(adapters)).toEqual({ "chat-1": buildMessages(1, 3) });
});
