import type { Page } from "@playwright/test";

import { pressExactButton } from "../support/navigation";
import { createEmptyPair, postMessage } from "../support/pairs";
import { openPairChat, type Scenario, type ScenarioStep, signInAs } from "../support/scenarios";
import { postVoice, recordVoice, startRecording } from "../support/voice";

const PRESS_DURATION_MS = 100;

function setMicrophonePermission(page: Page, state: PermissionState) {
  return page.addInitScript((permissionState) => {
    navigator.permissions.query = async () => ({ state: permissionState }) as PermissionStatus;
  }, state);
}

function buildRecorderScenario(name: string, open: ScenarioStep): Scenario {
  return {
    name: `voice-${name}`,
    ...signInAs("helper", createEmptyPair, (pair) => postMessage(pair, "family", "Hello Noi!")),
    async open(context) {
      await openPairChat(context);
      await open(context);
    },
  };
}

function buildPermissionScenario(state: PermissionState): Scenario {
  return {
    ...buildRecorderScenario(`permission-${state}`, (context) =>
      pressExactButton(context, context.t("voice.record")),
    ),
    options: { preparePage: (page) => setMicrophonePermission(page, state) },
  };
}

export const voiceScenarios: Scenario[] = [
  {
    name: "voice-bubbles",
    ...signInAs("helper", createEmptyPair, async (pair) => {
      await postVoice(pair, "helper");
      await postVoice(pair, "family");
      await postMessage(pair, "family", "Please transfer a 3,000 baht deposit first");
    }),
    async open(context) {
      await openPairChat(context);
      await context.page.getByRole("slider").first().click({ delay: PRESS_DURATION_MS });
    },
  },
  buildRecorderScenario("recording", startRecording),
  buildRecorderScenario("recorded", recordVoice),
  buildPermissionScenario("prompt"),
  buildPermissionScenario("denied"),
];
