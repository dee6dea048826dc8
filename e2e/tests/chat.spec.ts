import type { Page } from "@playwright/test";

import { createApiSwitch, createChatPair } from "../support/chats";
import { expect, test } from "../support/fixtures";
import { routeToTranslatorStub, startTranslatorStub } from "../support/translatorStub";

let stopStub: (() => Promise<unknown>) | undefined;

test.afterEach(async () => {
  await stopStub?.();
  stopStub = undefined;
});

async function openChat(page: Page, peerName: string): Promise<Page> {
  await page.getByRole("tab", { name: "Chats" }).click();
  await page.getByRole("button", { name: new RegExp(`^${peerName}`) }).click();
  await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible();
  return page;
}

async function sendText(page: Page, text: string) {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}

const getBubble = (page: Page, text: string) =>
  page.getByTestId("bubble").filter({ hasText: text });

/** Opens both sides of a chat. The family's connection can be cut with `apiSwitch`. */
const chatTest = test.extend<{
  pair: { familyPage: Page; helperPage: Page; apiSwitch: ReturnType<typeof createApiSwitch> };
}>({
  pair: async ({ openApp }, use) => {
    const { family, helper, postMessage } = await createChatPair();
    await postMessage(helper, "สวัสดีค่ะ");
    const apiSwitch = createApiSwitch();
    const familyPage = await openApp(family, { preparePage: apiSwitch.preparePage });
    const helperPage = await openApp(helper);
    await Promise.all([openChat(familyPage, "Mali"), openChat(helperPage, "Anna")]);
    await expect(getBubble(helperPage, "สวัสดีค่ะ")).toContainText("Read");
    await use({ familyPage, helperPage, apiSwitch });
  },
});

chatTest(
  "acceptance 05: Translate shows Thai text under the English original",
  async ({ pair }) => {
    const [original, thai] = ["Could you start on 1 February?", "เริ่มงานวันที่ 1 กุมภาพันธ์ได้ไหมคะ"];
    stopStub = await startTranslatorStub(thai);
    await routeToTranslatorStub(original);
    await sendText(pair.familyPage, original);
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
  await sendText(pair.familyPage, original);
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
  const { familyPage, helperPage, apiSwitch } = pair;
  await apiSwitch.block();

  await sendText(familyPage, "See you at nine");

  await expect(getBubble(familyPage, "See you at nine")).toContainText("Pending");
  await expect(getBubble(helperPage, "See you at nine")).toHaveCount(0);
  apiSwitch.unblock();
  await expect(getBubble(helperPage, "See you at nine")).toHaveCount(1, { timeout: 40_000 });
  await expect(getBubble(familyPage, "See you at nine")).toContainText("Read", { timeout: 40_000 });
});

chatTest(
  "acceptance 10: a pending message survives a restart without a network",
  async ({ pair }) => {
    const { familyPage, helperPage, apiSwitch } = pair;
    await apiSwitch.block();
    await sendText(familyPage, "See you at nine");
    await expect(getBubble(familyPage, "See you at nine")).toContainText("Pending");

    await familyPage.reload();
    await openChat(familyPage, "Mali");

    await expect(getBubble(familyPage, "สวัสดีค่ะ")).toBeVisible();
    await expect(getBubble(familyPage, "See you at nine")).toContainText("Pending");
    apiSwitch.unblock();
    await expect(getBubble(helperPage, "See you at nine")).toHaveCount(1, { timeout: 40_000 });
  },
);

chatTest("the offline banner shows until the server is reachable again", async ({ pair }) => {
  const { familyPage, apiSwitch } = pair;
  const banner = familyPage.getByText("You’re offline").filter({ visible: true });
  await apiSwitch.block();

  await sendText(familyPage, "See you at nine");

  await expect(banner).toBeVisible();
  apiSwitch.unblock();
  await expect(banner).toBeHidden({ timeout: 40_000 });
});

chatTest("messages missed while offline arrive after reconnecting", async ({ pair }) => {
  const { familyPage, helperPage, apiSwitch } = pair;
  await apiSwitch.block();
  await sendText(helperPage, "ถึงแล้วค่ะ");
  await expect(getBubble(helperPage, "ถึงแล้วค่ะ")).toContainText("Sent");

  apiSwitch.unblock();

  await expect(getBubble(familyPage, "ถึงแล้วค่ะ")).toBeVisible({ timeout: 40_000 });
});

test("a long chat opens at its first unread message and pages back to its start", async ({
  openApp,
}) => {
  const { family, helper, postMessage } = await createChatPair();
  for (let number = 1; number <= 70; number++) await postMessage(helper, `Message ${number}.`);
  const page = await openChat(await openApp(family), "Mali");
  await expect(page.getByText("New messages")).toBeInViewport();

  await expect(async () => {
    await page.getByTestId("timeline").evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(getBubble(page, "Message 1.")).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await page.getByRole("button", { name: "Go to the latest message" }).click();

  await expect(getBubble(page, "Message 70.")).toBeInViewport();
});
