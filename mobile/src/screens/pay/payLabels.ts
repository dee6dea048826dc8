/** The wording of a statement, shared by its screen and its PDF. */
import type { TFunction } from "i18next";

import type { IconName } from "../../components/Icon";
import { formatBaht } from "../../domain/numbers";
import type { PayLine, PayParties, PayStatement } from "../../domain/payStatements";
import { formatDayMonth, formatMonth, formatShortDate } from "../../i18n/dates";
import type { Tone } from "../../theme/useTheme";

export const STATUS_STYLES: Record<PayStatement["status"], { icon: IconName; tone: Tone }> = {
  estimate: { icon: "hourglass", tone: "neutral" },
  due: { icon: "time", tone: "warning" },
  overdue: { icon: "alert-circle", tone: "danger" },
  paid: { icon: "checkmark", tone: "success" },
  received: { icon: "checkmark-done", tone: "success" },
  disputed: { icon: "alert-circle", tone: "danger" },
};

export function getPayPartyName(t: TFunction, party: PayParties["family"]): string {
  return party.displayName ?? t("common.unnamedUser");
}

export function formatStatementName(t: TFunction, { month, isSettlement }: PayStatement): string {
  return isSettlement ? t("pay.settlement") : formatMonth(t, month);
}

export function formatStatus(t: TFunction, { status, payday, payment }: PayStatement): string {
  return t(`pay.status.${status}`, { date: formatDayMonth(t, payment?.paidOn ?? payday) });
}

/** The salary is the base, so only the other lines have a plus sign. */
export function formatLineAmount({ kind, amountThb }: PayLine): string {
  if (amountThb < 0) return `−${formatBaht(-amountThb)}`;
  return kind === "salary" || amountThb === 0 ? formatBaht(amountThb) : `+${formatBaht(amountThb)}`;
}

/** ฿550, or ฿533.33 for a rate that is not whole. */
export function formatDailyArithmetic(
  t: TFunction,
  { dayCount, dailyRateThb }: { dayCount: number; dailyRateThb: number },
): string {
  const [baht, satang] = dailyRateThb.toFixed(2).split(".");
  const rate = formatBaht(Number(baht)) + (satang === "00" ? "" : `.${satang}`);
  return t("pay.lines.days", { count: dayCount, rate });
}

/** Returns the line's name and its arithmetic. */
export function describeLine(
  t: TFunction,
  line: PayLine,
  { isFinal }: PayStatement,
): { label: string; description: string } {
  switch (line.kind) {
    case "salary":
      return { label: t("pay.lines.salary"), description: describeSalary(t, line) };
    case "unpaid_leave": {
      const parts = [formatDailyArithmetic(t, line)];
      if (line.isCapped) parts.push(t("pay.lines.capped"));
      return { label: t("entry.kind.unpaid_leave"), description: parts.join(" · ") };
    }
    case "extra_hours": {
      const rate = formatBaht(line.hourlyRateThb);
      const arithmetic = t("pay.lines.hours", { count: line.hourCount, rate });
      return {
        label: t("entry.kind.extra_hours"),
        description: `${arithmetic} · ${formatDayMonth(t, line.date)}`,
      };
    }
    case "expense":
      return {
        label: t("entry.kind.expense"),
        description: `${t(`entry.expense.${line.expenseCategory ?? "other"}`)} · ${formatDayMonth(t, line.date)}`,
      };
    case "bonus":
      return { label: t("entry.kind.bonus"), description: formatDayMonth(t, line.date) };
    case "advance":
      return describeAdvance(t, line, isFinal);
    default: {
      const isStillOwed = line.kind === "carried_forward" && isFinal;
      return {
        label: t(`pay.lines.${line.kind}`),
        description: isStillOwed ? t("pay.stillOwed") : formatMonth(t, line.month),
      };
    }
  }
}

function describeSalary(t: TFunction, line: PayLine & { kind: "salary" }): string {
  const dates = `${formatDayMonth(t, line.firstDate)} – ${formatDayMonth(t, line.lastDate)}`;
  if (line.dayCount === line.daysInMonth) return dates;
  return `${dates}\n${formatBaht(line.salaryThb)} × ${line.dayCount} ÷ ${line.daysInMonth}`;
}

function describeAdvance(t: TFunction, line: PayLine & { kind: "advance" }, isFinal: boolean) {
  const date = formatShortDate(t, line.date);
  if (line.amountThb > 0) return { label: t("pay.lines.advanceRefund"), description: date };
  const { instalmentNumber: number, instalmentCount: total, dueThb, remainingThb } = line;
  const parts = [t("pay.lines.advanceLeft", { amount: formatBaht(remainingThb) })];
  if (dueThb !== -line.amountThb) {
    parts.unshift(t("pay.lines.advanceDue", { amount: formatBaht(dueThb) }));
  }
  return {
    label: isFinal ? t("entry.kind.advance") : t("pay.lines.advance", { number, total }),
    description: parts.join(" · "),
  };
}

/** Lists each side's figure for a paid statement, as a label and an amount. */
export function listPaymentFigures(
  t: TFunction,
  payment: NonNullable<PayStatement["payment"]>,
  { family, helper }: PayParties,
): { label: string; amountThb: number }[] {
  const { firstPaidThb, paidThb, receivedThb } = payment;
  const figures = [
    { label: t("pay.figures.paid", { name: getPayPartyName(t, family) }), amountThb: paidThb },
  ];
  if (firstPaidThb !== paidThb) {
    figures.push({ label: t("pay.figures.firstPaid"), amountThb: firstPaidThb });
  }
  if (receivedThb !== null) {
    const label = t("pay.figures.received", { name: getPayPartyName(t, helper) });
    figures.push({ label, amountThb: receivedThb });
  }
  return figures;
}
