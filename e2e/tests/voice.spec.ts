import type { Page } from "@playwright/test";

import { startApiProxy } from "../support/apiProxy";
import { openAppAtChat } from "../support/chats";
import { expect, readLocalStorage, test } from "../support/fixtures";
import { openChat, pressExactButton } from "../support/navigation";
import { createEmptyPair, postMessage } from "../support/pairs";
import { getVoiceBubbles, sendVoice } from "../support/voice";

// The socket's and the outbox's backoff grow to 10 s and 30 s.
const RECONNECTION_TIMEOUT_MS = 40_000;

/** Fetches and decodes the file, and returns its highest sample from 0 to 1. */
function measurePeak(page: Page, url: string, token: string) {
  return page.evaluate(
    async (request) => {
      const response = await fetch(request.url, {
        headers: { Authorization: `Bearer ${request.token}` },
      });
      const audio = await new AudioContext().decodeAudioData(await response.arrayBuffer());
      return audio.getChannelData(0).reduce((peak, sample) => Math.max(peak, sample), 0);
    },
    { url, token },
  );
}

test("audio that is recorded offline plays on the other phone after a restart", async ({
  openApp,
}) => {
  const pair = await createEmptyPair();
  await postMessage(pair, "family", "How was the park?");
  const apiProxy = await startApiProxy();
  const helperPage = await openAppAtChat(openApp, pair.helper, { apiPort: apiProxy.port });
  const familyPage = await openAppAtChat(openApp, pair.family);
  await expect.poll(() => readLocalStorage(helperPage)).toContain("How was the park?");
  apiProxy.blockConnections();

  await sendVoice({ page: helperPage });
  await expect.poll(() => readLocalStorage(helperPage)).toContain("waveform");
  await helperPage.reload();
  await openChat({ page: helperPage }, "Anna");
  await expect(getVoiceBubbles(helperPage)).toContainText("Pending");
  apiProxy.unblockConnections();

  const bubble = getVoiceBubbles(familyPage);
  await expect(bubble).toHaveCount(1, { timeout: RECONNECTION_TIMEOUT_MS });
  const download = familyPage.waitForResponse(
    (response) => response.headers()["content-type"] === "audio/mp4",
  );
  await pressExactButton({ page: familyPage }, "Play");
  await expect(bubble).toContainText(/0:0[1-9] \//);
  const url = (await download).url();
  expect(await measurePeak(familyPage, url, pair.family.token)).toBeGreaterThan(0.01);
  await apiProxy.stop();
});
