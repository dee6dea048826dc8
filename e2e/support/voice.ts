import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { callApi } from "./api";
import { pressExactButton, type UiContext } from "./navigation";
import type { Pair } from "./pairs";
import { translateToEnglish } from "./translation";

/** Opens the recorder, and waits until it has two seconds of Chromium's test signal. */
export async function startRecording({ page, t = translateToEnglish }: UiContext) {
  await pressExactButton({ page }, t("voice.record"));
  await page
    .getByRole("timer")
    .filter({ hasNotText: /^0:0[01]/ })
    .waitFor();
}

export async function recordVoice({ page, t = translateToEnglish }: UiContext) {
  await startRecording({ page, t });
  await pressExactButton({ page }, t("voice.stop"));
  await page.getByRole("button", { name: t("common.discard") }).waitFor();
}

export async function sendVoice({ page, t = translateToEnglish }: UiContext) {
  await recordVoice({ page, t });
  await pressExactButton({ page }, t("chat.send"));
  await getVoiceBubbles(page).last().waitFor();
}

export function getVoiceBubbles(page: Page) {
  return page.getByTestId("bubble").filter({ has: page.getByTestId("voice-player") });
}

/** Sends 12 s of a tone whose loudness varies as speech does. */
export async function postVoice(pair: Pair, sender: "family" | "helper") {
  const source = "aevalsrc=sin(1400*t)*sin(2.3*t)*(0.6+0.4*sin(0.9*t)):d=12";
  const audio = execFileSync("ffmpeg", [
    "-v",
    "error",
    "-f",
    "lavfi",
    "-i",
    source,
    "-f",
    "webm",
    "-",
  ]);
  const { chatId } = pair;
  const attachmentId = randomUUID();
  const path = `/chats/${chatId}/voice-recordings/${attachmentId}`;
  await callApi(pair[sender], "PUT", path, new Blob([audio]));
  const body = { chatId, clientId: randomUUID(), attachmentId };
  await callApi(pair[sender], "POST", "/attachment-messages", body);
}
