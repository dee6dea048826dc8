import type { Page } from "@playwright/test";

import {
  createScheduledPair,
  listWorkingDates,
  postEntry,
  restartOnWorkingDay,
} from "../support/calendars";
import { openAppAtChat } from "../support/chats";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { openTab, pressButton, pressExactButton } from "../support/navigation";

async function openCalendar(page: Page) {
  await openTab({ page }, "Tasks");
  await pressExactButton({ page }, "Calendar");
}

test("the family approves leave in the chat, and the helper's balance falls", async ({
  openApp,
}) => {
  const pair = await createScheduledPair();
  const familyPage = await openAppAtChat(openApp, pair.family);
  const page = await openApp(pair.helper);
  await openCalendar(page);
  await pressButton({ page }, "New entry");
  await pressButton({ page }, "Annual leave");
  await page.getByRole("button", { name: "Working day" }).nth(0).click();
  await page.getByRole("button", { name: "Working day" }).nth(1).click();
  await expect(page.getByText("Uses 2 days, leaving 4")).toBeVisible();
  await pressButton({ page }, "Ask Anna");

  await expect(familyPage.getByTestId("entry-card")).toContainText("Uses 2 days, leaving 4");
  await pressExactButton({ page: familyPage }, "Approve");

  await expect(page.getByLabel("Annual leave: 4")).toBeVisible();
  await expect(familyPage.getByTestId("timeline")).toContainText("Approved");
});

test("the helper reports a sick day in two taps, and the family sees it", async ({ openApp }) => {
  const pair = await createScheduledPair();
  const familyPage = await openApp(pair.family);
  await openCalendar(familyPage);
  const page = await openApp(pair.helper);
  await restartOnWorkingDay(page, pair.helper);
  await openTab({ page }, "Tasks");

  await pressButton({ page }, "I am sick today");
  await pressButton({ page }, "Tell Anna");

  await expect(familyPage.getByLabel("Sick leave: 29")).toBeVisible();
});

test("the calendar opens after a restart without the server", async ({ openApp }) => {
  const pair = await createScheduledPair();
  const [firstDate] = await listWorkingDates(pair);
  await postEntry(pair, "helper", { kind: "sick_leave", firstDate: firstDate! });
  const page = await openApp(pair.helper);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(Object.values(localStorage))))
    .toContain("leaveYearLastDate");
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await openCalendar(page);

  await expect(page.getByLabel("Sick leave: 29")).toBeVisible();
});
