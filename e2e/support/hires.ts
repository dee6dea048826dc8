/** Creates a family and a helper with a chat, an offer, a hire or tasks, through the real API. */
import { randomUUID } from "node:crypto";

import type { Schemas } from "../../mobile/src/api/types";
import { addDays, getBangkokToday } from "../../mobile/src/domain/dates";
import { type Account, callApi, createFamily, createHelper } from "./fixtures";

export interface Pair {
  family: Account;
  helper: Account;
  chatId: string;
}

export type HiredPair = Pair & { hireId: string };

/** Anna and, unless `helperName` says otherwise, Noi. The helper is not listed in any feed. */
export async function createPair(helperName = "Noi", existingFamily?: Account): Promise<Pair> {
  const family = existingFamily ?? (await createFamily({ isSubscriber: true }));
  const helper = await createHelper({ displayName: helperName });
  const chat = await callApi<{ id: string }>(family, "POST", "/chats", { helperId: helper.me.id });
  await callApi(helper, "PUT", "/me/helper-profile/pause", { isPaused: true });
  const message = { chatId: chat.id, clientId: randomUUID(), text: "🙏" };
  await callApi(family, "POST", "/messages", message);
  return { family, helper, chatId: chat.id };
}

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
