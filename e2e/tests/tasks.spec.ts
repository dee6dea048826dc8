import type { Page } from "@playwright/test";

import type { Schemas } from "../../mobile/src/api/types";
import {
  addDays,
  getBangkokToday,
  ISO_WEEKDAYS,
  parseBangkokTime,
} from "../../mobile/src/domain/dates";
import { type Account, callApi } from "../support/api";
import { expect, type OpenApp, type OpenAppOptions, test } from "../support/fixtures";
import { addTask, createHiredPair } from "../support/hires";
import { openTab, pressButton } from "../support/navigation";
import { createWeekdayHire } from "../support/terms";
import { createTranslator } from "../support/translation";

async function openTasks(openApp: OpenApp, account: Account, options: OpenAppOptions = {}) {
  const page = await openApp(account, options);
  await openTab({ page, t: createTranslator(options.language ?? "en") }, "Tasks");
  return page;
}

async function fetchPushKinds(account: Account) {
  const path = `/dev/pushes/${account.me.id}`;
  const { items } = await callApi<{ items: Schemas["PushEvent"][] }>(null, "GET", path);
  return items.map(({ notification }) => notification.kind);
}

const getCheckbox = (page: Page, name: string) => page.getByRole("checkbox", { name });

test("acceptance 08: a daily cooking template reaches the helper's Today list with a push", async ({
  openApp,
}) => {
  const { family, helper } = await createHiredPair();
  const familyPage = await openTasks(openApp, family);
  const helperPage = await openTasks(openApp, helper, { language: "th" });
  await expect(helperPage.getByText("วันนี้ไม่มีงาน")).toBeVisible();

  await pressButton({ page: familyPage }, "Add task");
  await familyPage.getByRole("radio", { name: "Cooking" }).click();
  await getCheckbox(familyPage, "Cook dinner").click();
  await pressButton({ page: familyPage }, "Add to Noi’s list");

  await expect(getCheckbox(helperPage, "ทำอาหารเย็น")).toBeVisible();
  await expect(helperPage.getByText("17:00 · ทุกวัน")).toBeVisible();
  await expect.poll(() => fetchPushKinds(helper)).toContain("task_added");
});

test("a template that is added on a rest day reaches the helper's Today list", async ({
  openApp,
}) => {
  const { weekday } = parseBangkokTime(getBangkokToday());
  const weekdays = ISO_WEEKDAYS.filter((other) => other !== weekday);
  const { family, helper } = await createWeekdayHire({ weekdays, daysPerWeek: 6 });
  const familyPage = await openTasks(openApp, family);
  const helperPage = await openTasks(openApp, helper);

  await pressButton({ page: familyPage }, "Add task");
  await familyPage.getByRole("radio", { name: "Cooking" }).click();
  await getCheckbox(familyPage, "Cook dinner").click();
  await pressButton({ page: familyPage }, "Add to Noi’s list");

  await expect(getCheckbox(helperPage, "Cook dinner")).toBeVisible();
});

test("a tick and an untick show live on the other side", async ({ openApp }) => {
  const pair = await createHiredPair();
  await addTask(pair);
  const familyPage = await openTasks(openApp, pair.family);
  const helperPage = await openTasks(openApp, pair.helper);

  await getCheckbox(helperPage, "Cook dinner").click();
  await expect(familyPage.getByText(/Done by Noi/)).toBeVisible();
  await getCheckbox(familyPage, "Cook dinner").click();

  await expect(helperPage.getByText("0 of 1 done")).toBeVisible();
});

test("a tick made offline at 23:58 and synced at 00:05 lands on the first day, in Tokyo and in Burmese", async ({
  openApp,
}) => {
  const pair = await createHiredPair();
  await addTask(pair);
  const firstDay = getBangkokToday();
  const t = createTranslator("my");
  const page = await openTasks(openApp, pair.helper, {
    language: "my",
    locale: "my-MM",
    timezoneId: "Asia/Tokyo",
    preparePage: (newPage) => newPage.clock.install(),
  });
  const checkbox = getCheckbox(page, t("tasks.templates.cookDinner"));
  await expect(checkbox).toBeVisible();

  await page.context().setOffline(true);
  await page.clock.setSystemTime(`${firstDay}T23:58:00+07:00`);
  await checkbox.click();
  await expect(page.getByText(t("common.pending"), { exact: true })).toBeVisible();
  await page.clock.setSystemTime(`${addDays(firstDay, 1)}T00:05:00+07:00`);
  await page.clock.fastForward("01:00");
  await page.context().setOffline(false);

  const tasksPath = `/hires/${pair.hireId}/tasks`;
  await expect
    .poll(async () => (await callApi<Schemas["TaskPage"]>(pair.family, "GET", tasksPath)).items)
    .toMatchObject([{ doneDates: [firstDay] }]);
  await expect(checkbox).not.toBeChecked();
});

test("an edited title reaches the other side translated", async ({ openApp }) => {
  const pair = await createHiredPair();
  await addTask(pair);
  const familyPage = await openTasks(openApp, pair.family);
  const helperPage = await openTasks(openApp, pair.helper);

  await pressButton({ page: familyPage }, /Cook dinner/);
  await pressButton({ page: familyPage }, "Edit");
  await familyPage.getByLabel("Title").fill("Cook pasta");
  await pressButton({ page: familyPage }, "Save");

  await expect(helperPage.getByText("[th] Cook pasta")).toBeVisible();
});

test("a deleted task leaves the other side's list", async ({ openApp }) => {
  const pair = await createHiredPair();
  await addTask(pair);
  const familyPage = await openTasks(openApp, pair.family);
  await expect(getCheckbox(familyPage, "Cook dinner")).toBeVisible();
  const helperPage = await openTasks(openApp, pair.helper);

  await pressButton({ page: helperPage }, /Cook dinner/);
  await pressButton({ page: helperPage }, "Delete");
  await pressButton({ page: helperPage }, "Delete task");

  await expect(familyPage.getByText("Nothing for today")).toBeVisible();
});

test("ending a hire makes the other side's tasks read-only", async ({ openApp }) => {
  const pair = await createHiredPair();
  await addTask(pair);
  const helperPage = await openTasks(openApp, pair.helper);
  await expect(getCheckbox(helperPage, "Cook dinner")).toBeVisible();
  const familyPage = await openTasks(openApp, pair.family);

  await pressButton({ page: familyPage }, "Terms of the hire with Noi");
  await pressButton({ page: familyPage }, "End hire");
  await pressButton({ page: familyPage }, "Yes, end the hire");

  await expect(helperPage.getByText(/This hire has ended/)).toBeVisible();
  await expect(getCheckbox(helperPage, "Cook dinner")).toBeHidden();
});
