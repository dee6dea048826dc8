import { z } from "zod";

import type { JobBoardFilters, JobPost } from "../api/types";
import { addDays, getBangkokNow, getBangkokToday, parseBangkokTime } from "./dates";
import { type FeedFilters, NO_FILTERS } from "./feedFilters";
import { districtField, noteField, salaryField } from "./fields";
import { formatBaht, formatInteger } from "./numbers";

// This limit matches the server's schemas/job_posts.py.
export const MAX_CHILD_COUNT = 6;
export const MAX_CHILD_AGE_YEARS = 17;
const DEFAULT_START_DELAY_DAYS = 14;
const DEFAULT_SCHEDULE = { weekdays: [1, 2, 3, 4, 5], startTime: "08:00", endTime: "17:00" };
const NEW_POST_AGE_HOURS = 48;

type RoleType = NonNullable<JobPost["roleType"]>;

/** What a family is asked at onboarding. It starts the feed's filters and the first post. */
export type FamilyNeeds = Pick<JobPost, "liveIn" | "childAges" | "pets" | "startDate"> & {
  roleType: RoleType;
};

export const ROLE_TASKS: Record<RoleType, JobPost["tasks"]> = {
  nanny: ["childcare"],
  maid: ["cleaning", "laundry"],
  both: ["childcare", "cleaning"],
};

export const jobPostSchema = z
  .object({
    needs: z.custom<FamilyNeeds>(),
    tasks: z.array(z.custom<JobPost["tasks"][number]>()).min(1, "validation.jobTasks"),
    weekdays: z.array(z.number()).min(1, "validation.weekdays"),
    startTime: z.string(),
    endTime: z.string(),
    salaryMin: salaryField,
    salaryMax: salaryField,
    district: districtField,
    description: noteField,
  })
  .refine(({ salaryMin, salaryMax }) => salaryMin <= salaryMax, {
    path: ["salaryMax"],
    error: "validation.salaryRange",
  })
  .refine(({ startTime, endTime }) => startTime !== endTime, {
    path: ["endTime"],
    error: "validation.endTime",
  })
  .transform(({ needs, ...values }) => ({ ...needs, ...values }));

export type JobPostFormValues = z.input<typeof jobPostSchema>;
export type JobPostFormOutput = z.output<typeof jobPostSchema>;

export function buildDefaultNeeds(): FamilyNeeds {
  const startDate = addDays(getBangkokToday(), DEFAULT_START_DELAY_DAYS);
  return { roleType: "nanny", liveIn: "no", childAges: [], pets: [], startDate };
}

export function buildFeedFilters({ roleType, liveIn, startDate }: FamilyNeeds): FeedFilters {
  return {
    ...NO_FILTERS,
    roleType,
    liveIn: liveIn === "either" ? undefined : liveIn,
    availableBy: startDate,
  };
}

export function buildNewPostValues(
  district: string | null | undefined,
  needs = buildDefaultNeeds(),
): JobPostFormValues {
  const today = getBangkokToday();
  return {
    ...DEFAULT_SCHEDULE,
    needs: { ...needs, startDate: needs.startDate < today ? today : needs.startDate },
    tasks: ROLE_TASKS[needs.roleType],
    salaryMin: "",
    salaryMax: "",
    district: district ?? "",
    description: "",
  };
}

/** The title and schedule of a post from release 1.0.0 become its description. */
export function buildEditedPostValues(post: JobPost): JobPostFormValues {
  const { tasks, district, liveIn, childAges, pets, startDate } = post;
  const roleType = post.roleType ?? (tasks.includes("childcare") ? "nanny" : "maid");
  return {
    needs: { roleType, liveIn, childAges, pets, startDate },
    tasks,
    weekdays: post.weekdays,
    startTime: post.startTime ?? DEFAULT_SCHEDULE.startTime,
    endTime: post.endTime ?? DEFAULT_SCHEDULE.endTime,
    salaryMin: formatInteger(post.salaryMin),
    salaryMax: formatInteger(post.salaryMax),
    district,
    description: [post.title, post.schedule, post.description].filter(Boolean).join("\n"),
  };
}

export function formatSalaryRange(post: Pick<JobPost, "salaryMin" | "salaryMax">): string {
  const minimum = formatBaht(post.salaryMin);
  return post.salaryMin === post.salaryMax
    ? minimum
    : `${minimum}–${formatInteger(post.salaryMax)}`;
}

export function isNewPost({ createdAt }: Pick<JobPost, "createdAt">): boolean {
  return getBangkokNow().diff(parseBangkokTime(createdAt), "hours").hours < NEW_POST_AGE_HOURS;
}

export const NO_BOARD_FILTERS: JobBoardFilters = {
  districts: [],
  tasks: [],
  liveIn: "either",
  salaryMin: null,
};

export function countBoardFilters({
  districts,
  tasks,
  liveIn,
  salaryMin,
}: JobBoardFilters): number {
  const activeFlags = [districts.length, tasks.length, liveIn !== "either", salaryMin];
  return activeFlags.filter(Boolean).length;
}
