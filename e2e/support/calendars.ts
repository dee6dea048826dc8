/** Creates hires with a calendar, and their entries, through the real API. */
import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { Schemas } from "../../mobile/src/api/types";
import { addMonths } from "../../mobile/src/domain/calendars";
import { getBangkokToday, parseBangkokTime } from "../../mobile/src/domain/dates";
import { type Account, callApi } from "./api";
import { fetchFirstHireId, type HiredPair, sendOffer } from "./hires";
import { createPair } from "./pairs";

type Member = "family" | "helper";

/** A hire in its second year, whose five working weekdays start with today's. */
export async function createScheduledPair(): Promise<HiredPair> {
  const pair = await createPair();
  const { weekday } = parseBangkokTime(getBangkokToday());
  const offer = await sendOffer(pair, {
    salaryThb: 15_000,
    weekdays: [0, 1, 2, 3, 4].map((offset) => ((weekday - 1 + offset) % 7) + 1),
    startTime: "08:00",
    startDate: addMonths(getBangkokToday(), -14),
  });
  const hire = await callApi<{ id: string }>(pair.helper, "POST", `/offers/${offer.id}/accept`);
  return { ...pair, hireId: hire.id };
}

/** Lists the working days of this month, or of the one `monthOffset` months later. */
export async function listWorkingDates(
  { helper, hireId }: Pick<HiredPair, "helper" | "hireId">,
  monthOffset = 0,
) {
  const path = `/hires/${hireId}/calendar?month=${addMonths(getBangkokToday(), monthOffset)}`;
  const { calendar } = await callApi<Schemas["CalendarResponse"]>(helper, "GET", path);
  return calendar!.days.filter(({ type }) => type === "working_day").map(({ date }) => date);
}

/** Restarts the helper's app on the month's first working day, since today may be a holiday. */
export async function restartOnWorkingDay(page: Page, helper: Account) {
  const [date] = await listWorkingDates({ helper, hireId: await fetchFirstHireId(helper) });
  await page.clock.setSystemTime(`${date}T08:00:00+07:00`);
  await page.reload();
}

export function postEntry(pair: HiredPair, author: Member, values: Schemas["HireEntryValues"]) {
  const path = `/hires/${pair.hireId}/entries`;
  return callApi<Schemas["HireEntryResponse"]>(pair[author], "POST", path, {
    id: randomUUID(),
    ...values,
  });
}
