import type { Page } from "@playwright/test";

import { callApi, createFamily, createHelper } from "../support/api";
import {
  expectRemoteVideo,
  getConnectionStats,
  getLiveTrackKinds,
  instrumentWebRtc,
} from "../support/calls";
import { openAppAtChat, sendText } from "../support/chats";
import { isCoturnInstalled, startCoturn } from "../support/coturn";
import { expect, type OpenApp, test } from "../support/fixtures";
import { getVisibleText, openTab, pressButton, pressExactButton } from "../support/navigation";
import { createEmptyPair } from "../support/pairs";

/** Anna taps Call in her chat with Noi, whose app is open on another screen. */
async function ringHelper(openApp: OpenApp, iceTransportPolicy?: RTCIceTransportPolicy) {
  const { family, helper } = await createEmptyPair();
  const options = { preparePage: (page: Page) => instrumentWebRtc(page, iceTransportPolicy) };
  const callee = await openApp(helper, options);
  const caller = await openAppAtChat(openApp, family, options);
  await pressExactButton({ page: caller }, "Call");
  await expect(callee.getByText("Incoming video call")).toBeVisible();
  return { caller, callee };
}

async function connectCall(openApp: OpenApp, iceTransportPolicy?: RTCIceTransportPolicy) {
  const { caller, callee } = await ringHelper(openApp, iceTransportPolicy);
  await pressButton({ page: callee }, "Answer");
  await expectRemoteVideo(caller);
  await expectRemoteVideo(callee);
  return { caller, callee };
}

test("acceptance 09: the helper's device rings, and on answer both videos show", async ({
  openApp,
}) => {
  const { caller, callee } = await connectCall(openApp);

  await expect(caller.getByTestId("local-video")).toBeVisible();
  await expect(callee.getByTestId("local-video")).toBeVisible();
});

test("a pair with no common language interviews through the chat over the call", async ({
  openApp,
}) => {
  const { caller, callee } = await connectCall(openApp);
  await pressExactButton({ page: caller }, "Chat");
  await caller.getByRole("radio", { name: "Questions" }).click();

  await pressExactButton({ page: caller }, "What can you cook?");
  await callee.getByRole("button", { name: /^Chat, 1/ }).click();
  await expect(callee.getByTestId("call-chat")).toContainText("ทำอาหารอะไรได้บ้าง");
  await sendText({ page: callee }, "ต้มยำค่ะ");

  await expect(caller.getByTestId("call-chat")).toContainText("[en] ต้มยำค่ะ");
  await expectRemoteVideo(caller);
});

test("hanging up stops both phones' devices and leaves a row in the chat", async ({ openApp }) => {
  const { caller, callee } = await connectCall(openApp);

  await pressButton({ page: callee }, "Hang up");

  await expect(getVisibleText(caller, /^Video call · /).last()).toBeVisible();
  await expect.poll(() => getLiveTrackKinds(caller)).toEqual([]);
  await expect.poll(() => getLiveTrackKinds(callee)).toEqual([]);
});

test("a callee who answers with audio only can turn the camera on later", async ({ openApp }) => {
  const { caller, callee } = await ringHelper(openApp);
  await pressButton({ page: callee }, "Audio only");
  await expect(caller.getByText("Camera is off")).toBeVisible();
  expect(await getLiveTrackKinds(callee)).toEqual(["audio"]);

  await callee.getByRole("switch", { name: "Camera" }).click();

  await expectRemoteVideo(caller);
});

test("a network change restarts ICE and the video continues", async ({ openApp }) => {
  const { caller, callee } = await connectCall(openApp);
  const getIceUsername = () =>
    callee.evaluate(() => peerConnections[0]?.remoteDescription?.sdp.match(/ice-ufrag:\S+/)?.[0]);
  const firstIceUsername = await getIceUsername();

  await callee.context().setOffline(true);
  // The banner, under the call screen, proves that the app has handled the offline event.
  await expect(callee.getByText("You’re offline").first()).toBeAttached();
  await callee.context().setOffline(false);

  await expect.poll(getIceUsername, { timeout: 25_000 }).not.toBe(firstIceUsername);
  await expectRemoteVideo(caller);
});

test("Call on Profile Detail rings a helper with whom there is no chat yet", async ({
  openApp,
}) => {
  const family = await createFamily({ isSubscriber: true });
  const helper = await createHelper({ displayName: "Mali" });
  await callApi(family, "PUT", `/swipes/${helper.me.id}`, { decision: "like" });
  const callee = await openApp(helper);
  const caller = await openApp(family);
  await openTab({ page: caller }, "Shortlist");
  await getVisibleText(caller, /^Mali/).last().click();

  await pressExactButton({ page: caller }, "Call");

  await expect(callee.getByText("Incoming video call")).toBeVisible();
});

test.describe("through coturn", () => {
  test.skip(!process.env.CI && !isCoturnInstalled(), "turnserver (coturn) is not on PATH");
  let stopCoturn: (() => Promise<unknown>) | undefined;
  test.beforeAll(async () => {
    stopCoturn = await startCoturn();
  });
  test.afterAll(() => stopCoturn?.());

  test("a relay-only call carries video both ways", async ({ openApp }) => {
    const { caller, callee } = await connectCall(openApp, "relay");

    for (const page of [caller, callee]) {
      const candidates = (await getConnectionStats(page)).filter(
        ({ type }) => type === "local-candidate",
      );
      expect([...new Set(candidates.map(({ candidateType }) => candidateType))]).toEqual(["relay"]);
    }
  });
});
