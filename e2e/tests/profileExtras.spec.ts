import { createFamily, createHelper } from "../support/api";
import { buildFeedSettings, createUniqueSalary, getCurrentCard } from "../support/feed";
import { expect, test } from "../support/fixtures";
import { getVisibleText, openTab, pressButton, pressExactButton } from "../support/navigation";

test("a family reads what a helper adds, translated and without her phone number", async ({
  openApp,
}) => {
  const salaryThb = createUniqueSalary();
  const page = await openApp(await createHelper({ salaryThb, language: "en" }));
  await openTab({ page }, "Profile");
  await pressButton({ page }, "Add next");

  await pressButton({ page }, "When you can work");
  await page.getByRole("radio", { name: "Now" }).click();
  await pressExactButton({ page }, "Save");
  await pressButton({ page }, "A few words about you");
  await page.getByLabel("Write in your own language").fill("รักเด็ก 081 234 5678");
  await pressExactButton({ page }, "Save");
  await expect(page.getByText("Others will read exactly this")).toBeVisible();
  await pressExactButton({ page }, "Save");
  await pressButton({ page }, "Add a past job");
  await page.getByLabel("From year").fill("2563");
  await page.getByLabel("To year").fill("2568");
  await pressExactButton({ page }, "Save");
  await expect(page.getByRole("dialog")).toHaveCount(0);

  const familyPage = await openApp(await createFamily(), {
    feedSettings: buildFeedSettings(salaryThb),
  });
  await expect(getCurrentCard(familyPage)).toContainText("Can start now");
  await pressExactButton({ page: familyPage }, "Open profile");
  await expect(getVisibleText(familyPage, "[en] รักเด็ก •••")).toBeVisible();
  await expect(getVisibleText(familyPage, "2020 to 2025 · In their own words")).toBeVisible();
});
