import type { Page } from "@playwright/test";

/** Lets the page's next POST to `path` reach the server, and drops its response. */
export async function dropNextResponse(page: Page, path: RegExp) {
  let isDropped = false;
  await page.route(path, async (route) => {
    if (isDropped || route.request().method() !== "POST") return route.fallback();
    isDropped = true;
    await route.fetch();
    return route.abort();
  });
}
