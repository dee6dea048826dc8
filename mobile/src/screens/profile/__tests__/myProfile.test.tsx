import { screen, waitFor } from "@testing-library/react-native";

import type { OwnProfile } from "../../../api/helperProfile";
import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildHelperDetail } from "../../../test-utils/helperCards";
import { buildInboxNotification } from "../../../test-utils/notifications";
import { buildOwnProfile, buildSubmission } from "../../../test-utils/profiles";
import { renderApp } from "../../../test-utils/renderApp";
import { buildHelper } from "../../../test-utils/users";

const PAUSE_ROUTE = "PUT /me/helper-profile/pause";

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
  adapters.server.setHandler("GET /me/profile-preview", buildHelperDetail());
});

async function openProfileTab(overrides: Partial<OwnProfile>) {
  const profile = buildOwnProfile(overrides);
  adapters.server.setHandler("GET /me/helper-profile", profile);
  await renderApp(adapters, buildHelper({ verifyStatus: profile.verifyStatus }));
  await pressControl("tab", "Profile");
}

test("a pending profile can be previewed", async () => {
  await openProfileTab({ verifyStatus: "pending" });

  await pressButton("Preview");

  expect(await screen.findByText("First aid")).toBeOnTheScreen();
});

test("the preview is disabled while the video converts", async () => {
  const video = { ...buildSubmission().video, status: "converting" as const };

  await openProfileTab({ submission: buildSubmission({ video }) });

  expect(await screen.findByRole("button", { name: "Preview" })).toBeDisabled();
});

test("turning the listing off sends isPaused=true", async () => {
  await openProfileTab({ verifyStatus: "approved" });

  await pressControl("switch", "Show me to families");

  expect(adapters.server.getRequests(PAUSE_ROUTE)).toMatchObject([{ body: { isPaused: true } }]);
});

test("a failed pause reverts the switch", async () => {
  await openProfileTab({ verifyStatus: "approved" });

  await pressControl("switch", "Show me to families");

  await screen.findByText(/We can’t reach Waijai/);
  expect(screen.getByRole("switch", { name: "Show me to families" })).toBeChecked();
});

test("the tab marks a review decision's notification as read", async () => {
  const items = [buildInboxNotification({ kind: "profile_approved", data: {} })];
  adapters.server.setHandler("GET /notifications", { items, nextCursor: null });
  adapters.server.setHandler("GET /notifications/unread-count", { unreadCount: 1 });

  await openProfileTab({ verifyStatus: "approved" });

  await waitFor(() =>
    expect(adapters.server.getRequests("POST /notifications/read")).toMatchObject([
      { body: { notificationIds: ["notification-1"] } },
    ]),
  );
});

describe("the unsaved changes notice", () => {
  const NOTICE_TEXT = "Your changes aren’t saved yet.";

  async function editNameWithoutSaving() {
    await pressButton("Edit profile");
    await pressButton(/^Name/);
    await typeText("Name", "Malee");
    await pressButton("Done");
    await pressButton("Back");
  }

  test.each(["approved", "pending"] as const)(
    "appears after leaving the editor with verifyStatus=%s",
    async (verifyStatus) => {
      await openProfileTab({ verifyStatus });

      await editNameWithoutSaving();

      expect(await screen.findByText(NOTICE_TEXT)).toBeOnTheScreen();
    },
  );

  test("opens the draft in the editor", async () => {
    await openProfileTab({ verifyStatus: "approved" });
    await editNameWithoutSaving();

    await pressButton("Continue");

    expect(await screen.findByText("Malee")).toBeOnTheScreen();
  });

  test("is absent after leaving the editor without a change", async () => {
    await openProfileTab({ verifyStatus: "approved" });
    await pressButton("Edit profile");

    await pressButton("Back");

    await screen.findByText("This is what families see");
    expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
  });
});
