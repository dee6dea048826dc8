import type { Page } from "@playwright/test";

import { createFamily, createHelper, createUniqueName } from "../support/api";
import { buildFeedSettings, createUniqueSalary, getCurrentCard } from "../support/feed";
import { expect, type OpenApp, test } from "../support/fixtures";
import { pressButton } from "../support/navigation";
import { answerSteps, openReview } from "../support/profileEditor";
import { createEmail, enterEmailedCode, openTerms, requestCode } from "../support/signIn";
import { CONVERSION_TIMEOUT_MS, createPhoneVideo, submitVideo } from "../support/videos";

/** Opens a new family's feed, filtered to the one helper who asks for `salaryThb`. */
async function openFeed(openApp: OpenApp, salaryThb: number): Promise<Page> {
  return openApp(await createFamily(), { feedSettings: buildFeedSettings(salaryThb) });
}

test("acceptance 01: a helper who submits a 30 s video is pending and absent from the feed", async ({
  openApp,
}) => {
  const page = await openApp(null);
  const email = createEmail();
  const salaryThb = createUniqueSalary();
  await openTerms({ page }, "helper");
  await pressButton({ page }, "Agree and continue");
  await requestCode({ page }, email);
  await enterEmailedCode({ page }, email);

  await answerSteps({ page }, "summary", {
    displayName: "Kanda",
    salaryThb: String(salaryThb),
    video: { name: "introduction.mp4", mimeType: "video/mp4", buffer: createPhoneVideo() },
  });
  await page.getByRole("checkbox", { name: /^I agree/ }).click();
  await pressButton({ page }, "Send for review");

  await expect(page.getByText("Thank you, Kanda")).toBeVisible();
  await expect(page.getByText("Pending", { exact: true })).toBeVisible();
  // The preview is enabled once the background job has converted the video.
  await expect(page.getByRole("button", { name: "Preview" })).toBeEnabled({
    timeout: CONVERSION_TIMEOUT_MS,
  });
  const familyPage = await openFeed(openApp, salaryThb);
  await expect(familyPage.getByText("No more helpers match your filters")).toBeVisible();
});

test("acceptance 02: after an admin approves her, her video plays in a family's feed", async ({
  openApp,
}) => {
  const [displayName, salaryThb] = [createUniqueName("Kanda"), createUniqueSalary()];
  const helper = await createHelper({ displayName, salaryThb, verifyStatus: "pending" });
  await submitVideo(helper, createPhoneVideo());
  const adminPage = await openReview(openApp, displayName);
  await adminPage.getByRole("checkbox").first().waitFor();
  for (const checkbox of await adminPage.getByRole("checkbox").all()) await checkbox.click();
  await pressButton({ page: adminPage }, "Approve");
  await expect(adminPage.getByText(`${displayName} is approved`)).toBeVisible();

  const card = getCurrentCard(await openFeed(openApp, salaryThb));

  await expect(card.getByRole("heading")).toHaveText(displayName);
  const readPlayback = () =>
    card.locator("video").evaluate((video: HTMLVideoElement) => ({
      currentTime: video.currentTime,
      durationSeconds: Math.round(video.duration),
      isUpright: video.videoHeight > video.videoWidth,
    }));
  await expect.poll(readPlayback).toMatchObject({ durationSeconds: 30, isUpright: true });
  const startTime = (await readPlayback()).currentTime;
  await expect.poll(async () => (await readPlayback()).currentTime).toBeGreaterThan(startTime + 1);
});

test("a helper's open app shows that her background check has started", async ({ openApp }) => {
  const displayName = createUniqueName("Sida");
  const helperPage = await openApp(await createHelper({ displayName, verifyStatus: "pending" }));
  await expect(helperPage.getByText("Starts once your ID is accepted")).toBeVisible();
  const adminPage = await openReview(openApp, displayName);
  const otherChecks = adminPage.getByRole("checkbox").filter({ hasNotText: "Background" });
  for (const checkbox of await otherChecks.all()) await checkbox.click();

  await pressButton({ page: adminPage }, "Wait for the background check");

  await expect(helperPage.getByText("Your video and ID are accepted")).toBeVisible();
});
