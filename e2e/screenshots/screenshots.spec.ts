/** Captures every scenario to build/screenshots, and fails on clipped text and console errors. */
import type { Page, Route } from "@playwright/test";

import type { UiLanguage } from "../../mobile/src/api/types";
import { UI_LANGUAGES } from "../../mobile/src/domain/languages";
import { SCENARIOS } from "../scenarios";
import { ROOT_DIRECTORY } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { doubleTextSize, findLayoutProblems } from "../support/layout";
import { openScenario } from "../support/openScenario";

const SERVER_ERROR = { error: { code: "internal_error", message: "", details: {} } };

async function captureScreenshot(page: Page, name: string) {
  await page.screenshot({ path: `${ROOT_DIRECTORY}/build/screenshots/${name}.png` });
  expect.soft(await findLayoutProblems(page), `clipped text in ${name}`).toEqual([]);
}

for (const scenario of SCENARIOS) {
  const { name, request } = scenario;

  test(`${name} @content`, async ({ openApp }) => {
    const { page, consoleErrors, waitUntilDrawn } = await openScenario(openApp, scenario, "en");

    async function captureVariant(language: UiLanguage, suffix = "") {
      await page.evaluate(
        (code) => dispatchEvent(new CustomEvent("preview-language", { detail: code })),
        language,
      );
      await waitUntilDrawn();
      await captureScreenshot(page, `${name}.${language}${suffix}`);
    }

    async function setColorScheme(colorScheme: "light" | "dark") {
      await page.emulateMedia({ colorScheme });
      // Chromium drops the change event if a render reads the media query before the next frame.
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }

    for (const language of UI_LANGUAGES) await captureVariant(language);
    await setColorScheme("dark");
    await captureVariant("en", "-dark");
    await setColorScheme("light");
    await page.setViewportSize({ width: 320, height: 640 });
    await captureVariant("my", "-320");
    await captureVariant("en", "-320");
    await page.setViewportSize({ width: 390, height: 844 });
    await doubleTextSize(page);
    await captureVariant("en", "-large-text");

    expect(consoleErrors).toEqual([]);
  });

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
