import { callApi, createFamily, setSubscriptionStatus } from "../support/api";
import { connectSignallingClient } from "../support/calls";
import { API_URL } from "../support/environment";
import { createHiredPair } from "../support/hires";
import { proposeInterview, scheduleDueInterview, scheduleInterview } from "../support/interviews";
import { openHire, pressButton } from "../support/navigation";
import { createPair, type Pair } from "../support/pairs";
import { openPairChat, type Scenario, type ScenarioContext, signInAs } from "../support/scenarios";

async function openForm(context: ScenarioContext) {
  await openPairChat(context);
  await pressButton(context, context.t("interviews.propose"));
}

async function openAgreement(context: ScenarioContext) {
  const { page, t } = context;
  await openHire(context, "Anna");
  await page.getByRole("button", { name: t("agreement.share") }).scrollIntoViewIfNeeded();
}

async function createClosedInterviews(pair: Pair) {
  const declinedInterview = await proposeInterview(pair);
  await callApi(pair.helper, "POST", `/interviews/${declinedInterview.id}/decline`);
  const cancelledInterview = await scheduleInterview(pair);
  await callApi(pair.family, "POST", `/interviews/${cancelledInterview.id}/cancel`);
}

function endSubscription({ family }: Pair) {
  return setSubscriptionStatus(family, "none");
}

export const interviewScenarios: Scenario[] = [
  {
    name: "interview-form-free",
    ...signInAs("family", createPair, endSubscription),
    open: openForm,
  },
  {
    name: "interview-missed-free",
    role: "family",
    user: () => createFamily({ isSubscriber: true }),
    options: { timezoneId: "Asia/Tokyo" },
    async open(context) {
      const pair = await createPair("Noi", context.account!);
      await scheduleInterview(pair);
      await endSubscription(pair);
      await connectSignallingClient(context.page, pair.helper).invite(pair.chatId);
      await openPairChat(context);
      await context.page.getByText(context.t("calls.rows.needsSubscription")).waitFor();
    },
  },
  {
    name: "interview-form",
    ...signInAs("helper", createPair),
    async open(context) {
      await openForm(context);
      await pressButton(context, context.t("interviews.form.addTime"));
    },
  },
  {
    name: "interview-form-invalid",
    ...signInAs("family", createPair),
    async open(context) {
      const { page, t } = context;
      await openForm(context);
      await page.getByRole("radio", { name: t("interviews.modes.in_person") }).click();
      await page.locator("input[type=date]").fill("2025-01-01");
      await pressButton(context, t("interviews.form.send"));
    },
  },
  {
    name: "interview-sent",
    ...signInAs("family", createPair, proposeInterview),
    open: openPairChat,
  },
  {
    name: "interview-received",
    ...signInAs("helper", createPair, proposeInterview),
    async open(context) {
      await openPairChat(context);
      await context.page.getByRole("radio").nth(1).click();
    },
  },
  {
    name: "interview-scheduled",
    ...signInAs("helper", createPair, (pair) =>
      scheduleInterview(pair, { mode: "in_person", location: "EmQuartier, BTS Phrom Phong" }),
    ),
    open: openPairChat,
  },
  {
    name: "interview-due",
    ...signInAs("family", createPair, scheduleDueInterview),
    open: openPairChat,
  },
  {
    name: "interview-sheet",
    ...signInAs("helper", createPair, scheduleInterview),
    async open(context) {
      await openPairChat(context);
      await pressButton(context, context.t("interviews.pinned", { time: "" }));
    },
  },
  {
    name: "interview-cancel",
    ...signInAs("helper", createPair, scheduleInterview),
    async open(context) {
      await openPairChat(context);
      await pressButton(context, context.t("interviews.cancel.action"));
    },
  },
  {
    name: "interview-closed",
    ...signInAs("helper", createPair, createClosedInterviews),
    open: openPairChat,
  },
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
