import type { Page } from "@playwright/test";

import { openDayLog } from "../support/dayLogs";
import { API_URL } from "../support/environment";
import { expect, type OpenApp, readLocalStorage, test } from "../support/fixtures";
import { createHiredPair, endHire } from "../support/hires";
import { addChild } from "../support/household";
import { getVisibleText, openMoreItem, pressButton, pressExactButton } from "../support/navigation";
import { chooseFromGallery, SAMPLE_DOCUMENT_PATH } from "../support/profileEditor";

async function openBothLogs(openApp: OpenApp) {
  const pair = await createHiredPair();
  await addChild(pair);
  const familyPage = await openApp(pair.family);
  const helperPage = await openApp(pair.helper);
  for (const page of [familyPage, helperPage]) {
    await openDayLog({ page });
    await expect(page.getByText("No entries yet")).toBeVisible();
  }
  return { pair, familyPage, helperPage };
}

function recordEntry(page: Page, kind: string) {
  return pressExactButton({ page }, `Record: ${kind}`);
}

async function recordPhoto(page: Page) {
  await recordEntry(page, "Photo");
  await chooseFromGallery({ page }, SAMPLE_DOCUMENT_PATH);
  await page.getByRole("button", { name: "Delete photo" }).waitFor();
  await pressButton({ page }, "Save");
}

test("the family sees the helper's day live, and gets one summary", async ({ openApp }) => {
  const { familyPage, helperPage } = await openBothLogs(openApp);

  for (const kind of ["Arrived", "Meal", "Nappy", "Nap"]) await recordEntry(helperPage, kind);
  await expect(getVisibleText(familyPage, /^Asleep/)).toBeVisible();
  await pressExactButton({ page: helperPage }, "Woke up");
  await expect(getVisibleText(familyPage, /^Nap · /)).toBeVisible();
  await recordEntry(helperPage, "Note");
  await helperPage.getByRole("textbox", { name: "Note" }).fill("เดินได้สามก้าว");
  await pressButton({ page: helperPage }, "Save");
  await expect(familyPage.getByText("[en] เดินได้สามก้าว")).toBeVisible();
  await pressButton({ page: familyPage }, "Back");
  await openMoreItem({ page: familyPage }, "Notifications");
  await recordEntry(helperPage, "Medicine");
  await expect(getVisibleText(familyPage, /^Gave medicine/).first()).toBeVisible();
  await recordEntry(helperPage, "Leaving");

  await expect(
    getVisibleText(familyPage, /^Left: .*Meal: 1.*Nappy: 1 · Medicine: 1 · Note: 1$/).first(),
  ).toBeVisible();
});

test("an entry and a photo recorded without the server arrive after a restart", async ({
  openApp,
}) => {
  const { familyPage, helperPage } = await openBothLogs(openApp);
  await helperPage.route(`${API_URL}/**`, (route) => route.abort());
  await recordEntry(helperPage, "Play");
  await recordPhoto(helperPage);
  await expect.poll(() => readLocalStorage(helperPage)).toContain("logPhoto");
  await helperPage.reload();
  await openDayLog({ page: helperPage });
  await expect(helperPage.getByRole("img", { name: "Not sent yet" })).toHaveCount(2);

  await helperPage.unroute(`${API_URL}/**`);
  await helperPage.reload();

  await expect(familyPage.getByRole("img", { name: "Play: 1" })).toBeVisible();
  await expect(familyPage.getByRole("button", { name: "Open photo" })).toBeVisible();
});

test("a photo that the family deletes leaves the helper's log", async ({ openApp }) => {
  const { familyPage, helperPage } = await openBothLogs(openApp);
  await recordPhoto(helperPage);

  await pressButton({ page: familyPage }, "Delete photo");
  await pressExactButton({ page: familyPage }, "Delete");

  await expect(helperPage.getByText("Photo deleted")).toBeVisible();
});

test("an entry that its author deletes leaves the family's log", async ({ openApp }) => {
  const { familyPage, helperPage } = await openBothLogs(openApp);
  await recordEntry(helperPage, "Play");
  await expect(familyPage.getByRole("img", { name: "Play: 1" })).toBeVisible();

  await pressButton({ page: helperPage }, /^\d+:\d+.*Play/);
  await pressButton({ page: helperPage }, "Delete entry");
  await pressExactButton({ page: helperPage }, "Delete");

  await expect(familyPage.getByText("No entries yet")).toBeVisible();
});

test("ending the hire closes the log and erases it from the helper's phone", async ({
  openApp,
}) => {
  const { pair, helperPage } = await openBothLogs(openApp);
  await recordEntry(helperPage, "Nappy");
  await expect.poll(() => readLocalStorage(helperPage)).toContain("isPhotoDeleted");

  await endHire(pair);

  await expect(helperPage.getByText("This day log is closed")).toBeVisible();
  await expect.poll(() => readLocalStorage(helperPage)).not.toContain("isPhotoDeleted");
});
