import { z } from "zod";

import type { Schemas } from "../api/types";
import { addDays } from "./dates";
import { noteField, salaryField } from "./fields";
import { formatBaht } from "./numbers";

export type Offer = Schemas["OfferResponse"];
export type OfferTerms = Omit<Schemas["OfferInput"], "id" | "notes">;

export const MAX_DAYS_PER_WEEK = 7;
export const MAX_HOURS_PER_DAY = 24;
const DEFAULT_TERMS = { salaryThb: 15_000, daysPerWeek: 5, hoursPerDay: 8, liveIn: false };
const DEFAULT_START_DELAY_DAYS = 7;

export const offerFormSchema = z.object({
  salaryThb: salaryField,
  daysPerWeek: z.number().min(1).max(MAX_DAYS_PER_WEEK),
  hoursPerDay: z.number().min(1).max(MAX_HOURS_PER_DAY),
  liveIn: z.boolean(),
  startDate: z.string(),
  notes: noteField,
});

export type OfferFormValues = z.input<typeof offerFormSchema>;
export type OfferFormOutput = z.output<typeof offerFormSchema>;

/** A sender's correction of their own offer also has a `counteredOffer`, but is no counter-offer. */
export function isCounterOffer({ fromId, counteredOffer }: Offer): boolean {
  return counteredOffer !== null && counteredOffer.fromId !== fromId;
}

/** Starts from the chat's last offer, without a start date that has passed. */
export function buildOfferFormValues(lastOffer: Offer | undefined, today: string): OfferFormValues {
  const { salaryThb, daysPerWeek, hoursPerDay, liveIn } = lastOffer ?? DEFAULT_TERMS;
  const hasValidStartDate = lastOffer !== undefined && lastOffer.startDate >= today;
  return {
    salaryThb: formatBaht(salaryThb),
    daysPerWeek,
    hoursPerDay,
    liveIn,
    startDate: hasValidStartDate ? lastOffer.startDate : addDays(today, DEFAULT_START_DELAY_DAYS),
    notes: lastOffer?.notes ?? "",
  };
}

/**
 * Merges copies of one chat's offers into the current state of each, oldest first.
 * A closed offer never reopens, and a version that replaces an offer closes it.
 */
export function mergeOffers(copies: Offer[]): Offer[] {
  const offersByVersion = new Map<number, Offer>();
  for (const copy of copies) {
    if (!offersByVersion.has(copy.version) || copy.status !== "sent") {
      offersByVersion.set(copy.version, copy);
    }
  }
  return [...offersByVersion.values()]
    .sort((first, second) => first.version - second.version)
    .map((offer) => {
      const nextOffer = offersByVersion.get(offer.version + 1);
      if (!nextOffer?.counteredOffer) return offer;
      return { ...offer, status: isCounterOffer(nextOffer) ? "countered" : "withdrawn" };
    });
}
