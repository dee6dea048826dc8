import { fireEvent, screen } from "@testing-library/react-native";

import type { Schemas } from "../../../api/types";
import { pressButton, pressControl } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildReview, buildReviewQueue, buildSubmission } from "../../../test-utils/profiles";
import { renderApp } from "../../../test-utils/renderApp";
import { buildAdmin } from "../../../test-utils/users";

const QUEUE_ROUTE = "GET /admin/reviews";
const DEFERRAL_ROUTE = "POST /admin/reviews/mali/background-check";
const APPROVAL_ROUTE = "POST /admin/reviews/mali/approval";

let server: FakeAdapters["server"];

beforeEach(async () => {
  const adapters = createFakeAdapters();
  server = adapters.server;
  server.setHandler(QUEUE_ROUTE, buildReviewQueue({ backgroundCheckCount: 3 }));
  await renderApp(adapters, buildAdmin());
  await pressControl("tab", /Reviews/);
});

async function openReview(overrides: Partial<Schemas["ProfileReview"]> = {}) {
  server.setHandler("GET /admin/reviews/mali", buildReview(overrides));
  await pressButton(/Mali/);
}

test("the second segment lists the profiles that wait for a background check", async () => {
  const submission = buildSubmission({ backgroundCheckStartedAt: "2020-01-08T03:00:00Z" });
  const items = [{ helperId: "mali", posterUrl: "", ...submission }];
  await screen.findByText("Mali");
  server.setHandler(QUEUE_ROUTE, buildReviewQueue({ items }));

  await pressControl("radio", "Background check · 3");

  expect(await screen.findByText(/^Check started \d+ days ago$/)).toBeOnTheScreen();
  expect(server.getRequests(QUEUE_ROUTE).at(-1)?.params).toMatchObject({
    stage: "background_check",
  });
});

test("waiting for the background check needs the other checks", async () => {
  await openReview();

  await pressButton("Wait for the background check");

  expect(await screen.findByText("Tick the other four checks first.")).toBeOnTheScreen();
  expect(server.getRequests(DEFERRAL_ROUTE)).toEqual([]);
});

test("waiting for the background check sends the other checks", async () => {
  server.setHandler(DEFERRAL_ROUTE, { nextHelperId: null });
  await openReview();
  const checkboxes = await screen.findAllByRole("checkbox");
  for (const checkbox of checkboxes.slice(0, 4)) fireEvent.press(checkbox);

  await pressButton("Wait for the background check");

  await screen.findByText("Mali now waits for the background check");
  expect(server.getRequests(DEFERRAL_ROUTE)).toMatchObject([
    { body: { submissionNumber: 1, isNameMatched: true, workPermitExpiresOn: null } },
  ]);
});

test("a waiting profile is approved with one more tick, and leads back to the list", async () => {
  server.setHandler(APPROVAL_ROUTE, { nextHelperId: "pim" });
  await openReview({ recordedChecks: { workPermitExpiresOn: "2090-05-01" } });
  await pressControl("checkbox", "Background check is clear");

  await pressButton("Approve");

  expect(await screen.findByRole("heading", { name: "Reviews" })).toBeOnTheScreen();
  expect(server.getRequests(APPROVAL_ROUTE)).toMatchObject([
    { body: { workPermitExpiresOn: "2090-05-01" } },
  ]);
});
