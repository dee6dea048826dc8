import type { Me, Schemas } from "../api/types";
import type { PayStatement } from "../domain/payStatements";
import { pressButton, pressControl } from "./controls";
import type { FakeAdapters } from "./fakes";
import { createHireAdapters } from "./hires";
import { renderApp } from "./renderApp";

export const PAYMENT = {
  paidOn: "2026-12-31",
  paidThb: 14_000,
  firstPaidThb: 14_000,
  receivedThb: null,
};

/** December 2026, which is unpaid and can be marked paid. */
export function buildStatement(overrides: Partial<PayStatement> = {}): PayStatement {
  return {
    month: "2026-12-01",
    payday: "2026-12-31",
    status: "overdue",
    lines: [
      {
        kind: "salary",
        amountThb: 14_000,
        salaryThb: 14_000,
        firstDate: "2026-12-01",
        lastDate: "2026-12-31",
        dayCount: 31,
        daysInMonth: 31,
      },
    ],
    totalThb: 14_000,
    payment: null,
    isPayable: true,
    isFinal: false,
    isSettlement: false,
    owedByHelperThb: 0,
    unusedLeave: null,
    ...overrides,
  };
}

export function buildStatementPage(items: PayStatement[]): Schemas["PayStatementPage"] {
  return {
    items,
    nextCursor: null,
    hasSchedule: items.length > 0,
    family: { displayName: "Emma", uiLang: "en" },
    helper: { displayName: "Mali", uiLang: "th" },
  };
}

/** Returns adapters whose server has one hire with `statements`, newest first. */
export function createPayAdapters(statements: PayStatement[]) {
  const adapters = createHireAdapters();
  adapters.server.setHandler("GET /hires/hire-1/statements", buildStatementPage(statements));
  return adapters;
}

/** Renders the app and opens the first hire's list of statements. */
export async function openPay(adapters: FakeAdapters, me: Me) {
  await renderApp(adapters, me);
  await pressControl("tab", "Tasks");
  await pressButton("Pay");
}
