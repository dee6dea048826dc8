import type { Page } from "@playwright/test";

import { openAppAtChat } from "../support/chats";
import { expect, test } from "../support/fixtures";
import { proposeInterview, scheduleDueInterview, scheduleInterview } from "../support/interviews";
import { pressButton } from "../support/navigation";
import { createPair } from "../support/pairs";
import { blockUser } from "../support/reports";

const getCard = (page: Page) => page.getByTestId("interview-card");
const getTimeline = (page: Page) => page.getByTestId("timeline");

test("the helper picks one of the family's times, and both see it confirmed", async ({
  openApp,
}) => {
  const { family, helper } = await createPair();
  const helperPage = await openAppAtChat(openApp, helper);
  const familyPage = await openAppAtChat(openApp, family);
  await pressButton({ page: familyPage }, "Suggest an interview");
  await pressButton({ page: familyPage }, "Add another time");
  await familyPage.locator("input[type=time]").last().fill("16:30");
  await pressButton({ page: familyPage }, "Send invitation");

  await helperPage.getByRole("radio", { name: "16:30" }).click();
  await pressButton({ page: helperPage }, "Confirm time");

  await expect(getCard(familyPage)).toContainText(/Confirmed.*16:30/);
  await expect(getCard(helperPage)).toContainText(/Confirmed.*16:30/);
});

test("the family sees that the helper declined", async ({ openApp }) => {
  const pair = await createPair();
  await proposeInterview(pair);
  const familyPage = await openAppAtChat(openApp, pair.family);
  const helperPage = await openAppAtChat(openApp, pair.helper);

  await pressButton({ page: helperPage }, "Decline");
  await pressButton({ page: helperPage }, "Yes, decline it");

  await expect(getTimeline(familyPage)).toContainText("Interview declined");
  await expect(familyPage.getByRole("button", { name: "Suggest an interview" })).toBeVisible();
});

test("the pinned interview can be cancelled from its sheet", async ({ openApp }) => {
  const pair = await createPair();
  await scheduleInterview(pair);
  const page = await openAppAtChat(openApp, pair.family);

  await pressButton({ page }, "Interview · Tomorrow, 10:00");
  await pressButton({ page }, "Cancel interview");
  await pressButton({ page }, "Yes, cancel it");

  await expect(getTimeline(page)).toContainText("Interview cancelled");
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("the call button of a due interview rings the helper", async ({ openApp }) => {
  const pair = await createPair();
  await scheduleDueInterview(pair);
  const helperPage = await openAppAtChat(openApp, pair.helper);
  const familyPage = await openAppAtChat(openApp, pair.family);

  await pressButton({ page: familyPage }, "Call now");

  await expect(helperPage.getByText("Incoming video call")).toBeVisible();
});

test("a block cancels the interview in the blocked user's open chat", async ({ openApp }) => {
  const pair = await createPair();
  await scheduleInterview(pair);
  const page = await openAppAtChat(openApp, pair.family);
  await expect(getCard(page)).toBeVisible();

  await blockUser(pair.helper, pair.family);

  await expect(getTimeline(page)).toContainText("Interview cancelled");
});
