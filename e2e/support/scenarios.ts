import type { Locator, Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { Account } from "./api";
import type { OpenAppOptions } from "./fixtures";
import { openChat } from "./navigation";
import { getOtherUserName, type Pair } from "./pairs";

export interface ScenarioContext {
  page: Page;
  t: TFunction;
  account: Account | null;
}

export type ScenarioStep = (context: ScenarioContext) => Promise<unknown>;

/** One screen or sheet in one state. It runs in every language, so it must not change seeded data. */
export interface Scenario {
  name: string;
  /** A seeded username, a function that creates an account, or null for signed out. */
  user: string | (() => Promise<Account>) | null;
  /** The role that sees the screen. Helper screens are also checked for untranslated text. */
  role: "family" | "helper" | "admin" | "guest";
  options?: OpenAppOptions;
  /** Navigates to the screen, without waiting for the data of `request`. */
  open: ScenarioStep;
  /** The screen's main request. It adds the loading, error and offline states, and empty if given. */
  request?: { path: RegExp; emptyBody?: object };
  /** The control that a small phone shows without scrolling. By default, any filled button. */
  getMainAction?: (context: ScenarioContext) => Locator;
  /** The rows of the screen's list. A small phone shows `minimumCount`, by default 4. */
  rows?: { getAll: (context: ScenarioContext) => Locator; minimumCount?: number };
}

export const EMPTY_PAGE = { items: [], nextCursor: null };

/** Returns a scenario's `role` and `user`: one member of a new pair, after `prepare` has run. */
export function signInAs<CreatedPair extends Pair>(
  role: "family" | "helper",
  createPair: () => Promise<CreatedPair>,
  prepare?: (pair: CreatedPair) => Promise<unknown>,
): Pick<Scenario, "role" | "user"> {
  return {
    role,
    async user() {
      const pair = await createPair();
      await prepare?.(pair);
      return pair[role];
    },
  };
}

export const openPairChat: ScenarioStep = (context) =>
  openChat(context, getOtherUserName(context.account!));
