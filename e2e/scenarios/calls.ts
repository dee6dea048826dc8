import { readFileSync } from "node:fs";

import type { Page } from "@playwright/test";

import type { ShownOutcome } from "../../mobile/src/store/callSlice";
import { createFamily, createHelper } from "../support/api";
import { connectSignallingClient } from "../support/calls";
import { sendText } from "../support/chats";
import { buildAppUrl, ROOT_DIRECTORY } from "../support/environment";
import { pressButton } from "../support/navigation";
import { createChat, createEmptyPair } from "../support/pairs";
import { suspendByReports } from "../support/reports";
import type { Scenario, ScenarioContext, ScenarioStep } from "../support/scenarios";

const COMPLETED_CLOSE_DELAY_MS = 3000;
const MISSED_CLOSE_DELAY_MS = 8000;
const INVITES_PER_MINUTE = 10;

/** Replaces Chromium's test pattern with an illustrated portrait. */
function showPortraitOnCamera(page: Page, name: string) {
  const imageData = readFileSync(`${ROOT_DIRECTORY}/mobile/assets/portraits/${name}.jpg`, "base64");
  return page.addInitScript((source) => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      if (!constraints?.video) return stream;
      stream.getTracks().forEach((track) => track.stop());
      const image = Object.assign(new Image(), { src: source });
      await image.decode();
      const canvas = Object.assign(document.createElement("canvas"), {
        width: image.width,
        height: image.height,
      });
      // The portrait is still, and each frame costs an encode, a decode and two repaints.
      setInterval(() => canvas.getContext("2d")?.drawImage(image, 0, 0), 1000);
      return canvas.captureStream();
    };
  }, `data:image/jpeg;base64,${imageData}`);
}

/** Keeps a screen open that would close itself after `delayMs`. */
function suppressTimeouts(page: Page, delayMs: number) {
  return page.evaluate((suppressedDelayMs) => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, timeoutMs?: number, ...values: unknown[]) =>
        timeoutMs === suppressedDelayMs ? 0 : startTimer(handler, timeoutMs, ...values),
    });
  }, delayMs);
}

/** Mali rings the signed-in family. */
async function receiveCall({ page, t, account }: ScenarioContext) {
  const helper = await createHelper({ displayName: "Mali" });
  const { chatId } = await createChat(account!, helper);
  // A call rings only for a connected account, and the page's socket may still be connecting.
  await connectSignallingClient(page, account!).waitUntilConnected();
  const helperClient = connectSignallingClient(page, helper);
  const callId = await helperClient.invite(chatId);
  await page.getByText(t("calls.phases.incoming")).waitFor();
  return { helper, helperClient, callId };
}

async function missCall(context: ScenarioContext) {
  const call = await receiveCall(context);
  await suppressTimeouts(context.page, MISSED_CLOSE_DELAY_MS);
  await call.helperClient.endCall(call.callId);
  await waitForText(context, context.t("calls.outcomes.missed.message", { name: "Mali" }));
  return call;
}

function callBack(context: ScenarioContext) {
  return pressButton(context, context.t("calls.callBack"));
}

function waitForOutcome(context: ScenarioContext, outcome: ShownOutcome) {
  return waitForText(context, context.t(`calls.outcomes.${outcome}.title`));
}

function waitForText({ page }: ScenarioContext, text: string) {
  return page.getByText(text).last().waitFor({ timeout: 45_000 });
}

/** Calls Mali, who answers with `answerLabel` in an app of her own. */
async function connectCall(context: ScenarioContext, answerLabel = "Answer") {
  const { helper } = await missCall(context);
  const helperPage = await context.page.context().browser()!.newPage();
  context.page.on("close", () => void helperPage.close());
  await showPortraitOnCamera(helperPage, "mali");
  await helperPage.addInitScript(
    (token) => localStorage.setItem("waijai.token", token),
    helper.token,
  );
  await helperPage.goto(buildAppUrl());
  await callBack(context);
  await pressButton({ page: helperPage }, answerLabel);
  await context.page
    .getByRole("timer")
    .filter({ hasNotText: /00:0[01]/ })
    .waitFor({ timeout: 30_000 });
  return helperPage;
}

async function openCallChat(context: ScenarioContext) {
  const helperPage = await connectCall(context);
  await pressButton(context, new RegExp(`^${context.t("callChat.title")}(,|$)`));
  return helperPage;
}

function buildCallScenario(
  name: string,
  open: ScenarioStep,
  permissions = ["camera", "microphone"],
): Scenario {
  return {
    name: `call-${name}`,
    role: "family",
    user: () => createFamily({ isSubscriber: true }),
    options: { permissions, preparePage: (page) => showPortraitOnCamera(page, "fah") },
    open,
  };
}

