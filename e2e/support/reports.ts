import { randomUUID } from "node:crypto";

import type { Schemas } from "../../mobile/src/api/types";
import { type Account, callApi, createFamily, createHelper } from "./fixtures";

export const DEPOSIT_REQUEST = "Please send ฿5,000 first.";

/** A subscriber and a helper whose chat holds the helper's `DEPOSIT_REQUEST`. */
export async function createSuspiciousChat(helperName: string) {
  const family = await createFamily({ isSubscriber: true });
  const helper = await createHelper({ displayName: helperName });
  const chat = await callApi<Schemas["ChatDetail"]>(family, "POST", "/chats", {
    helperId: helper.me.id,
  });
  await callApi(helper, "POST", "/messages", {
    chatId: chat.id,
    clientId: randomUUID(),
    text: DEPOSIT_REQUEST,
  });
  return { family, helper };
}

export function reportUser(reporter: Account, target: Account) {
  const report = { id: randomUUID(), reason: "fraud" };
  return callApi(reporter, "POST", `/users/${target.me.id}/reports`, report);
}

export function blockUser(blocker: Account, target: Account) {
  return callApi(blocker, "PUT", `/blocks/${target.me.id}`);
}
