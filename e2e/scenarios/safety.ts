import { createFamily, createHelper } from "../support/api";
import {
  openAccount,
  openBlockedUsers,
  openMoreItem,
  openReports,
  openTab,
  pressButton,
  pressExactButton,
} from "../support/navigation";
import { createPair } from "../support/pairs";
import { blockUser, reportUser } from "../support/reports";
import {
  EMPTY_PAGE,
  openPairChat,
  type Scenario,
  type ScenarioContext,
  signInAs,
} from "../support/scenarios";

async function openReportSheet(context: ScenarioContext) {
  await openPairChat(context);
  await pressButton(context, context.t("common.report"));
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
const AS_CHATTING_HELPER = signInAs("helper", createPair);
const AS_ADMIN = { role: "admin", user: "admin" } as const;

export const safetyScenarios: Scenario[] = [
  { name: "safety-numbers", ...AS_HELPER, open: (context) => openMoreItem(context, "Safety") },
  {
    name: "safety-rights",
    ...AS_HELPER,
    async open(context) {
      await openMoreItem(context, "Safety");
      await context.page.getByText(context.t("safety.meeting.leave")).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "safety-report",
    ...AS_CHATTING_HELPER,
    async open(context) {
      await openReportSheet(context);
      await context.page.getByRole("radio", { name: context.t("safety.reasons.fraud") }).click();
    },
  },
  {
    name: "safety-report-invalid",
    ...AS_CHATTING_HELPER,
    async open(context) {
      await openReportSheet(context);
      await pressButton(context, context.t("report.submit"));
    },
  },
  {
    name: "safety-report-sent",
    ...AS_CHATTING_HELPER,
    async open(context) {
      const { page, t } = context;
      await openReportSheet(context);
      await page.getByRole("radio", { name: t("safety.reasons.fraud") }).click();
      await pressButton(context, t("report.submit"));
      await page.getByText(t("report.sentMessage")).waitFor();
    },
  },
  {
    name: "safety-block",
    ...AS_CHATTING_HELPER,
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
    open: (context) => openReports(context, "Victor"),
    request: { path: /^\/admin\/users\/.+\/reports$/, emptyBody: EMPTY_PAGE },
  },
  {
    name: "safety-admin-reports-suspended",
    ...AS_ADMIN,
    open: (context) => openReports(context, "Noy"),
  },
  {
    name: "safety-admin-warn",
    ...AS_ADMIN,
    async open(context) {
      await openReports(context, "Victor");
      await context.page.getByText(context.t("moderation.chatCopy")).waitFor();
      await pressExactButton(context, context.t("moderation.warn.action"));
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
    open: (context) => openAccount(context, "noy@example.com"),
    request: { path: /^\/admin\/users\/[^/]+$/ },
  },
  {
    name: "safety-admin-family",
    ...AS_ADMIN,
    open: (context) => openAccount(context, "emma@example.com"),
  },
  {
    name: "safety-admin-grant",
    ...AS_ADMIN,
    async open(context) {
      await openAccount(context, "wei@example.com");
      await pressButton(context, context.t("users.grant"));
    },
  },
  {
    name: "safety-admin-audit",
    ...AS_ADMIN,
    open: (context) => openMoreItem(context, "AuditLog"),
    request: { path: /^\/admin\/audit-entries$/, emptyBody: EMPTY_PAGE },
  },
];
