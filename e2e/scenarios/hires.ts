import { callApi } from "../support/fixtures";
import { addTask, createHiredPair, createPair, resumeListing, sendOffer } from "../support/hires";
import {
  EMPTY_PAGE,
  openTab,
  pressButton,
  type Scenario,
  type ScenarioContext,
} from "../support/scenarios";

const openTasks = (context: ScenarioContext) => openTab(context, "Tasks");

async function openChat(context: ScenarioContext, name: RegExp) {
  await openTab(context, "Chats");
  await pressButton(context, name);
}

async function selectOption({ page }: ScenarioContext, name: string) {
  await page.getByRole("radio", { name, exact: true }).last().click();
}

async function openHire(context: ScenarioContext, name: string) {
  await openTasks(context);
  await pressButton(context, context.t("hires.openDetails", { name }));
}

async function openOfferAction(context: ScenarioContext, action: "accept" | "counter" | "decline") {
  await openChat(context, /Anna/);
  await pressButton(context, context.t(`offers.actions.${action}`));
}

async function openNewOffer(context: ScenarioContext) {
  await openChat(context, /Noi/);
  await pressButton(context, context.t("chat.sendOffer"));
}

async function openDinnerTask(context: ScenarioContext) {
  await openTasks(context);
  await pressButton(context, RegExp(`${context.t("tasks.templates.cookDinner")}.*17:00`));
}

async function createHelperWithOffer() {
  const pair = await createPair();
  await sendOffer(pair, { salaryThb: 11_000, daysPerWeek: 6 });
  return pair.helper;
}

async function createHelperWithTask() {
  const pair = await createHiredPair();
  await addTask(pair);
  return pair.helper;
}

async function createFamilyWithPastHire() {
  const pastPair = await createHiredPair(await createPair("Dao"));
  await callApi(pastPair.family, "POST", `/hires/${pastPair.hireId}/end`);
  return (await createHiredPair(await createPair("Noi", pastPair.family))).family;
}

const offerScenarios: Scenario[] = [
  {
    name: "offer-counter-card",
    role: "family",
    user: async () => {
      const pair = await createPair();
      const offer = await sendOffer(pair, { notes: "Lunch is included." });
      const counter = { ...offer, id: crypto.randomUUID(), salaryThb: 15_000, hoursPerDay: 7 };
      await callApi(pair.helper, "POST", `/offers/${offer.id}/counter`, counter);
      return pair.family;
    },
    open: (context) => openChat(context, /Noi/),
  },
  {
    name: "offer-received-card",
    role: "helper",
    user: createHelperWithOffer,
    open: (context) => openChat(context, /Anna/),
  },
  {
    name: "offer-sheet",
    role: "family",
    user: async () => (await createPair()).family,
    open: openNewOffer,
  },
  {
    name: "offer-counter-sheet",
    role: "helper",
    user: createHelperWithOffer,
    async open(context) {
      const { t } = context;
      await openOfferAction(context, "counter");
      await pressButton(context, t("stepper.increase", { label: t("offers.terms.hoursPerDay") }));
    },
  },
  {
    name: "offer-review",
    role: "helper",
    user: createHelperWithOffer,
    open: (context) => openOfferAction(context, "accept"),
  },
  {
    name: "offer-decline",
    role: "helper",
    user: createHelperWithOffer,
    open: (context) => openOfferAction(context, "decline"),
  },
  {
    name: "offer-sent-card",
    role: "family",
    user: async () => {
      const pair = await createPair();
      await sendOffer(pair);
      return pair.family;
    },
    open: (context) => openChat(context, /Noi/),
  },
  {
    name: "offer-accepted-card",
    role: "helper",
    user: createHelperWithTask,
    open: (context) => openChat(context, /Anna/),
  },
];

const hireScreenScenarios: Scenario[] = [
  {
    name: "hire-terms",
    role: "family",
    user: "emma",
    open: (context) => openHire(context, "Champa"),
  },
  {
    name: "hire-end",
    role: "helper",
    user: createHelperWithTask,
    async open(context) {
      await openHire(context, "Anna");
      await pressButton(context, context.t("hires.end.action"));
    },
  },
  {
    name: "hire-history",
    role: "family",
    user: "emma",
    async open(context) {
      await openHire(context, "Champa");
      await context.page.getByText(context.t("offers.status.accepted")).waitFor();
      await context.page.getByText(context.t("hires.end.action")).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "hire-switcher",
    role: "family",
    user: createFamilyWithPastHire,
    async open(context) {
      await openTasks(context);
      await pressButton(context, context.t("hires.switch"));
    },
  },
];

const taskScenarios: Scenario[] = [
  {
    name: "tasks-today",
    role: "family",
    user: "emma",
    open: openTasks,
    request: { path: /^\/hires$/, emptyBody: EMPTY_PAGE },
  },
  {
    name: "tasks-new-hire",
    role: "helper",
    user: async () => {
      const pair = await createHiredPair();
      await resumeListing(pair);
      return pair.helper;
    },
    open: openTasks,
    request: { path: /\/tasks$/ },
  },
  ...(["upcoming", "done"] as const).map((view) => ({
    name: `tasks-${view}`,
    role: "family" as const,
    user: "emma",
    async open(context: ScenarioContext) {
      await openTasks(context);
      await selectOption(context, context.t(`tasks.views.${view}`));
    },
  })),
  {
    name: "tasks-pending",
    role: "helper",
    user: createHelperWithTask,
    async open(context) {
      const checkbox = context.page.getByRole("checkbox");
      await openTasks(context);
      await checkbox.waitFor();
      await context.page.context().setOffline(true);
      await checkbox.click();
    },
  },
  {
    name: "tasks-ended",
    role: "helper",
    user: async () => {
      const pair = await createHiredPair();
      await callApi(pair.family, "POST", `/hires/${pair.hireId}/end`);
      return pair.helper;
    },
    open: openTasks,
  },
  {
    name: "tasks-frozen",
    role: "helper",
    user: async () => {
      const pair = await createHiredPair();
      await addTask(pair);
      await callApi(pair.family, "PUT", `/blocks/${pair.helper.me.id}`);
      return pair.helper;
    },
    open: openTasks,
  },
  {
    name: "tasks-delete",
    role: "helper",
    user: createHelperWithTask,
    async open(context) {
      await openDinnerTask(context);
      await pressButton(context, context.t("common.delete"));
    },
  },
  {
    name: "tasks-add",
    role: "helper",
    user: createHelperWithTask,
    async open(context) {
      const { page, t } = context;
      await openTasks(context);
      await pressButton(context, t("tasks.add"));
      await selectOption(context, t("categories.cooking"));
      await page.getByRole("checkbox", { name: t("tasks.templates.makeBreakfast") }).click();
    },
  },
  {
    name: "tasks-detail",
    role: "family",
    user: async () => {
      const pair = await createHiredPair();
      await addTask(pair, { notes: "Not spicy for the children, please." });
      return pair.family;
    },
    open: openDinnerTask,
  },
  {
    name: "tasks-edit",
    role: "helper",
    user: createHelperWithTask,
    async open(context) {
      await openDinnerTask(context);
      await pressButton(context, context.t("common.edit"));
      await selectOption(context, context.t("tasks.recurrence.weekly"));
    },
  },
];

export const hireScenarios: Scenario[] = [
  ...offerScenarios,
  ...hireScreenScenarios,
  ...taskScenarios,
];
