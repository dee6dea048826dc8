import { type BrowserContextOptions, expect, type Page, test as baseTest } from "@playwright/test";

import type { Schemas, UiLanguage } from "../../mobile/src/api/types";
import { API_URL, APP_URL } from "./environment";

export type Account = Schemas["SignInResult"];

/** Calls the real server, as `account` if given, and returns the JSON body. Throws on a refusal. */
export async function callApi<Body>(
  account: Account | null,
  method: string,
  path: string,
  data?: object,
): Promise<Body> {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      "Content-Type": "application/json",
      ...(account && { Authorization: `Bearer ${account.token}` }),
    },
    body: data && JSON.stringify(data),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return JSON.parse(text || "null");
}

export const signInSeededUser = (username: string) =>
  callApi<Account>(null, "POST", "/dev/logins", { username });
export const createFamily = (options: object = {}) =>
  callApi<Account>(null, "POST", "/dev/families", options);
export const createHelper = (options: object = {}) =>
  callApi<Account>(null, "POST", "/dev/helpers", options);

export interface OpenAppOptions extends BrowserContextOptions {
  language?: UiLanguage;
  /** Runs before the app loads, to set routes, the clock or listeners. */
  preparePage?: (page: Page) => Promise<unknown>;
}

/** Opens the app on a phone of its own, signed in as `account` unless that is null. */
export type OpenApp = (account: Account | null, options?: OpenAppOptions) => Promise<Page>;

export const test = baseTest.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, use) => {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];

    await use(async (account, { language = "en", preparePage, ...contextOptions } = {}) => {
      const localStorage = [
        { name: "waijai:1:device:preferences", value: JSON.stringify({ uiLang: language }) },
        ...(account ? [{ name: "waijai.token", value: account.token }] : []),
      ];
      const storageState = {
        cookies: [],
        origins: [{ origin: new URL(APP_URL).origin, localStorage }],
      };
      const page = await (await browser.newContext({ storageState, ...contextOptions })).newPage();
      pages.push(page);
      page.on("pageerror", (error) => pageErrors.push(error));
      await preparePage?.(page);
      await page.goto(APP_URL);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
