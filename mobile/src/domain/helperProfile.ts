/** The profile editor's values, rules and steps. Each error message is a catalogue key. */
import { z } from "zod";

import type { Language, Schemas } from "../api/types";
import { BUDDHIST_ERA_OFFSET_YEARS, getBangkokNow } from "./dates";
import { createIntegerField, displayNameField, districtField, salaryField } from "./fields";
import { formatInteger, parseLocalizedInteger } from "./numbers";

export type Submission = Schemas["ProfileSubmission"];
export type RejectionReason = Schemas["RejectionInput"]["reason"];

// These limits match the server's schemas/helper_profiles.py.
const MIN_AGE = 18;
const MAX_AGE = 85;
const MAX_EXPERIENCE_YEARS = 60;
export const MIN_WORKING_AGE = 14;
const MIN_FOUR_DIGIT_YEAR = 1000;
const MIN_BUDDHIST_ERA_YEAR = 2400;

export interface DraftMedia {
  /** The id is generated before the first attempt, so that a retry replaces nothing. */
  id: string;
  localUri: string | null;
  durationSeconds: number | null;
  isUploaded: boolean;
}

/** Returns the Gregorian year of a Gregorian or Buddhist-era year in any script. */
export function parseYear(text: string): number | null {
  const year = parseLocalizedInteger(text);
  if (year === null) return null;
  return year >= MIN_BUDDHIST_ERA_YEAR ? year - BUDDHIST_ERA_OFFSET_YEARS : year;
}

export function computeAge(birthYear: number): number {
  return getBangkokNow().year - birthYear;
}

export const yearField = z
  .string()
  .transform(parseYear)
  .pipe(z.number("validation.birthYear").min(MIN_FOUR_DIGIT_YEAR, "validation.birthYear"));

export const birthYearField = yearField.pipe(
  z
    .number()
    .refine((year) => computeAge(year) <= MAX_AGE, "validation.overage")
    .refine((year) => computeAge(year) >= MIN_AGE, "validation.underage"),
);

function createChoiceField<Value extends string>() {
  return (
    z
      .custom<Value | null>()
      // An aborting issue would skip the rule that compares the experience with the age.
      .pipe(
        z.custom<Value>((value) => value !== null, { error: "validation.chooseOne", abort: false }),
      )
  );
}

function createUploadField(errorKey: string) {
  return z
    .custom<DraftMedia | null>()
    .transform((media) => (media?.isUploaded ? media.id : null))
    .pipe(z.string(errorKey));
}

const profileFieldsSchema = z.object({
  displayName: displayNameField,
  birthYear: birthYearField,
  district: districtField,
  roleType: createChoiceField<Submission["roleType"]>(),
  experienceYears: createIntegerField(0, MAX_EXPERIENCE_YEARS, "validation.experience"),
  skills: z.array(z.custom<Submission["skills"][number]>()).min(1, "validation.chooseSome"),
  languages: z.array(z.custom<Language>()).min(1, "validation.chooseSome"),
  salaryThb: salaryField,
  liveIn: createChoiceField<Submission["liveIn"]>(),
  video: createUploadField("validation.video"),
  document: createUploadField("validation.document"),
  workPermit: z
    .custom<DraftMedia | null>()
    .optional()
    .refine((media) => !media || media.isUploaded, "validation.workPermit")
    .transform((media) => media?.id),
  bgConsent: z.boolean().pipe(z.literal(true, "validation.consent")),
});

export const profileSchema = profileFieldsSchema.refine(
  ({ birthYear, experienceYears }) => experienceYears <= computeAge(birthYear) - MIN_WORKING_AGE,
  {
    path: ["experienceYears"],
    error: "validation.experienceForAge",
    // The rule applies while later steps are still unanswered.
    when: ({ issues }) =>
      !issues.some(({ path }) => path?.[0] === "birthYear" || path?.[0] === "experienceYears"),
  },
);

export type ProfileValues = z.input<typeof profileSchema>;
export type ValidProfile = z.output<typeof profileSchema>;

/** Each step asks for the field of the same name. */
export const STEPS_BY_SECTION = {
  about: ["displayName", "birthYear", "district"],
  work: ["roleType", "experienceYears", "skills", "languages", "salaryThb", "liveIn"],
  video: ["video"],
  document: ["document"],
} as const;

export const UPLOAD_STEPS = ["video", "document", "workPermit"] as const;
export type UploadStep = (typeof UPLOAD_STEPS)[number];
export type FieldStep = Exclude<keyof ProfileValues, "bgConsent">;
export type EditorStep = FieldStep | "summary";

/** The steps that a new profile goes through. */
export const FIELD_STEPS: FieldStep[] = Object.values(STEPS_BY_SECTION).flat();
/** The work permit is optional, so only the summary leads to it. */
export const SUMMARY_STEPS: FieldStep[] = [...FIELD_STEPS, "workPermit"];

export function isUploadStep(step: EditorStep): step is UploadStep {
  return UPLOAD_STEPS.some((uploadStep) => uploadStep === step);
}

export const STEP_BY_REJECTION_REASON: Record<RejectionReason, EditorStep> = {
  name_mismatch: "displayName",
  birth_year_mismatch: "birthYear",
  video_unclear: "video",
  video_contact_details: "video",
  face_mismatch: "document",
  id_unreadable: "document",
  id_not_accepted: "document",
  work_permit_missing: "workPermit",
  background_check_failed: "summary",
  other: "summary",
};

/** The uploads that a rejection rules out, so that they cannot be submitted again. */
export const CLEARED_VALUES_BY_REJECTION_REASON: Partial<
  Record<RejectionReason, Partial<ProfileValues>>
> = {
  video_unclear: { video: null },
  video_contact_details: { video: null },
  id_unreadable: { document: null },
  id_not_accepted: { document: null },
};

export function createEmptyValues(language: Language): ProfileValues {
  return {
    displayName: "",
    birthYear: "",
    district: "",
    roleType: null,
    experienceYears: "",
    skills: [],
    languages: [language],
    salaryThb: "",
    liveIn: null,
    video: null,
    document: null,
    workPermit: null,
    bgConsent: false,
  };
}

function createUploadedMedia(id: string, durationSeconds: number | null = null): DraftMedia {
  return { id, localUri: null, durationSeconds, isUploaded: true };
}

export function createSubmittedValues(submission: Submission): ProfileValues {
  const { video, documentId, workPermitId } = submission;
  return {
    displayName: submission.displayName,
    birthYear: String(submission.birthYear),
    district: submission.district,
    roleType: submission.roleType,
    experienceYears: String(submission.experienceYears),
    skills: submission.skills,
    languages: submission.languages,
    salaryThb: formatInteger(submission.salaryThb),
    liveIn: submission.liveIn,
    video: createUploadedMedia(video.id, video.durationSeconds),
    document: createUploadedMedia(documentId),
    workPermit: workPermitId ? createUploadedMedia(workPermitId) : null,
    bgConsent: true,
  };
}
