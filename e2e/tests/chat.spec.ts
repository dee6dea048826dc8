import type { Page } from "@playwright/test";

import type { ChatSummary } from "../../mobile/src/api/types";
import { callApi } from "../support/api";
import { type ApiProxy, startApiProxy } from "../support/apiProxy";
import { getBubble, openAppAtChat, sendText } from "../support/chats";
import { expect, readLocalStorage, test } from "../support/fixtures";
import { getVisibleText, openChat, openTab } from "../support/navigation";
import {
  createEmptyPair,
  createPair,
  type Pair,
  postMessage,
  postNumberedMessages,
} from "../support/pairs";
import { routeToTranslatorStub, startTranslatorStub } from "../support/translatorStub";

let stopStub: (() => Promise<unknown>) | undefined;

test.afterEach(async () => {
  await stopStub?.();
  stopStub = undefined;
});

// The socket's and the outbox's backoff grow to 10 s and 30 s.
const RECONNECTION_TIMEOUT_MS = 40_000;

/** Opens both sides of a chat. The family reaches the server through `apiProxy`. */
const chatTest = test.extend<{ pair: { familyPage: Page; helperPage: Page; apiProxy: ApiProxy } }>({
  pair: async ({ openApp }, use) => {
    const pair = await createEmptyPair();
    await postMessage(pair, "helper", "สวัสดีค่ะ");
    const apiProxy = await startApiProxy();
    const familyPage = await openAppAtChat(openApp, pair.family, { apiPort: apiProxy.port });
    const helperPage = await openAppAtChat(openApp, pair.helper);
    await expect(getBubble(helperPage, "สวัสดีค่ะ").getByLabel(/Read$/)).toBeVisible();
    await use({ familyPage, helperPage, apiProxy });
    await apiProxy.stop();
  },
});

chatTest(
  "acceptance 05: Translate shows Thai text under the English original",
  async ({ pair }) => {
    const [original, thai] = ["Could you start on 1 February?", "เริ่มงานวันที่ 1 กุมภาพันธ์ได้ไหมคะ"];
    stopStub = await startTranslatorStub(thai);
    await routeToTranslatorStub(original);
    await sendText({ page: pair.familyPage }, original);
    const bubble = getBubble(pair.helperPage, original);

    await bubble.getByRole("button", { name: "Translate" }).click();

    await expect(bubble).toContainText(original + thai);
    await expect(bubble).toContainText("AI translation");
    const originalBox = await bubble.getByText(original).boundingBox();
    const translationBox = await bubble.getByText(thai).boundingBox();
    expect(translationBox!.y).toBeGreaterThan(originalBox!.y);
  },
);

chatTest("acceptance 06: an unreachable translator shows a retry notice", async ({ pair }) => {
  const original = "Can you cook for children?";
  await routeToTranslatorStub(original);
  await sendText({ page: pair.familyPage }, original);
  const bubble = getBubble(pair.helperPage, original);

  await bubble.getByRole("button", { name: "Translate" }).click();

  const notice = bubble.getByRole("button", { name: "Translation unavailable, tap to retry" });
  await expect(notice).toBeVisible();
  await expect(bubble.getByText(original, { exact: true })).toBeVisible();

  stopStub = await startTranslatorStub("ทำอาหารให้เด็กได้ไหมคะ");
  await notice.click();
  await expect(bubble).toContainText("ทำอาหารให้เด็กได้ไหมคะ");
});

chatTest("acceptance 10: an offline message is pending, then delivered", async ({ pair }) => {
  const { familyPage, helperPage, apiProxy } = pair;
  apiProxy.blockConnections();

  await sendText({ page: familyPage }, "See you at nine");

  await expect(getBubble(familyPage, "See you at nine")).toContainText("Pending");
  await expect(getBubble(helperPage, "See you at nine")).toHaveCount(0);
  apiProxy.unblockConnections();
  await expect(getBubble(helperPage, "See you at nine")).toHaveCount(1, {
    timeout: RECONNECTION_TIMEOUT_MS,
  });
  await expect(getBubble(familyPage, "See you at nine").getByLabel(/Read$/)).toBeVisible({
    timeout: RECONNECTION_TIMEOUT_MS,
  });
});

