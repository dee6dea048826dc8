/** Creates a family and a helper with a chat, through the real API. */
import { randomUUID } from "node:crypto";

import { type Account, callApi, createFamily, createHelper } from "./api";

export interface Pair {
  family: Account;
  helper: Account;
  chatId: string;
}

/** Returns the default name of the other member of `account`'s pair. */
export function getOtherUserName(account: Account): string {
  return account.me.role === "family" ? "Noi" : "Anna";
}

export async function createChat(family: Account, helper: Account): Promise<Pair> {
  const chat = await callApi<{ id: string }>(family, "POST", "/chats", { helperId: helper.me.id });
  return { family, helper, chatId: chat.id };
}

export function postMessage(pair: Pair, sender: "family" | "helper", text: string) {
  const message = { chatId: pair.chatId, clientId: randomUUID(), text };
  return callApi(pair[sender], "POST", "/messages", message);
}

/** The subscriber Anna and a Thai-speaking helper, who is in no feed, with an empty chat. */
export async function createEmptyPair(helperName = "Noi", existingFamily?: Account) {
  const family = existingFamily ?? (await createFamily({ isSubscriber: true }));
  return createChat(family, await createHelper({ displayName: helperName, isPaused: true }));
}

/** A pair whose chat has a first message, so that both members' lists show it. */
export async function createPair(helperName?: string, existingFamily?: Account): Promise<Pair> {
  const pair = await createEmptyPair(helperName, existingFamily);
  await postMessage(pair, "family", "🙏");
  return pair;
}

/** A pair whose family is paywalled as soon as its subscription ends. */
export async function createPairWithoutFreeViews(): Promise<Pair> {
  return createPair("Noi", await createFamily({ isSubscriber: true, freeViewsUsed: 5 }));
}

/** The helper sends "Message 1." to "Message <count>.". */
export async function postNumberedMessages(pair: Pair, count: number) {
  for (let number = 1; number <= count; number++) {
    await postMessage(pair, "helper", `Message ${number}.`);
  }
}
