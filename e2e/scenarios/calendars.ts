import {
  createScheduledPair,
  listWorkingDates,
  postEntry,
  restartOnWorkingDay,
} from "../support/calendars";
import { createHiredPair, type HiredPair } from "../support/hires";
import { openTab, pressButton, pressExactButton } from "../support/navigation";
import { blockUser } from "../support/reports";
import { openPairChat, type Scenario, type ScenarioContext, signInAs } from "../support/scenarios";

/** A sick day, the family's absence, an expense, and the helper's request for leave. */
async function addEntries(pair: HiredPair) {
  const dates = await listWorkingDates(pair);
  const getRange = (firstIndex: number, lastIndex = firstIndex) => ({
    firstDate: dates[firstIndex]!,
    lastDate: dates[lastIndex]!,
  });
  await postEntry(pair, "helper", { kind: "sick_leave", ...getRange(1) });
  await postEntry(pair, "family", { kind: "family_away", ...getRange(13, 14) });
  await postEntry(pair, "family", {
    kind: "expense",
    amountThb: 240,
    expenseCategory: "transport",
    ...getRange(2),
  });
  await postEntry(pair, "helper", { kind: "personal_leave", ...getRange(8, 11) });
}

async function openCalendar(context: ScenarioContext) {
  await openTab(context, "Tasks");
  await pressExactButton(context, context.t("calendar.title"));
}

async function openKinds(context: ScenarioContext) {
  await openCalendar(context);
  await pressExactButton(context, context.t("calendar.add"));
}

async function openForm(context: ScenarioContext, kindName: string) {
  await openKinds(context);
  await pressButton(context, kindName);
}

async function openHolidays(context: ScenarioContext) {
  await openCalendar(context);
  await pressExactButton(context, context.t("holidays.title"));
}

const getWorkingDays = ({ page, t }: ScenarioContext) =>
  page.getByRole("button", { name: t("calendar.dayTypes.working_day") });

const getApproveButton = ({ page, t }: ScenarioContext) =>
  page.getByRole("button", { name: t("entry.actions.accept"), exact: true });

export const calendarScenarios: Scenario[] = [
  {
    name: "calendar",
    ...signInAs("helper", createScheduledPair, addEntries),
    open: openCalendar,
    request: { path: /\/calendar$/, emptyBody: { calendar: null } },
  },
  {
    name: "calendar-request",
    ...signInAs("family", createScheduledPair, addEntries),
    open: openCalendar,
    getMainAction: getApproveButton,
  },
  {
    name: "calendar-balances",
    ...signInAs("family", createScheduledPair, addEntries),
    async open(context) {
      await openCalendar(context);
      await context.page.getByText(context.t("holidays.title")).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "calendar-day",
    ...signInAs("helper", createScheduledPair, addEntries),
    async open(context) {
      await openCalendar(context);
      await pressButton(context, `, ${context.t("entry.kind.sick_leave")}`);
    },
  },
  {
    name: "calendar-frozen",
    ...signInAs("helper", createScheduledPair, async (pair) => {
      await addEntries(pair);
      await blockUser(pair.helper, pair.family);
    }),
    open: openCalendar,
  },
  { name: "calendar-no-weekdays", ...signInAs("helper", createHiredPair), open: openCalendar },
  {
    name: "calendar-chat",
    ...signInAs("family", createScheduledPair, addEntries),
    open: openPairChat,
    getMainAction: getApproveButton,
  },
  {
    name: "calendar-entry-kinds",
    ...signInAs("helper", createScheduledPair),
    open: openKinds,
    rows: {
      getAll: ({ page, t }) =>
        page
          .getByRole("heading", { name: t("entry.groups.timeOff") })
          .locator("..")
          .getByRole("button"),
    },
  },
  {
    name: "calendar-entry-leave",
    ...signInAs("helper", createScheduledPair),
    async open(context) {
      await openForm(context, context.t("entry.kind.personal_leave"));
      await getWorkingDays(context).nth(3).click();
      await getWorkingDays(context).nth(7).click();
    },
  },
  {
    name: "calendar-entry-hours",
    ...signInAs("helper", createScheduledPair),
    open: (context) => openForm(context, context.t("entry.kind.extra_hours")),
  },
  {
    name: "calendar-entry-expense-invalid",
    ...signInAs("helper", createScheduledPair),
    async open(context) {
      await openForm(context, context.t("entry.kind.expense"));
      await pressButton(context, context.t("entry.form.ask", { name: "Anna" }));
    },
  },
  {
    name: "calendar-entry-advance",
    ...signInAs("helper", createScheduledPair),
    async open(context) {
      const { t } = context;
      await openForm(context, t("entry.kind.advance"));
      await pressButton(context, "+฿1,000");
      const increaseLabel = t("stepper.increase", { label: t("entry.form.months") });
      await pressButton(context, increaseLabel);
      await pressButton(context, increaseLabel);
    },
  },
  {
    name: "calendar-sick-today",
    ...signInAs("helper", createScheduledPair),
    async open(context) {
      await restartOnWorkingDay(context.page, context.account!);
      await openTab(context, "Tasks");
      await pressButton(context, context.t("entry.sickToday.title"));
    },
  },
  {
    name: "calendar-holidays",
    ...signInAs("helper", createScheduledPair),
    open: openHolidays,
    request: { path: /\/holidays/ },
    rows: { getAll: ({ page }) => page.getByTestId("holiday-row") },
  },
  {
    name: "calendar-holidays-choice",
    ...signInAs("family", createScheduledPair),
    async open(context) {
      await openHolidays(context);
      await pressButton(context, context.t("holidays.nextYear"));
      await context.page
        .getByRole("checkbox", { name: context.t("holidays.names.chakri") })
        .click();
    },
  },
];
