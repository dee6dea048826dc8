import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { TabName } from "../../mobile/src/navigation/types";
import type { Account, OpenAppOptions } from "./fixtures";

export interface ScenarioContext {
  page: Page;
  t: TFunction;
  account: Account | null;
}

/** One screen or sheet in one state. It runs in every language, so it must not change seeded data. */
export interface Scenario {
  name: string;
  /** A seeded username, a function that creates an account, or null for signed out. */
  user: string | (() => Promise<Account>) | null;
  /** Whose screen it is. Helper screens are also checked for untranslated text. */
  role: "family" | "helper" | "admin" | "guest";
  options?: OpenAppOptions;
  /** Navigates to the screen, without waiting for the data of `request`. */
  open: (context: ScenarioContext) => Promise<unknown>;
  /** The screen's main request. It adds the loading, error and offline states, and empty if given. */
  request?: { path: RegExp; emptyBody?: object };
}

export const EMPTY_PAGE = { items: [], nextCursor: null };

export function openTab({ page, t }: Pick<ScenarioContext, "page" | "t">, name: TabName) {
  return page.getByRole("tab", { name: t(`tabs.${name}`) }).click();
}

export function pressButton({ page }: Pick<ScenarioContext, "page">, name: string | RegExp) {
  return page.getByRole("button", { name }).filter({ visible: true }).last().click();
}
