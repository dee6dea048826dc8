/** The input rules of sign-in and the family profile. */
import { z } from "zod";

import type { ApiError } from "../api/types";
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

const EMAIL_ERROR_CODES = ["email_taken", "email_unchanged", "email_unavailable"];

/** Returns the catalogue key of a server error that concerns the typed address, if it does. */
export function getEmailErrorKey(error: ApiError | undefined): string | undefined {
  if (error?.status === 422) return "validation.email";
  return error && EMAIL_ERROR_CODES.includes(error.code) ? `errors.${error.code}` : undefined;
}

export const familyProfileSchema = z.object({
  displayName: displayNameField,
  district: districtField,
  householdNote: noteField,
});
