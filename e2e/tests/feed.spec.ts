import type { Page } from "@playwright/test";

import { callApi, createFamily, createHelper } from "../support/api";
import {
  buildFeedSettings,
  createUniqueSalary,
  dragCard,
  getCurrentCard,
  startDrag,
} from "../support/feed";
import { expect, type OpenApp, test } from "../support/fixtures";
import { getVisibleText, openTab, pressExactButton } from "../support/navigation";

/** Opens a new family's feed, filtered by a unique salary to new helpers in the order of `names`. */
async function openFeed(openApp: OpenApp, names: string[], familyOptions = {}) {
  const salaryThb = createUniqueSalary();
  const helpers = [];
  for (const [index, displayName] of names.entries()) {
    // The helpers differ only in experience, so the most experienced one leads the feed.
    const experienceYears = names.length - index;
    helpers.push(await createHelper({ displayName, salaryThb, experienceYears, district: "1050" }));
  }
  const family = await createFamily(familyOptions);
  const page = await openApp(family, {
    feedSettings: buildFeedSettings(salaryThb),
    reducedMotion: "no-preference",
  });
  await expectCurrentCard(page, names[0]!);
  return { page, family, helpers };
}

function expectCurrentCard(page: Page, name: string) {
  return expect(getCurrentCard(page).getByRole("heading")).toHaveText(name);
}

test("acceptance 03: with 4 views used, the fifth profile opens and the sixth shows the paywall", async ({
  openApp,
}) => {
  const { page } = await openFeed(openApp, ["Anong", "Boon"], { freeViewsUsed: 4 });
  await expect(getCurrentCard(page)).toContainText("1 free profile left");

  await getCurrentCard(page).click();
  await expect(page.getByRole("heading", { name: "Work history" })).toBeVisible();
  await expect(getVisibleText(page, "0 free profiles left").last()).toBeVisible();
  await pressExactButton({ page }, "Back");
  await dragCard(page, "up");
  await expectCurrentCard(page, "Boon");
  await getCurrentCard(page).click();

  await expect(page.getByRole("button", { name: /^Subscribe/ })).toBeVisible();
  await expect(page.getByText("Work history")).toHaveCount(0);
});

test("acceptance 04: a right swipe shortlists A, a left swipe passes B, and neither reappears", async ({
  openApp,
}) => {
  const { page } = await openFeed(openApp, ["Anong", "Boon", "Chanda"]);

  await dragCard(page, "right");
  await expectCurrentCard(page, "Boon");
  const passResponse = page.waitForResponse(
    (response) => response.request().postData()?.includes("pass") ?? false,
  );
  await dragCard(page, "left");
  await passResponse;
  await page.reload();

  await expectCurrentCard(page, "Chanda");
  await expect(page.getByTestId(/^feed-card-/)).toHaveCount(1);
  await openTab({ page }, "Shortlist");
  await expect(page.getByTestId("shortlist-card")).toHaveText([/Anong/]);
});

test("up and down move between helpers without deciding", async ({ openApp }) => {
  const { page, family } = await openFeed(openApp, ["Anong", "Boon"]);

  await dragCard(page, "up");
  await expectCurrentCard(page, "Boon");
  await dragCard(page, "down");

  await expectCurrentCard(page, "Anong");
  expect(await callApi(family, "GET", "/passes")).toEqual({ passCount: 0 });
});

test("a card released before the threshold springs back", async ({ openApp }) => {
  const { page } = await openFeed(openApp, ["Anong", "Boon"]);
  const getCardLeft = async () => Math.round((await getCurrentCard(page).boundingBox())!.x);

  await startDrag(page, 40, 0);
  await expect.poll(getCardLeft).not.toBe(0);
  await page.mouse.up();

  await expect.poll(getCardLeft).toBe(0);
  await expectCurrentCard(page, "Anong");
});

test("the next video is buffered before the swipe and plays after it", async ({ openApp }) => {
  const { page } = await openFeed(openApp, ["Anong", "Boon"]);
  const nextVideo = page.getByTestId("feed-card-next").locator("video");
  await expect(nextVideo).toHaveJSProperty("readyState", 4);
  await expect(nextVideo).toHaveJSProperty("paused", true);
  const videoElement = (await nextVideo.elementHandle())!;

  await pressExactButton({ page }, "Pass");

  await expect
    .poll(() => videoElement.evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0.2);
});

