import { catalogues } from "../../mobile/src/i18n/catalogues";
import { SCENARIOS } from "../scenarios";
import { createHelper } from "../support/api";
import { expect, test } from "../support/fixtures";
import { openMoreItem, pressButton } from "../support/navigation";
import { openScenario } from "../support/openScenario";

function listEntries(node: object, prefix = ""): [key: string, text: string][] {
  return Object.entries(node).flatMap(([name, child]): [string, string][] =>
    typeof child === "string" ? [[prefix + name, child]] : listEntries(child, `${prefix}${name}.`),
  );
}

const laoTexts = new Map(listEntries(catalogues.lo));
// A language picker names each language in its own script.
const AUTONYMS = ["English", "Filipino"];
const englishPatterns = listEntries(catalogues.en)
  .filter(([key, text]) => text !== laoTexts.get(key) && !AUTONYMS.includes(text))
  .map(([, text]) => text.split(/{{.*?}}/))
  .filter((fragments) => /[a-z]{2}/i.test(fragments.join("")))
  .map((fragments) => fragments.map((fragment) => fragment.replace(/[^\w\s]/g, "\\$&")))
  .map((fragments) => new RegExp(`^${fragments.join(".{1,24}")}$`));
const LAO_LETTER_PATTERN = /\p{Script=Lao}/u;
const RAW_KEY_PATTERN = new RegExp(`\\b(${Object.keys(catalogues.en).join("|")})\\.\\w`);

function isUntranslated(text: string): boolean {
  return RAW_KEY_PATTERN.test(text) || englishPatterns.some((pattern) => pattern.test(text));
}

function collectInterfaceTexts(): string[] {
  return [...document.querySelectorAll("body *:not(style, script, noscript)")].flatMap(
    (element) => [
      ...[...element.childNodes]
        .filter((node) => node instanceof Text)
        .map((node) => node.data.trim()),
      element.getAttribute("aria-label") ?? "",
      element.getAttribute("placeholder") ?? "",
    ],
  );
}

test.describe.configure({ mode: "parallel" });

test("acceptance 12: a helper switches the interface to Lao", async ({ openApp }) => {
  const page = await openApp(await createHelper());
  await openMoreItem({ page }, "Settings");
  await pressButton({ page }, "App language");

  await page.getByRole("radio", { name: "ລາວ" }).click();

  await expect(page.getByRole("heading", { name: "ການຕັ້ງຄ່າ" })).toBeVisible();
  await expect
    .poll(async () => (await page.evaluate(collectInterfaceTexts)).filter(isUntranslated))
    .toEqual([]);
});

for (const scenario of SCENARIOS.filter(({ role }) => role === "helper")) {
  test(`acceptance 12: ${scenario.name} shows no English string or raw key in Lao`, async ({
    openApp,
  }) => {
    const { page } = await openScenario(openApp, scenario, "lo");

    const texts = await page.evaluate(collectInterfaceTexts);

    expect(texts.join("")).toMatch(LAO_LETTER_PATTERN);
    expect(texts.filter(isUntranslated)).toEqual([]);
  });
}
