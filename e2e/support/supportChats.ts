import { randomUUID } from "node:crypto";

import { type Account, callApi, createHelper, createUniqueName } from "./api";
import { openTab, pressButton, type UiContext } from "./navigation";
import { translateToEnglish } from "./translation";

export async function createLaoHelper(displayName = createUniqueName("Noi")): Promise<Account> {
  const { token } = await createHelper({ displayName, isPaused: true });
  const account = { token } as Account;
  return { token, me: await callApi(account, "PATCH", "/me", { chatLang: "lo" }) };
}

export function postSupportMessage(sender: Account, user: Account, text: string) {
  const message = { clientId: randomUUID(), text };
  return callApi(sender, "POST", `/support/${user.me.id}/messages`, message);
}

export async function openSupportChat({ page, t = translateToEnglish }: UiContext) {
  await openTab({ page, t }, "Chats");
  await pressButton({ page }, t("support.title"));
}

export async function openInboxConversation(context: UiContext, userName: string) {
  await openTab(context, "Support");
  await pressButton(context, userName);
}
