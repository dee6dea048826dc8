import type { Page } from "@playwright/test";

import { createFamily, createHelper, createUniqueName, signInSeededUser } from "../support/api";
import { expect, type OpenApp, SHARED_LIST_OPTIONS, test } from "../support/fixtures";
import {
  getVisibleText,
  openAccount,
  openBlockedUsers,
  openChat,
  openMoreItem,
  openReports,
  openTab,
  pressButton,
  pressExactButton,
} from "../support/navigation";
import { createEmptyPair, postMessage } from "../support/pairs";
import { blockUser, reportUser, suspendByReports } from "../support/reports";

const DEPOSIT_REQUEST = "Please send ฿5,000 first.";

/** A pair whose chat holds the helper's `DEPOSIT_REQUEST`. */
async function createSuspiciousPair() {
  const helperName = createUniqueName("Rattana");
  const pair = await createEmptyPair(helperName);
  await postMessage(pair, "helper", DEPOSIT_REQUEST);
  return { ...pair, helperName };
}

async function openAdminApp(openApp: OpenApp) {
  return openApp(await signInSeededUser("admin"), SHARED_LIST_OPTIONS);
}

async function openReportSheet(page: Page, otherUserName: string) {
  await openChat({ page }, otherUserName);
  await pressExactButton({ page }, "Report");
}

/** Presses the button, then the one with the same label in the sheet that asks to confirm. */
async function pressAndConfirm(page: Page, name: string) {
  await page.getByRole("button", { name, exact: true }).click();
  const sheet = page.getByRole("dialog").filter({ hasText: "Cancel" });
  await sheet.getByRole("button", { name, exact: true }).click();
}

test("acceptance 11: a reported user is hidden from the reporter and enters the queue", async ({
  openApp,
}) => {
  const { family, helperName } = await createSuspiciousPair();
  const page = await openApp(family);

  await openReportSheet(page, helperName);
  await page.getByRole("radio", { name: "Fraud" }).click();
  await page.getByLabel("Details").fill("She asked for a deposit.");
  await pressButton({ page }, "Submit report");

  await expect(page.getByRole("heading", { name: "Report sent" })).toBeVisible();
  await pressButton({ page }, "Done");
  await expect(page.getByRole("heading", { name: "Chats", exact: true })).toBeVisible();
  await expect(page.getByText(helperName)).toHaveCount(0);

  const adminPage = await openAdminApp(openApp);
  await openReports({ page: adminPage }, helperName);
  await expect(adminPage.getByText("She asked for a deposit.")).toBeVisible();
  await expect(adminPage.getByText(DEPOSIT_REQUEST)).toBeVisible();
});

test("a report that fails keeps its text and is retried under the same id", async ({ openApp }) => {
  const { family, helperName } = await createSuspiciousPair();
  const page = await openApp(family);
  const reportIds: string[] = [];
  await page.route("**/users/*/reports", (route) => {
    reportIds.push(route.request().postDataJSON().id);
    return reportIds.length === 1 ? route.abort() : route.fulfill({ status: 204 });
  });
  await openReportSheet(page, helperName);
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
  const { family, helperName } = await createSuspiciousPair();
  const page = await openApp(family);
  await openReportSheet(page, helperName);
  await page.getByLabel("Details").fill("She shouted.");

  await pressButton({ page }, "Close");

  await expect(page.getByText("Discard your changes?")).toBeVisible();
});

test("a block closes the other side's open chat", async ({ openApp }) => {
  const { family, helper, helperName } = await createSuspiciousPair();
  const [familyPage, helperPage] = [await openApp(family), await openApp(helper)];
  await openChat({ page: helperPage }, "Anna");
  await expect(helperPage.getByRole("textbox")).toBeVisible();

  await openReportSheet(familyPage, helperName);
  await pressAndConfirm(familyPage, "Block");

  await expect(familyPage.getByText(`You blocked ${helperName}`)).toBeVisible();
  await expect(helperPage.getByRole("textbox")).toHaveCount(0);
});

test("showing a reported user again brings the chat back", async ({ openApp }) => {
  const { family, helper, helperName } = await createSuspiciousPair();
  await reportUser(family, helper);
  const page = await openApp(family);
  await openBlockedUsers({ page });

  await pressAndConfirm(page, "Show again");

  await expect(page.getByText("Nobody is blocked")).toBeVisible();
  await openTab({ page }, "Chats");
  await expect(getVisibleText(page, helperName)).toBeVisible();
});

test("unblocking removes the user from the list", async ({ openApp }) => {
  const family = await createFamily();
  await blockUser(family, await createHelper());
  const page = await openApp(family);
  await openBlockedUsers({ page });

  await pressAndConfirm(page, "Unblock");

  await expect(page.getByText("Nobody is blocked")).toBeVisible();
});

test("a suspension signs the user out and removes their queue entry", async ({ openApp }) => {
  const { family, helper, helperName } = await createSuspiciousPair();
  await reportUser(family, helper);
  const helperPage = await openApp(helper);
  await openChat({ page: helperPage }, "Anna");
  await expect(helperPage.getByRole("textbox")).toBeVisible();
  const page = await openAdminApp(openApp);
  await openReports({ page }, helperName);

  await pressAndConfirm(page, "Suspend");

  await expect(page.getByRole("heading", { name: "Reports", exact: true })).toBeVisible();
  await expect(getVisibleText(page, helperName)).toHaveCount(0);
  await expect(helperPage.getByText(/suspended/i).first()).toBeVisible();
});

test("an admin reinstates an automatically suspended helper", async ({ openApp }) => {
  const helper = await createHelper();
  await suspendByReports(helper);
  const page = await openAdminApp(openApp);
  await openAccount({ page }, helper.me.email!);

  await pressAndConfirm(page, "Reinstate");

  await expect(page.getByText("Account reinstated")).toBeVisible();
  await expect(page.getByText("Suspended automatically")).toHaveCount(0);
});

test("a granted subscription reaches the family's open app", async ({ openApp }) => {
  const family = await createFamily({ freeViewsUsed: 5 });
  const familyPage = await openApp(family);
  await openTab({ page: familyPage }, "More");
  const page = await openAdminApp(openApp);
  await openAccount({ page }, family.me.email!);

  await pressButton({ page }, "Grant a subscription");
  await pressButton({ page }, "Save");

  await expect(page.getByText("Granted by an admin")).toBeVisible();
  await expect(familyPage.getByText("Subscribed")).toBeVisible();
});

test("an ended subscription appears in the audit log", async ({ openApp }) => {
  const displayName = createUniqueName("Ingrid");
  const family = await createFamily({ displayName, isSubscriber: true });
  const page = await openAdminApp(openApp);
  await openAccount({ page }, family.me.email!);

  await pressAndConfirm(page, "End the subscription");

  await expect(page.getByText("No subscription")).toBeVisible();
  await pressButton({ page }, "Back");
  await openMoreItem({ page }, "AuditLog");
  await expect(
    page.getByRole("button", { name: RegExp(`Subscription ended.*${displayName}`) }),
  ).toBeVisible();
});

test("an account leads to its reports", async ({ openApp }) => {
  const page = await openAdminApp(openApp);
  await openAccount({ page }, "victor@example.com");

  await pressExactButton({ page }, "Reports");

  await expect(page.getByRole("heading", { name: "Earlier reports" })).toBeVisible();
});
