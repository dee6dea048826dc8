import { NETWORK_ERROR } from "../adapters/apiErrors";
import type { ChatDetail, Message } from "../api/types";
import type { FakeAdapters } from "./fakes";
import type { FakeRoute, RecordedRequest } from "./fakes/server";
import { buildUserSummary } from "./users";

/** A text from the helper in "chat-1". */
export function buildMessage<Kind extends Message["kind"] = "text">(
  sequenceNumber: number,
  overrides: Partial<Message> & { kind?: Kind } = {},
) {
  return {
    id: `message-${sequenceNumber}`,
    chatId: "chat-1",
    sequenceNumber,
    senderId: "helper-1",
    clientId: null,
    kind: "text",
    text: `Message ${sequenceNumber}`,
    translations: {},
    sentAt: "2027-01-10T02:00:00Z",
    ...overrides,
  } as Message & { kind: NoInfer<Kind> };
}

export function buildMessages(firstNumber: number, lastNumber: number): Message[] {
  return Array.from({ length: lastNumber - firstNumber + 1 }, (_, index) =>
    buildMessage(firstNumber + index),
  );
}

export function buildChat(overrides: Partial<ChatDetail> = {}): ChatDetail {
  return {
    id: "chat-1",
    otherUser: buildUserSummary(),
    lastMessage: null,
    lastMessageAt: "2027-01-10T02:00:00Z",
    unreadCount: 0,
    readSequenceNumber: 0,
    otherReadSequenceNumber: 0,
    openOfferFromId: null,
    activeHireId: null,
    jobPostId: null,
    availability: "open",
    ...overrides,
  };
}

/** Serves the family's "chat-1", in which everything is read. `messages` may grow later. */
export function serveChat(
  { server }: FakeAdapters,
  messages: Message[],
  overrides: Partial<ChatDetail> = {},
) {
  const getChat = () =>
    buildChat({
      lastMessage: messages.at(-1) ?? null,
      readSequenceNumber: messages.length,
      ...overrides,
    });
  server.setHandler("GET /chats/chat-1", getChat);
  server.setHandler("GET /chats", () => {
    const chat = getChat();
    return { items: [chat], nextCursor: null, totalUnreadCount: chat.unreadCount };
  });
  server.setHandler("GET /chats/chat-1/messages", ({ params }: RecordedRequest) => {
    const { before, after, limit = 50 } = params as Record<string, number | undefined>;
    const candidates = messages.slice(after, before && before - 1);
    const items = after === undefined ? candidates.slice(-limit) : candidates.slice(0, limit);
    return { items, hasMore: candidates.length > limit };
  });
  server.setHandler("read", null);
  server.setHandler("message.send", ({ body }) => {
    const message = buildMessage(messages.length + 1, { ...body, senderId: "family-1" });
    messages.push(message);
    return message;
  });
}

/** Makes every request of `serveChat` a network error. */
export function disconnectChatServer({ server }: FakeAdapters) {
  const routes: FakeRoute[] = [
    "GET /chats",
    "GET /chats/chat-1",
    "GET /chats/chat-1/messages",
    "read",
    "message.send",
  ];
  for (const route of routes) server.setHandler(route, () => Promise.reject(NETWORK_ERROR));
}
