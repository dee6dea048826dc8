import { createHelper, createUniqueName } from "../support/api";
import { expect, test } from "../support/fixtures";
import { openTab, pressButton } from "../support/navigation";
import {
  answerSteps,
  openReview,
  recordVideo,
  SAMPLE_DOCUMENT_PATH,
  uploadFromGallery,
} from "../support/profileEditor";
import { CONVERSION_TIMEOUT_MS, fetchOwnProfile } from "../support/videos";

test("a draft survives a restart at the same step", async ({ openApp }) => {
  const page = await openApp(await createHelper({ verifyStatus: "draft" }));
  await answerSteps({ page }, "roleType", { displayName: "น้ำฝน" });

  await page.reload();

  await expect(page.getByRole("heading", { name: "What work do you do?" })).toBeVisible();
  await pressButton({ page }, "Back");
  await pressButton({ page }, "Back");
  await expect(page.getByText(/^You are \d\d this year$/)).toBeVisible();
  await pressButton({ page }, "Back");
  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("น้ำฝน");
});

test("a recorded video is uploaded and converted", async ({ openApp }) => {
  const helper = await createHelper({ verifyStatus: "pending" });
  const page = await openApp(helper);
  await pressButton({ page }, "Edit profile");
  await pressButton({ page }, "Video");
  await pressButton({ page }, "Retake");

  await recordVideo({ page });
  await pressButton({ page }, "Use this video");
  await pressButton({ page }, "Done");
  await pressButton({ page }, "Save changes");

  await expect
    .poll(async () => (await fetchOwnProfile(helper)).submission, {
      timeout: CONVERSION_TIMEOUT_MS,
    })
    .toMatchObject({ submissionNumber: 2, video: { status: "ready" } });
});

test("a rejected helper reads the note and resubmits her ID", async ({ openApp }) => {
  const displayName = createUniqueName("Wanida");
  const helper = await createHelper({ displayName, verifyStatus: "pending" });
  const page = await openApp(helper);
  const adminPage = await openReview(openApp, displayName);

  await pressButton({ page: adminPage }, "Reject");
  await pressButton({ page: adminPage }, "Choose a reason");
  await adminPage.getByRole("radio", { name: "ID photo is hard to read" }).click();
  await adminPage.getByLabel("Note to the helper").fill("The photo is too dark.");
  await pressButton({ page: adminPage }, "Reject and send note");

  await expect(page.getByText("The photo is too dark.")).toBeVisible();
  await expect(page.getByText("[th] The photo is too dark.")).toBeVisible();
  await pressButton({ page }, "Edit and resubmit");
  await uploadFromGallery({ page }, SAMPLE_DOCUMENT_PATH);
  await pressButton({ page }, "Done");
  await pressButton({ page }, "Send for review");
  await expect(page.getByText(`Thank you, ${displayName}`)).toBeVisible();
});

test("an approved helper pauses her listing", async ({ openApp }) => {
  const helper = await createHelper();
  const page = await openApp(helper);
  await openTab({ page }, "Profile");

  await page.getByRole("switch", { name: "Show me to families" }).click();

  await expect.poll(async () => (await fetchOwnProfile(helper)).isPaused).toBe(true);
});
