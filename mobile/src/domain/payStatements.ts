import { z } from "zod";

import type { Role, Schemas } from "../api/types";
import { getBangkokToday, parseBangkokTime } from "./dates";
import { createIntegerField } from "./fields";

export type PayStatement = Schemas["PayStatementResponse"];
export type PayLine = PayStatement["lines"][number];
export type PayParties = Pick<Schemas["PayStatementPage"], "family" | "helper">;

// The same limit as the server's schemas/pay_statements.py.
const MAX_PAYMENT_THB = 10_000_000;

/** A correction or an answer can be 0: nothing was paid. */
export const amountFormSchema = z.object({
  amountThb: createIntegerField(0, MAX_PAYMENT_THB, "validation.salary"),
});

/** The start of the month before the statement's, as on the server. */
export function getEarliestPaymentDate({ month }: PayStatement): string {
  return parseBangkokTime(month).minus({ months: 1 }).toISODate();
}

export function createPaymentFormSchema(statement: PayStatement) {
  return z.object({
    paidThb: createIntegerField(
      Math.min(statement.totalThb, 1),
      MAX_PAYMENT_THB,
      "validation.salary",
    ),
    paidOn: z.string().refine((date) => date <= getBangkokToday(), "validation.paidOn"),
  });
}

/** Whether the statement waits for a user with `role`. */
export function needsAction({ status }: PayStatement, role: Role): boolean {
  if (role === "helper") return status === "paid";
  return status === "due" || status === "overdue" || status === "disputed";
}
