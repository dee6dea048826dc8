import { z } from "zod";

import type { Schemas } from "../api/types";
import { addDays, ISO_WEEKDAYS, parseBangkokTime } from "./dates";
import { noteField, salaryField, wageField } from "./fields";
import { formatBaht } from "./numbers";
import type { Hire } from "./hires";
import { trimText } from "./scripts";

export type Offer = Schemas["OfferResponse"];
export type OfferTerms = Omit<Schemas["CounteredOffer"], "id" | "fromId" | "notes">;
export type TermsAssessment = Schemas["TermsAssessment"];

export const MAX_HOURS_PER_DAY = 24;
const DEFAULT_TERMS = { salaryThb: 15_000, daysPerWeek: 5, hoursPerDay: 8, liveIn: false };
const DEFAULT_START_TIME = "08:00";
const DEFAULT_START_DELAY_DAYS = 7;

export const offerFormSchema = z
  .object({
    salaryThb: salaryField,
    weekdays: z.array(z.number()).min(1, "validation.weekdays"),
    startTime: z.string(),
    hoursPerDay: z.number().min(1).max(MAX_HOURS_PER_DAY),
    // An empty field leaves the rate to the server's default.
    extraHourRateThb: z
      .string()
      .transform((text) => trimText(text) || undefined)
      .pipe(wageField.optional()),
    liveIn: z.boolean(),
    startDate: z.string(),
    notes: noteField,
  })
  .transform((values) => ({ ...values, daysPerWeek: values.weekdays.length }));

export type OfferFormValues = z.input<typeof offerFormSchema>;
export type OfferFormOutput = z.output<typeof offerFormSchema>;

/** A sender's correction of their own offer also has a `counteredOffer`, but is no counter-offer. */
export function isCounterOffer({ fromId, counteredOffer }: Offer): boolean {
  return counteredOffer !== null && counteredOffer.fromId !== fromId;
}

/** Starts from the chat's last offer or else from `defaults`, without a start date that has passed. */
export function buildOfferFormValues(
  lastOffer: Offer | undefined,
  today: string,
  defaults?: Schemas["OfferDefaults"],
): OfferFormValues {
  const { salaryThb, liveIn, startDate, weekdays, startTime, hoursPerDay } =
    lastOffer ?? defaults ?? {};
  const { daysPerWeek } = lastOffer ?? DEFAULT_TERMS;
  const rateThb = lastOffer?.extraHourRateThb;
  const hasOwnRate = rateThb && rateThb !== lastOffer.assessment.defaultExtraHourRateThb;
  return {
    salaryThb: formatBaht(salaryThb ?? DEFAULT_TERMS.salaryThb),
    weekdays: weekdays ?? ISO_WEEKDAYS.slice(0, daysPerWeek),
    startTime: startTime ?? DEFAULT_START_TIME,
    hoursPerDay: hoursPerDay ?? DEFAULT_TERMS.hoursPerDay,
    extraHourRateThb: hasOwnRate ? String(rateThb) : "",
    liveIn: liveIn ?? DEFAULT_TERMS.liveIn,
    startDate:
      startDate && startDate >= today ? startDate : addDays(today, DEFAULT_START_DELAY_DAYS),
    notes: lastOffer?.notes ?? "",
  };
}

/** New terms start next month. First weekdays start at once, since the calendar waits for them. */
export function buildNewTermsDraft(hire: Hire, today: string): Offer {
  const terms = hire.upcomingTerms ?? hire.terms;
  const nextMonth = parseBangkokTime(today).plus({ months: 1 }).startOf("month").toISODate();
  const defaultDate = terms.weekdays === null ? today : nextMonth;
  const startDate = terms.startDate > today ? terms.startDate : defaultDate;
  return { ...terms, startDate };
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
