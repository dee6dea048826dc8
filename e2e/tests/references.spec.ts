import type { Page } from "@playwright/test";

import {
  type Account,
  callApi,
  createFamily,
  createHelper,
  createUniqueName,
  signInSeededUser,
} from "../support/api";
import { expect, type OpenApp, SHARED_LIST_OPTIONS, test } from "../support/fixtures";
import { createRatedPair, createWorkedPair, FAMILY_REFERENCE_TEXT } from "../support/household";
import { createJobPost } from "../support/jobPosts";
import { openHire, openReports, openTab, pressButton } from "../support/navigation";
import { createPair, getOtherUserName } from "../support/pairs";

async function openAppAtHire(openApp: OpenApp, account: Account) {
  const page = await openApp(account);
  await openHire({ page }, getOtherUserName(account));
  return page;
}

async function writeReference(page: Page, rating: number, text: string) {
  await pressButton({ page }, "Write a reference");
  await page.getByRole("radio", { name: `${rating} out of 5` }).click();
  await page.getByLabel("What should others know?").fill(text);
  await pressButton({ page }, "Send reference");
}

test("a reference stays hidden until the other side writes one", async ({ openApp }) => {
  const { family, helper } = await createWorkedPair();
  const familyPage = await openAppAtHire(openApp, family);
  const helperPage = await openAppAtHire(openApp, helper);

  await writeReference(familyPage, 5, "Wonderful with children");
  await expect(helperPage.getByText(/Anna wrote you a reference\. Write yours/)).toBeVisible();
  await expect(helperPage.getByText("Wonderful with children")).toHaveCount(0);
  await writeReference(helperPage, 4, "Pays on time");

  await expect(helperPage.getByText("Wonderful with children")).toBeVisible();
  await expect(familyPage.getByText("Pays on time")).toBeVisible();
});

test("the only reply reaches the author as its writer previewed it", async ({ openApp }) => {
  const { family, helper } = await createRatedPair();
  const familyPage = await openAppAtHire(openApp, family);
  const helperPage = await openAppAtHire(openApp, helper);

  await pressButton({ page: helperPage }, "Write a reply");
  await helperPage.getByLabel("Your reply").fill("Thank you, Anna");
  await pressButton({ page: helperPage }, "Send reply");
  await expect(helperPage.getByText("Thank you, •••")).toBeVisible();
  await pressButton({ page: helperPage }, "Send it like this");

  await expect(familyPage.getByText("Thank you, •••")).toBeVisible();
  await expect(helperPage.getByRole("button", { name: "Write a reply" })).toHaveCount(0);
});

test("another family reads and translates a reference on Profile Detail", async ({ openApp }) => {
  const { helper } = await createRatedPair();
  const reader = await createFamily({ displayName: "Mei", isSubscriber: true });
  await callApi(reader, "PUT", `/swipes/${helper.me.id}`, { decision: "like" });
  const page = await openApp(reader);

  await openTab({ page }, "Shortlist");
  await page.getByRole("button", { name: /Noi/ }).first().click();

  await expect(page.getByText(`[en] ${FAMILY_REFERENCE_TEXT}`)).toBeVisible();
  await expect(page.getByText("Anna")).toHaveCount(0);
});

test("an admin removes a reference that a reader of a job post reported", async ({ openApp }) => {
  const authorName = createUniqueName("Noi");
  const { family } = await createRatedPair(await createPair(authorName));
  const post = await createJobPost(family);
  const readerPage = await openApp(await createHelper({ displayName: "Dao" }), SHARED_LIST_OPTIONS);
  await pressButton({ page: readerPage }, post.title);
  await pressButton({ page: readerPage }, "Report this reference");
  await readerPage.getByRole("radio", { name: "Other" }).click();
  await readerPage.getByLabel("Details").fill("This is not true.");
  await pressButton({ page: readerPage }, "Submit report");
  await expect(readerPage.getByText("Report sent")).toBeVisible();

  const adminPage = await openApp(await signInSeededUser("admin"), SHARED_LIST_OPTIONS);
  await openReports({ page: adminPage }, authorName);
  await pressButton({ page: adminPage }, "Remove reference");
  await expect(adminPage.getByRole("heading", { name: "Remove reference" })).toBeVisible();
  await pressButton({ page: adminPage }, "Remove reference");
  await expect(adminPage.getByText("Removed", { exact: true })).toBeVisible();

  await readerPage.reload();
  await pressButton({ page: readerPage }, post.title);
  await expect(readerPage.getByText("No references yet")).toBeVisible();
});
