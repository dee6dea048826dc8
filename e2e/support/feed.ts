import { randomInt } from "node:crypto";

import type { Page } from "@playwright/test";

import { NO_FILTERS } from "../../mobile/src/domain/feedFilters";
import type { FeedSettings } from "../../mobile/src/store/feedSlice";

export const getCurrentCard = (page: Page) => page.getByTestId("feed-card-current");

/** Returns a salary that no other test's helper asks for. */
export const createUniqueSalary = () => randomInt(100_000, 900_000);

/** Filters the feed to the helpers who ask for exactly `salaryThb`. */
export function buildFeedSettings(salaryThb: number): Partial<FeedSettings> {
  const filters = { ...NO_FILTERS, salaryMin: salaryThb, salaryMax: salaryThb };
  return { filters, isHintDismissed: true };
}

export const EMPTY_FEED_SETTINGS = buildFeedSettings(99_999);

/** Presses on the current card and drags it by the offset, without releasing. */
export async function startDrag(page: Page, offsetX: number, offsetY: number) {
  const [startX, startY] = [195, 330];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX + offsetX, startY + offsetY, { steps: 12 });
}

export async function dragCard(page: Page, direction: "left" | "right" | "up" | "down") {
  const [offsetX, offsetY] = (
    { left: [-180, 0], right: [180, 0], up: [0, -240], down: [0, 240] } as const
  )[direction];
  await startDrag(page, offsetX, offsetY);
  await page.mouse.up();
}
