import type { Me, Message } from "../api/types";
import { getSenderId, SUPPORT_TEAM_ID, type SupportSummary } from "../domain/support";
import { buildChat, buildMessage } from "./chats";
import type { FakeAdapters } from "./fakes";
import { buildUserSummary } from "./users";

const TEAM = buildUserSummary({ id: SUPPORT_TEAM_ID, role: "admin", displayName: null });

/**
 * Serves the support conversation of `me`, or of "helper-1" to an admin.
 * `texts` are unread messages of the other side.
 */
export function serveSupport(
  { server }: FakeAdapters,
  me: Me,
  texts: string[],
  overrides: Partial<SupportSummary> = {},
) {
  const [chatId, otherUser] =
    me.role === "admin" ? ["helper-1", buildUserSummary()] : [me.id, TEAM];
  const messages: Message[] = texts.map((text, index) =>
    buildMessage(index + 1, { id: `support-${index + 1}`, chatId, senderId: otherUser.id, text }),
  );
  let readSequenceNumber = 0;
  const getSummary = (): SupportSummary => ({
    ...buildChat({
      id: chatId,
      otherUser,
      lastMessage: messages.at(-1) ?? null,
      readSequenceNumber,
      unreadCount: messages
        .slice(readSequenceNumber)
        .filter(({ senderId }) => senderId === otherUser.id).length,
    }),
    status: messages.length > 0 ? "unanswered" : null,
    statusChangedAt: messages[0]?.sentAt ?? null,
    isUserSuspended: false,
    ...overrides,
  });

  const path = `/support/${chatId as "user"}` as const;
  server.setHandler(`GET ${path}`, getSummary);
  server.setHandler(`GET ${path}/messages`, () => ({ items: [...messages], hasMore: false }));
  server.setHandler(`PUT ${path}/read-position`, ({ body }) => {
    readSequenceNumber = body.sequenceNumber;
  });
  server.setHandler(`POST ${path}/messages`, ({ body: { clientId, text } }) => {
    const senderId = getSenderId(me);
    const message = buildMessage(messages.length + 1, { chatId, senderId, clientId, text });
    messages.push(message);
    return { message };
  });
  server.setHandler("GET /admin/support", ({ params }) => ({
    items: params?.status === "unanswered" ? [getSummary()] : [],
    nextCursor: null,
    unansweredCount: 1,
  }));
  return messages;
}
