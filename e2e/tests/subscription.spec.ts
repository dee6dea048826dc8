import type { Page } from "@playwright/test";

import { createFamily, setSubscriptionStatus } from "../support/api";
import { expect, type OpenApp, test } from "../support/fixtures";
import { closeJobPost, createJobPost } from "../support/jobPosts";
import { openMoreItem, pressButton, pressExactButton } from "../support/navigation";

/** Opens the paywall by reopening a post after the subscription has lapsed. */
async function openPaywallFromClosedPost(openApp: OpenApp): Promise<Page> {
  const family = await createFamily({ isSubscriber: true, freeViewsUsed: 5 });
  const post = await createJobPost(family);
  await closeJobPost(family, post);
  await setSubscriptionStatus(family, "none");
  const page = await openApp(family);
  await openMoreItem({ page }, "JobPosts");
  await pressButton({ page }, "Reopen");
  await expect(page.getByRole("button", { name: "Restore purchase" })).toBeVisible();
  return page;
}

test("a purchase continues the interrupted action", async ({ openApp }) => {
  const page = await openPaywallFromClosedPost(openApp);

  await pressButton({ page }, "Subscribe");
  await pressButton({ page }, /^Active/);

  await expect(page.getByTestId("own-job-post").getByText("Open", { exact: true })).toBeVisible();
});

test("a restored purchase continues the interrupted action", async ({ openApp }) => {
  const page = await openPaywallFromClosedPost(openApp);

  await pressButton({ page }, "Restore purchase");
  await pressButton({ page }, /^Cancelled/);

  await expect(page.getByRole("button", { name: "Close post" })).toBeVisible();
});

for (const [choice, message] of [
  ["Refusal", "The payment was declined"],
  ["Outage", "We can’t reach the store"],
] as const) {
  test(`the family stays on the paywall after: ${choice}`, async ({ openApp }) => {
    const page = await openPaywallFromClosedPost(openApp);

    await pressButton({ page }, "Subscribe");
    await pressButton({ page }, choice);

    await expect(page.getByRole("alert")).toContainText(message);
    await expect(page.getByRole("button", { name: "Restore purchase" })).toBeVisible();
  });
}

test("closing the paywall abandons the interrupted action", async ({ openApp }) => {
  const page = await openPaywallFromClosedPost(openApp);

  await pressExactButton({ page }, "Close");

  await expect(page.getByRole("button", { name: "Restore purchase" })).toBeHidden();
  await expect(page.getByRole("button", { name: "Reopen" })).toBeVisible();
});

test("cancelling in the store shows when access ends", async ({ openApp }) => {
  const page = await openApp(await createFamily({ isSubscriber: true }));
  await openMoreItem({ page }, "Subscription");

  await pressButton({ page }, "Manage subscription");
  await pressButton({ page }, /^Cancelled/);

  await expect(page.getByText(/You keep full access until \d+ \w+ \d{4}/)).toBeVisible();
});
