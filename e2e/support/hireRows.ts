/** The `rows` of the scenarios that show a hire's lists. */
import type { Scenario } from "./scenarios";

type Rows = NonNullable<Scenario["rows"]>;

export const TASK_ROWS: Rows = { getAll: ({ page }) => page.getByTestId("task-row") };
export const LOG_ROWS: Rows = { getAll: ({ page }) => page.getByTestId("log-row") };
export const PAY_LINES: Rows = { getAll: ({ page }) => page.getByTestId("pay-line") };

/** The buttons that show an amount of baht. */
export const AMOUNT_ROWS: Rows = { getAll: ({ page }) => page.getByRole("button", { name: "฿" }) };
