import { fireEvent, screen } from "@testing-library/react-native";

import type { Submission } from "../../../domain/helperProfile";
import { pressButton, pressControl, typeText } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { livePlayers } from "../../../test-utils/fakes/expoVideo";
import { buildApiError } from "../../../test-utils/fakes/server";
import { buildReview, buildReviewQueue, buildSubmission } from "../../../test-utils/profiles";
import { renderApp } from "../../../test-utils/renderApp";
import { buildAdmin } from "../../../test-utils/users";

const APPROVAL_ROUTE = "POST /admin/reviews/mali/approval";
const REJECTION_ROUTE = "POST /admin/reviews/mali/rejection";

let server: FakeAdapters["server"];

function setReview(helperId: string, overrides: Partial<Submission> = {}) {
  const submission = buildSubmission(overrides);
  const review = buildReview({ helperId, submission });
  server.setHandler(`GET /admin/reviews/${helperId}`, review);
}

async function approveProfile() {
  for (const checkbox of await screen.findAllByRole("checkbox")) fireEvent.press(checkbox);
  await pressButton("Approve");
}

async function rejectProfile() {
  await pressButton("Reject");
  await pressButton(/Choose a reason/);
  await pressControl("radio", "ID photo is hard to read");
  await typeText("Note to the helper", "Too dark");
  await pressButton("Reject and send note");
}

beforeEach(async () => {
  const adapters = createFakeAdapters();
  server = adapters.server;
  server.setHandler("GET /admin/reviews", buildReviewQueue());
  setReview("mali");
  await renderApp(adapters, buildAdmin());
  await pressControl("tab", /Reviews/);
  await pressButton(/Mali/);
});

test("approval needs all five checks", async () => {
  await pressButton("Approve");

  expect(await screen.findByText("Tick all five checks to approve.")).toBeOnTheScreen();
  expect(server.getRequests(APPROVAL_ROUTE)).toEqual([]);
});

test("approval opens the next profile with an empty checklist", async () => {
  server.setHandler(APPROVAL_ROUTE, { nextHelperId: "pim" });
  setReview("pim", { displayName: "Pim" });

  await approveProfile();

  expect(await screen.findByText("Pim")).toBeOnTheScreen();
  expect(screen.getByText("0 of 5")).toBeOnTheScreen();
});

test("a stale decision shows the new submission with an empty checklist", async () => {
  server.setHandler(APPROVAL_ROUTE, () => {
    setReview("mali", { displayName: "Malee", submissionNumber: 2 });
    throw buildApiError(409, "stale_submission");
  });

  await approveProfile();

  expect(await screen.findByText("Malee")).toBeOnTheScreen();
  expect(screen.getByText("0 of 5")).toBeOnTheScreen();
});

test("approving the last profile returns to the queue", async () => {
  server.setHandler(APPROVAL_ROUTE, { nextHelperId: null });

  await approveProfile();

  expect(await screen.findByRole("heading", { name: "Reviews" })).toBeOnTheScreen();
});

test("returning to the queue refetches it", async () => {
  server.setHandler("GET /admin/reviews", buildReviewQueue({ items: [] }));

  await pressButton("Back");

  expect(await screen.findByText("All caught up")).toBeOnTheScreen();
});

test("a second submission is marked as resubmitted", async () => {
  await pressButton("Back");
  setReview("mali", { submissionNumber: 2 });

  await pressButton(/Mali/);

  expect(await screen.findByText("Resubmitted")).toBeOnTheScreen();
});

test("a work permit needs an expiry after today", async () => {
  await pressControl("switch", "A work permit applies");

  await approveProfile();

  expect(await screen.findAllByText("Choose a date after today.")).not.toEqual([]);
  expect(server.getRequests(APPROVAL_ROUTE)).toEqual([]);
});

test("the submitted video plays on a press", async () => {
  await pressButton("Play video");

  expect([...livePlayers]).toMatchObject([
    { uri: "https://api.waijai.test/media/video-1/720p", playing: true },
  ]);
});

test("the ID photo is requested with the session token", async () => {
  expect(await screen.findByLabelText("ID photo")).toHaveProp("source", {
    uri: "https://api.waijai.test/admin/documents/document-1",
    headers: { Authorization: "Bearer token-admin-1" },
  });
});

test("an ID photo that failed to load can be retried", async () => {
  fireEvent(await screen.findByLabelText("ID photo"), "error");
  await screen.findByText("The document didn’t load.");

  await pressButton("Try again");

  expect(screen.getByLabelText("ID photo")).toBeOnTheScreen();
});

test("the ID photo opens in the zoom viewer", async () => {
  await pressButton("Enlarge");

  expect(screen.getByRole("button", { name: "Zoom" })).toBeOnTheScreen();
});

test("a rejection sends the reason, the note and the submission number", async () => {
  server.setHandler(REJECTION_ROUTE, { nextHelperId: null });

  await rejectProfile();

  await screen.findByText("Note sent to Mali");
  expect(server.getRequests(REJECTION_ROUTE)).toMatchObject([
    { body: { reason: "id_unreadable", note: "Too dark", submissionNumber: 1 } },
  ]);
});

test("a failed rejection keeps the note", async () => {
  await rejectProfile();

  expect(await screen.findByText(/^We can’t reach Waijai/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Too dark")).toBeOnTheScreen();
});

function setStaleRejectionError(overrides: Partial<Submission>) {
  server.setHandler(REJECTION_ROUTE, () => {
    setReview("mali", overrides);
    throw buildApiError(409, "stale_submission");
  });
}

test("a stale rejection keeps the note for the new submission", async () => {
  setStaleRejectionError({ displayName: "Malee", submissionNumber: 2 });
  await rejectProfile();
  await screen.findByText("Malee");

  await pressButton("Reject");

  expect(screen.getByDisplayValue("Too dark")).toBeOnTheScreen();
});

test("a note that lost to another admin's decision is shown as not sent", async () => {
  setStaleRejectionError({ status: "rejected" });

  await rejectProfile();

  expect(await screen.findByText("Your note wasn’t sent")).toBeOnTheScreen();
  expect(screen.getByText("Too dark")).toBeOnTheScreen();
});

test("the sheet says that a failed background check hides the profile", async () => {
  await pressButton("Reject");
  await pressButton(/Choose a reason/);

  await pressControl("radio", "Didn’t pass the background check");

  expect(await screen.findByText(/^Families will not see this profile/)).toBeOnTheScreen();
});
