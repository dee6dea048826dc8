import { setSubscriptionStatus } from "../support/api";
import { expect, test } from "../support/fixtures";
import { addTask, createHiredPair } from "../support/hires";
import { addChild } from "../support/household";
import {
  getVisibleText,
  openBlockedUsers,
  openChat,
  openGuide,
  openTab,
  pressButton,
  pressExactButton,
} from "../support/navigation";
import { createPair, createPairWithoutFreeViews, postMessage } from "../support/pairs";
import { reportUser } from "../support/reports";

test("a helper's report during a hire freezes the family's open task list", async ({ openApp }) => {
  const pair = await createHiredPair();
  await addTask(pair);
  const [familyPage, page] = [await openApp(pair.family), await openApp(pair.helper)];
  await openTab({ page: familyPage }, "Tasks");
  await openChat({ page }, "Anna");
  await pressExactButton({ page }, "Report");
  await expect(page.getByText("Anna will notice")).toBeVisible();
  await pressButton({ page }, "Continue");

  await page.getByRole("radio", { name: "Unpaid wages" }).click();
  await pressButton({ page }, "Submit report");

  await expect(familyPage.getByText(/Tasks are frozen/)).toBeVisible();
});

test("a reported helper's open guide shrinks to allergies that the family corrects", async ({
  openApp,
}) => {
  const pair = await createHiredPair();
  await addChild(pair);
  const [page, helperPage] = [await openApp(pair.family), await openApp(pair.helper)];
  await openGuide({ page: helperPage });
  await expect(helperPage.getByText("6 years old")).toBeVisible();
  await reportUser(pair.family, pair.helper);
  await openGuide({ page });

  await pressButton({ page }, "Edit Leo");
  await page.getByRole("textbox", { name: "Allergies" }).fill("Peanuts and eggs");
  await pressButton({ page }, "Save");

  await expect(helperPage.getByText("Peanuts and eggs", { exact: true })).toBeVisible();
  await expect(helperPage.getByText("6 years old")).toHaveCount(0);
});

test("a reported user is blocked from Settings and stays hidden", async ({ openApp }) => {
  const { family, helper } = await createPair();
  await reportUser(helper, family);
  const page = await openApp(helper);
  await openBlockedUsers({ page });

  await pressExactButton({ page }, "Block");
  await page.getByRole("dialog").getByRole("button", { name: "Block", exact: true }).click();

  await expect(page.getByRole("button", { name: "Unblock" })).toBeVisible();
  await expect(page.getByText("Hidden by your report")).toBeVisible();
});

test("a paywalled family reads a new message only after subscribing", async ({ openApp }) => {
  const pair = await createPairWithoutFreeViews();
  const page = await openApp(pair.family);
  await openTab({ page }, "Chats");
  await setSubscriptionStatus(pair.family, "none");

  await postMessage(pair, "helper", "Call me tonight");

  await expect(page.getByText("Subscribe to read this chat")).toBeVisible();
  await expect(page.getByText("Call me tonight")).toHaveCount(0);
  await setSubscriptionStatus(pair.family, "active");
  await expect(getVisibleText(page, "Call me tonight")).toBeVisible();
});
