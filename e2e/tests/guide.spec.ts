import type { Page } from "@playwright/test";

import { API_URL } from "../support/environment";
import { type Account, callApi, expect, type OpenApp, test } from "../support/fixtures";
import { createHiredPair } from "../support/hires";
import { addChild } from "../support/household";
import { openTab, pressButton } from "../support/scenarios";
import { createTranslator } from "../support/translation";

async function navigateToGuide(page: Page) {
  await openTab({ page, t: await createTranslator("en") }, "Tasks");
  await pressButton({ page }, "Household guide");
}

async function openGuide(openApp: OpenApp, account: Account) {
  const page = await openApp(account);
  await navigateToGuide(page);
  return page;
}

const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function createThaiReadingPair() {
  const pair = await createHiredPair();
  await callApi(pair.helper, "PATCH", "/me", { chatLang: "th" });
  return pair;
}

test("a child's allergies reach the helper first, translated beside the original", async ({
  openApp,
}) => {
  const { family, helper } = await createThaiReadingPair();
  const familyPage = await openGuide(openApp, family);
  const helperPage = await openGuide(openApp, helper);
  await expect(helperPage.getByText("Nothing here yet")).toBeVisible();

  await pressButton({ page: familyPage }, "Add a child");
  await familyPage.getByLabel("First name").fill("Leo");
  await familyPage.getByLabel("Age", { exact: true }).fill("6");
  await familyPage.getByRole("textbox", { name: "Allergies" }).fill("Peanuts");
  await pressButton({ page: familyPage }, "Save");

  await expect(helperPage.getByText("Peanuts", { exact: true })).toBeVisible();
  await expect(helperPage.getByText("[th] Peanuts")).toBeVisible();
  await expect(helperPage.getByRole("heading").filter({ visible: true })).toHaveText([
    "Household guide",
    "Allergies",
    "Children",
    "Emergency contacts",
  ]);
});

test("a guide that was never opened shows translated without the server", async ({ openApp }) => {
  const pair = await createThaiReadingPair();
  await addChild(pair);
  const page = await openApp(pair.helper);
  await expect.poll(() => readStorage(page)).toContain("[th] Peanuts");

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await navigateToGuide(page);

  await expect(page.getByText("[th] Peanuts")).toBeVisible();
});

test("an entry that the family deletes leaves the helper's guide", async ({ openApp }) => {
  const pair = await createHiredPair();
  await addChild(pair);
  const familyPage = await openGuide(openApp, pair.family);
  const helperPage = await openGuide(openApp, pair.helper);
  await expect(helperPage.getByText("Peanuts", { exact: true })).toBeVisible();

  await pressButton({ page: familyPage }, "Edit Leo");
  await pressButton({ page: familyPage }, "Delete");
  await expect(familyPage.getByRole("heading", { name: "Delete Leo" })).toBeVisible();
  await pressButton({ page: familyPage }, "Delete");

  await expect(helperPage.getByText("Nothing here yet")).toBeVisible();
});

test("ending the hire closes the guide and erases it from the helper's phone", async ({
  openApp,
}) => {
  const pair = await createHiredPair();
  await addChild(pair);
  const page = await openGuide(openApp, pair.helper);
  await expect.poll(() => readStorage(page)).toContain("Peanuts");

  await callApi(pair.family, "POST", `/hires/${pair.hireId}/end`);

  await expect(page.getByText("This guide is closed")).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain("Peanuts");
});
