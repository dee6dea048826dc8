import type { Schemas } from "../api/types";
import { buildExtras } from "./profiles";

/** The id is the name in lower case, and each media URL ends with `<id>/<rendition>`. */
export function buildHelperCard(displayName: string): Schemas["HelperCard"] {
  const id = displayName.toLowerCase();
  return {
    id,
    displayName,
    age: 34,
    roleType: "both",
    experienceYears: 8,
    salaryThb: 16_000,
    liveIn: "no",
    district: "1039",
    languages: ["th"],
    availableFrom: null,
    isPaused: false,
    posterUrl: `https://media.test/${id}/poster`,
    videoUrl: `https://media.test/${id}/720p`,
    dataSaverVideoUrl: `https://media.test/${id}/360p`,
    videoSeconds: 30,
  };
}

export function buildHelperDetail(
  overrides: Partial<Schemas["HelperDetail"]> = {},
): Schemas["HelperDetail"] {
  return {
    ...buildHelperCard("Mali"),
    skills: ["first_aid"],
    extras: buildExtras(),
    completedHires: [],
    lastActiveOn: "2025-03-02",
    checks: null,
    ...overrides,
  };
}

export function buildFeedPage(names: string[], nextCursor: string | null = null) {
  const items = names.map((name) => ({ helper: buildHelperCard(name), isRecommended: false }));
  return { items, nextCursor } satisfies Schemas["FeedPage"];
}

export function buildShortlistItem(
  name: string,
  overrides: Partial<Schemas["ShortlistItem"]> = {},
): Schemas["ShortlistItem"] {
  return { ...buildHelperCard(name), stage: "liked", note: "", ...overrides };
}
