import type { Page } from "@playwright/test";

import type { Schemas } from "../../mobile/src/api/types";
import { callApi } from "../support/api";
import { openAppAtChat } from "../support/chats";
import { expect, test } from "../support/fixtures";
import { createHiredPair, resumeListing, sendOffer } from "../support/hires";
import { dropNextResponse } from "../support/lostResponses";
import { pressButton, pressExactButton } from "../support/navigation";
import { createPair } from "../support/pairs";

const getSalaryField = (page: Page) => page.getByRole("textbox", { name: "Salary per month" });

test("acceptance 07: an accepted counter-offer makes one hire with the version 2 terms", async ({
  openApp,
}) => {
  const { family, helper } = await createPair();
  const familyPage = await openAppAtChat(openApp, family);
  const helperPage = await openAppAtChat(openApp, helper);

  await pressButton({ page: familyPage }, "Send offer");
  await getSalaryField(familyPage).fill("14000");
  await pressButton({ page: familyPage }, "Send offer");
  await pressExactButton({ page: helperPage }, "Counter");
  await getSalaryField(helperPage).fill("๑๕๐๐๐");
  await pressButton({ page: helperPage }, "Send counter-offer");
  await expect(familyPage.getByRole("heading", { name: "Noi’s counter-offer" })).toBeVisible();
  await expect(familyPage.getByLabel("Was ฿14,000")).toBeVisible();
  await pressExactButton({ page: familyPage }, "Accept");
  await pressButton({ page: familyPage }, "Accept these terms");

  await expect(familyPage.getByText("Nothing for today")).toBeVisible();
  await expect(helperPage.getByRole("button", { name: "Open tasks" })).toBeVisible();
  const { items: hires } = await callApi<Schemas["HirePage"]>(helper, "GET", "/hires");
  expect(hires).toMatchObject([{ status: "active", offer: { version: 2, salaryThb: 15_000 } }]);
});

test("an offer that is corrected after a lost response replaces the first", async ({ openApp }) => {
  const { family, helper } = await createPair();
  const page = await openAppAtChat(openApp, family);
  await dropNextResponse(page, /\/offers$/);
  await pressButton({ page }, "Send offer");
  await getSalaryField(page).fill("41000");
  await pressButton({ page }, "Send offer");
  await expect(page.getByRole("alert")).toContainText("We can’t reach Waijai");

  await getSalaryField(page).fill("14000");
  await pressButton({ page }, "Send offer");
  await expect(page.getByRole("alert")).toContainText("Your first try already went through");
  await pressButton({ page }, "Change it to this");

  const helperPage = await openAppAtChat(openApp, helper);
  await expect(helperPage.getByLabel("Was ฿41,000")).toBeVisible();
  await expect(helperPage.getByText("฿14,000", { exact: true })).toBeVisible();
});

test("terms below the labour law warn both sides and can still be sent", async ({ openApp }) => {
  const { family, helper } = await createPair();
  const familyPage = await openAppAtChat(openApp, family);
  await pressButton({ page: familyPage }, "Send offer");

  await getSalaryField(familyPage).fill("9,000");
  await pressButton({ page: familyPage }, "Increase: Hours per day");
  await expect(familyPage.getByText("About ฿300 a day · ฿33 an hour")).toBeVisible();
  await expect(familyPage.getByText(/Below Bangkok’s minimum wage/)).toBeVisible();
  await pressButton({ page: familyPage }, "Send offer");

  const helperPage = await openAppAtChat(openApp, helper);
  await expect(helperPage.getByText(/Below Bangkok’s minimum wage/)).toBeVisible();
  await expect(helperPage.getByText(/up to 8 working hours a day/)).toBeVisible();
});

test("a salary that is not a whole amount is a field error", async ({ openApp }) => {
  const page = await openAppAtChat(openApp, (await createPair()).family);
  await pressButton({ page }, "Send offer");

  await getSalaryField(page).fill("15,5");
  await pressButton({ page }, "Send offer");

  await expect(page.getByRole("alert")).toContainText("Enter whole baht");
});

test("accepting an offer that was replaced meanwhile shows the current one", async ({
  openApp,
}) => {
  const pair = await createPair();
  const offer = await sendOffer(pair);
  const page = await openAppAtChat(openApp, pair.helper);
  await pressExactButton({ page }, "Accept");
  await callApi(pair.family, "POST", `/offers/${offer.id}/withdraw`);
  await sendOffer(pair, { salaryThb: 16_000 });

  await pressButton({ page }, "Accept these terms");

  await expect(page.getByRole("status")).toContainText("This offer has changed");
  await expect(page.getByText("฿16,000", { exact: true })).toBeVisible();
});

test("a decline closes the sender's card live", async ({ openApp }) => {
  const pair = await createPair();
  await sendOffer(pair);
  const familyPage = await openAppAtChat(openApp, pair.family);
  await expect(familyPage.getByText("Waiting for Noi")).toBeVisible();
  const helperPage = await openAppAtChat(openApp, pair.helper);

  await pressExactButton({ page: helperPage }, "Decline");
  await pressButton({ page: helperPage }, "Decline offer");

  await expect(familyPage.getByText("Declined", { exact: true })).toBeVisible();
  await expect(familyPage.getByText("Waiting for Noi")).toBeHidden();
});

test("a newly hired helper is offered to pause her listing", async ({ openApp }) => {
  const pair = await createHiredPair();
  await resumeListing(pair);
  const page = await openAppAtChat(openApp, pair.helper);
  await pressButton({ page }, "Open tasks");

  await pressButton({ page }, "Pause listing");

  await expect(page.getByText("Your listing is paused")).toBeVisible();
  const me = await callApi<Schemas["Me"]>(pair.helper, "GET", "/me");
  expect(me.helper?.isPaused).toBe(true);
});
