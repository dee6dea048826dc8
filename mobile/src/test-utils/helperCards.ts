import type { Schemas } from "../api/types";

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
    isPaused: false,
    posterUrl: `https://media.test/${id}/poster`,
    videoUrl: `https://media.test/${id}/720p`,
    dataSaverVideoUrl: `https://media.test/${id}/360p`,
    videoSeconds: 30,
  };
}

export function buildFeedPage(names: string[], nextCursor: string | null = null) {
  const items = names.map((name) => ({ helper: buildHelperCard(name), isRecommended: false }));
  return { items, nextCursor } satisfies Schemas["FeedPage"];
}
