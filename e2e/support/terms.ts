/** Creates hires that have weekdays, through the real API. */
import type { Schemas } from "../../mobile/src/api/types";
import { getBangkokToday, ISO_WEEKDAYS } from "../../mobile/src/domain/dates";
import { callApi } from "./api";
import { type HiredPair, sendOffer } from "./hires";
import { createPair, type Pair } from "./pairs";

export const WEEKDAY_TERMS = { weekdays: ISO_WEEKDAYS.slice(0, 5), startTime: "08:00" };

export async function createWeekdayHire(
  terms: Partial<Schemas["OfferInput"]> = {},
  existingPair?: Pair,
): Promise<HiredPair> {
  const pair = existingPair ?? (await createPair());
  const offer = await sendOffer(pair, { ...WEEKDAY_TERMS, startDate: getBangkokToday(), ...terms });
  const hire = await callApi<{ id: string }>(pair.helper, "POST", `/offers/${offer.id}/accept`);
  return { ...pair, hireId: hire.id };
}
