import type { Schemas } from "../../mobile/src/api/types";
import { addDays, getBangkokToday } from "../../mobile/src/domain/dates";
import { callApi } from "../support/api";
import { postEntry } from "../support/calendars";
import { AMOUNT_ROWS, PAY_LINES } from "../support/hireRows";
import { endHire, type HiredPair, sendOffer } from "../support/hires";
import { openHire, pressButton } from "../support/navigation";
import {
  answerPayment,
  createUnpaidPair,
  getMonth,
  giveNotice,
  markPaid,
  openLatestStatement,
  openPay,
  openPreviousStatement,
} from "../support/pay";
import { EMPTY_PAGE, type Scenario, type ScenarioContext, signInAs } from "../support/scenarios";
import { WEEKDAY_TERMS } from "../support/terms";

const EMPTY_STATEMENT_PAGE = {
  ...EMPTY_PAGE,
  hasSchedule: false,
  family: { displayName: "Emma", uiLang: "en" },
  helper: { displayName: "Champa", uiLang: "lo" },
};

async function openLastMonth(context: ScenarioContext) {
  await openPay(context);
  await openPreviousStatement(context);
}

async function disputeLastMonth(pair: HiredPair) {
  await markPaid(pair, getMonth(-1));
  await answerPayment(pair, getMonth(-1), 14_000);
}

/** Gives last month two salary lines, a bonus and an expense, and marks it paid. */
async function payLastMonthWithRaise(pair: HiredPair) {
  const month = getMonth(-1);
  const firstDate = addDays(month, 15);
  const offer = await sendOffer(pair, {
    ...WEEKDAY_TERMS,
    salaryThb: 16_500,
    startDate: firstDate,
  });
  await callApi(pair.helper, "POST", `/offers/${offer.id}/accept`);
  await postEntry(pair, "family", { kind: "bonus", firstDate, amountThb: 500 });
  await postEntry(pair, "family", {
    kind: "expense",
    firstDate,
    amountThb: 240,
    expenseCategory: "food",
  });
  const path = `/hires/${pair.hireId}/statements`;
  const { items } = await callApi<Schemas["PayStatementPage"]>(pair.family, "GET", path);
  await markPaid(pair, month, items.find((statement) => statement.month === month)!.totalThb);
}

/** Ends a hire in its second year with an advance that the last month cannot repay. */
async function endWithAdvance(pair: HiredPair) {
  for (let monthOffset = -12; monthOffset < 0; monthOffset++) {
    await markPaid(pair, getMonth(monthOffset));
  }
  const advance = { firstDate: getBangkokToday(), amountThb: 20_000, instalmentCount: 4 };
  const { id, version } = await postEntry(pair, "helper", { kind: "advance", ...advance });
  const path = `/hires/${pair.hireId}/entries/${id}/actions`;
  await callApi(pair.family, "POST", path, { action: "accept", version });
  await endHire(pair);
}

export const payScenarios: Scenario[] = [
  {
    name: "pay-list",
    role: "helper",
    user: "champa",
    open: openPay,
    request: { path: /\/statements$/, emptyBody: EMPTY_STATEMENT_PAGE },
    rows: AMOUNT_ROWS,
  },
  { name: "pay-statement", role: "helper", user: "champa", open: openLastMonth, rows: PAY_LINES },
  {
    name: "pay-two-salaries",
    ...signInAs("helper", createUnpaidPair, payLastMonthWithRaise),
    open: openLastMonth,
    rows: PAY_LINES,
  },
  {
    name: "pay-different-amount",
    role: "helper",
    user: "champa",
    async open(context) {
      await openLastMonth(context);
      await pressButton(context, context.t("pay.differentAmount"));
    },
  },
  {
    name: "pay-estimate",
    ...signInAs("family", createUnpaidPair),
    open: openLatestStatement,
  },
  {
    name: "pay-mark-paid",
    ...signInAs("family", createUnpaidPair),
    async open(context) {
      await openLastMonth(context);
      await pressButton(context, context.t("pay.markPaid"));
    },
  },
  {
    name: "pay-disputed",
    ...signInAs("family", createUnpaidPair, disputeLastMonth),
    open: openLastMonth,
  },
  {
    name: "pay-final",
    ...signInAs("family", () => createUnpaidPair(12), endWithAdvance),
    open: openLatestStatement,
  },
  {
    name: "notice-sheet",
    ...signInAs("helper", createUnpaidPair),
    async open(context) {
      await openHire(context, "Anna");
      await pressButton(context, context.t("notice.give"));
    },
  },
  {
    name: "notice-given",
    ...signInAs("helper", createUnpaidPair, (pair) => giveNotice(pair, getMonth(2))),
    open: (context) => openHire(context, "Anna"),
  },
];
