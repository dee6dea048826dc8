/** Creates hires with pay statements through the real API. */
import type { Schemas } from "../../mobile/src/api/types";
import { addMonths } from "../../mobile/src/domain/calendars";
import { getBangkokNow, getBangkokToday } from "../../mobile/src/domain/dates";
import { callApi } from "./api";
import type { HiredPair } from "./hires";
import { openTab, pressButton, pressExactButton, type UiContext } from "./navigation";
import type { Pair } from "./pairs";
import { createWeekdayHire } from "./terms";
import { translateToEnglish } from "./translation";

/** Returns the first date of the month that is `monthOffset` months from the current one. */
export function getMonth(monthOffset: number): string {
  return addMonths(getBangkokNow().startOf("month").toISODate(), monthOffset);
}

/** A hire for 15,000 THB from the first of the month `monthCount` months ago, with none paid. */
export function createUnpaidPair(monthCount = 1, existingPair?: Pair): Promise<HiredPair> {
  return createWeekdayHire({ salaryThb: 15_000, startDate: getMonth(-monthCount) }, existingPair);
}

/** Marks a month as paid in full. The default total is that of a month without entries. */
export function markPaid({ family, hireId }: HiredPair, month: string, totalThb = 15_000) {
  const payment = { totalThb, paidThb: totalThb, paidOn: getBangkokToday() };
  return callApi(family, "PUT", `/hires/${hireId}/statements/${month}/payment`, payment);
}

export function answerPayment({ helper, hireId }: HiredPair, month: string, receivedThb: number) {
  const path = `/hires/${hireId}/statements/${month}/received-amount`;
  return callApi(helper, "PUT", path, { receivedThb });
}

export function giveNotice({ helper, hireId }: HiredPair, lastWorkingDay: string) {
  const notice: Schemas["NoticeInput"] = { lastWorkingDay };
  return callApi(helper, "PUT", `/hires/${hireId}/notice`, notice);
}

export async function openPay({ page, t = translateToEnglish }: UiContext) {
  await openTab({ page, t }, "Tasks");
  await pressExactButton({ page }, t("pay.title"));
}

export async function openLatestStatement({ page, t = translateToEnglish }: UiContext) {
  await openPay({ page, t });
  await pressButton({ page }, t("pay.seeStatement"));
}

/** Opens the statement of the month before the latest one, from the list. */
export async function openPreviousStatement({ page, t = translateToEnglish }: UiContext) {
  const heading = page.getByRole("heading", { name: t("pay.earlierMonths") });
  await heading.locator("..").getByRole("button").first().click();
}
