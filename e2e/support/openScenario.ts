import type { Request, Route } from "@playwright/test";

import type { UiLanguage } from "../../mobile/src/api/types";
import { signInSeededUser } from "./api";
import { API_URL } from "./environment";
import type { OpenApp } from "./fixtures";
import { waitUntilSettled } from "./layout";
import type { Scenario } from "./scenarios";
import { createTranslator } from "./translation";

/** Opens `scenario` and waits until it is drawn. `handleRequest` answers its main request. */
export async function openScenario(
  openApp: OpenApp,
  scenario: Scenario,
  language: UiLanguage,
  handleRequest?: (route: Route) => unknown,
) {
  const { user, options, request } = scenario;
  const account =
    typeof user === "string" ? await signInSeededUser(user) : ((await user?.()) ?? null);
  const pendingRequests = new Set<Request>();
  const consoleErrors: string[] = [];

  const page = await openApp(account, {
    ...options,
    language,
    async preparePage(newPage) {
      newPage.on(
        "request",
        (started) => started.resourceType() !== "media" && pendingRequests.add(started),
      );
      newPage.on("requestfinished", (finished) => pendingRequests.delete(finished));
      newPage.on("requestfailed", (failed) => pendingRequests.delete(failed));
      newPage.on("console", (message) => {
        // The browser itself logs each rejected request, which is a state under test.
        const isNetworkLog = /^(Failed to load resource|WebSocket connection)/.test(message.text());
        if (message.type() === "error" && !isNetworkLog) consoleErrors.push(message.text());
      });
      await options?.preparePage?.(newPage);
      if (!request || !handleRequest) return;
      await newPage.route(
        (url) => url.origin === API_URL && request.path.test(url.pathname),
        (route) => {
          pendingRequests.delete(route.request());
          return handleRequest(route);
        },
      );
    },
  });
  await page.locator("#root [role]").first().waitFor({ state: "attached" });
  await scenario.open({ page, t: createTranslator(language), account });
  const waitUntilDrawn = () => waitUntilSettled(page, () => pendingRequests.size);
  await waitUntilDrawn();
  return { page, account, consoleErrors, waitUntilDrawn };
}
