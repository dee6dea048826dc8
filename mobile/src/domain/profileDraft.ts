/** Applies a draft to the saved profile, which another phone or a review may have changed. */
import { type FieldStep, type ProfileValues, SUMMARY_STEPS } from "./helperProfile";

interface DraftValues {
  values: ProfileValues;
  /** The saved values that the draft started from. A draft of release 1.0.0 has none. */
  baseValues?: ProfileValues;
}

/** Two uploads are equal if they have the same id, wherever their local copies are. */
function serializeField(values: ProfileValues, field: FieldStep): string {
  const value = values[field] ?? null;
  return JSON.stringify(typeof value === "object" && value && "id" in value ? value.id : value);
}

function isFieldEqual(field: FieldStep, first: ProfileValues, second?: ProfileValues): boolean {
  return second !== undefined && serializeField(first, field) === serializeField(second, field);
}

/**
 * Keeps the fields that the draft changed, and takes every other field from `savedValues`.
 * `conflicts` are the fields where the draft would replace a value that its author has not seen.
 */
export function mergeDraft({ values, baseValues }: DraftValues, savedValues: ProfileValues) {
  const changedFields = SUMMARY_STEPS.filter(
    (field) =>
      !isFieldEqual(field, values, baseValues) && !isFieldEqual(field, values, savedValues),
  );
  const mergedValues: ProfileValues = {
    ...savedValues,
    ...Object.fromEntries(changedFields.map((field) => [field, values[field]])),
    bgConsent: savedValues.bgConsent || values.bgConsent,
  };
  const conflicts = changedFields.filter((field) => !isFieldEqual(field, savedValues, baseValues));
  return { values: mergedValues, conflicts };
}
