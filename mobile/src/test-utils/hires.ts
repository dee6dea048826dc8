import type { Agreement } from "../api/agreements";
import type { Schemas } from "../api/types";
import type { Hire } from "../domain/hires";
import type { Offer } from "../domain/offers";
import type { Completion, DayOffReason, TaskCalendar } from "../domain/taskOccurrences";
import { createFakeAdapters } from "./fakes";
import { buildAssessment, LABOUR_LAW } from "./labourLaw";
import { buildUserSummary } from "./users";

type TaskResponse = Schemas["TaskResponse"];

const WORK_TERMS = {
  salaryThb: 14_000,
  daysPerWeek: 5,
  hoursPerDay: 8,
  weekdays: [1, 2, 3, 4, 5],
  startTime: "08:00",
  endTime: "17:00",
  extraHourRateThb: 88,
  liveIn: false,
  assessment: buildAssessment(),
};

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    id: `offer-${overrides.version ?? 1}`,
    chatId: "chat-1",
    version: 1,
    fromId: "family-1",
    ...WORK_TERMS,
    isTermsChange: false,
    startDate: "2027-01-04",
    notes: "",
    status: "sent",
    counteredOffer: null,
    createdAt: "2027-01-01T03:00:00Z",
    ...overrides,
  };
}

/** The hire as its helper receives it. */
export function buildHire(overrides: Partial<Hire> = {}): Hire {
  return {
    id: "hire-1",
    status: "active",
    offer: buildOffer({ status: "accepted" }),
    terms: overrides.offer ?? buildOffer({ status: "accepted" }),
    upcomingTerms: null,
    otherUser: buildUserSummary({ id: "family-1", role: "family", displayName: "Emma" }),
    visibility: "visible",
    startedAt: "2027-01-01T04:00:00Z",
    endedAt: null,
    notice: null,
    suggestedLastWorkingDay: "2027-02-28",
    ...overrides,
  };
}

export function buildAgreement(
  terms: Partial<Agreement["terms"]> = {},
  helper: Partial<Agreement["helper"]> = {},
): Agreement {
  return {
    hireId: "hire-1",
    endedAt: null,
    isReplaced: false,
    labourLaw: LABOUR_LAW,
    terms: {
      id: "terms-1",
      acceptedAt: "2027-01-01T04:00:00Z",
      effectiveDate: "2027-01-04",
      ...WORK_TERMS,
      notes: "",
      ...terms,
    },
    family: {
      user: { id: "family-1", displayName: "Emma" },
      uiLang: "en",
      notesTranslation: terms.notes ?? null,
    },
    helper: {
      user: { id: "helper-1", displayName: "Mali" },
      uiLang: "th",
      notesTranslation: null,
      ...helper,
    },
  };
}

export function buildTask(overrides: Partial<TaskResponse> = {}): TaskResponse {
  return {
    id: "task-1",
    hireId: "hire-1",
    title: "Cook dinner",
    templateKey: "cookDinner",
    category: "cooking",
    recurrence: "daily",
    weekday: null,
    dueDate: null,
    dueTime: "17:00",
    notes: "",
    completedOn: null,
    version: 1,
    revision: 1,
    rescheduledAt: null,
    createdBy: "family-1",
    createdAt: "2027-01-01T05:00:00Z",
    doneDates: [],
    completions: [],
    ...overrides,
  };
}

export function buildCompletion(overrides: Partial<Completion> = {}): Completion {
  return {
    date: "2027-01-11",
    isDone: true,
    skipReason: null,
    changedBy: "family-1",
    changedAt: "2027-01-11T01:25:00Z",
    ...overrides,
  };
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function buildTaskCalendar(reasons: Record<string, DayOffReason> = {}): TaskCalendar {
  const daysOff = Object.entries(reasons).map(([date, reason]) => ({ date, reason }));
  return { daysOff, nextWorkingDate: null };
}

export function buildTaskPage(tasks: TaskResponse[], nextCursor: string | null = null) {
  return { ...buildPage(tasks, nextCursor), fromDate: "2027-01-05", calendar: buildTaskCalendar() };
}

/** Returns adapters whose server has one hire with `tasks`. */
export function createHireAdapters(tasks = [buildTask()], hire = buildHire()) {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /hires", buildPage([hire]));
  adapters.server.setHandler(`GET /hires/${hire.id}/tasks`, buildTaskPage(tasks));
  return adapters;
}

/** Starts the clock on Monday 11 January 2027 at 9:00 in Bangkok, before each test of the file. */
export function setUpMondayClock() {
  const now = new Date("2027-01-11T09:00:00+07:00");
  // The store notifies its subscribers in a microtask.
  beforeEach(() => jest.useFakeTimers({ now, doNotFake: ["queueMicrotask"] }));
  afterEach(() => jest.useRealTimers());
}
