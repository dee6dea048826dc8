/** The rules of an admin's decision. Each error message is a catalogue key. */
import { z } from "zod";

import { addDays, getBangkokToday } from "./dates";
import { requiredNoteField } from "./fields";
import { type RejectionReason, STEP_BY_REJECTION_REASON } from "./helperProfile";

// The same limit as the server's schemas/profile_reviews.py.
const MAX_BACKGROUND_CHECK_AGE_DAYS = 365;

export const APPROVAL_CHECKS = [
  "isIdentityMatched",
  "isAdult",
  "isVideoFreeOfContacts",
  "isBackgroundClear",
] as const;

export const REJECTION_REASONS = Object.keys(STEP_BY_REJECTION_REASON) as RejectionReason[];

function isRecentDate(isoDate: string): boolean {
  const today = getBangkokToday();
  return isoDate <= today && isoDate >= addDays(today, -MAX_BACKGROUND_CHECK_AGE_DAYS);
}

export const approvalSchema = z.object({
  checks: z.array(z.enum(APPROVAL_CHECKS)).length(APPROVAL_CHECKS.length, "validation.checks"),
  backgroundCheckedOn: z.string().refine(isRecentDate, "validation.backgroundDate"),
  workPermitExpiresOn: z
    .string()
    .refine((isoDate) => isoDate > getBangkokToday(), "validation.permitDate")
    .nullable(),
});

export type ApprovalValues = z.infer<typeof approvalSchema>;

export const rejectionSchema = z.object({
  reason: z.enum(REJECTION_REASONS, "validation.chooseOne"),
  note: requiredNoteField,
});

export type RejectionValues = z.infer<typeof rejectionSchema>;
