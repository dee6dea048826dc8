import { randomInt } from "node:crypto";

import type { Page } from "@playwright/test";

import { NO_FILTERS } from "../../mobile/src/domain/feedFilters";
import { getCurrentCard, storeFeedSettings } from "../support/feed";
import { createFamily, expect, type OpenApp, test } from "../support/fixtures";
import {
  answerSteps,
  CONVERSION_TIMEOUT_MS,
  createPhoneVideo,
  openReview,
} from "../support/profileEditor";
import { pressButton } from "../support/scenarios";
import { createEmail, enterEmailedCode, openTerms, requestCode } from "../support/signIn";
import { createTranslator } from "../support/translation";

// The second test approves the helper whom the first one signs up.
test.describe.configure({ mode: "serial" });

const UNIQUE_SALARY_THB = randomInt(100_000, 900_000);

/** Opens a new family's feed, filtered to the one helper who asks for `UNIQUE_SALARY_THB`. */
async function openFeed(openApp: OpenApp): Promise<Page> {
  const family = await createFamily();
  const filters = { ...NO_FILTERS, salaryMin: UNIQUE_SALARY_THB, salaryMax: UNIQUE_SALARY_THB };
  return openApp(family, {
    preparePage: (page) => storeFeedSettings(page, family, { filters, isHintDismissed: true }),
  });
}

test("acceptance 01: a helper who submits a 30 s video is pending and absent from the feed", async ({
  openApp,
}) => {
  const page = await openApp(null);
  const context = { page, t: await createTranslator("en") };
  const email = createEmail();
  await openTerms(context, "helper");
  await pressButton(context, "Agree and continue");
  await requestCode(context, email);
  await enterEmailedCode(context, email);

  await answerSteps(context, "summary", {
    displayName: "Kanda",
    salaryThb: String(UNIQUE_SALARY_THB),
    video: createPhoneVideo(),
  });
  await page.getByRole("checkbox", { name: /^I agree/ }).click();
  await pressButton(context, "Send for review");

  await expect(page.getByText("Thank you, Kanda")).toBeVisible();
  await expect(page.getByText("Pending", { exact: true })).toBeVisible();
  // The preview is enabled once the background job has converted the video.
  await expect(page.getByRole("button", { name: "Preview" })).toBeEnabled({
    timeout: CONVERSION_TIMEOUT_MS,
  });
  const familyPage = await openFeed(openApp);
  await expect(familyPage.getByText("No more helpers match your filters")).toBeVisible();
});

test("acceptance 02: after an admin approves her, her video plays in a family's feed", async ({
  openApp,
}) => {
  const adminPage = await openReview(openApp, "Kanda");
  for (const checkbox of await adminPage.getByRole("checkbox").all()) await checkbox.click();
  await pressButton({ page: adminPage }, "Approve");
  await expect(adminPage.getByText("Kanda is approved")).toBeVisible();

  const card = getCurrentCard(await openFeed(openApp));

  await expect(card.getByRole("heading")).toHaveText("Kanda");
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
