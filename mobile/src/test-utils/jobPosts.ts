import type { JobBoardPost } from "../api/types";

/** The result is also valid as the family's own post, which has a subset of these fields. */
export function buildJobPost(overrides: Partial<JobBoardPost> = {}): JobBoardPost {
  return {
    id: "post-1",
    familyId: "family-1",
    familyName: "Emma",
    householdNote: "Two children and a cat.",
    title: "Nanny for twins",
    tasks: ["childcare"],
    schedule: "Weekdays",
    salaryMin: 15_000,
    salaryMax: 18_000,
    district: "1039",
    liveIn: "no",
    startDate: "2025-02-01",
    status: "open",
    createdAt: "2025-01-01T00:00:00Z",
    ...overrides,
  };
}
