import type { Schemas } from "../api/types";

export function buildSubmission(
  overrides: Partial<Schemas["ProfileSubmission"]> = {},
): Schemas["ProfileSubmission"] {
  return {
    displayName: "Mali",
    birthYear: 1992,
    age: 35,
    roleType: "nanny",
    skills: ["infant_care"],
    languages: ["th"],
    experienceYears: 5,
    salaryThb: 15_000,
    liveIn: "no",
    district: "1039",
    submissionNumber: 1,
    submittedAt: "2027-01-07T11:20:00Z",
    backgroundCheckStartedAt: null,
    status: "pending",
    videoId: "video-1",
    documentId: "document-1",
    workPermitId: null,
    video: {
      id: "video-1",
      status: "ready",
      durationSeconds: 30,
      videoUrl: "https://api.waijai.test/media/video-1/720p",
      posterUrl: "https://api.waijai.test/media/video-1/poster",
    },
    ...overrides,
  };
}

export function buildExtras(
  overrides: Partial<Schemas["ProfileExtras"]> = {},
): Schemas["ProfileExtras"] {
  return {
    availableFrom: null,
    weekdays: [],
    languageLevels: {},
    childAges: [],
    pets: [],
    travelDistricts: [],
    bio: "",
    bioTranslations: {},
    pastJobs: [],
    ...overrides,
  };
}

export function buildPastJob(
  overrides: Partial<Schemas["PastJobResponse"]> = {},
): Schemas["PastJobResponse"] {
  return {
    id: "job-1",
    roleType: "nanny",
    startYear: 2020,
    endYear: 2025,
    description: "",
    descriptionTranslations: {},
    ...overrides,
  };
}

export function buildOwnProfile(
  overrides: Partial<Schemas["OwnHelperProfile"]> = {},
): Schemas["OwnHelperProfile"] {
  return {
    version: 1,
    verifyStatus: "pending",
    isPaused: false,
    submission: buildSubmission(),
    approvedValues: null,
    extras: buildExtras(),
    typicalWaitHours: null,
    reviewedAt: null,
    rejectionReason: null,
    reviewNote: null,
    backgroundCheckedOn: null,
    workPermitExpiresOn: null,
    ...overrides,
  };
}

export function buildReview(
  overrides: Partial<Schemas["ProfileReview"]> = {},
): Schemas["ProfileReview"] {
  return {
    helperId: "mali",
    verifyStatus: "pending",
    submission: buildSubmission(),
    recordedChecks: null,
    previousValues: null,
    decisions: [],
    backgroundCheckFailedAt: null,
    backgroundCheckedOn: null,
    workPermitExpiresOn: null,
    pendingCount: 2,
    ...overrides,
  };
}

/** A queue whose one item is the submission of `buildReview`. */
export function buildReviewQueue(
  overrides: Partial<Schemas["ReviewQueuePage"]> = {},
): Schemas["ReviewQueuePage"] {
  return {
    items: [{ helperId: "mali", posterUrl: "", ...buildSubmission() }],
    nextCursor: null,
    pendingCount: 2,
    backgroundCheckCount: 0,
    oldestSubmittedAt: null,
    ...overrides,
  };
}
