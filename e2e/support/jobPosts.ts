import { randomUUID } from "node:crypto";

import type { JobPost } from "../../mobile/src/api/types";
import { type Account, callApi, createUniqueName } from "./api";
import type { ScenarioContext } from "./scenarios";

export const NANNY_POST_FACTS: Partial<JobPost> = {
  roleType: "nanny",
  childAges: [3, 6],
  pets: ["dog"],
  weekdays: [1, 2, 3, 4, 5],
  startTime: "08:30",
  endTime: "17:30",
};

/** Without `NANNY_POST_FACTS`, the post has a unique title, as in release 1.0.0. */
export function createJobPost(family: Account, values: Partial<JobPost> = {}) {
  return callApi<JobPost>(family, "POST", "/job-posts", {
    id: randomUUID(),
    title: createUniqueName("Cook"),
    tasks: ["cooking"],
    schedule: "Weekdays",
    salaryMin: 14_000,
    salaryMax: 16_000,
    district: "1039",
    liveIn: "no",
    startDate: "2030-03-01",
    ...values,
  });
}

export function closeJobPost(family: Account, post: JobPost) {
  return callApi(family, "PUT", `/job-posts/${post.id}/status`, { status: "closed" });
}

/** Hides the tests' cooking posts, which push the seeded ones out of the rendered rows. */
export function filterJobBoard({ page, t }: ScenarioContext, category: "childcare" | "cleaning") {
  return page.getByRole("checkbox", { name: t(`categories.${category}`) }).click();
}
