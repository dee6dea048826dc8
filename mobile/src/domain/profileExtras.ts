/** The optional facts of a helper's profile, and their forms. Each error is a catalogue key. */
import { z } from "zod";

import type { Schemas } from "../api/types";
import { addDays, getBangkokNow, getBangkokToday } from "./dates";
import { createOptionalTextField } from "./fields";
import { MIN_WORKING_AGE, yearField } from "./helperProfile";

export type ProfileExtras = Schemas["ProfileExtras"];
export type PastJob = Schemas["PastJobResponse"];
export type ExtrasSection = (typeof EXTRAS_SECTIONS)[number];

export const CHILD_AGES = ["baby", "toddler", "preschool", "school_age"] as const;
export const PETS = ["dog", "cat", "other"] as const;
export const LANGUAGE_LEVELS = ["basic", "everyday", "fluent", "native"] as const;
/** The sections are in the order in which the Profile tab suggests them. */
const EXTRAS_SECTIONS = [
  "availability",
  "bio",
  "pastJobs",
  "languageLevels",
  "household",
  "travelDistricts",
] as const;

// These limits match the server's schemas/profile_extras.py and extras_updates.py.
export const MAX_PAST_JOB_COUNT = 5;
const MAX_BIO_LENGTH = 500;
const MAX_DESCRIPTION_LENGTH = 120;
const MAX_AVAILABILITY_LEAD_DAYS = 366;

export function findNextSection(extras: ProfileExtras): ExtrasSection | undefined {
  const isFilled: Record<ExtrasSection, boolean> = {
    availability: extras.availableFrom !== null || extras.weekdays.length > 0,
    bio: extras.bio !== "",
    pastJobs: extras.pastJobs.length > 0,
    languageLevels: Object.keys(extras.languageLevels).length > 0,
    household: extras.childAges.length > 0 || extras.pets.length > 0,
    travelDistricts: extras.travelDistricts.length > 0,
  };
  return EXTRAS_SECTIONS.find((section) => !isFilled[section]);
}

export function isAvailableNow(availableFrom: string): boolean {
  return availableFrom <= getBangkokToday();
}

export const availabilityFormSchema = z.object({
  availableFrom: z
    .string()
    .refine(
      (date) => date <= addDays(getBangkokToday(), MAX_AVAILABILITY_LEAD_DAYS),
      "extras.tooDistant",
    )
    .nullable(),
  weekdays: z.array(z.number()),
});

export const bioFormSchema = z.object({ bio: createOptionalTextField(MAX_BIO_LENGTH) });

export function createPastJobFormSchema(birthYear: number) {
  const pastYearField = yearField.refine(
    (year) => year <= getBangkokNow().year,
    "pastJobs.futureYear",
  );
  return z
    .object({
      roleType: z.custom<PastJob["roleType"]>(),
      startYear: pastYearField.refine(
        (year) => year >= birthYear + MIN_WORKING_AGE,
        "pastJobs.tooEarly",
      ),
      endYear: pastYearField,
      description: createOptionalTextField(MAX_DESCRIPTION_LENGTH),
    })
    .refine(({ startYear, endYear }) => startYear <= endYear, {
      path: ["endYear"],
      error: "pastJobs.beforeStart",
    });
}