test("undo takes the last like off the shortlist and shows the helper again", async ({
  openApp,
}) => {
  const { page, family } = await openFeed(openApp, ["Anong", "Boon"]);
  const fetchShortlist = () => callApi(family, "GET", "/shortlist");
  await pressExactButton({ page }, "Like");
  await expect.poll(fetchShortlist).toMatchObject({ totalCount: 1 });

  await pressExactButton({ page }, "Undo last swipe");

  await expectCurrentCard(page, "Anong");
  await expect.poll(fetchShortlist).toMatchObject({ totalCount: 0 });
});

test("a like on a stalled connection reaches the shortlist after a restart", async ({
  openApp,
}) => {
  const { page, family } = await openFeed(openApp, ["Anong", "Boon"]);
  await page.route("**/swipes/*", () => undefined, { times: 1 });
  await pressExactButton({ page }, "Like");
  await expectCurrentCard(page, "Boon");

  await page.reload();

  await expect.poll(() => callApi(family, "GET", "/shortlist")).toMatchObject({ totalCount: 1 });
});

test("a helper who pauses her listing leaves the open feed", async ({ openApp }) => {
  const { page, helpers } = await openFeed(openApp, ["Anong", "Boon"]);

  await callApi(helpers[0]!, "PUT", "/me/helper-profile/pause", { isPaused: true });

  await expectCurrentCard(page, "Boon");
});

test("taking back a like on Profile Detail keeps the helper in the feed", async ({ openApp }) => {
  const { page, family } = await openFeed(openApp, ["Anong", "Boon"]);
  const fetchShortlist = () => callApi(family, "GET", "/shortlist");
  await pressExactButton({ page }, "Open profile");
  await expect(page.getByRole("heading", { name: "Work history" })).toBeVisible();
  await pressExactButton({ page }, "Like");
  await expect.poll(fetchShortlist).toMatchObject({ totalCount: 1 });

  await pressExactButton({ page }, "Liked");
  await expect.poll(fetchShortlist).toMatchObject({ totalCount: 0 });
  await pressExactButton({ page }, "Back");

  await expectCurrentCard(page, "Anong");
});

test("the empty feed shows passed helpers again", async ({ openApp }) => {
  const { page } = await openFeed(openApp, ["Anong"]);
  await pressExactButton({ page }, "Pass");
  await expect(page.getByText("No more helpers match your filters")).toBeVisible();

  await pressExactButton({ page }, "Show passed helpers again");

  await expectCurrentCard(page, "Anong");
});

test("a like on Profile Detail shortlists the helper and moves the feed on", async ({
  openApp,
}) => {
  const { page } = await openFeed(openApp, ["Anong", "Boon"]);
  await pressExactButton({ page }, "Open profile");
  await expect(page.getByRole("heading", { name: "Work history" })).toBeVisible();

  await pressExactButton({ page }, "Like");
  await pressExactButton({ page }, "Back");

  await expectCurrentCard(page, "Boon");
  await openTab({ page }, "Shortlist");
  await expect(page.getByTestId("shortlist-card")).toHaveText([/Anong/]);
});

test("a like on Profile Detail does not return the feed to a skipped helper", async ({
  openApp,
}) => {
  const { page } = await openFeed(openApp, ["Anong", "Boon", "Chanda"]);
  await pressExactButton({ page }, "More options");
  await pressExactButton({ page }, "Next helper");
  await expectCurrentCard(page, "Boon");
  await pressExactButton({ page }, "Open profile");
  await expect(page.getByRole("heading", { name: "Work history" })).toBeVisible();

  await pressExactButton({ page }, "Like");
  await pressExactButton({ page }, "Back");

  await expectCurrentCard(page, "Chanda");
});

test("a paywalled family sees the paywall before the job post form", async ({ openApp }) => {
  const { page } = await openFeed(openApp, ["Anong"], { freeViewsUsed: 5 });
  await pressExactButton({ page }, "Pass");

  await pressExactButton({ page }, "Post a job instead");

  await expect(page.getByRole("heading", { name: /^Meet every/ })).toBeVisible();
});

test("the Top 10 shows what matched and the reason", async ({ openApp }) => {
  const page = await openApp(await createFamily(), { feedSettings: {} });

  await page.getByRole("radio", { name: "Top 10" }).click();

  await expect(page.getByTestId("recommendation")).toHaveCount(10);
  await expect(page.getByTestId("recommendation").first()).toContainText("Your district");
  await expect(page.getByTestId("recommendation").first()).toContainText("Near you");
});
