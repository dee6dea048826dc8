import type { Schemas } from "../../mobile/src/api/types";
import {
  type Account,
  callApi,
  createHelper,
  expect,
  type OpenApp,
  test,
} from "../support/fixtures";
import {
  answerSteps,
  CONVERSION_TIMEOUT_MS,
  openReview,
  SAMPLE_DOCUMENT_PATH,
  uploadFromGallery,
} from "../support/profileEditor";
import { pressButton } from "../support/scenarios";
import { createTranslator } from "../support/translation";

async function openAsHelper(openApp: OpenApp, helper: Account) {
  return { page: await openApp(helper), t: await createTranslator("en") };
}

function getOwnProfile(helper: Account) {
  return callApi<Schemas["OwnHelperProfile"]>(helper, "GET", "/me/helper-profile");
}

test("a draft survives a restart at the same step", async ({ openApp }) => {
  const context = await openAsHelper(openApp, await createHelper({ verifyStatus: "draft" }));
  const { page } = context;
  await answerSteps(context, "roleType", { displayName: "น้ำฝน" });

  await page.reload();

  await expect(page.getByRole("heading", { name: "What work do you do?" })).toBeVisible();
  await pressButton(context, "Back");
  await pressButton(context, "Back");
  await expect(page.getByText(/^You are \d\d this year$/)).toBeVisible();
  await pressButton(context, "Back");
  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("น้ำฝน");
});

test("a recorded video is uploaded and converted", async ({ openApp }) => {
  const helper = await createHelper({ verifyStatus: "pending" });
  const context = await openAsHelper(openApp, helper);
  const { page } = context;
  await pressButton(context, "Edit profile");
  await pressButton(context, "Video");
  await pressButton(context, "Retake");

  await pressButton(context, "Start recording");
  await page.getByText("0:17").waitFor({ timeout: 40_000 });
  await pressButton(context, "Stop recording");
  await pressButton(context, "Use this video");
  await pressButton(context, "Done");
  await pressButton(context, "Save changes");

  await expect
    .poll(async () => (await getOwnProfile(helper)).submission, { timeout: CONVERSION_TIMEOUT_MS })
    .toMatchObject({ submissionNumber: 2, video: { status: "ready" } });
});

test("a rejected helper reads the note and resubmits her ID", async ({ openApp }) => {
  const helper = await createHelper({ displayName: "Wanida", verifyStatus: "pending" });
  const context = await openAsHelper(openApp, helper);
  const adminPage = await openReview(openApp, "Wanida");

  await pressButton({ page: adminPage }, "Reject");
  await pressButton({ page: adminPage }, "Choose a reason");
  await adminPage.getByRole("radio", { name: "ID photo is hard to read" }).click();
  await adminPage.getByLabel("Note to the helper").fill("The photo is too dark.");
  await pressButton({ page: adminPage }, "Reject and send note");

  await expect(context.page.getByText("The photo is too dark.")).toBeVisible();
  await pressButton(context, "Translate");
  await expect(context.page.getByText(/th.+The photo is too dark\./)).toBeVisible();
  await pressButton(context, "Edit and resubmit");
  await uploadFromGallery(context, SAMPLE_DOCUMENT_PATH);
  await pressButton(context, "Done");
  await pressButton(context, "Send for review");
  await expect(context.page.getByText("Thank you, Wanida")).toBeVisible();
});

test("an approved helper pauses her listing", async ({ openApp }) => {
  const helper = await createHelper();
  const page = await openApp(helper);
  await page.getByRole("tab", { name: "Profile" }).click();

  await page.getByRole("switch", { name: "Show me to families" }).click();

  await expect.poll(async () => (await getOwnProfile(helper)).isPaused).toBe(true);
});
