/** Creates offers, hires and tasks through the real API. */
import { randomUUID } from "node:crypto";

import type { Schemas } from "../../mobile/src/api/types";
import { addDays, getBangkokToday } from "../../mobile/src/domain/dates";
import { type Account, callApi } from "./api";
import { createPair, type Pair } from "./pairs";

export type HiredPair = Pair & { hireId: string };

export function sendOffer({ family, chatId }: Pair, terms: Partial<Schemas["OfferInput"]> = {}) {
  return callApi<Schemas["OfferResponse"]>(family, "POST", `/chats/${chatId}/offers`, {
    id: randomUUID(),
    salaryThb: 14_000,
    daysPerWeek: 5,
    hoursPerDay: 8,
    liveIn: false,
    startDate: addDays(getBangkokToday(), 7),
    ...terms,
  });
}

export async function createHiredPair(existingPair?: Pair): Promise<HiredPair> {
  const pair = existingPair ?? (await createPair());
  const offer = await sendOffer(pair, { startDate: getBangkokToday() });
  const hire = await callApi<{ id: string }>(pair.helper, "POST", `/offers/${offer.id}/accept`);
  return { ...pair, hireId: hire.id };
}

export async function fetchFirstHireId(account: Account): Promise<string> {
  const { items } = await callApi<Schemas["HirePage"]>(account, "GET", "/hires");
  return items[0]!.id;
}

export function endHire({ family, hireId }: HiredPair) {
  return callApi(family, "POST", `/hires/${hireId}/end`);
}

/** Adds a daily "Cook dinner" unless `fields` say otherwise. */
export function addTask({ family, hireId }: HiredPair, fields: Partial<Schemas["TaskInput"]> = {}) {
  return callApi<Schemas["TaskResponse"]>(family, "POST", `/hires/${hireId}/tasks`, {
    id: randomUUID(),
    title: "Cook dinner",
    templateKey: "cookDinner",
    category: "cooking",
    recurrence: "daily",
    dueTime: "17:00",
    ...fields,
  });
}

export function resumeListing({ helper }: Pair) {
  return callApi(helper, "PUT", "/me/helper-profile/pause", { isPaused: false });
}
