import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Schemas } from "../../../api/types";
import { pressButton, pressControl, pressSheetButton } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { buildApiError } from "../../../test-utils/fakes/server";
import { renderApp } from "../../../test-utils/renderApp";
import { buildAdmin, buildAdminUser, buildUserSummary } from "../../../test-utils/users";

const TIME = "2027-01-09T10:00:00Z";
const DECISION_ROUTE = "POST /admin/users/helper-1/report-decisions";

function buildReport(overrides: Partial<Schemas["ReportResponse"]>): Schemas["ReportResponse"] {
  return {
    id: "report-1",
    reporter: buildUserSummary({ id: "family-1", role: "family", displayName: "Emma" }),
    reason: "fraud",
    details: "",
    evidence: [],
    jobPostText: null,
    profileText: null,
    reference: null,
    decision: null,
    createdAt: TIME,
    ...overrides,
  };
}

async function openReports(reports: Schemas["ReportResponse"][]) {
  const adapters = createFakeAdapters();
  const { server } = adapters;
  const target = buildUserSummary();
  const entry: Schemas["ReportQueueEntry"] = {
    target,
    targetStatus: "active",
    isUrgent: false,
    reportCount: 1,
    reporterCount: 1,
    reasons: [],
    oldestAt: TIME,
  };
  server.setHandler("GET /admin/report-queue", { items: [entry], nextCursor: null });
  server.setHandler("GET /admin/users/helper-1", buildAdminUser({ user: target }));
  server.setHandler("GET /admin/users/helper-1/reports", { items: reports, nextCursor: null });
  await renderApp(adapters, buildAdmin());
  await pressControl("tab", "Reports");
  await pressButton(/Mali/);
  return server;
}

async function confirmDecision(label: string) {
  await pressButton(label);
  await pressSheetButton(label);
}

test("a decision names the newest report on screen", async () => {
  const server = await openReports([buildReport({ id: "newer" }), buildReport({ id: "older" })]);
  server.setHandler(DECISION_ROUTE, undefined);

  await confirmDecision("Warn");

  await screen.findByText("Warned");
  expect(server.getRequests(DECISION_ROUTE).map(({ body }) => body)).toEqual([
    { decision: "warn", lastReportId: "newer", warningReason: "fraud" },
  ]);
});

test("a warning carries the reason that the admin chose", async () => {
  const server = await openReports([buildReport({})]);
  await pressButton("Warn");
  await pressControl("radio", "Unpaid wages");

  await pressSheetButton("Warn");

  expect(server.getRequests(DECISION_ROUTE)).toMatchObject([
    { body: { warningReason: "unpaid_wages" } },
  ]);
});

test.each([
  ["Dismiss", "dismiss"],
  ["Suspend", "suspend"],
])("“%s” sends decision=%s", async (label, decision) => {
  const server = await openReports([buildReport({})]);

  await confirmDecision(label);

  expect(server.getRequests(DECISION_ROUTE)).toMatchObject([{ body: { decision } }]);
});

test("a decision rejected with reports_changed shows the error", async () => {
  const server = await openReports([buildReport({})]);
  server.setHandler(DECISION_ROUTE, () => Promise.reject(buildApiError(409, "reports_changed")));

  await confirmDecision("Warn");

  expect(await screen.findByText(/Another admin has already decided/)).toBeOnTheScreen();
});

test("a report's details can be translated", async () => {
  const server = await openReports([buildReport({ details: "เธอขอเงิน" })]);
  server.setHandler("POST /translations", { text: "She asked for money", language: "en" });

  await pressButton("Translate");

  await screen.findByText("She asked for money");
  expect(server.getRequests("POST /translations")).toMatchObject([
    { body: { source: "report_details", id: "report-1" } },
  ]);
});

test("a report on a job post shows the post's text", async () => {
  await openReports([buildReport({ jobPostText: "Pay a deposit first" })]);

  expect(await screen.findByText("Pay a deposit first")).toBeOnTheScreen();
});

test("a report on a helper shows her bio and past jobs", async () => {
  await openReports([buildReport({ profileText: "Send my agent a fee" })]);

  expect(await screen.findByText("Send my agent a fee")).toBeOnTheScreen();
});

test("a transcript names the sender and the kind of a non-text message", async () => {
  const evidence = [{ kind: "offer" as const, isFromTarget: false, text: "", sentAt: TIME }];

  await openReports([buildReport({ evidence })]);

  expect(await screen.findByText("Sent an offer")).toBeOnTheScreen();
  expect(screen.getByText(/^Emma · /)).toBeOnTheScreen();
});

test("closed reports offer no decision", async () => {
  await openReports([buildReport({ decision: "dismiss" })]);

  await screen.findByText("Dismissed");

  expect(screen.queryByRole("button", { name: "Warn" })).toBeNull();
});

test("a long transcript shows its earlier messages on request", async () => {
  const evidence = ["First", "2", "3", "4", "5"].map((text) => ({
    kind: "text" as const,
    isFromTarget: true,
    text,
    sentAt: TIME,
  }));
  await openReports([buildReport({ evidence })]);
  const button = await screen.findByRole("button", { name: "Show all messages (5)" });
  expect(screen.queryByText("First")).toBeNull();

  fireEvent.press(button);

  expect(screen.getByText("First")).toBeOnTheScreen();
});

describe("evidence", () => {
  const TRANSLATION_ROUTE = "POST /admin/reports/report-1/translations";
  const MESSAGE = { kind: "text", isFromTarget: true, text: "", sentAt: TIME } as const;

  test("one press translates each copied text", async () => {
    const evidence = [{ ...MESSAGE, text: "สวัสดี" }];
    const server = await openReports([buildReport({ evidence, profileText: "ประวัติ" })]);
    server.setHandler(TRANSLATION_ROUTE, { text: "Translated text", language: "en" });

    await pressButton("Translate");

    await waitFor(() => expect(screen.getAllByText("Translated text")).toHaveLength(2));
    expect(server.getRequests(TRANSLATION_ROUTE).map(({ body }) => body)).toEqual([
      { text: "ประวัติ" },
      { text: "สวัสดี" },
    ]);
  });

  test("a failed translation can be retried", async () => {
    const server = await openReports([buildReport({ jobPostText: "ประกาศ" })]);
    await pressButton("Translate");
    await screen.findByText("Translation unavailable, tap to retry");
    server.setHandler(TRANSLATION_ROUTE, { text: "A post", language: "en" });

    await pressButton("Translation unavailable, tap to retry");

    expect(await screen.findByText("A post")).toBeOnTheScreen();
  });

  test("an offer shows its terms", async () => {
    const offer = {
      salaryThb: 9000,
      daysPerWeek: 7,
      hoursPerDay: 14,
      liveIn: true,
      weekdays: null,
      startTime: null,
      endTime: null,
      extraHourRateThb: null,
      startDate: "2027-02-01",
    };

    await openReports([buildReport({ evidence: [{ ...MESSAGE, kind: "offer", offer }] })]);

    expect(await screen.findByText(/9,000.*7\sdays\sa\sweek.*14\shours/s)).toBeOnTheScreen();
  });

  test("an interview shows its agreed time in Bangkok", async () => {
    const scheduledAt = "2020-01-12T16:00:00Z";
    const interview = {
      mode: "in_person" as const,
      proposedTimes: [scheduledAt],
      scheduledAt,
      trialHours: null,
      trialPayThb: null,
    };

    await openReports([buildReport({ evidence: [{ ...MESSAGE, kind: "interview", interview }] })]);

    expect(await screen.findByText(/12 Jan 2020, 23:00 · Confirmed/)).toBeOnTheScreen();
  });
});
