import type { Account } from "../support/api";
import { API_URL } from "../support/environment";
import { expect, type OpenApp, readLocalStorage, test } from "../support/fixtures";
import { createHiredPair, endHire } from "../support/hires";
import { addChild } from "../support/household";
import { openGuide, pressButton } from "../support/navigation";

async function openAppAtGuide(openApp: OpenApp, account: Account) {
  const page = await openApp(account);
  await openGuide({ page });
  return page;
}

test("a child's allergies reach the helper first, translated beside the original", async ({
  openApp,
}) => {
  const { family, helper } = await createHiredPair();
  const familyPage = await openAppAtGuide(openApp, family);
  const helperPage = await openAppAtGuide(openApp, helper);
  await expect(helperPage.getByText("Nothing here yet")).toBeVisible();

  await pressButton({ page: familyPage }, "Add a child");
  await familyPage.getByLabel("First name").fill("Leo");
  await pressButton({ page: familyPage }, /^Birth month/);
  await familyPage.getByRole("radio", { name: "March" }).click();
  await familyPage.getByLabel("Birth year").fill(String(new Date().getFullYear() - 6));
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
  const pair = await createHiredPair();
  await addChild(pair);
  const page = await openApp(pair.helper);
  await expect.poll(() => readLocalStorage(page)).toContain("[th] Peanuts");

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await openGuide({ page });

  await expect(page.getByText("[th] Peanuts")).toBeVisible();
});

test("an entry that the family deletes leaves the helper's guide", async ({ openApp }) => {
  const pair = await createHiredPair();
  await addChild(pair);
  const familyPage = await openAppAtGuide(openApp, pair.family);
  const helperPage = await openAppAtGuide(openApp, pair.helper);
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
  const page = await openAppAtGuide(openApp, pair.helper);
  await expect.poll(() => readLocalStorage(page)).toContain("Peanuts");

  await endHire(pair);

  await expect(page.getByText("This guide is closed")).toBeVisible();
  await expect.poll(() => readLocalStorage(page)).not.toContain("Peanuts");
});
