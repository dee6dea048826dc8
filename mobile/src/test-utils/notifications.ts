import type { InboxNotification } from "../api/notifications";
import { buildUserSummary } from "./users";

export function buildInboxNotification(
  overrides: Partial<InboxNotification> = {},
): InboxNotification {
  return {
    id: "notification-1",
    kind: "message",
    actor: buildUserSummary({ id: "family-1", displayName: "Emma" }),
    data: { chatId: "chat-1", text: "Hello" },
    isRead: false,
    createdAt: "2027-01-10T09:00:00Z",
    ...overrides,
  };
}
