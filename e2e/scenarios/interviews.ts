import { API_URL } from "../support/environment";
import { callApi } from "../support/fixtures";
import { createHiredPair, createPair, type Pair } from "../support/hires";
import { proposeInterview, scheduleDueInterview, scheduleInterview } from "../support/interviews";
import { openTab, pressButton, type Scenario, type ScenarioContext } from "../support/scenarios";

/** Opening a chat marks it read, so each scenario has a pair of its own. */
function signInAs(role: "family" | "helper", prepare?: (pair: Pair) => Promise<unknown>) {
  return {
    role,
    async user() {
      const pair = await createPair();
      await prepare?.(pair);
      return pair[role];
    },
  };
}

async function openChat(context: ScenarioContext) {
  await openTab(context, "Chats");
  await pressButton(context, context.account?.me.role === "family" ? /^Noi/ : /^Anna/);
}

async function openForm(context: ScenarioContext) {
  await openChat(context);
  await pressButton(context, context.t("interviews.propose"));
}

async function openAgreement(context: ScenarioContext) {
  const { page, t } = context;
  await openTab(context, "Tasks");
  await pressButton(context, t("hires.openDetails", { name: "Anna" }));
  await page.getByRole("button", { name: t("agreement.share") }).scrollIntoViewIfNeeded();
}

async function createClosedInterviews(pair: Pair) {
  const declinedInterview = await proposeInterview(pair);
  await callApi(pair.helper, "POST", `/interviews/${declinedInterview.id}/decline`);
  const cancelledInterview = await scheduleInterview(pair);
  await callApi(pair.family, "POST", `/interviews/${cancelledInterview.id}/cancel`);
}

export const interviewScenarios: Scenario[] = [
  {
    name: "interview-form",
    ...signInAs("helper"),
    async open(context) {
      await openForm(context);
      await pressButton(context, context.t("interviews.form.addTime"));
    },
  },
  {
    name: "interview-form-invalid",
    ...signInAs("family"),
    async open(context) {
      const { page, t } = context;
      await openForm(context);
      await page.getByRole("radio", { name: t("interviews.modes.in_person") }).click();
      await page.locator("input[type=date]").fill("2025-01-01");
      await pressButton(context, t("interviews.form.send"));
    },
  },
  { name: "interview-sent", ...signInAs("family", proposeInterview), open: openChat },
  {
    name: "interview-received",
    ...signInAs("helper", proposeInterview),
    async open(context) {
      await openChat(context);
      await context.page.getByRole("radio").nth(1).click();
    },
  },
  {
    name: "interview-scheduled",
    ...signInAs("helper", (pair) => scheduleInterview(pair, { mode: "in_person" })),
    open: openChat,
  },
  { name: "interview-due", ...signInAs("family", scheduleDueInterview), open: openChat },
  {
    name: "interview-sheet",
    ...signInAs("helper", scheduleInterview),
    async open(context) {
      await openChat(context);
      await pressButton(context, context.t("interviews.pinned", { time: "" }));
    },
  },
  {
    name: "interview-cancel",
    ...signInAs("helper", scheduleInterview),
    async open(context) {
      await openChat(context);
      await pressButton(context, context.t("interviews.cancel.action"));
    },
  },
  { name: "interview-closed", ...signInAs("helper", createClosedInterviews), open: openChat },
  { name: "agreement-card", ...signInAs("helper", createHiredPair), open: openAgreement },
  {
    name: "agreement-failed",
    ...signInAs("helper", createHiredPair),
    async open(context) {
      await context.page.route(`${API_URL}/hires/*/agreement`, (route) => route.abort());
      await openAgreement(context);
      await pressButton(context, context.t("agreement.share"));
    },
  },
];
