import { randomUUID } from "node:crypto";

import { callApi, setSubscriptionStatus } from "../support/api";
import { AMOUNT_ROWS, TASK_ROWS } from "../support/hireRows";
import {
  addTask,
  createHiredPair,
  endHire,
  fetchFirstHireId,
  resumeListing,
  sendOffer,
} from "../support/hires";
import { dropNextResponse } from "../support/lostResponses";
import { openHire, openMoreItem, openTab, pressButton } from "../support/navigation";
import { createPair, createPairWithoutFreeViews, type Pair } from "../support/pairs";
import { blockUser } from "../support/reports";
import {
  EMPTY_PAGE,
  openPairChat,
  type Scenario,
  type ScenarioContext,
  signInAs,
} from "../support/scenarios";

const openTasks = (context: ScenarioContext) => openTab(context, "Tasks");

async function selectOption({ page }: ScenarioContext, name: string) {
  await page.getByRole("radio", { name, exact: true }).last().click();
}

async function openOfferAction(context: ScenarioContext, action: "accept" | "counter" | "decline") {
  await openPairChat(context);
  await pressButton(context, context.t(`offers.actions.${action}`));
}

async function openNewOffer(context: ScenarioContext) {
  await openPairChat(context);
  await pressButton(context, context.t("chat.sendOffer"));
}

async function openDinnerTask(context: ScenarioContext) {
  await openTasks(context);
  await pressButton(context, RegExp(`${context.t("tasks.templates.cookDinner")}.*17:00`));
}

async function createFamilyWithFourHires() {
  const pastPair = await createHiredPair(await createPair("Dao"));
  await endHire(pastPair);
  for (const name of ["Fon", "Ploy", "Noi"]) {
    await addTask(await createHiredPair(await createPair(name, pastPair.family)));
  }
  return pastPair.family;
}

async function exchangeOffers(pair: Pair) {
  const offer = await sendOffer(pair, { notes: "Lunch is included. 13th-month bonus." });
  const counterOffer = {
    ...offer,
    id: randomUUID(),
    salaryThb: 15_000,
    hoursPerDay: 7,
    notes: "Lunch is included.",
  };
  await callApi(pair.helper, "POST", `/offers/${offer.id}/counter`, counterOffer);
}

const AS_HELPER_WITH_OFFER = signInAs("helper", createPair, (pair) =>
  sendOffer(pair, { salaryThb: 11_000, daysPerWeek: 6 }),
);
const AS_HELPER_WITH_TASK = signInAs("helper", createHiredPair, addTask);

