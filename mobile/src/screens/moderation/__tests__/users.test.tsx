import { screen, waitFor } from "@testing-library/react-native";

import type { Schemas } from "../../../api/types";
import {
  pressButton,
  pressControl,
  pressSheetButton,
  typeText,
} from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { renderApp } from "../../../test-utils/renderApp";
import { buildAdmin, buildAdminUser, buildUserSummary } from "../../../test-utils/users";

const SEARCH_ROUTE = "GET /admin/users";
const AUDIT_ROUTE = "GET /admin/audit-entries";
const FAMILY = buildUserSummary({ id: "family-1", role: "family", displayName: "Emma" });
const ACCOUNT = buildAdminUser({
  user: FAMILY,
  email: "emma@example.com",
  access: { entitlement: "free_tier", isGrant: false, periodEnd: null },
});
const AUDIT_ENTRY: Schemas["AuditEntryResponse"] = {
  id: "entry-1",
  action: "user_suspended",
  reason: null,
  adminEmail: null,
  isAutomatic: true,
  target: FAMILY,
  createdAt: "2025-01-03T00:00:00Z",
};

let adapters: FakeAdapters;

beforeEach(async () => {
  adapters = createFakeAdapters();
  adapters.server.setHandler(SEARCH_ROUTE, { items: [ACCOUNT], nextCursor: null });
  adapters.server.setHandler(AUDIT_ROUTE, { items: [], nextCursor: null });
  await renderApp(adapters, buildAdmin());
  await pressControl("tab", "More");
  await pressButton("Users");
});

async function openAccount(overrides: Partial<Schemas["AdminUserResponse"]> = {}) {
  adapters.server.setHandler("GET /admin/users/family-1", { ...ACCOUNT, ...overrides });
  await pressButton(/Emma/);
  await screen.findByText("Joined");
}

const getSearchParameters = () => adapters.server.getRequests(SEARCH_ROUTE).at(-1)?.params;

describe("the search", () => {
  test("the trimmed text is sent as the prefix", async () => {
    await typeText("Name or email", " em ");

    await waitFor(() => expect(getSearchParameters()).toMatchObject({ prefix: "em" }));
  });

  test("an empty result offers all users", async () => {
    adapters.server.setHandler(SEARCH_ROUTE, { items: [], nextCursor: null });
    await pressControl("checkbox", "Suspended");

    await pressButton("Show all users");

    expect(getSearchParameters()).toMatchObject({ group: "all" });
  });
});

describe("an account", () => {
  test("a suspension is lifted after a confirmation", async () => {
    await openAccount({ status: "suspended", suspensionSource: "admin" });
    await pressButton("Reinstate");

    await pressSheetButton("Reinstate");

    expect(adapters.server.getRequests("DELETE /admin/users/family-1/suspension")).toHaveLength(1);
  });

  test("a grant is sent with an end date", async () => {
    await openAccount();
    await pressButton("Grant a subscription");

    await pressButton("Save");

    expect(adapters.server.getRequests("PUT /admin/users/family-1/subscription")).toMatchObject([
      { body: { endsOn: expect.stringMatching(/^\d{4}-\d{2}-\d{2}$/) } },
    ]);
  });

  test("a grant is ended after a confirmation", async () => {
    await openAccount({
      access: { entitlement: "subscriber", isGrant: true, periodEnd: "2025-02-01T00:00:00Z" },
    });
    await pressButton("End the subscription");

    await pressSheetButton("End the subscription");

    expect(adapters.server.getRequests("DELETE /admin/users/family-1/subscription")).toHaveLength(
      1,
    );
  });

  test("a paid subscription cannot be replaced by a grant", async () => {
    await openAccount({
      access: { entitlement: "subscriber", isGrant: false, periodEnd: "2025-02-01T00:00:00Z" },
    });

    expect(screen.getByText("Paid subscription")).toBeOnTheScreen();
    expect(screen.queryByText("Grant a subscription")).toBeNull();
  });

  test("the history lists the account's audit entries", async () => {
    adapters.server.setHandler(AUDIT_ROUTE, { items: [AUDIT_ENTRY], nextCursor: null });

    await openAccount();

    expect(await screen.findByText("Account suspended")).toBeOnTheScreen();
  });

  test("the reports row opens the account's reports", async () => {
    adapters.server.setHandler("GET /admin/users/family-1/reports", {
      items: [],
      nextCursor: null,
    });
    await openAccount();

    await pressButton("Reports");

    expect(await screen.findByText("Nobody has reported this user")).toBeOnTheScreen();
  });

  test("the video and ID row requests the review", async () => {
    await openAccount({ verifyStatus: "approved" });

    await pressButton(/Video and ID/);

    expect(adapters.server.getRequests("GET /admin/reviews/family-1")).toHaveLength(1);
  });
});

test("the report queue gives the age of its oldest report", async () => {
  const entry = { target: FAMILY, reportCount: 3, reporterCount: 3, reasons: ["fraud" as const] };
  adapters.server.setHandler("GET /admin/report-queue", {
    items: [{ ...entry, targetStatus: "active", isUrgent: true, oldestAt: ACCOUNT.createdAt }],
    nextCursor: null,
  });
  adapters.server.setHandler("GET /admin/queue-stats", {
    reports: { count: 1, oldestAt: ACCOUNT.createdAt },
    reviews: { count: 0, oldestAt: null },
  });

  await pressControl("tab", /Reports/);

  expect(await screen.findByText(/^Oldest: \d+ days ago$/)).toBeOnTheScreen();
});

test.each([
  [{ isAutomatic: true, adminEmail: null }, "Automatic"],
  [{ isAutomatic: false, adminEmail: "admin@example.com" }, "admin@example.com"],
  [{ isAutomatic: false, adminEmail: null }, "Deleted user"],
])("the audit log names the actor of %j as %s", async (actor, expectedName) => {
  adapters.server.setHandler(AUDIT_ROUTE, {
    items: [{ ...AUDIT_ENTRY, ...actor }],
    nextCursor: null,
  });
  await pressControl("tab", "More");

  await pressButton("Audit log");

  expect(await screen.findByText(expectedName)).toBeOnTheScreen();
});
