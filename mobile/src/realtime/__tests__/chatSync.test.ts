import { waitFor } from "@testing-library/react-native";

import { chatsApi } from "../../api/chats";
import type { Message } from "../../api/types";
import { chatClosed, messagesReceived } from "../../store/chatSlice";
import {
  buildChat,
  buildMessage,
  buildMessages,
  disconnectChatServer,
  serveChat,
} from "../../test-utils/chats";
import { createFakeAdapters } from "../../test-utils/fakes";
import { startSession } from "../../test-utils/startSession";
import { buildFamily } from "../../test-utils/users";
import { catchUpHistory, loadOlderMessages } from "../chatHistory";
import { markChatRead, selectListedChat } from "../chatUpdates";

const chatId = "chat-1";

async function startChatSession(
  serverMessages: Message[],
  cachedMessages: Message[] = [],
  chatOverrides = {},
) {
  const adapters = createFakeAdapters();
  serveChat(adapters, serverMessages, chatOverrides);
  const session = await startSession(adapters, buildFamily());
  const { store } = session;
  await store.dispatch(chatsApi.endpoints.listChats.initiate());
  if (cachedMessages.length > 0)
    store.dispatch(messagesReceived({ chatId, messages: cachedMessages }));
  return {
    ...session,
    adapters,
    getHistory: () => store.getState().chat.histories[chatId],
    getChat: () => selectListedChat(store.getState(), chatId),
    getFirstPage: () => chatsApi.endpoints.listChats.select()(store.getState()).data!.pages[0]!,
  };
}

describe("history", () => {
  test("catching up fetches what follows the highest contiguous sequence number", async () => {
    const cachedMessages = [...buildMessages(1, 3), buildMessage(6)];
    const { adapters, store, getHistory } = await startChatSession(
      buildMessages(1, 7),
      cachedMessages,
    );

    await store.dispatch(catchUpHistory(chatId));

    expect(adapters.server.getRequests("GET /chats/chat-1/messages")).toMatchObject([
      { params: { after: 3 } },
    ]);
    expect(getHistory()).toEqual(buildMessages(1, 7));
  });

  test.each([
    ["far behind", buildMessages(1, 3)],
    ["shorter than a page", [buildMessage(5000)]],
  ])("a history that is %s restarts from the latest page", async (_name, cachedMessages) => {
    const { store, getHistory } = await startChatSession(buildMessages(1, 5000), cachedMessages);

    await store.dispatch(catchUpHistory(chatId));

    expect(getHistory()).toEqual(buildMessages(4951, 5000));
  });

  test("an older page precedes the history", async () => {
    const { store, getHistory } = await startChatSession(
      buildMessages(1, 120),
      buildMessages(71, 120),
    );

    await store.dispatch(loadOlderMessages(chatId));

    expect(getHistory()).toEqual(buildMessages(21, 120));
  });

  test("a closed chat keeps its newest 100 messages", async () => {
    const { store, getHistory } = await startChatSession([], buildMessages(1, 5000));

    store.dispatch(chatClosed({ chatId }));

    expect(getHistory()).toEqual(buildMessages(4901, 5000));
  });
});

describe("list", () => {
  test("a repeated message.new counts once, without a request", async () => {
    const { adapters, getFirstPage } = await startChatSession([buildMessage(1)]);
    const requestCount = adapters.server.getRequests("GET /chats").length;

    adapters.server.sendEvent("message.new", { message: buildMessage(2) });
    adapters.server.sendEvent("message.new", { message: buildMessage(2) });

    expect(getFirstPage()).toMatchObject({
      totalUnreadCount: 1,
      items: [{ unreadCount: 1, lastMessage: { text: "Message 2" } }],
    });
    expect(adapters.server.getRequests("GET /chats")).toHaveLength(requestCount);
  });

  test("a new message moves its chat to the top", async () => {
    const { adapters, store, getFirstPage } = await startChatSession([]);
    const items = [buildChat({ id: "chat-2" }), buildChat()];
    adapters.server.setHandler("GET /chats", { items, nextCursor: null, totalUnreadCount: 0 });
    await store.dispatch(chatsApi.endpoints.listChats.initiate(undefined, { forceRefetch: true }));

    adapters.server.sendEvent("message.new", { message: buildMessage(1) });

    expect(getFirstPage().items.map(({ id }) => id)).toEqual(["chat-1", "chat-2"]);
  });

  test("a message in an unlisted chat refetches the list", async () => {
    const { adapters, getFirstPage } = await startChatSession([]);
    const items = [buildChat({ id: "chat-2" })];
    adapters.server.setHandler("GET /chats", { items, nextCursor: null, totalUnreadCount: 1 });

    adapters.server.sendEvent("message.new", { message: buildMessage(1, { chatId: "chat-2" }) });

    await waitFor(() => expect(getFirstPage().items).toEqual(items));
  });

  test("the other user's read position advances", async () => {
    const { adapters, getChat } = await startChatSession(buildMessages(1, 2));

    adapters.server.sendEvent("read", {
      chatId,
      readerId: "helper-1",
      sequenceNumber: 2,
      unreadCount: 0,
    });

    expect(getChat()!.otherReadSequenceNumber).toBe(2);
  });

  test("a read position that arrives while the chat is loading is not lost", async () => {
    const { adapters, store } = await startChatSession(buildMessages(1, 2));
    const readEvent = { chatId, readerId: "helper-1", sequenceNumber: 2, unreadCount: 0 };
    adapters.server.setHandler("GET /chats/chat-1", () => {
      serveChat(adapters, buildMessages(1, 2), { otherReadSequenceNumber: 2 });
      adapters.server.sendEvent("read", readEvent);
      return buildChat({ otherReadSequenceNumber: 0 });
    });

    await store.dispatch(chatsApi.endpoints.getChat.initiate(chatId));

    const selectChat = chatsApi.endpoints.getChat.select(chatId);
    await waitFor(() => expect(selectChat(store.getState()).data!.otherReadSequenceNumber).toBe(2));
  });

  test("a chat read offline clears its count, and the server is told on reconnect", async () => {
    const unread = { readSequenceNumber: 0, unreadCount: 2 };
    const { adapters, store, getFirstPage } = await startChatSession(
      buildMessages(1, 2),
      [],
      unread,
    );
    disconnectChatServer(adapters);

    store.dispatch(markChatRead(chatId, "family-1", 2));
    const offlineCount = getFirstPage().totalUnreadCount;
    serveChat(adapters, buildMessages(1, 2));
    adapters.server.sendEvent("connected");

    await waitFor(() => expect(store.getState().chat.stored.pendingReads).toEqual({}));
    expect(offlineCount).toBe(0);
    expect(adapters.server.getRequests("read")).toHaveLength(2);
  });
});
