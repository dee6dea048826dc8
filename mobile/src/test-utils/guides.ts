import type { GuideEntry } from "../domain/guides";

export function buildEntry(overrides: Partial<GuideEntry>): GuideEntry {
  return {
    id: "entry-1",
    kind: "child",
    name: "",
    birthMonth: null,
    ageYears: null,
    allergies: "",
    allergiesTranslations: {},
    phoneNumber: "",
    text: "",
    textTranslations: {},
    topic: null,
    ...overrides,
  };
}
