import type { JobBoardPost, Schemas } from "../api/types";

type TestPost = JobBoardPost & Schemas["OwnJobPost"];

/** A post from release 1.0.0, valid both on the board and in the family's own list. */
export function buildJobPost(overrides: Partial<TestPost> = {}): TestPost {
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
    roleType: null,
    childAges: [],
    pets: [],
    weekdays: [],
    startTime: null,
    endTime: null,
    description: "",
    isAnswered: false,
    answerCount: 0,
    ...overrides,
  };
}

export function buildStructuredPost(overrides: Partial<TestPost> = {}): TestPost {
  return buildJobPost({
    title: "",
    schedule: "",
    roleType: "nanny",
    childAges: [3, 6],
    pets: ["dog"],
    weekdays: [1, 2, 3, 4, 5],
    startTime: "08:30",
    endTime: "17:30",
    description: "School pick-up at three.",
    ...overrides,
  });
}
