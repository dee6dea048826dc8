/** The rules of an admin's decision. Each error message is a catalogue key. */
import { z } from "zod";

import type { Schemas } from "../api/types";
import { addDays, getBangkokToday } from "./dates";
import { requiredNoteField } from "./fields";
import { type RejectionReason, STEP_BY_REJECTION_REASON } from "./helperProfile";

// This limit matches the server's services/profiles/review_decisions.py.
const MAX_BACKGROUND_CHECK_AGE_DAYS = 365;

const DOCUMENT_CHECKS = [
  "isNameMatched",
  "isIdentityMatched",
  "isAdult",
  "isVideoFreeOfContacts",
] as const;
export const APPROVAL_CHECKS = [...DOCUMENT_CHECKS, "isBackgroundClear"] as const;

export const REJECTION_REASONS = Object.keys(STEP_BY_REJECTION_REASON) as RejectionReason[];

function isRecentDate(isoDate: string): boolean {
  const today = getBangkokToday();
  return isoDate <= today && isoDate >= addDays(today, -MAX_BACKGROUND_CHECK_AGE_DAYS);
}

type Review = Schemas["ProfileReview"];
type RecordedDates = Pick<Review, "backgroundCheckedOn" | "workPermitExpiresOn">;

/** A date in `recorded` stays valid, since a re-approval need not repeat its check. */
export function createApprovalSchema(recorded: RecordedDates) {
  return z.object({
    checks: z.array(z.enum(APPROVAL_CHECKS)).length(APPROVAL_CHECKS.length, "validation.checks"),
    backgroundCheckedOn: z
      .string()
      .refine(
        (isoDate) => isoDate === recorded.backgroundCheckedOn || isRecentDate(isoDate),
        "validation.backgroundDate",
      ),
    workPermitExpiresOn: z
      .string()
      .refine(
        (isoDate) => isoDate === recorded.workPermitExpiresOn || isoDate > getBangkokToday(),
        "validation.permitDate",
      )
      .nullable(),
  });
}

/** What a profile needs in order to wait for its background check: every other check. */
export function createDeferralSchema(recorded: RecordedDates) {
  return createApprovalSchema(recorded)
    .pick({ workPermitExpiresOn: true })
    .extend({
      checks: z
        .array(z.enum(APPROVAL_CHECKS))
        .refine(
          (checks) => DOCUMENT_CHECKS.every((check) => checks.includes(check)),
          "validation.documentChecks",
        ),
    });
}

export type ApprovalValues = z.infer<ReturnType<typeof createApprovalSchema>>;

/** Starts from what is recorded. A new permit starts at today, which the admin must change. */
export function createApprovalDefaults(review: Review): ApprovalValues {
  const { submission, previousValues, verifyStatus, recordedChecks } = review;
  if (recordedChecks) {
    return {
      checks: [...DOCUMENT_CHECKS],
      backgroundCheckedOn: getBangkokToday(),
      workPermitExpiresOn: recordedChecks.workPermitExpiresOn,
    };
  }
  const approvedPermitId = verifyStatus === "approved" ? previousValues?.workPermitId : null;
  const isPermitNew =
    submission.workPermitId !== null && submission.workPermitId !== approvedPermitId;
  return {
    checks: [],
    backgroundCheckedOn: review.backgroundCheckedOn ?? getBangkokToday(),
    workPermitExpiresOn: isPermitNew ? getBangkokToday() : review.workPermitExpiresOn,
  };
}

export const rejectionSchema = z.object({
  reason: z.enum(REJECTION_REASONS, "validation.chooseOne"),
  note: requiredNoteField,
});

export type RejectionValues = z.infer<typeof rejectionSchema>;
