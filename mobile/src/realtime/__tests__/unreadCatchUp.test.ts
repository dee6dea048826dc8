import { waitFor } from "@testing-library/react-native";

import { chatsApi } from "../../api/chats";
import { buildChat, buildMessage, buildMessages, serveChat } from "../../test-utils/chats";
import { createFakeAdapters } from "../../test-utils/fakes";
import { startSession } from "../../test-utils/startSession";
import { buildFamily } from "../../test-utils/users";
import { catchUpHistory } from "../chatHistory";

const MESSAGES_ROUTE = "GET /chats/chat-1/messages";

/** Starts a session whose only chat is read and closed. */
async function startOnChatList() {
  const adapters = createFakeAdapters();
  serveChat(adapters, buildMessages(1, 3));
  const { store } = await startSession(adapters, buildFamily());
  await store.dispatch(chatsApi.endpoints.listChats.initiate());
  return { adapters, store, getHistory: () => store.getState().chat.histories["chat-1"] };
}

test("a read chat is not fetched", async () => {
  const { adapters } = await startOnChatList();

  expect(adapters.server.getRequests(MESSAGES_ROUTE)).toEqual([]);
});

test("a connect fetches the unread messages of a closed chat", async () => {
  const { adapters, getHistory } = await startOnChatList();
  serveChat(adapters, buildMessages(1, 73), { readSequenceNumber: 3, unreadCount: 70 });

  adapters.server.sendEvent("connected");

  await waitFor(() => expect(getHistory()).toEqual(buildMessages(1, 73)));
});

test("a connect reaches an unread chat on the list's second page", async () => {
  const { adapters, getHistory } = await startOnChatList();
  const unreadChat = buildChat({ unreadCount: 3, lastMessage: buildMessage(3) });
  adapters.server.setHandler("GET /chats", ({ params }) => ({
    items: [params!.cursor ? unreadChat : buildChat({ id: "chat-2" })],
    nextCursor: params!.cursor ? null : "page-2",
    totalUnreadCount: 3,
  }));

  adapters.server.sendEvent("connected");

  await waitFor(() => expect(getHistory()).toEqual(buildMessages(1, 3)));
});

test("a history that ends long before the read position restarts near it", async () => {
  const { adapters, store, getHistory } = await startOnChatList();
  await store.dispatch(catchUpHistory("chat-1"));
  serveChat(adapters, buildMessages(1, 105), { readSequenceNumber: 100, unreadCount: 5 });

  adapters.server.sendEvent("connected");

  await waitFor(() => expect(getHistory()).toEqual(buildMessages(81, 105)));
});

describe("with 200 unread messages", () => {
  async function connectWithBacklog() {
    const session = await startOnChatList();
    const readState = { readSequenceNumber: 100, unreadCount: 200 };
    serveChat(session.adapters, buildMessages(1, 300), readState);
    session.adapters.server.sendEvent("connected");
    await waitFor(() => expect(session.getHistory()).toBeDefined());
    return session;
  }

  test("a connect fetches the first and the latest of them", async () => {
    const { getHistory } = await connectWithBacklog();

    expect(getHistory()).toEqual([...buildMessages(81, 180), ...buildMessages(251, 300)]);
  });

  test("the next catch-up continues into the gap", async () => {
    const { store, getHistory } = await connectWithBacklog();

    await store.dispatch(catchUpHistory("chat-1"));

    expect(getHistory()).toEqual(buildMessages(81, 300));
  });
});
