/**
 * Captures every scenario to build/screenshots. It fails on clipped text, on console errors, and
 * where a small phone hides the main action or too many rows.
 */
import type { Page, Route } from "@playwright/test";

import { SCENARIOS } from "../scenarios";
import { ROOT_DIRECTORY } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { doubleTextSize, findLayoutProblems } from "../support/layout";
import { openScenario } from "../support/openScenario";
import type { Scenario, ScenarioContext } from "../support/scenarios";
import { createTranslator } from "../support/translation";
import { countVisibleWithoutScrolling, findFilledButtons } from "../support/visibleContent";
import { DEFAULT_VIEWPORT, SELECTED_VARIANTS, SMALL_PHONE_VARIANT, type Variant } from "./variants";

const MINIMUM_ROW_COUNT = 4;
const SERVER_ERROR = { error: { code: "internal_error", message: "", details: {} } };

async function captureScreenshot(page: Page, name: string) {
  await page.screenshot({ path: `${ROOT_DIRECTORY}/build/screenshots/${name}.png` });
  expect.soft(await findLayoutProblems(page), `clipped text in ${name}`).toEqual([]);
}

async function applyVariant(page: Page, variant: Variant) {
  await page.emulateMedia({ colorScheme: variant.colorScheme ?? "light" });
  // Chromium drops the change event if a render reads the media query before the next frame.
  // A resize causes such a render, so it comes afterwards.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.setViewportSize(variant.viewport ?? DEFAULT_VIEWPORT);
  await page.evaluate(
    (code) => dispatchEvent(new CustomEvent("preview-language", { detail: code })),
    variant.language,
  );
}

async function expectMainActionVisible({ getMainAction }: Scenario, context: ScenarioContext) {
  const actions = getMainAction ? [getMainAction(context)] : await findFilledButtons(context.page);
  if (actions.length === 0) return;
  const counts = await Promise.all(actions.map(countVisibleWithoutScrolling));
  expect.soft(Math.max(...counts), "main actions visible at 360x640").toBeGreaterThan(0);
}

async function expectRowsVisible({ rows }: Scenario, context: ScenarioContext) {
  if (!rows) return;
  expect
    .soft(await countVisibleWithoutScrolling(rows.getAll(context)), "rows visible at 360x640")
    .toBeGreaterThanOrEqual(rows.minimumCount ?? MINIMUM_ROW_COUNT);
}

for (const scenario of SCENARIOS) {
  const { name, request } = scenario;

  test(`${name} @content`, async ({ openApp }) => {
    const { page, account, consoleErrors, waitUntilDrawn } = await openScenario(
      openApp,
      scenario,
      "en",
    );

    for (const variant of SELECTED_VARIANTS) {
      await applyVariant(page, variant);
      await waitUntilDrawn();
      if (variant.hasLargeText) await doubleTextSize(page);
      await captureScreenshot(page, `${name}.${variant.name}`);
      if (variant !== SMALL_PHONE_VARIANT) continue;
      const context = { page, account, t: createTranslator(variant.language) };
      await expectMainActionVisible(scenario, context);
      await expectRowsVisible(scenario, context);
    }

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
