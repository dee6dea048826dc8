import { screen } from "@testing-library/react-native";

import type { Schemas } from "../../../api/types";
import {
  pressButton,
  pressControl,
  pressSheetButton,
  typeText,
} from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { buildApiError } from "../../../test-utils/fakes/server";
import { buildJobPost } from "../../../test-utils/jobPosts";
import { renderApp } from "../../../test-utils/renderApp";
import { buildAdmin, buildAdminUser, buildUserSummary } from "../../../test-utils/users";

const FAMILY = buildUserSummary({ id: "family-1", role: "family", displayName: "Emma" });
const CREATED_AT = "2025-01-03T00:00:00Z";

let adapters: FakeAdapters;

async function openAccount(overrides: Partial<Schemas["AdminUserResponse"]> = {}) {
  const account = buildAdminUser({ user: FAMILY, ...overrides });
  adapters = createFakeAdapters();
  adapters.server.setHandler("GET /admin/users", { items: [account], nextCursor: null });
  adapters.server.setHandler("GET /admin/users/family-1", account);
  await renderApp(adapters, buildAdmin());
  await pressControl("tab", "More");
  await pressButton("Users");
  await pressButton(/Emma/);
  await screen.findByText("Joined");
}

test("a warning that is sent again keeps its id", async () => {
  await openAccount();
  await pressButton("Warn");
  await pressControl("radio", "Harassment");

  await pressSheetButton("Warn");
  await pressSheetButton("Warn");

  const [first, second] = adapters.server.getRequests("POST /admin/users/family-1/warnings");
  expect(second?.body).toEqual({ id: first?.body.id, reason: "harassment" });
});

test("a suspension is not sent without a reason", async () => {
  await openAccount();
  await pressButton("Suspend");

  await pressSheetButton("Suspend");

  expect(adapters.server.getRequests("PUT /admin/users/family-1/suspension")).toHaveLength(0);
});

test("an admin's suspension shows its reason", async () => {
  await openAccount({ status: "suspended", suspensionSource: "admin", suspensionReason: "fraud" });

  expect(screen.getByText("Fraud")).toBeOnTheScreen();
});

test("a recovery to an address in use shows the error", async () => {
  await openAccount();
  adapters.server.setHandler("PUT /admin/users/family-1/recovery", () =>
    Promise.reject(buildApiError(409, "email_taken")),
  );
  await pressButton(/Recover this account/);
  await typeText("New email address", "mali@example.com");

  await pressButton("Start the recovery");

  expect(await screen.findByText(/^Another Waijai account uses this address/)).toBeOnTheScreen();
});

test("a pending recovery is cancelled after a confirmation", async () => {
  await openAccount({ recovery: { email: "new@example.com", expiresAt: CREATED_AT } });
  await pressButton("Cancel");

  await pressSheetButton("Cancel the recovery");

  expect(adapters.server.getRequests("DELETE /admin/users/family-1/recovery")).toHaveLength(1);
});

describe("the notes", () => {
  const NOTES_ROUTE = "GET /admin/users/family-1/notes";
  const NOTE = { id: "note-1", text: "Called her", adminEmail: null, createdAt: CREATED_AT };

  beforeEach(async () => {
    await openAccount();
    adapters.server.setHandler(NOTES_ROUTE, { items: [NOTE], nextCursor: null });
    await pressButton(/^Notes/);
  });

  test("a saved one appears in the list", async () => {
    await screen.findByText("Called her");
    adapters.server.setHandler("POST /admin/users/family-1/notes", ({ body }) =>
      adapters.server.setHandler(NOTES_ROUTE, { items: [{ ...NOTE, ...body }], nextCursor: null }),
    );
    await pressButton("Add a note");
    await typeText("Note", "No answer");

    await pressButton("Save");

    expect(await screen.findByText("No answer")).toBeOnTheScreen();
  });

  test("one is deleted after a confirmation", async () => {
    await pressButton("Delete this note");

    await pressSheetButton("Delete");

    expect(adapters.server.getRequests("DELETE /admin/notes/note-1")).toHaveLength(1);
  });
});

test("a hire opens the other member's account", async () => {
  await openAccount();
  const otherUser = buildUserSummary({ id: "helper-1", displayName: "Mali" });
  adapters.server.setHandler("GET /admin/users/family-1/hires", {
    items: [{ id: "hire-1", otherUser, status: "active", startedAt: CREATED_AT, endedAt: null }],
    nextCursor: null,
  });
  await pressButton(/^Hires/);

  await pressButton(/Mali/);

  expect(adapters.server.getRequests("GET /admin/users/helper-1")).toHaveLength(1);
});

test("a job post shows its description", async () => {
  await openAccount();
  adapters.server.setHandler("GET /admin/users/family-1/job-posts", {
    items: [{ ...buildJobPost({ description: "Pay a deposit first" }), answerCount: 0 }],
    nextCursor: null,
  });

  await pressButton(/^Job posts/);

  expect(await screen.findByText("Pay a deposit first")).toBeOnTheScreen();
});
