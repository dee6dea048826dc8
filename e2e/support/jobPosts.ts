import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { JobPost } from "../../mobile/src/api/jobPosts";
import { type Account, callApi } from "./fixtures";
import type { ScenarioContext } from "./scenarios";

/** The job board is shared by all tests, so each post has a title of its own. */
export const createUniqueTitle = () => `Cook ${randomUUID().slice(0, 8)}`;

export function createJobPost(family: Account, values: Partial<JobPost> = {}) {
  return callApi<JobPost>(family, "POST", "/job-posts", {
    id: randomUUID(),
    title: createUniqueTitle(),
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

export async function openMoreItem(page: Page, name: string) {
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name }).click();
}

/** Hides the tests' cooking posts, which push the seeded ones out of the rendered rows. */
export function filterJobBoard({ page, t }: ScenarioContext, category: "childcare" | "cleaning") {
  return page.getByRole("checkbox", { name: t(`categories.${category}`) }).click();
}
