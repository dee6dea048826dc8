import { createFamily, createHelper, setSubscriptionStatus } from "../support/api";
import { addTask, createHiredPair } from "../support/hires";
import { addChild, addReference, createWorkedPair } from "../support/household";
import { proposeInterview } from "../support/interviews";
import {
  openBlockedUsers,
  openGuide,
  openHire,
  openMoreItem,
  openReports,
  openTab,
  pressButton,
  pressExactButton,
} from "../support/navigation";
import { createPair, createPairWithoutFreeViews, postMessage } from "../support/pairs";
import { blockUser, reportUser, warnUser } from "../support/reports";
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
  await blockUser(helper, await createFamily({ displayName: "Haruka" }));
  await reportUser(helper, await createFamily({ displayName: "Marc" }));
  await reportUser(helper, reportedFamily);
  await blockUser(helper, reportedFamily);
  return helper;
}

const AS_HELPER = { role: "helper", user: "mali" } as const;
const AS_CHATTING_HELPER = signInAs("helper", createPair);
const AS_ADMIN = { role: "admin", user: "admin" } as const;

const hireScenarios: Scenario[] = [
  ...(["helper", "family"] as const).map((role) => ({
    name: `safety-hire-report-${role}`,
    ...signInAs(role, createHiredPair),
    open: openReportSheet,
  })),
  ...(
    [
      ["partial", "helper", "family", "helper"],
      ["reporter", "family", "family", "helper"],
      ["frozen", "family", "helper", "family"],
    ] as const
  ).map(([name, role, reporter, target]) => ({
    name: `safety-hire-guide-${name}`,
    ...signInAs(role, createHiredPair, async (pair) => {
      await addChild(pair);
      await reportUser(pair[reporter], pair[target]);
    }),
    open: openGuide,
  })),
  {
    name: "safety-hire-reference-withheld",
    ...signInAs("helper", createWorkedPair, async ({ family, helper, hireId }) => {
      await addReference(helper, hireId, "Paid late.", 2);
      await reportUser(helper, family);
      await addReference(family, hireId, "Unreliable.", 1);
    }),
    async open(context) {
      await openHire(context, "Anna");
      await context.page.getByText(context.t("references.withheld")).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "safety-hire-notifications",
    ...signInAs("helper", createHiredPair, async (pair) => {
      await addTask(pair);
      await addTask(pair);
      await proposeInterview(pair);
      await reportUser(pair.family, pair.helper);
    }),
    open: (context) => openMoreItem(context, "Notifications"),
  },
];

export const safetyScenarios: Scenario[] = [
  ...hireScenarios,
  {
    name: "safety-paywalled-chats",
    ...signInAs("family", createPairWithoutFreeViews, async (pair) => {
      await setSubscriptionStatus(pair.family, "none");
      await postMessage(pair, "helper", "Hello");
    }),
    open: (context) => openTab(context, "Chats"),
  },
  {
    name: "safety-rules",
    ...AS_HELPER,
    async open(context) {
      await openMoreItem(context, "Safety");
      await context.page
        .getByText(context.t("safety.rules.fullPay.title"))
        .scrollIntoViewIfNeeded();
    },
  },
  { name: "safety-numbers", ...AS_HELPER, open: (context) => openMoreItem(context, "Safety") },
  {
    name: "safety-warning",
    role: "helper",
    async user() {
      const helper = await createHelper();
      await warnUser(helper);
      return helper;
    },
    async open(context) {
      await openMoreItem(context, "Notifications");
      await pressButton(context, context.t("safety.reasons.fraud"));
    },
  },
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
    rows: { getAll: ({ page }) => page.getByTestId("restricted-user") },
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
];
