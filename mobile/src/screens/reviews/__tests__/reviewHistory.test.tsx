import { fireEvent, screen } from "@testing-library/react-native";

import type { Schemas } from "../../../api/types";
import { pressButton, pressControl } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { buildReview, buildReviewQueue, buildSubmission } from "../../../test-utils/profiles";
import { renderApp } from "../../../test-utils/renderApp";
import { buildAdmin } from "../../../test-utils/users";

const APPROVAL_ROUTE = "POST /admin/reviews/mali/approval";

async function openReview(overrides: Partial<Schemas["ProfileReview"]>) {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /admin/reviews", buildReviewQueue());
  adapters.server.setHandler("GET /admin/reviews/mali", buildReview(overrides));
  await renderApp(adapters, buildAdmin());
  await pressControl("tab", /Reviews/);
  await pressButton(/Mali/);
  return adapters.server;
}

async function approveProfile() {
  for (const checkbox of await screen.findAllByRole("checkbox")) fireEvent.press(checkbox);
  await pressButton("Approve");
}

test("an earlier rejection shows its reason and note", async () => {
  const decision = {
    submissionNumber: 1,
    status: "rejected",
    decidedAt: "2027-01-08T03:00:00Z",
    adminEmail: "admin@example.com",
    rejectionReason: "background_check_failed",
    note: "Theft in 2024",
    backgroundCheckedOn: null,
    workPermitExpiresOn: null,
  } as const;

  await openReview({ decisions: [decision] });

  expect(await screen.findByText("Didn’t pass the background check")).toBeOnTheScreen();
  expect(screen.getByText("Theft in 2024")).toBeOnTheScreen();
});

test.each([
  [{}, "Nothing changed since the last decision."],
  [{ displayName: "May" }, "May → Mali"],
  [{ videoId: "video-0" }, "New file"],
])("previous values %j read %s", async (previousValues, expectedText) => {
  await openReview({ previousValues: buildSubmission(previousValues) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [{ backgroundCheckFailedAt: "2027-01-08T03:00:00Z" }, /^This email address failed a background/],
  [{ workPermitExpiresOn: "2020-05-01" }, /^Work permit expired on/],
])("a review with %j warns the admin", async (overrides, expectedText) => {
  await openReview(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a re-approval sends the recorded dates", async () => {
  const dates = { backgroundCheckedOn: "2020-01-05", workPermitExpiresOn: "2090-05-01" };
  const server = await openReview({ verifyStatus: "approved", ...dates });

  await approveProfile();

  expect(server.getRequests(APPROVAL_ROUTE)).toMatchObject([{ body: dates }]);
});

test("a new work permit needs its expiry before approval", async () => {
  await openReview({ submission: buildSubmission({ workPermitId: "permit-1" }) });

  await approveProfile();

  expect(await screen.findAllByText("Choose a date after today.")).not.toEqual([]);
});