const offerScenarios: Scenario[] = [
  {
    name: "offer-counter-card",
    ...signInAs("family", createPair, exchangeOffers),
    open: openPairChat,
  },
  {
    name: "offer-earlier-version",
    ...signInAs("family", createPair, exchangeOffers),
    async open(context) {
      await openPairChat(context);
      await pressButton(context, RegExp(context.t("offers.status.countered")));
    },
  },
  {
    name: "offer-past-start",
    ...signInAs("helper", createPair, (pair) => sendOffer(pair, { startDate: "2026-12-01" })),
    open: (context) => openOfferAction(context, "accept"),
  },
  {
    name: "offer-already-sent",
    ...signInAs("family", createPair),
    async open(context) {
      const { page, t } = context;
      await dropNextResponse(page, /\/offers$/);
      await openNewOffer(context);
      await pressButton(context, t("offers.sheet.send"));
      await page.getByText(t("errors.network")).waitFor();
      await pressButton(context, t("stepper.decrease", { label: t("offers.terms.salary") }));
      await pressButton(context, t("offers.sheet.send"));
      await page.getByText(t("errors.already_created")).waitFor();
    },
  },
  {
    name: "offer-received-card",
    ...AS_HELPER_WITH_OFFER,
    open: openPairChat,
  },
  {
    name: "offer-sheet",
    ...signInAs("family", createPair),
    open: openNewOffer,
  },
  {
    name: "offer-counter-sheet",
    ...AS_HELPER_WITH_OFFER,
    async open(context) {
      const { t } = context;
      await openOfferAction(context, "counter");
      await pressButton(context, t("stepper.increase", { label: t("offers.terms.hoursPerDay") }));
    },
  },
  {
    name: "offer-review",
    ...AS_HELPER_WITH_OFFER,
    open: (context) => openOfferAction(context, "accept"),
  },
  {
    name: "offer-decline",
    ...AS_HELPER_WITH_OFFER,
    open: (context) => openOfferAction(context, "decline"),
  },
  {
    name: "offer-sent-card",
    ...signInAs("family", createPair, sendOffer),
    open: openPairChat,
  },
  {
    name: "offer-accepted-card",
    ...AS_HELPER_WITH_TASK,
    open: openPairChat,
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
    ...AS_HELPER_WITH_TASK,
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
    name: "agreements",
    role: "family",
    user: createFamilyWithFourHires,
    open: (context) => openMoreItem(context, "Agreements"),
    request: { path: /^\/agreements$/, emptyBody: EMPTY_PAGE },
    rows: AMOUNT_ROWS,
  },
  {
    name: "agreements-sheet",
    role: "helper",
    user: "champa",
    async open(context) {
      await openMoreItem(context, "Agreements");
      await pressButton(context, /Emma.*฿/);
    },
  },
  {
    name: "hire-switcher",
    role: "family",
    user: createFamilyWithFourHires,
    async open(context) {
      await openTasks(context);
      await pressButton(context, context.t("hires.switch"));
    },
    rows: { getAll: ({ page }) => page.getByRole("dialog").getByRole("radio") },
  },
];

const taskScenarios: Scenario[] = [
  {
    name: "tasks-today",
    role: "family",
    user: "emma",
    open: openTasks,
    request: { path: /^\/hires$/, emptyBody: EMPTY_PAGE },
    rows: TASK_ROWS,
  },
  {
    name: "tasks-new-hire",
    ...signInAs("helper", createHiredPair, resumeListing),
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
    rows: TASK_ROWS,
  })),
  {
    name: "tasks-pending",
    ...AS_HELPER_WITH_TASK,
    async open(context) {
      const checkbox = context.page.getByRole("checkbox");
      await openTasks(context);
      await checkbox.waitFor();
      await context.page.context().setOffline(true);
      await checkbox.click();
    },
  },
  {
    name: "tasks-refused-tick",
    ...AS_HELPER_WITH_TASK,
    async open(context) {
      const { page, t, account } = context;
      await page.route(/\/ticks$/, async (route) => {
        await callApi(account, "POST", `/hires/${await fetchFirstHireId(account!)}/end`);
        await route.continue();
      });
      await openTasks(context);
      await page.getByRole("checkbox").click();
      await page.getByRole("button", { name: t("common.discard") }).waitFor();
    },
  },
  {
    name: "tasks-ended",
    ...signInAs("helper", createHiredPair, endHire),
    open: openTasks,
  },
  {
    name: "tasks-frozen",
    ...signInAs("helper", createHiredPair, async (pair) => {
      await addTask(pair);
      await blockUser(pair.family, pair.helper);
    }),
    open: openTasks,
  },
  {
    name: "tasks-paywalled",
    ...signInAs("family", createPairWithoutFreeViews, async (pair) => {
      await createHiredPair(pair);
      await setSubscriptionStatus(pair.family, "none");
    }),
    open: openTasks,
  },
  {
    name: "tasks-delete",
    ...AS_HELPER_WITH_TASK,
    async open(context) {
      await openDinnerTask(context);
      await pressButton(context, context.t("common.delete"));
    },
  },
  {
    name: "tasks-add",
    ...AS_HELPER_WITH_TASK,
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
    ...signInAs("family", createHiredPair, (pair) =>
      addTask(pair, { notes: "Not spicy for the children, please." }),
    ),
    open: openDinnerTask,
  },
  {
    name: "tasks-edit",
    ...AS_HELPER_WITH_TASK,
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
