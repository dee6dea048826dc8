import { API_URL } from "../support/environment";
import { createFamily, createHelper } from "../support/fixtures";
import { blockUser, reportUser } from "../support/reports";
import {
  EMPTY_PAGE,
  openTab,
  pressButton,
  type Scenario,
  type ScenarioContext,
} from "../support/scenarios";

async function openFromMore(context: ScenarioContext, route: "Safety" | "Settings" | "AuditLog") {
  await openTab(context, "More");
  await pressButton(context, context.t(`more.${route}`));
}

async function openReportSheet(context: ScenarioContext) {
  await openTab(context, "Chats");
  await pressButton(context, /Emma/);
  await pressButton(context, context.t("common.report"));
}

async function openBlockedUsers(context: ScenarioContext) {
  await openFromMore(context, "Settings");
  await pressButton(context, context.t("settings.blockedUsers"));
}

async function openReports(context: ScenarioContext, name: RegExp) {
  await openTab(context, "Reports");
  await pressButton(context, name);
}

async function openAccount(context: ScenarioContext, username: string) {
  await openTab(context, "Users");
  await context.page.getByLabel(context.t("users.search")).fill(`${username}@`);
  await pressButton(context, `${username}@example.com`);
}

async function createHelperWithRestrictions() {
  const helper = await createHelper();
  const reportedFamily = await createFamily({ displayName: "Daniel" });
  await blockUser(helper, await createFamily({ displayName: "Somchai" }));
  await reportUser(helper, reportedFamily);
  await blockUser(helper, reportedFamily);
  return helper;
}

const AS_HELPER = { role: "helper", user: "mali" } as const;
const AS_ADMIN = { role: "admin", user: "admin" } as const;

export const safetyScenarios: Scenario[] = [
  { name: "safety-numbers", ...AS_HELPER, open: (context) => openFromMore(context, "Safety") },
  {
    name: "safety-rights",
    ...AS_HELPER,
    async open(context) {
      await openFromMore(context, "Safety");
      await context.page.getByText(context.t("safety.meeting.leave")).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "safety-report",
    ...AS_HELPER,
    async open(context) {
      await openReportSheet(context);
      await context.page.getByRole("radio", { name: context.t("safety.reasons.fraud") }).click();
    },
  },
  {
    name: "safety-report-invalid",
    ...AS_HELPER,
    async open(context) {
      await openReportSheet(context);
      await pressButton(context, context.t("report.submit"));
    },
  },
  {
    name: "safety-report-sent",
    ...AS_HELPER,
    async open(context) {
      const { page, t } = context;
      // The server never receives the report, so the seeded chat stays as it is.
      await page.route(`${API_URL}/users/*/reports`, (route) => route.fulfill({ status: 204 }));
      await openReportSheet(context);
      await page.getByRole("radio", { name: t("safety.reasons.fraud") }).click();
      await pressButton(context, t("report.submit"));
      await page.getByText(t("report.sentMessage")).waitFor();
    },
  },
  {
    name: "safety-block",
    ...AS_HELPER,
    async open(context) {
      await openReportSheet(context);
      await pressButton(context, context.t("block.action"));
    },
  },
  {
    name: "safety-blocked-users",
    role: "helper",
    user: createHelperWithRestrictions,
    open: openBlockedUsers,
    request: { path: /^\/restricted-users$/, emptyBody: EMPTY_PAGE },
  },
  {
    name: "safety-unblock",
    ...AS_HELPER,
    async open(context) {
      await openBlockedUsers(context);
      await pressButton(context, context.t("restricted.unblock"));
    },
  },
  {
    name: "safety-admin-queue",
    ...AS_ADMIN,
    open: (context) => openTab(context, "Reports"),
    request: { path: /^\/admin\/report-queue$/, emptyBody: EMPTY_PAGE },
  },
  {
    name: "safety-admin-reports",
    ...AS_ADMIN,
    open: (context) => openReports(context, /Victor/),
    request: { path: /^\/admin\/users\/.+\/reports$/, emptyBody: EMPTY_PAGE },
  },
  {
    name: "safety-admin-reports-suspended",
    ...AS_ADMIN,
    open: (context) => openReports(context, /Noy/),
  },
  {
    name: "safety-admin-warn",
    ...AS_ADMIN,
    async open(context) {
      await openReports(context, /Victor/);
      await context.page.getByText(context.t("moderation.chatCopy")).waitFor();
      await context.page
        .getByRole("button", { name: context.t("moderation.warn.action"), exact: true })
        .click();
    },
  },
  {
    name: "safety-admin-users",
    ...AS_ADMIN,
    open: (context) => openTab(context, "Users"),
    request: { path: /^\/admin\/users$/, emptyBody: EMPTY_PAGE },
  },
  {
    name: "safety-admin-helper",
    ...AS_ADMIN,
    open: (context) => openAccount(context, "noy"),
    request: { path: /^\/admin\/users\/[^/]+$/ },
  },
  { name: "safety-admin-family", ...AS_ADMIN, open: (context) => openAccount(context, "emma") },
  {
    name: "safety-admin-grant",
    ...AS_ADMIN,
    async open(context) {
      await openAccount(context, "wei");
      await pressButton(context, context.t("users.grant"));
    },
  },
  {
    name: "safety-admin-audit",
    ...AS_ADMIN,
    open: (context) => openFromMore(context, "AuditLog"),
    request: { path: /^\/admin\/audit-entries$/, emptyBody: EMPTY_PAGE },
  },
];
