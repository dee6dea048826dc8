/** The input rules of sign-in and the family profile. */
import { z } from "zod";

import { displayNameField, districtField, noteField } from "./fields";
import { normalizeNumberField } from "./numbers";
import { trimText } from "./scripts";

export const CODE_LENGTH = 6;
export const RESEND_INTERVAL_SECONDS = 30;

/** Returns the first six digits of typed or pasted text, in ASCII. */
export function normalizeCode(text: string): string {
  return normalizeNumberField(text).replace(/\D/g, "").slice(0, CODE_LENGTH);
}

export const emailFormSchema = z.object({
  email: z
    .string()
    .transform((text) => trimText(text).toLowerCase())
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: "validation.email" }))
    .refine((email) => /@.+\../.test(email), "validation.email"),
});

export const familyProfileSchema = z.object({
  displayName: displayNameField,
  district: districtField,
  householdNote: noteField,
});
