import type { Page } from "@playwright/test";

import { API_URL } from "../support/environment";
import { openMoreItem } from "../support/navigation";
import { createEmptyPair, postMessage } from "../support/pairs";
import { openPairChat, type Scenario, signInAs } from "../support/scenarios";
import { reportAppVersion } from "../support/versions";

/** Replaces `text` in the server's responses to the paths that match `path`. */
function rewriteResponses(page: Page, path: RegExp, text: RegExp, replacement: string) {
  return page.route(
    (url) => url.origin === API_URL && path.test(url.pathname),
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, body: (await response.text()).replace(text, replacement) });
    },
  );
}

const helperWithMessage = signInAs("helper", createEmptyPair, (pair) =>
  postMessage(pair, "family", "Are you free today?"),
);
const unknownKindOptions = {
  preparePage: (page: Page) =>
    rewriteResponses(
      page,
      /^\/(chats|notifications)/,
      /"kind":\s*"(text|message)"/g,
      '"kind":"new"',
    ),
};

export const updateScenarios: Scenario[] = [
  {
    name: "update-required",
    role: "helper",
    user: "mali",
    options: { preparePage: (page) => reportAppVersion(page, "1.0.9") },
    open: ({ page, t }) => page.getByText(t("update.title")).waitFor(),
  },
  {
    name: "update-unknown-notification",
    ...helperWithMessage,
    options: unknownKindOptions,
    open: (context) => openMoreItem(context, "Notifications"),
  },
  {
    name: "update-unknown-row",
    ...helperWithMessage,
    options: unknownKindOptions,
    open: openPairChat,
  },
  {
    name: "request-refused",
    role: "helper",
    user: "mali",
    options: {
      preparePage: (page) =>
        page.route(
          (url) => url.origin === API_URL && url.pathname === "/notifications",
          (route) => route.fulfill({ status: 403, json: { error: { code: "forbidden" } } }),
        ),
    },
    open: (context) => openMoreItem(context, "Notifications"),
  },
  {
    name: "crash",
    role: "helper",
    user: "mali",
    options: {
      async preparePage(page) {
        // React logs the render error that this scenario causes.
        await page.addInitScript(() => (console.error = () => undefined));
        await rewriteResponses(page, /^\/notifications$/, /"data":/g, '"renamed":');
      },
    },
    async open(context) {
      await openMoreItem(context, "Notifications");
      await context.page.getByText(context.t("crash.title")).waitFor();
    },
  },
  {
    name: "settings-inexact-alarms",
    role: "helper",
    user: "mali",
    async open(context) {
      await context.page.evaluate(() => localStorage.setItem("waijai.inexactAlarms", "true"));
      await openMoreItem(context, "Settings");
      const title = context.t("notifications.exactAlarms.title");
      await context.page.getByText(title).scrollIntoViewIfNeeded();
    },
  },
];
