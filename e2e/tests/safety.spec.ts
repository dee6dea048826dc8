import type { Page } from "@playwright/test";

import { createFamily, createHelper, expect, signInSeededUser, test } from "../support/fixtures";
import { blockUser, createSuspiciousChat, DEPOSIT_REQUEST, reportUser } from "../support/reports";
import { pressButton } from "../support/scenarios";

const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();
const getVisibleText = (page: Page, text: string) => page.getByText(text).filter({ visible: true });

async function openChat(page: Page, name: RegExp) {
  await openTab(page, "Chats");
  await pressButton({ page }, name);
  await expect(page.getByRole("button", { name: "Report", exact: true })).toBeVisible();
}

async function openBlockedUsers(page: Page) {
  await openTab(page, "More");
  await pressButton({ page }, "Settings");
  await pressButton({ page }, /^Blocked/);
}

/** Presses the button, then the one with the same label in the sheet that asks to confirm. */
async function pressAndConfirm(page: Page, name: string) {
  await page.getByRole("button", { name, exact: true }).click();
  const sheet = page.getByRole("dialog").filter({ hasText: "Cancel" });
  await sheet.getByRole("button", { name, exact: true }).click();
}

async function openAccount(page: Page, email: string | null) {
  await openTab(page, "Users");
  await page.getByLabel("Name or email").fill(String(email));
  await pressButton({ page }, String(email));
}

test("acceptance 11: a reported user is hidden from the reporter and enters the queue", async ({
  openApp,
}) => {
  const { family } = await createSuspiciousChat("Rattana");
  const page = await openApp(family);
  await openChat(page, /Rattana/);

  await pressButton({ page }, "Report");
  await page.getByRole("radio", { name: "Fraud" }).click();
  await page.getByLabel("Details").fill("She asked for a deposit.");
  await pressButton({ page }, "Submit report");

  await expect(page.getByRole("heading", { name: "Report sent" })).toBeVisible();
  await pressButton({ page }, "Done");
  await expect(page.getByRole("heading", { name: "Chats", exact: true })).toBeVisible();
  await expect(page.getByText("Rattana")).toHaveCount(0);

  const adminPage = await openApp(await signInSeededUser("admin"));
  await openTab(adminPage, "Reports");
  await pressButton({ page: adminPage }, /Rattana/);
  await expect(adminPage.getByText("She asked for a deposit.")).toBeVisible();
  await expect(adminPage.getByText(DEPOSIT_REQUEST)).toBeVisible();
});

test("a report that fails keeps its text and is retried under the same id", async ({ openApp }) => {
  const page = await openApp((await createSuspiciousChat("Malai")).family);
  const reportIds: string[] = [];
  await page.route("**/users/*/reports", (route) => {
    reportIds.push(route.request().postDataJSON().id);
    return reportIds.length === 1 ? route.abort() : route.fulfill({ status: 204 });
  });
  await openChat(page, /Malai/);
  await pressButton({ page }, "Report");
  await page.getByRole("radio", { name: "Other" }).click();
  await page.getByLabel("Details").fill("She shouted.");

  await pressButton({ page }, "Submit report");
  await expect(page.getByText("We can’t reach Waijai")).toBeVisible();
  await expect(page.getByLabel("Details")).toHaveValue("She shouted.");
  await pressButton({ page }, "Submit report");

  await expect(page.getByRole("heading", { name: "Report sent" })).toBeVisible();
  expect(reportIds).toEqual([reportIds[0], reportIds[0]]);
});

test("closing a report with details asks first", async ({ openApp }) => {
  const page = await openApp((await createSuspiciousChat("Pranee")).family);
  await openChat(page, /Pranee/);
  await pressButton({ page }, "Report");
  await page.getByLabel("Details").fill("She shouted.");

  await pressButton({ page }, "Close");

  await expect(page.getByText("Discard your changes?")).toBeVisible();
});

