import { setTimeout } from "node:timers/promises";

import { type BrowserContextOptions, expect, type Page, test as baseTest } from "@playwright/test";

import type { UiLanguage } from "../../mobile/src/api/types";
import { getBangkokNow } from "../../mobile/src/domain/dates";
import type { FeedSettings } from "../../mobile/src/store/feedSlice";
import type { Account } from "./api";
import { API_PORT, APP_ORIGIN, buildAppUrl } from "./environment";
import { EMPTY_FEED_SETTINGS } from "./feed";

const MIDNIGHT_MARGIN_MS = 60_000;

/** A list renders only the rows near its viewport, so a list that tests share needs a tall one. */
export const SHARED_LIST_OPTIONS = { viewport: { width: 390, height: 4000 } };

export interface OpenAppOptions extends BrowserContextOptions {
  language?: UiLanguage;
  /** By default the feed is empty, since a playing video costs more CPU than most tests. */
  feedSettings?: Partial<FeedSettings>;
  apiPort?: number;
  /** Runs before the app loads, to set routes, the clock or listeners. */
  preparePage?: (page: Page) => Promise<unknown>;
}

/** Opens the app on a phone of its own, signed in as `account` unless that is null. */
export type OpenApp = (account: Account | null, options?: OpenAppOptions) => Promise<Page>;

/** Fills the app's storage before its first load. `storageState` would load a page of its own. */
function seedLocalStorage(page: Page, values: Record<string, string>) {
  return page.addInitScript(
    ([origin, items]) => {
      if (location.origin === origin && localStorage.length === 0)
        Object.assign(localStorage, items);
    },
    [APP_ORIGIN, values] as const,
  );
}

/** The app persists its state asynchronously, so a test polls this before a restart. */
export function readLocalStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** The server runs on the real clock, so a test that could span Bangkok's midnight starts after it. */
async function waitForImminentMidnight() {
  const remainingMs = getBangkokNow().endOf("day").diffNow().toMillis() + 1;
  if (remainingMs > MIDNIGHT_MARGIN_MS) return;
  baseTest.setTimeout(baseTest.info().timeout + remainingMs);
  await setTimeout(remainingMs);
}

export const test = baseTest.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, use) => {
    await waitForImminentMidnight();
    const pages: Page[] = [];
    const pageErrors: Error[] = [];

    await use(async (account, options = {}) => {
      const {
        language = "en",
        feedSettings = EMPTY_FEED_SETTINGS,
        apiPort = API_PORT,
        preparePage,
        ...contextOptions
      } = options;
      const context = await browser.newContext({ reducedMotion: "reduce", ...contextOptions });
      const page = await context.newPage();
      pages.push(page);
      page.on("pageerror", (error) => pageErrors.push(error));
      await seedLocalStorage(page, {
        "waijai:1:device:preferences": JSON.stringify({ uiLang: language }),
        ...(account && {
          "waijai.token": account.token,
          [`waijai:1:${account.me.id}:feedSettings`]: JSON.stringify(feedSettings),
        }),
      });
      await preparePage?.(page);
      await page.goto(buildAppUrl(apiPort));
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
