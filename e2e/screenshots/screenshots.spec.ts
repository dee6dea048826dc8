/** Captures every scenario to build/screenshots, and fails on clipped text and console errors. */
import type { Page, Route } from "@playwright/test";

import { UI_LANGUAGES } from "../../mobile/src/domain/languages";
import { SCENARIOS } from "../scenarios";
import { ROOT_DIRECTORY } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { findLayoutProblems } from "../support/layout";
import { openScenario } from "../support/openScenario";

const SERVER_ERROR = { error: { code: "internal_error", message: "", details: {} } };

async function captureScreenshot(page: Page, name: string) {
  await page.screenshot({ path: `${ROOT_DIRECTORY}/build/screenshots/${name}.png` });
  expect.soft(await findLayoutProblems(page), `clipped text in ${name}`).toEqual([]);
}

for (const scenario of SCENARIOS) {
  const { name, request } = scenario;

  for (const language of UI_LANGUAGES) {
    test(`${name} @${language}`, async ({ openApp }) => {
      const { page, consoleErrors, waitUntilDrawn } = await openScenario(
        openApp,
        scenario,
        language,
      );
      await captureScreenshot(page, `${name}.${language}`);
      if (language === "en" || language === "my") {
        await page.emulateMedia({ colorScheme: "dark" });
        await page.setViewportSize({ width: 320, height: 640 });
        await waitUntilDrawn();
        await captureScreenshot(page, `${name}.${language}-dark-320`);
      }
      expect(consoleErrors).toEqual([]);
    });
  }

  if (!request) continue;
  const handlersByState: Record<string, (route: Route) => unknown> = {
    loading: () => undefined,
    error: (route) => route.fulfill({ status: 500, json: SERVER_ERROR }),
    offline: (route) => route.abort(),
    ...(request.emptyBody && {
      empty: (route: Route) => route.fulfill({ json: request.emptyBody }),
    }),
  };
  for (const [state, handleRequest] of Object.entries(handlersByState)) {
    test(`${name} @state ${state}`, async ({ openApp }) => {
      const { page, consoleErrors } = await openScenario(openApp, scenario, "en", handleRequest);
      await captureScreenshot(page, `${name}.${state}`);
      expect(consoleErrors).toEqual([]);
    });
  }
}