test("a block closes the other side's open chat", async ({ openApp }) => {
  const { family, helper } = await createSuspiciousChat("Wanida");
  const [familyPage, helperPage] = [await openApp(family), await openApp(helper)];
  await openChat(helperPage, /Anna/);
  await expect(helperPage.getByRole("textbox")).toBeVisible();
  await openChat(familyPage, /Wanida/);

  await pressButton({ page: familyPage }, "Report");
  await pressAndConfirm(familyPage, "Block");

  await expect(familyPage.getByText("You blocked Wanida")).toBeVisible();
  await expect(helperPage.getByRole("textbox")).toHaveCount(0);
});

test("showing a reported user again brings the chat back", async ({ openApp }) => {
  const { family, helper } = await createSuspiciousChat("Sunisa");
  await reportUser(family, helper);
  const page = await openApp(family);
  await openBlockedUsers(page);

  await pressAndConfirm(page, "Show again");

  await expect(page.getByText("Nobody is blocked")).toBeVisible();
  await openTab(page, "Chats");
  await expect(getVisibleText(page, "Sunisa")).toBeVisible();
});

test("unblocking removes the user from the list", async ({ openApp }) => {
  const family = await createFamily();
  await blockUser(family, await createHelper());
  const page = await openApp(family);
  await openBlockedUsers(page);

  await pressAndConfirm(page, "Unblock");

  await expect(page.getByText("Nobody is blocked")).toBeVisible();
});

test("a suspension signs the user out and removes their queue entry", async ({ openApp }) => {
  const { family, helper } = await createSuspiciousChat("Kanya");
  await reportUser(family, helper);
  const helperPage = await openApp(helper);
  await openChat(helperPage, /Anna/);
  const page = await openApp(await signInSeededUser("admin"));
  await openTab(page, "Reports");
  await pressButton({ page }, /Kanya/);

  await pressAndConfirm(page, "Suspend");

  await expect(page.getByText("Reported users")).toBeVisible();
  await expect(getVisibleText(page, "Kanya")).toHaveCount(0);
  await expect(helperPage.getByText(/suspended/i).first()).toBeVisible();
});

test("an admin reinstates an automatically suspended helper", async ({ openApp }) => {
  const helper = await createHelper();
  for (let index = 0; index < 3; index += 1) await reportUser(await createFamily(), helper);
  const page = await openApp(await signInSeededUser("admin"));
  await openAccount(page, helper.me.email);

  await pressAndConfirm(page, "Reinstate");

  await expect(page.getByText("Account reinstated")).toBeVisible();
  await expect(page.getByText("Suspended automatically")).toHaveCount(0);
});

test("a granted subscription reaches the family's open app", async ({ openApp }) => {
  const family = await createFamily({ freeViewsUsed: 5 });
  const familyPage = await openApp(family);
  await openTab(familyPage, "More");
  const page = await openApp(await signInSeededUser("admin"));
  await openAccount(page, family.me.email);

  await pressButton({ page }, "Grant a subscription");
  await pressButton({ page }, "Save");

  await expect(page.getByText("Granted by an admin")).toBeVisible();
  await expect(familyPage.getByText("Subscribed")).toBeVisible();
});

test("an ended subscription appears in the audit log", async ({ openApp }) => {
  const family = await createFamily({ displayName: "Ingrid", isSubscriber: true });
  const page = await openApp(await signInSeededUser("admin"));
  await openAccount(page, family.me.email);

  await pressAndConfirm(page, "End the subscription");

  await expect(page.getByText("No subscription")).toBeVisible();
  await pressButton({ page }, "Back");
  await openTab(page, "More");
  await pressButton({ page }, "Audit log");
  await expect(page.getByRole("button", { name: /Subscription ended.*Ingrid/ })).toBeVisible();
});

test("an account leads to its reports", async ({ openApp }) => {
  const page = await openApp(await signInSeededUser("admin"));
  await openAccount(page, "victor@example.com");

  await pressButton({ page }, /^Reports$/);

  await expect(page.getByRole("heading", { name: "Earlier reports" })).toBeVisible();
});
