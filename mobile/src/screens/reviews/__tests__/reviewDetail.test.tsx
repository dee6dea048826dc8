import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeAdapters } from "../../../test-utils/fakes";
import { createRefusal } from "../../../test-utils/fakes/server";
import { buildSubmission } from "../../../test-utils/profiles";
import { renderApp } from "../../../test-utils/renderApp";
import { buildAdmin } from "../../../test-utils/users";

const APPROVAL_ROUTE = "POST /admin/reviews/mali/approval";

let server;

function setReview(helperId, overrides) {
  const submission = buildSubmission(overrides);
  const review = { helperId, verifyStatus: "pending", submission, pendingCount: 2 };
  server.setHandler(`GET /admin/reviews/${helperId}`, review);
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

async function approveProfile() {
  for (const checkbox of await screen.findAllByRole("checkbox")) fireEvent.press(checkbox);
  await pressButton("Approve");
}

beforeEach(async () => {
  const adapters = createFakeAdapters();
  server = adapters.server;
  const items = [{ helperId: "mali", ...buildSubmission() }];
  server.setHandler("GET /admin/reviews", { items, nextCursor: null, pendingCount: 2 });
  setReview("mali");
  await renderApp(adapters, buildAdmin());
  await pressButton(/Mali/);
});

test("approval needs all four checks", async () => {
  await pressButton("Approve");

  expect(await screen.findByText("Tick all four checks to approve.")).toBeOnTheScreen();
  expect(server.getRequests(APPROVAL_ROUTE)).toEqual([]);
});

test("approval opens the next profile with an empty checklist", async () => {
  server.setHandler(APPROVAL_ROUTE, { nextHelperId: "pim" });
  setReview("pim", { displayName: "Pim" });

  await approveProfile();

  expect(await screen.findByText("Pim")).toBeOnTheScreen();
  expect(screen.getByText("0 of 4")).toBeOnTheScreen();
});

test("a stale decision shows the new submission with an empty checklist", async () => {
  server.setHandler(APPROVAL_ROUTE, () => {
    setReview("mali", { displayName: "Malee", submissionNumber: 2 });
    throw createRefusal(409, "stale_submission");
  });

  await approveProfile();

  expect(await screen.findByText("Malee")).toBeOnTheScreen();
  expect(screen.getByText("0 of 4")).toBeOnTheScreen();
});

test("a failed rejection keeps the note", async () => {
  await pressButton("Reject");
  await pressButton(/Choose a reason/);
  fireEvent.press(await screen.findByRole("radio", { name: "ID photo is hard to read" }));
  fireEvent.changeText(screen.getByLabelText("Note to the helper"), "Too dark");

  await pressButton("Reject and send note");

  expect(await screen.findByText(/^We can’t reach Waijai/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Too dark")).toBeOnTheScreen();
});
