import type { Page } from "@playwright/test";

import type { FeedSettings } from "../../mobile/src/store/feedSlice";
import type { Account } from "./fixtures";

export const getCurrentCard = (page: Page) => page.getByTestId("feed-card-current");

/** Stores feed settings for `account` before the app loads. */
export function storeFeedSettings(page: Page, account: Account, settings: Partial<FeedSettings>) {
  return page.addInitScript(
    ([key, value]) => localStorage.getItem(key) ?? localStorage.setItem(key, value),
    [`waijai:1:${account.me.id}:feedSettings`, JSON.stringify(settings)] as const,
  );
}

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
