import type { Page } from "@playwright/test";

import { pressExactButton, type UiContext } from "./navigation";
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
