import { screen } from "@testing-library/react-native";

import type { OwnProfile } from "../../../api/helperProfile";
import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildApiError } from "../../../test-utils/fakes/server";
import { buildOwnProfile, buildSubmission } from "../../../test-utils/profiles";
import { renderApp } from "../../../test-utils/renderApp";
import { buildHelper } from "../../../test-utils/users";

const SUBMIT_ROUTE = "PUT /me/helper-profile";
const APPROVED: Partial<OwnProfile> = {
  verifyStatus: "approved",
  submission: buildSubmission({ status: "approved" }),
  approvedValues: buildSubmission(),
};

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
});

/** The server's profile, which rejects a save of any other version. */
function setProfile(overrides: Partial<OwnProfile>) {
  const profile = buildOwnProfile(overrides);
  adapters.server.setHandler("GET /me/helper-profile", profile);
  adapters.server.setHandler(SUBMIT_ROUTE, ({ body }) => {
    if (body.version !== profile.version) throw buildApiError(409, "stale_profile");
    return profile;
  });
}

async function openProfileTab(overrides: Partial<OwnProfile>) {
  setProfile(overrides);
  await renderApp(adapters, buildHelper({ verifyStatus: overrides.verifyStatus ?? "pending" }));
  await pressControl("tab", "Profile");
}

async function editField(label: string, text: string) {
  await pressButton("Edit profile");
  await pressButton(new RegExp(`^${label}`));
  await typeText(label, text);
  await pressButton("Done");
}

function getLastSave() {
  return adapters.server.getRequests(SUBMIT_ROUTE).at(-1)!.body;
}

test("a rejection that arrives during an edit is shown with the edit kept", async () => {
  await openProfileTab({});
  await editField("Monthly salary", "17,000");
  setProfile({ version: 2, verifyStatus: "rejected", rejectionReason: "other", reviewNote: "No" });

  await pressButton("Save changes");

  expect(await screen.findByText("Your profile changed meanwhile")).toBeOnTheScreen();
  expect(screen.getByText("Something else needs a change")).toBeOnTheScreen();
  expect(screen.getByText("฿17,000")).toBeOnTheScreen();
});

test("a save after a 409 keeps the salary that another phone saved", async () => {
  await openProfileTab({});
  await editField("Years of experience", "6");
  setProfile({ version: 2, submission: buildSubmission({ salaryThb: 19_000 }) });
  await pressButton("Save changes");
  await screen.findByText("Your profile changed meanwhile");

  await pressButton("Save changes");

  expect(getLastSave()).toMatchObject({ version: 2, experienceYears: 6, salaryThb: 19_000 });
});

test("a conflict names the saved value that the draft would replace", async () => {
  await openProfileTab({});
  await editField("Monthly salary", "17,000");
  setProfile({ version: 2, submission: buildSubmission({ salaryThb: 19_000 }) });

  await pressButton("Save changes");

  expect(await screen.findByText(/Monthly salary is now: ฿19,000/)).toBeOnTheScreen();
});

test("a requested work permit is sent beside the ID", async () => {
  await openProfileTab({ verifyStatus: "rejected", rejectionReason: "work_permit_missing" });
  await pressButton("Edit and resubmit");
  await pressButton("Gallery");
  await pressButton("Done");

  await pressButton("Send for review");

  expect(getLastSave()).toMatchObject({
    documentId: "document-1",
    workPermitId: expect.any(String),
  });
});

test("a removed work permit is not sent", async () => {
  await openProfileTab({ submission: buildSubmission({ workPermitId: "permit-1" }) });
  await pressButton("Edit profile");
  await pressButton(/^Work permit/);
  await pressButton("Remove this photo");
  await pressButton("Back");

  await pressButton("Save changes");

  expect(getLastSave().workPermitId).toBeUndefined();
});

test("an approved helper reads why her change was rejected", async () => {
  const submission = buildSubmission({ status: "rejected" });
  await openProfileTab({ ...APPROVED, submission, rejectionReason: "video_unclear" });

  await pressButton("Details");

  expect(screen.getByText("Video is hard to see or hear")).toBeOnTheScreen();
});

test("dropping a pending change saves the approved values", async () => {
  await openProfileTab({ ...APPROVED, submission: buildSubmission({ displayName: "Malee" }) });
  await pressButton("Details");

  await pressButton("Drop these changes");

  expect(getLastSave()).toMatchObject({ displayName: "Mali", version: 1 });
});

test("an expired permit leads to its step", async () => {
  await openProfileTab({ ...APPROVED, workPermitExpiresOn: "2020-05-01" });

  await pressButton("Add new");

  expect(await screen.findByText("A photo of your work permit")).toBeOnTheScreen();
});