chatTest(
  "acceptance 10: a pending message survives a restart without a network",
  async ({ pair }) => {
    const { familyPage, helperPage, apiProxy } = pair;
    apiProxy.blockConnections();
    await sendText({ page: familyPage }, "See you at nine");
    await expect(getBubble(familyPage, "See you at nine")).toContainText("Pending");
    await expect.poll(() => readLocalStorage(familyPage)).toContain("สวัสดีค่ะ");
    await expect.poll(() => readLocalStorage(familyPage)).toContain("See you at nine");

    await familyPage.reload();
    await openChat({ page: familyPage }, "Noi");

    await expect(getBubble(familyPage, "สวัสดีค่ะ")).toBeVisible();
    await expect(getBubble(familyPage, "See you at nine")).toContainText("Pending");
    apiProxy.unblockConnections();
    await expect(getBubble(helperPage, "See you at nine")).toHaveCount(1, {
      timeout: RECONNECTION_TIMEOUT_MS,
    });
  },
);

chatTest("the offline banner shows until the server is reachable again", async ({ pair }) => {
  const { familyPage, apiProxy } = pair;
  const banner = getVisibleText(familyPage, "You’re offline");
  apiProxy.blockConnections();

  await sendText({ page: familyPage }, "See you at nine");

  await expect(banner).toBeVisible();
  apiProxy.unblockConnections();
  await expect(banner).toBeHidden({ timeout: RECONNECTION_TIMEOUT_MS });
});

chatTest("messages missed while offline arrive after reconnecting", async ({ pair }) => {
  const { familyPage, helperPage, apiProxy } = pair;
  apiProxy.blockConnections();
  await sendText({ page: helperPage }, "ถึงแล้วค่ะ");
  await expect(getBubble(helperPage, "ถึงแล้วค่ะ").getByLabel(/Sent$/)).toBeVisible();

  apiProxy.unblockConnections();

  await expect(getBubble(familyPage, "ถึงแล้วค่ะ")).toBeVisible({ timeout: RECONNECTION_TIMEOUT_MS });
});

async function fetchUnreadCount({ family, chatId }: Pair) {
  return (await callApi<ChatSummary>(family, "GET", `/chats/${chatId}`)).unreadCount;
}

test("a chat with 70 unread opens at the first, and reads them as they are shown", async ({
  openApp,
}) => {
  const pair = await createEmptyPair();
  await postNumberedMessages(pair, 70);

  const page = await openAppAtChat(openApp, pair.family);

  await expect(page.getByText("New messages")).toBeInViewport();
  await expect(getBubble(page, "Message 1.")).toBeInViewport();
  await expect.poll(() => fetchUnreadCount(pair)).toBeLessThan(70);
  expect(await fetchUnreadCount(pair)).toBeGreaterThan(55);
  await page.getByRole("button", { name: "Go to the latest message" }).click();
  await expect(getBubble(page, "Message 70.")).toBeInViewport();
  await expect.poll(() => fetchUnreadCount(pair)).toBe(0);
});

test("a long chat pages back to its start, and a message that arrives there stays unread", async ({
  openApp,
}) => {
  const pair = await createEmptyPair();
  await postNumberedMessages(pair, 70);
  const page = await openAppAtChat(openApp, pair.helper);
  await expect(async () => {
    await page.getByTestId("timeline").evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(getBubble(page, "Message 1.")).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await postMessage(pair, "family", "Are you there?");

  await page.getByRole("button", { name: "Go to the latest message, 1 unread message" }).click();
  await expect(getBubble(page, "Are you there?")).toBeInViewport();
});

test("messages fetched by a reconnect on the chat list open offline", async ({ openApp }) => {
  const pair = await createPair();
  const apiProxy = await startApiProxy();
  const page = await openApp(pair.family, { apiPort: apiProxy.port });
  await openTab({ page }, "Chats");
  await expect(getVisibleText(page, "🙏")).toBeVisible();
  apiProxy.blockConnections();
  await postNumberedMessages(pair, 3);
  apiProxy.unblockConnections();
  await expect
    .poll(() => readLocalStorage(page), { timeout: RECONNECTION_TIMEOUT_MS })
    .toContain("Message 2.");
  apiProxy.blockConnections();

  await openChat({ page }, "Noi");

  await expect(page.getByTestId("bubble")).toHaveCount(4);
  await apiProxy.stop();
});
