import type { Page } from "@playwright/test";

import { callApi } from "../support/api";
import { expect, test } from "../support/fixtures";
import { openMoreItem, pressButton } from "../support/navigation";
import { createEmptyPair, postMessage } from "../support/pairs";

function getPushBodies(page: Page): Promise<string[]> {
  return page.evaluate(() => recordedPushes.map(({ payload }) => payload.body));
}

/** Resolves when the page's socket is connected, which the app follows with `call.sync`. */
function waitForSocket(page: Page): Promise<void> {
  return new Promise((resolve) =>
    page.on("websocket", (socket) =>
      socket.on("framesent", ({ payload }) => payload.includes("call.sync") && resolve()),
    ),
  );
}

test("a message reaches the recipient's push gateway", async ({ openApp }) => {
  const pair = await createEmptyPair();
  let socketConnected;
  const page = await openApp(pair.helper, {
    preparePage: async (newPage) => void (socketConnected = waitForSocket(newPage)),
  });
  await socketConnected;
  await page.getByRole("tab", { name: "More" }).waitFor();

  await postMessage(pair, "family", "Are you free today?");

  await expect.poll(() => getPushBodies(page)).toEqual(["Are you free today?"]);
});

test("with notifications denied, the inbox still leads to the chat", async ({ openApp }) => {
  const pair = await createEmptyPair();
  const page = await openApp(pair.helper, { permissions: [] });
  await postMessage(pair, "family", "Are you free today?");
  await openMoreItem({ page }, "Notifications");
  await expect(page.getByText("1 unread")).toBeVisible();

  await pressButton({ page }, /Are you free today/);

  await expect(page.getByRole("button", { name: "Call", exact: true })).toBeVisible();
  await expect
    .poll(() => callApi(pair.helper, "GET", "/notifications/unread-count"))
    .toEqual({ unreadCount: 0 });
});
