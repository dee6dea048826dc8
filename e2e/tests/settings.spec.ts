import { readFile } from "node:fs/promises";

import { type Account, callApi, createFamily, createHelper } from "../support/api";
import { API_URL } from "../support/environment";
import { expect, type OpenApp, test } from "../support/fixtures";
import { getVisibleText, openMoreItem, openTab, pressButton } from "../support/navigation";
import { createPair } from "../support/pairs";
import { fetchEmailedCode } from "../support/signIn";
import { createTranslator } from "../support/translation";

async function openAppAtSettings(openApp: OpenApp, account: Account) {
  const page = await openApp(account);
  await openMoreItem({ page }, "Settings");
  return page;
}

const getOwnAccount = (account: Account) => callApi(account, "GET", "/me");

test("the interface language changes at once and survives a restart", async ({ openApp }) => {
  const helper = await createHelper();
  const page = await openAppAtSettings(openApp, helper);

  await pressButton({ page }, "App language");
  await page.getByRole("radio", { name: "ລາວ" }).click();

  await expect(page.getByRole("heading", { name: "ການຕັ້ງຄ່າ" })).toBeVisible();
  await expect.poll(() => getOwnAccount(helper)).toMatchObject({ uiLang: "lo" });
  await page.reload();
  const t = createTranslator("lo");
  await expect(page.getByRole("tab", { name: t("tabs.More") })).toBeVisible();
});

test("the interface language reaches a second signed-in phone", async ({ openApp }) => {
  const helper = await createHelper();
  const secondPage = await openApp(helper);
  await secondPage.getByRole("tab", { name: "More" }).waitFor();
  const page = await openAppAtSettings(openApp, helper);

  await pressButton({ page }, "App language");
  await page.getByRole("radio", { name: "ລາວ" }).click();

  const tabName = createTranslator("lo")("tabs.More");
  await expect(secondPage.getByRole("tab", { name: tabName })).toBeVisible();
});

test("the chat language reaches the server", async ({ openApp }) => {
  const family = await createFamily();
  const page = await openAppAtSettings(openApp, family);

  await pressButton({ page }, "Chat language");
  await page.getByRole("radio", { name: "Deutsch" }).click();

  await expect.poll(() => getOwnAccount(family)).toMatchObject({ chatLang: "de" });
});

test("a notification toggle reaches the server", async ({ openApp }) => {
  const family = await createFamily();
  const page = await openAppAtSettings(openApp, family);

  await page.getByRole("switch", { name: "Task updates" }).click();

  await expect.poll(() => getOwnAccount(family)).toMatchObject({ notifyTasks: false });
});

test("an edited family name shows under More", async ({ openApp }) => {
  const page = await openAppAtSettings(openApp, await createFamily());

  await pressButton({ page }, "Family profile");
  await page.getByRole("textbox", { name: "Your name" }).fill("D'Arc");
  await pressButton({ page }, "Save");
  await page.getByRole("heading", { name: "Settings" }).waitFor();
  await pressButton({ page }, "Back");

  await expect(getVisibleText(page, "D'Arc")).toBeVisible();
});

test("the export is a file with the account's data", async ({ openApp }) => {
  const family = await createFamily();
  const page = await openAppAtSettings(openApp, family);
  const download = page.waitForEvent("download");

  await pressButton({ page }, "Export my data");
  await pressButton({ page }, "Prepare my file");
  await pressButton({ page }, "Download");

  // A ZIP file stores the names of its entries uncompressed.
  expect(await readFile(await (await download).path(), "latin1")).toContain("messages.json");
});

test("sign-out revokes the session and returns to Welcome", async ({ openApp }) => {
  const family = await createFamily();
  const page = await openAppAtSettings(openApp, family);

  await pressButton({ page }, "Sign out");
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByRole("button", { name: "I already have an account" })).toBeVisible();
  await expect.poll(() => getOwnAccount(family).catch(String)).toContain("returned 401");
});

test("after deletion the other side sees Deleted user", async ({ openApp }) => {
  const { family, helper } = await createPair();
  const helperPage = await openApp(helper);
  await openTab({ page: helperPage }, "Chats");
  await helperPage.getByRole("button", { name: /^Anna/ }).waitFor();
  const page = await openAppAtSettings(openApp, family);

  await pressButton({ page }, "Delete account");
  await expect(page.getByText("does not cancel a subscription")).toBeVisible();
  await pressButton({ page }, "Delete account");
  await pressButton({ page }, "Delete for good");

  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
  await expect(helperPage.getByText("Deleted user")).toBeVisible();
});

test("the web page deletes an account by emailed code", async ({ page }) => {
  const family = await createFamily();
  const email = String(family.me.email);
  await page.goto(`${API_URL}/legal/delete-account`);

  await page.getByLabel("Email address").fill(email);
  await pressButton({ page }, "Email me a code");
  await page.getByLabel("6-digit code").waitFor();
  await page.getByLabel("6-digit code").fill(await fetchEmailedCode(email));
  await pressButton({ page }, "Delete my account");

  await expect(page.getByRole("heading", { name: "Your account is deleted" })).toBeVisible();
  await expect(getOwnAccount(family)).rejects.toThrow("returned 401");
});
