import { startApiProxy } from "../support/apiProxy";
import { getBubble, openAppAtChat } from "../support/chats";
import { expect, readLocalStorage, test } from "../support/fixtures";
import { getVisibleText, openChat, pressExactButton } from "../support/navigation";
import { createEmptyPair, postMessage } from "../support/pairs";
import {
  CAMERA_FILTERS,
  choosePhotos,
  listImageWidths,
  postPhoto,
  renderPhoto,
} from "../support/photos";

// The socket's and the outbox's backoff grow to 10 s and 30 s.
const RECONNECTION_TIMEOUT_MS = 40_000;

test("a photo that is sent offline arrives once after a restart", async ({ openApp }) => {
  const pair = await createEmptyPair();
  await postMessage(pair, "family", "Did Leo eat his lunch?");
  const apiProxy = await startApiProxy();
  const helperPage = await openAppAtChat(openApp, pair.helper, { apiPort: apiProxy.port });
  const familyPage = await openAppAtChat(openApp, pair.family);
  await expect.poll(() => readLocalStorage(helperPage)).toContain("Did Leo eat");
  apiProxy.blockConnections();

  await choosePhotos({ page: helperPage }, [renderPhoto(CAMERA_FILTERS)]);
  await helperPage.getByRole("textbox", { name: "Caption 1" }).fill("กินหมดเลยค่ะ");
  await pressExactButton({ page: helperPage }, "Send 1 photo");
  await expect.poll(() => readLocalStorage(helperPage)).toContain("กินหมดเลยค่ะ");
  await helperPage.reload();
  await openChat({ page: helperPage }, "Anna");
  await expect(getBubble(helperPage, "กินหมดเลยค่ะ")).toContainText("Pending");
  apiProxy.unblockConnections();

  const bubble = getBubble(familyPage, "กินหมดเลยค่ะ");
  await expect(bubble).toHaveCount(1, { timeout: RECONNECTION_TIMEOUT_MS });
  const blurredBox = await bubble.boundingBox();
  await bubble.getByRole("button", { name: "Photo, Tap to show" }).click();
  await expect.poll(() => listImageWidths(familyPage, "thumbnail")).toEqual([640]);
  expect(await bubble.boundingBox()).toEqual(blurredBox);
  await pressExactButton({ page: familyPage }, "Open photo");
  await expect.poll(() => listImageWidths(familyPage, "full-photo")).toEqual([1280]);
  const download = familyPage.waitForEvent("download");
  await pressExactButton({ page: familyPage }, "Share photo");
  expect((await download).suggestedFilename()).toMatch(/\.jpg$/);
  await apiProxy.stop();
});

test("a photo that its sender deletes disappears from the open chat", async ({ openApp }) => {
  const pair = await createEmptyPair();
  await postPhoto(pair, "helper", "Wrong chat");
  const helperPage = await openAppAtChat(openApp, pair.helper);
  const familyPage = await openAppAtChat(openApp, pair.family);
  await expect(getBubble(familyPage, "Wrong chat")).toBeVisible();

  await pressExactButton({ page: helperPage }, "Delete");
  await pressExactButton({ page: helperPage }, "Delete for both");

  await expect(getBubble(familyPage, "Photo deleted")).toBeVisible();
  await expect(getVisibleText(familyPage, "Wrong chat")).toHaveCount(0);
  await expect(getBubble(helperPage, "Photo deleted")).toBeVisible();
});
