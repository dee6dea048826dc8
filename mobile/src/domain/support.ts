/** A support conversation is a chat between one user and the team. Its id is that user's id. */
import type { ChatSummary, Me, Schemas, UserSummary } from "../api/types";

export type SupportSummary = Schemas["SupportSummary"];
export type SupportStatus = NonNullable<SupportSummary["status"]>;

/** The `senderId` of every admin's message. */
export const SUPPORT_TEAM_ID = "00000000-0000-0000-0000-000000000000";

type Viewer = Pick<Me, "id" | "role">;

/** An admin has no other chats. */
export function isSupportChat(me: Viewer | null, chatId: string): boolean {
  return me?.role === "admin" || me?.id === chatId;
}

export function isSupportTeam(user: Pick<UserSummary, "id">): boolean {
  return user.id === SUPPORT_TEAM_ID;
}

/** Returns the `senderId` of the messages that `me` sees as their own. */
export function getSenderId(me: Viewer): string {
  return me.role === "admin" ? SUPPORT_TEAM_ID : me.id;
}

/** Adds `support` by time to `chats`, which are newest first, unless a later page precedes it. */
export function insertSupportChat(
  chats: ChatSummary[],
  support: ChatSummary | undefined,
  hasNextPage: boolean,
): ChatSummary[] {
  if (!support) return chats;
  const timeMs = Date.parse(support.lastMessageAt);
  const index = chats.findIndex(({ lastMessageAt }) => Date.parse(lastMessageAt) < timeMs);
  if (index === -1) return hasNextPage ? chats : [...chats, support];
  return [...chats.slice(0, index), support, ...chats.slice(index)];
}
