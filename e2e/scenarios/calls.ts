import { readFileSync } from "node:fs";

import type { Page } from "@playwright/test";

import { connectSignallingClient, createChat } from "../support/calls";
import { APP_URL, ROOT_DIRECTORY } from "../support/environment";
import { createFamily, createHelper } from "../support/fixtures";
import {
  EMPTY_PAGE,
  openTab,
  pressButton,
  type Scenario,
  type ScenarioContext,
} from "../support/scenarios";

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

/** Mali rings the signed-in family. */
async function receiveCall({ page, t, account }: ScenarioContext) {
  const helper = await createHelper({ displayName: "Mali" });
  const chatId = await createChat(account!, helper);
  const helperClient = connectSignallingClient(page, helper);
  const callId = await helperClient.invite(chatId);
  await page.getByText(t("calls.phases.incoming")).waitFor();
  return { helper, helperClient, callId };
}

async function missCall(context: ScenarioContext) {
  const call = await receiveCall(context);
  await call.helperClient.endCall(call.callId);
  await waitForText(context, context.t("calls.outcomes.missed.message", { name: "Mali" }));
  return call;
}

function callBack(context: ScenarioContext) {
  return pressButton(context, context.t("calls.callBack"));
}

function waitForText({ page }: ScenarioContext, text: string) {
  return page.getByText(text).last().waitFor({ timeout: 30_000 });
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
  await helperPage.goto(APP_URL);
  await callBack(context);
  await pressButton({ page: helperPage }, answerLabel);
  await context.page
    .getByRole("timer")
    .filter({ hasNotText: /00:0[01]/ })
    .waitFor({ timeout: 30_000 });
  return helperPage;
}

function defineCallScenario(
  name: string,
  open: Scenario["open"],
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

async function openInbox(context: ScenarioContext) {
  await openTab(context, "More");
  await pressButton(context, context.t("more.Notifications"));
}

export const callScenarios: Scenario[] = [
  defineCallScenario("incoming", receiveCall),
  defineCallScenario("missed", missCall),
  defineCallScenario("row", async (context) => {
    await missCall(context);
    await pressButton(context, context.t("calls.sendMessage"));
    await context.page.getByRole("button", { name: context.t("calls.callBack") }).waitFor();
  }),
  defineCallScenario("connecting", async (context) => {
    await receiveCall(context);
    await pressButton(context, context.t("calls.answerWithAudio"));
  }),
  defineCallScenario("outgoing", async (context) => {
    await missCall(context);
    await callBack(context);
    await context.page.getByTestId("local-video").waitFor();
  }),
  defineCallScenario("declined", async (context) => {
    const { helperClient } = await missCall(context);
    const [callId] = await Promise.all([
      helperClient.waitForCallEvent("call.invite"),
      callBack(context),
    ]);
    await helperClient.endCall(callId);
    await waitForText(context, context.t("calls.outcomes.declined.title"));
  }),
  defineCallScenario("busy", async (context) => {
    const { helper, helperClient } = await missCall(context);
    await helperClient.invite(await createChat(await createFamily({ isSubscriber: true }), helper));
    await callBack(context);
    await waitForText(context, context.t("calls.outcomes.busy.title"));
  }),
  defineCallScenario("active", (context) => connectCall(context)),
  defineCallScenario("camera-off", async (context) => {
    const helperPage = await connectCall(context, "Audio only");
    await helperPage.getByRole("switch", { name: "Mute" }).click();
    await waitForText(context, context.t("calls.peerMuted", { name: "Mali" }));
  }),
  defineCallScenario("report", async (context) => {
    await connectCall(context);
    await pressButton(context, context.t("common.report"));
  }),
  defineCallScenario("reconnecting", async (context) => {
    await (await connectCall(context)).close();
    await waitForText(context, context.t("calls.phases.reconnecting"));
  }),
  defineCallScenario("failed", async (context) => {
    const { helperClient, callId } = await receiveCall(context);
    const answerLabel = context.t("calls.answerWithAudio");
    await Promise.all([
      helperClient.waitForCallEvent("call.accept"),
      pressButton(context, answerLabel),
    ]);
    await helperClient.endCall(callId, true);
    await waitForText(context, context.t("calls.outcomes.failed.title"));
  }),
  defineCallScenario(
    "camera-denied",
    async (context) => {
      await missCall(context);
      await callBack(context);
      await waitForText(context, context.t("calls.cameraDenied"));
    },
    ["microphone"],
  ),
  defineCallScenario(
    "permission",
    async (context) => {
      await missCall(context);
      await callBack(context);
    },
    [],
  ),
  defineCallScenario(
    "microphone-denied",
    async (context) => {
      await receiveCall(context);
      await pressButton(context, context.t("calls.answerWithAudio"));
      await waitForText(context, context.t("calls.outcomes.microphoneDenied.title"));
    },
    [],
  ),
  {
    name: "notifications-family",
    role: "family",
    user: "emma",
    open: openInbox,
    request: { path: /^\/notifications$/, emptyBody: EMPTY_PAGE },
  },
  {
    name: "notifications-helper",
    role: "helper",
    user: "mali",
    options: { permissions: [] },
    open: openInbox,
  },
];
