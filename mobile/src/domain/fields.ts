/** Form field rules. Each error message is a catalogue key. */
import { z } from "zod";

import { parseLocalizedInteger } from "./numbers";
import { countCodePoints, trimText } from "./scripts";

// These limits match the server's schemas/fields.py.
export const MIN_SALARY_THB = 1_000;
export const MAX_SALARY_THB = 1_000_000;
const MAX_WAGE_THB = 100_000;
const MAX_NAME_LENGTH = 60;
const MAX_TITLE_LENGTH = 120;
const MAX_NOTE_LENGTH = 1000;

export function createOptionalTextField(maxLength: number) {
  return z
    .string()
    .transform(trimText)
    .refine((text) => countCodePoints(text) <= maxLength, "validation.tooLong");
}

export function createRequiredTextField(maxLength: number) {
  return createOptionalTextField(maxLength).refine((text) => text !== "", "validation.required");
}

export function createIntegerField(minimum: number, maximum: number, errorKey: string) {
  return z
    .string()
    .transform(parseLocalizedInteger)
    .pipe(z.number(errorKey).min(minimum, errorKey).max(maximum, errorKey));
}

export const displayNameField = createRequiredTextField(MAX_NAME_LENGTH);
export const titleField = createRequiredTextField(MAX_TITLE_LENGTH);
export const noteField = createOptionalTextField(MAX_NOTE_LENGTH);
export const requiredNoteField = createRequiredTextField(MAX_NOTE_LENGTH);
export const salaryField = createIntegerField(1, MAX_SALARY_THB, "validation.salary").pipe(
  z.number().min(MIN_SALARY_THB, "validation.salaryTooLow"),
);
/** The pay for an hour or a day. */
export const wageField = createIntegerField(1, MAX_WAGE_THB, "validation.wage");
export const districtField = z.string("validation.district").min(1, "validation.district");
