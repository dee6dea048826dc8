import { addDays, getBangkokToday } from "../../mobile/src/domain/dates";
import { callApi } from "../support/api";
import { TASK_ROWS } from "../support/hireRows";
import { addTask, createHiredPair, endHire, type HiredPair, sendOffer } from "../support/hires";
import { openHire, openTab, pressButton } from "../support/navigation";
import { createPair } from "../support/pairs";
import { openPairChat, type Scenario, type ScenarioContext, signInAs } from "../support/scenarios";
import { createWeekdayHire, WEEKDAY_TERMS } from "../support/terms";

const openTasks = (context: ScenarioContext) => openTab(context, "Tasks");

async function addRoutine(pair: HiredPair) {
  const tasks = [
    { templateKey: "makeBreakfast", category: "cooking", dueTime: "08:00" },
    { templateKey: "washClothes", category: "laundry", dueTime: "09:00" },
    { templateKey: "mopFloors", category: "cleaning", dueTime: "14:00" },
    { templateKey: "schoolPickUp", category: "childcare", dueTime: "15:00" },
    { templateKey: "cookDinner", category: "cooking", dueTime: "17:00" },
  ] as const;
  for (const task of tasks) await addTask(pair, { ...task, recurrence: "workdays" });
}

async function createRehiredFamily() {
  const pair = await createHiredPair();
  await addTask(pair);
  await endHire(pair);
  return (await createWeekdayHire({}, pair)).family;
}

/** Neither hire has weekdays, so their tasks are open on any date. */
async function createFamilyWithTwoHires() {
  const firstPair = await createHiredPair(await createPair("Dao"));
  await addTask(firstPair);
  await addTask(firstPair, { templateKey: "mopFloors", category: "cleaning" });
  await addTask(await createHiredPair(await createPair("Noi", firstPair.family)));
  return firstPair.family;
}

const AS_HELPER_WITH_MISSED_TASKS = signInAs(
  "helper",
  () => createWeekdayHire(),
  async (pair) => {
    await addRoutine(pair);
    await callApi(null, "POST", `/dev/hires/${pair.hireId}/backdate`, { dayCount: 7 });
  },
);

async function openMissedTasks(context: ScenarioContext) {
  await openTasks(context);
  await context.page.getByTestId("missed-tasks-link").click();
}

async function openTrialForm(context: ScenarioContext) {
  const { page, t } = context;
  await openPairChat(context);
  await pressButton(context, t("interviews.propose"));
  await page.getByRole("radio", { name: t("interviews.modes.trial_day") }).click();
  await page.getByLabel(t("interviews.trial.pay")).fill("350");
}

export const termsScenarios: Scenario[] = [
  {
    name: "terms-working-day",
    ...signInAs("helper", () => createWeekdayHire(), addRoutine),
    open: openTasks,
    rows: TASK_ROWS,
  },
  {
    name: "terms-before-start",
    ...signInAs(
      "family",
      () => createWeekdayHire({ startDate: addDays(getBangkokToday(), 21) }),
      addRoutine,
    ),
    open: openTasks,
    rows: TASK_ROWS,
  },
  { name: "terms-no-weekdays", ...signInAs("helper", createHiredPair, addTask), open: openTasks },
  { name: "terms-rehire", role: "family", user: createRehiredFamily, open: openTasks },
  {
    name: "terms-routine",
    ...signInAs("family", () => createWeekdayHire()),
    async open(context) {
      const { page, t } = context;
      await openTasks(context);
      await pressButton(context, t("tasks.routine.open"));
      await page.getByRole("checkbox", { name: t("tasks.templates.mopFloors") }).click();
    },
    rows: { getAll: ({ page }) => page.getByRole("dialog").getByRole("checkbox") },
  },
  {
    name: "terms-missed-tasks",
    ...AS_HELPER_WITH_MISSED_TASKS,
    open: openMissedTasks,
    rows: {
      getAll: ({ page, t }) => page.getByRole("button", { name: t("tasks.missed.markDone") }),
    },
  },
  {
    name: "terms-missed-reasons",
    ...AS_HELPER_WITH_MISSED_TASKS,
    async open(context) {
      const { page, t } = context;
      await openMissedTasks(context);
      await page
        .getByRole("button", { name: t("tasks.missed.skip") })
        .first()
        .click();
    },
  },
  {
    name: "terms-new-form",
    ...signInAs("helper", () => createWeekdayHire()),
    async open(context) {
      await openHire(context, "Anna");
      await pressButton(context, context.t("offers.newTerms.title"));
      await context.page
        .getByLabel(context.t("offers.terms.extraHourRate"))
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: "terms-new-card",
    ...signInAs(
      "helper",
      () => createWeekdayHire(),
      (pair) => sendOffer(pair, { ...WEEKDAY_TERMS, salaryThb: 16_500, startTime: "07:30" }),
    ),
    open: openPairChat,
  },
  {
    name: "terms-workdays-form",
    ...signInAs("family", () => createWeekdayHire()),
    async open(context) {
      await openTasks(context);
      await pressButton(context, context.t("tasks.add"));
    },
  },
  { name: "terms-two-hires", role: "family", user: createFamilyWithTwoHires, open: openTasks },
  { name: "terms-trial-form", ...signInAs("family", createPair), open: openTrialForm },
  {
    name: "terms-trial-card",
    ...signInAs("family", createPair),
    async open(context) {
      const { page, t } = context;
      await openTrialForm(context);
      await page
        .getByLabel(t("interviews.trial.location"), { exact: true })
        .fill("Noble Condo, Thong Lo");
      await pressButton(context, t("interviews.form.send"));
      await page.getByTestId("interview-card").waitFor();
    },
  },
];
