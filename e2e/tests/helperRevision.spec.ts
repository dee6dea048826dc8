import { createFamily, createHelper, createUniqueName } from "../support/api";
import { buildFeedSettings, createUniqueSalary, getCurrentCard } from "../support/feed";
import { expect, test } from "../support/fixtures";
import { openTab, pressButton } from "../support/navigation";
import { openReview, SAMPLE_DOCUMENT_PATH, uploadFromGallery } from "../support/profileEditor";
import { rejectSubmission } from "../support/reviews";
import { fetchOwnProfile } from "../support/videos";

test("families see an approved helper's old name until an admin approves the new one", async ({
  openApp,
}) => {
  const [newName, salaryThb] = [createUniqueName("Malee"), createUniqueSalary()];
  const page = await openApp(await createHelper({ displayName: "Kanda", salaryThb }));
  const openFeedCard = async () =>
    getCurrentCard(
      await openApp(await createFamily(), { feedSettings: buildFeedSettings(salaryThb) }),
    );
  await openTab({ page }, "Profile");
  await pressButton({ page }, "Edit profile");
  await pressButton({ page }, "Name");
  await page.getByRole("textbox").fill(newName);
  await pressButton({ page }, "Done");
  await pressButton({ page }, "Save changes");
  await pressButton({ page }, "Send for review");
  await expect(page.getByText("We’re reviewing your changes")).toBeVisible();
  await expect((await openFeedCard()).getByRole("heading")).toHaveText("Kanda");

  const adminPage = await openReview(openApp, newName);
  await expect(adminPage.getByText(`Kanda → ${newName}`)).toBeVisible();
  for (const checkbox of await adminPage.getByRole("checkbox").all()) await checkbox.click();
  await pressButton({ page: adminPage }, "Approve");

  await expect(page.getByText("We’re reviewing your changes")).toBeHidden();
  await expect((await openFeedCard()).getByRole("heading")).toHaveText(newName);
});

test("a helper who is asked for a work permit while editing adds it beside her ID", async ({
  openApp,
}) => {
  const helper = await createHelper({ verifyStatus: "pending" });
  const { documentId } = (await fetchOwnProfile(helper)).submission ?? {};
  const page = await openApp(helper);
  await pressButton({ page }, "Edit profile");
  await pressButton({ page }, "Monthly salary");
  await page.getByRole("textbox").fill("17,000");
  await pressButton({ page }, "Done");
  await rejectSubmission(helper, "work_permit_missing", "Please add your permit.");

  await pressButton({ page }, "Save changes");
  await expect(page.getByText("Your profile changed meanwhile")).toBeVisible();
  await pressButton({ page }, "Work permit");
  await uploadFromGallery({ page }, SAMPLE_DOCUMENT_PATH);
  await pressButton({ page }, "Done");
  await pressButton({ page }, "Send for review");

  await expect(page.getByText("Thank you, Mali")).toBeVisible();
  expect((await fetchOwnProfile(helper)).submission).toMatchObject({
    salaryThb: 17_000,
    documentId,
    workPermitId: expect.any(String),
  });
});
