import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { createCallPair } from "../support/calls";
import { type Account, callApi, expect, test } from "../support/fixtures";
import { pressButton } from "../support/scenarios";

function sendMessage(sender: Account, chatId: string, text: string) {
  return callApi(sender, "POST", "/messages", { chatId, text, clientId: randomUUID() });
}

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
  const { family, helper, chatId } = await createCallPair();
  let socketConnected;
  const page = await openApp(helper, {
    preparePage: async (newPage) => void (socketConnected = waitForSocket(newPage)),
  });
  await socketConnected;
  await page.getByRole("tab", { name: "More" }).waitFor();

  await sendMessage(family, chatId, "Are you free today?");

  await expect.poll(() => getPushBodies(page)).toEqual(["Are you free today?"]);
});

test("with notifications denied, the inbox still leads to the chat", async ({ openApp }) => {
  const { family, helper, chatId } = await createCallPair();
  const page = await openApp(helper, { permissions: [] });
  await sendMessage(family, chatId, "Are you free today?");
  await page.getByRole("tab", { name: "More" }).click();
  await pressButton({ page }, /Notifications/);
  await expect(page.getByText("1 unread")).toBeVisible();

  await pressButton({ page }, /Are you free today/);

  await expect(page.getByRole("button", { name: "Call", exact: true })).toBeVisible();
  await expect
    .poll(() => callApi(helper, "GET", "/notifications/unread-count"))
    .toEqual({ unreadCount: 0 });
});