export const callScenarios: Scenario[] = [
  buildCallScenario("incoming", receiveCall),
  buildCallScenario("missed", missCall),
  buildCallScenario("row", async (context) => {
    await missCall(context);
    await pressButton(context, context.t("calls.sendMessage"));
    await context.page.getByRole("button", { name: context.t("calls.callBack") }).waitFor();
  }),
  buildCallScenario("connecting", async (context) => {
    await receiveCall(context);
    await pressButton(context, context.t("calls.answerWithAudio"));
  }),
  buildCallScenario("outgoing", async (context) => {
    await missCall(context);
    await callBack(context);
    await context.page.getByTestId("local-video").waitFor();
  }),
  buildCallScenario("chat", async (context) => {
    const helperPage = await openCallChat(context);
    await sendText(context, context.t("quickReplies.askYears"));
    await helperPage.getByRole("button", { name: /^Chat, / }).click();
    await sendText({ page: helperPage }, "ห้าปีค่ะ");
    await waitForText(context, context.t("translation.shown"));
  }),
  buildCallScenario("questions", async (context) => {
    await openCallChat(context);
    await context.page.getByRole("radio", { name: context.t("callChat.questions") }).click();
  }),
  buildCallScenario("declined", async (context) => {
    const { helperClient } = await missCall(context);
    const [callId] = await Promise.all([
      helperClient.waitForCallEvent("call.invite"),
      callBack(context),
    ]);
    await helperClient.endCall(callId);
    await waitForOutcome(context, "declined");
  }),
  buildCallScenario("busy", async (context) => {
    const { helper, helperClient } = await missCall(context);
    const otherFamily = await createFamily({ isSubscriber: true });
    const otherPair = await createChat(otherFamily, helper);
    await connectSignallingClient(context.page, otherFamily).waitUntilConnected();
    await helperClient.invite(otherPair.chatId);
    await callBack(context);
    await waitForOutcome(context, "busy");
  }),
  buildCallScenario("unanswered", async (context) => {
    await missCall(context);
    await callBack(context);
    await waitForOutcome(context, "unanswered");
  }),
  buildCallScenario("unreachable", async (context) => {
    const { helperClient } = await missCall(context);
    helperClient.disconnect();
    await callBack(context);
    await waitForOutcome(context, "unreachable");
  }),
  buildCallScenario("offline", async (context) => {
    await missCall(context);
    await context.page.context().setOffline(true);
    await callBack(context);
    await waitForOutcome(context, "offline");
  }),
  buildCallScenario("unavailable", async (context) => {
    const { helper } = await missCall(context);
    await suspendByReports(helper);
    await callBack(context);
    await waitForOutcome(context, "unavailable");
  }),
  buildCallScenario("already-in-call", async (context) => {
    await missCall(context);
    const { chatId, helper } = await createEmptyPair("Dao", context.account!);
    await connectSignallingClient(context.page, helper).waitUntilConnected();
    await connectSignallingClient(context.page, context.account!).invite(chatId);
    await callBack(context);
    await waitForOutcome(context, "alreadyInCall");
  }),
  buildCallScenario("rate-limited", async (context) => {
    await missCall(context);
    const { chatId } = await createEmptyPair("Dao", context.account!);
    const otherPhone = connectSignallingClient(context.page, context.account!);
    for (let index = 0; index < INVITES_PER_MINUTE; index++) {
      await otherPhone.endCall(await otherPhone.invite(chatId));
    }
    await callBack(context);
    await waitForOutcome(context, "rateLimited");
  }),
  buildCallScenario("completed", async (context) => {
    await connectCall(context);
    await suppressTimeouts(context.page, COMPLETED_CLOSE_DELAY_MS);
    await pressButton(context, context.t("calls.hangUp"));
    await waitForOutcome(context, "completed");
  }),
  buildCallScenario("active", (context) => connectCall(context)),
  buildCallScenario("camera-off", async (context) => {
    const helperPage = await connectCall(context, "Audio only");
    await helperPage.getByRole("switch", { name: "Mute" }).click();
    await waitForText(context, context.t("calls.peerMuted", { name: "Mali" }));
  }),
  buildCallScenario("report", async (context) => {
    await connectCall(context);
    await pressButton(context, context.t("common.report"));
  }),
  buildCallScenario("reconnecting", async (context) => {
    await (await connectCall(context)).close();
    await waitForText(context, context.t("calls.phases.reconnecting"));
  }),
  buildCallScenario("failed", async (context) => {
    await (await connectCall(context)).close();
    await waitForOutcome(context, "failed");
  }),
  buildCallScenario("answer-failed", async (context) => {
    const { helperClient } = await missCall(context);
    const [callId] = await Promise.all([
      helperClient.waitForCallEvent("call.invite"),
      callBack(context),
    ]);
    await helperClient.endCall(callId, true);
    await waitForOutcome(context, "answerFailed");
  }),
  buildCallScenario("not-connected", async (context) => {
    const { helperClient, callId } = await receiveCall(context);
    const answerLabel = context.t("calls.answerWithAudio");
    await Promise.all([
      helperClient.waitForCallEvent("call.accept"),
      pressButton(context, answerLabel),
    ]);
    await helperClient.endCall(callId, true);
    await waitForOutcome(context, "notConnected");
  }),
  buildCallScenario(
    "camera-denied",
    async (context) => {
      await missCall(context);
      await callBack(context);
      await waitForText(context, context.t("calls.cameraDenied"));
    },
    ["microphone"],
  ),
  buildCallScenario(
    "permission",
    async (context) => {
      await missCall(context);
      await callBack(context);
    },
    [],
  ),
  buildCallScenario(
    "microphone-denied",
    async (context) => {
      await receiveCall(context);
      await pressButton(context, context.t("calls.answerWithAudio"));
      await waitForOutcome(context, "microphoneDenied");
    },
    [],
  ),
];
