/** Steps that tests and scenarios share. Each finds its controls in the language of `t`. */
import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { TabName } from "../../mobile/src/navigation/types";
import { translateToEnglish } from "./translation";

export interface UiContext {
  page: Page;
  /** `t` translates to English by default. */
  t?: TFunction;
}

type MoreItem =
  | "Agreements"
  | "AuditLog"
  | "JobPosts"
  | "Notifications"
  | "Safety"
  | "Settings"
  | "Subscription"
  | "Users";

/** Presses the topmost match: screens and sheets stay mounted under the one that covers them. */
export function pressButton({ page }: UiContext, name: string | RegExp, { exact = false } = {}) {
  return page.getByRole("button", { name, exact }).filter({ visible: true }).last().click();
}

export function pressExactButton(context: UiContext, name: string) {
  return pressButton(context, name, { exact: true });
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function openTab({ page, t = translateToEnglish }: UiContext, name: TabName) {
  return page.getByRole("tab", { name: t(`tabs.${name}`) }).click();
}

export async function openMoreItem({ page, t = translateToEnglish }: UiContext, item: MoreItem) {
  await openTab({ page, t }, "More");
  await pressButton({ page }, t(`more.${item}`));
}

export async function openChat(context: UiContext, otherUserName: string) {
  await openTab(context, "Chats");
  await pressButton(context, RegExp(`^${otherUserName}`));
}

export async function openHire({ page, t = translateToEnglish }: UiContext, otherUserName: string) {
  await openTab({ page, t }, "Tasks");
  await pressButton({ page }, t("hires.openDetails", { name: otherUserName }));
}

export async function openGuide({ page, t = translateToEnglish }: UiContext) {
  await openTab({ page, t }, "Tasks");
  await pressButton({ page }, t("guide.title"));
}

export async function openBlockedUsers({ page, t = translateToEnglish }: UiContext) {
  await openMoreItem({ page, t }, "Settings");
  await pressButton({ page }, t("settings.blockedUsers"));
}

/** Opens the reports about `name` as an admin. */
export async function openReports(context: UiContext, name: string) {
  await openTab(context, "Reports");
  await pressButton(context, name);
}

/** Opens the account with `email` as an admin. */
export async function openAccount({ page, t = translateToEnglish }: UiContext, email: string) {
  await openMoreItem({ page, t }, "Users");
  await page.getByLabel(t("users.search")).fill(email);
  // The row moves when the search results replace the full list.
  await expect(page.getByRole("button", { name: "@" })).toHaveCount(1);
  await pressButton({ page }, email);
}
