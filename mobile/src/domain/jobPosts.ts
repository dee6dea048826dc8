import { z } from "zod";

import type { JobBoardFilters, JobPost } from "../api/types";
import { addDays, getBangkokNow, getBangkokToday, parseBangkokTime } from "./dates";
import { createRequiredTextField, districtField, salaryField, titleField } from "./fields";
import { formatBaht, formatInteger } from "./numbers";

// This limit matches the server's schemas/job_posts.py.
const MAX_SCHEDULE_LENGTH = 300;
const DEFAULT_START_DELAY_DAYS = 14;
const NEW_POST_AGE_HOURS = 48;

const tasksField = z.array(z.custom<JobPost["tasks"][number]>());
const liveInField = z.custom<JobPost["liveIn"]>();

export const jobPostSchema = z
  .object({
    title: titleField,
    tasks: tasksField.min(1, "validation.jobTasks"),
    schedule: createRequiredTextField(MAX_SCHEDULE_LENGTH),
    salaryMin: salaryField,
    salaryMax: salaryField,
    district: districtField,
    liveIn: liveInField,
    startDate: z.string(),
  })
  .refine(({ salaryMin, salaryMax }) => salaryMin <= salaryMax, {
    path: ["salaryMax"],
    error: "validation.salaryRange",
  });

type JobPostFormValues = z.input<typeof jobPostSchema>;

export function buildNewPostValues(district: string | null | undefined): JobPostFormValues {
  return {
    title: "",
    tasks: [],
    schedule: "",
    salaryMin: "",
    salaryMax: "",
    district: district ?? "",
    liveIn: "no",
    startDate: addDays(getBangkokToday(), DEFAULT_START_DELAY_DAYS),
  };
}

export function buildEditedPostValues(post: JobPost): JobPostFormValues {
  const { title, tasks, schedule, district, liveIn, startDate } = post;
  const [salaryMin, salaryMax] = [formatInteger(post.salaryMin), formatInteger(post.salaryMax)];
  return { title, tasks, schedule, salaryMin, salaryMax, district, liveIn, startDate };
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
