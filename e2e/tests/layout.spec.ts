import { createFamily, createHelper } from "../support/api";
import { expect, test } from "../support/fixtures";
import { openMoreItem, pressButton } from "../support/navigation";
import { createTranslator } from "../support/translation";
import { countVisibleWithoutScrolling } from "../support/visibleContent";

const SMALL_VIEWPORT = { width: 360, height: 640 };

for (const [language, viewport] of [
  ["th", { width: 390, height: 844 }],
  ["lo", SMALL_VIEWPORT],
  ["my", SMALL_VIEWPORT],
] as const) {
  test(`Welcome shows its last action in ${language} at ${viewport.height} high`, async ({
    openApp,
  }) => {
    const page = await openApp(null, { language, viewport });

    const link = page.getByRole("button", {
      name: createTranslator(language)("welcome.haveAccount"),
    });

    await expect.poll(() => countVisibleWithoutScrolling(link)).toBe(1);
  });
}

test("the Japanese paywall shows its price on a small phone", async ({ openApp }) => {
  const family = await createFamily({ freeViewsUsed: 5, uiLang: "ja" });
  const page = await openApp(family, { language: "ja", viewport: SMALL_VIEWPORT });

  await openMoreItem({ page, t: createTranslator("ja") }, "Subscription");

  const price = page.getByText("฿990", { exact: true });
  await expect.poll(() => countVisibleWithoutScrolling(price)).toBe(1);
});

test("the longest Japanese tab label fits at 320 wide", async ({ openApp }) => {
  const helper = await createHelper({ uiLang: "ja" });
  const page = await openApp(helper, { language: "ja", viewport: { width: 320, height: 640 } });

  const label = page.getByRole("tab").getByText("マイページ");

  expect(await label.evaluate((node) => node.scrollWidth - node.clientWidth)).toBe(0);
});

test("a toast lies below the tab bar, where it covers no control", async ({ openApp }) => {
  const page = await openApp(await createFamily(), { viewport: SMALL_VIEWPORT });
  await openMoreItem({ page }, "Settings");
  await pressButton({ page }, createTranslator("en")("familyProfile.title"));

  await pressButton({ page }, "Save");

  const toastBox = (await page.getByRole("status").boundingBox())!;
  const tabBarBox = (await page.getByRole("tablist").boundingBox())!;
  expect(toastBox.y).toBe(tabBarBox.y + tabBarBox.height);
});
