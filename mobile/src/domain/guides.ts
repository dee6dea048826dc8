/** The household guide's access rules and forms. The limits are those of the server's schemas. */
import { z } from "zod";

import type { Role, Schemas } from "../api/types";
import { getBangkokNow, parseBangkokTime } from "./dates";
import { createOptionalTextField, displayNameField, noteField, requiredNoteField } from "./fields";
import { parseYear } from "./helperProfile";
import type { Hire } from "./hires";
import { normalizeNumberField } from "./numbers";

export type Guide = Schemas["GuideResponse"];
export type GuideEntry = Schemas["GuideEntryResponse"];
export type GuideEntryKind = GuideEntry["kind"];

export const NOTE_TOPICS = ["rules", "food", "cleaning", "appliances", "pets", "other"] as const;

const MAX_CHILD_AGE_YEARS = 17;
const MAX_RELATION_LENGTH = 120;
const MAX_PHONE_NUMBER_LENGTH = 30;
const PHONE_NUMBER_PATTERN = /^\+?([ ().-]*\d){3,15}$/;

/** The end of the hire, or a block, closes the guide to the helper. */
export function isGuideClosed(hire: Hire, role: Role): boolean {
  return role === "helper" && (hire.status === "ended" || hire.visibility === "blocked");
}

/** A family that reported its helper can still correct what she keeps reading. */
export function isGuideEditable(hire: Hire, role: Role): boolean {
  const isReachable = hire.visibility === "visible" || hire.visibility === "hidden";
  return role === "family" && hire.status === "active" && isReachable;
}

/** While the helper of an active hire is unavailable, the family cannot even delete an entry. */
export function isGuideFrozen(hire: Hire): boolean {
  return hire.status === "active" && hire.visibility === "unavailable";
}

/** Counts the months from `birthMonth`, an ISO date, to the current month. */
export function countAgeMonths(birthMonth: string): number {
  const now = getBangkokNow();
  const { year, month } = parseBangkokTime(birthMonth);
  return (now.year - year) * 12 + now.month - month;
}

/** Returns the first day of the month, or null unless it is the birth month of a child. */
function parseBirthMonth(month: string, yearText: string): string | null {
  const year = parseYear(yearText);
  if (year === null || !/^\d{4}$/.test(String(year))) return null;
  const birthMonth = `${year}-${month.padStart(2, "0")}-01`;
  const ageYears = Math.floor(countAgeMonths(birthMonth) / 12);
  return ageYears >= 0 && ageYears <= MAX_CHILD_AGE_YEARS ? birthMonth : null;
}

/** A child from release 1.0.0 keeps its `savedAgeYears` while the month and year stay empty. */
export function createChildFormSchema(savedAgeYears: number | null) {
  return z
    .object({
      name: displayNameField,
      month: z.string(),
      year: z.string(),
      allergies: noteField,
      text: noteField,
    })
    .refine(({ month, year }) => month !== "" || (year === "" && savedAgeYears !== null), {
      path: ["month"],
      message: "validation.chooseOne",
    })
    .refine(({ month, year }) => month === "" || parseBirthMonth(month, year) !== null, {
      path: ["year"],
      message: "validation.childBirthYear",
    })
    .transform(({ month, year, ...fields }) =>
      month === ""
        ? { ...fields, ageYears: savedAgeYears }
        : { ...fields, birthMonth: parseBirthMonth(month, year) },
    );
}

export const noteFormSchema = z.object({
  topic: z.enum(NOTE_TOPICS),
  text: requiredNoteField,
});

export const contactFormSchema = z.object({
  name: displayNameField,
  phoneNumber: z
    .string()
    .transform((text) => normalizeNumberField(text.normalize("NFKC")).trim())
    .refine(
      (text) => text.length <= MAX_PHONE_NUMBER_LENGTH && PHONE_NUMBER_PATTERN.test(text),
      "validation.phoneNumber",
    ),
  text: createOptionalTextField(MAX_RELATION_LENGTH),
});

export function removePhoneSeparators(phoneNumber: string): string {
  return phoneNumber.replace(/[^\d+]/g, "");
}
