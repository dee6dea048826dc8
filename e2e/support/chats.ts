import type { Page } from "@playwright/test";

import type { Account } from "./api";
import type { OpenApp, OpenAppOptions } from "./fixtures";
import { openChat, pressExactButton, type UiContext } from "./navigation";
import { getOtherUserName } from "./pairs";
import { translateToEnglish } from "./translation";

/** Opens the app of a pair's member at the pair's chat. */
export async function openAppAtChat(openApp: OpenApp, account: Account, options?: OpenAppOptions) {
  const page = await openApp(account, options);
  await openChat({ page }, getOtherUserName(account));
  return page;
}

export async function sendText({ page, t = translateToEnglish }: UiContext, text: string) {
  await page.getByRole("textbox", { name: t("common.message") }).fill(text);
  await pressExactButton({ page }, t("chat.send"));
}

export function getBubble(page: Page, text: string) {
  return page.getByTestId("bubble").filter({ hasText: text });
}
