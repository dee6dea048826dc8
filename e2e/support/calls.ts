import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";
import { io } from "socket.io-client";

import type { Account } from "./api";
import { API_URL } from "./environment";
import { expect } from "./fixtures";

declare global {
  var openedTracks: MediaStreamTrack[];
  var peerConnections: RTCPeerConnection[];
}

/** Connects a client that signals over the socket until `page` closes, and has no media. */
export function connectSignallingClient(page: Page, account: Account) {
  const socket = io(API_URL, { transports: ["websocket"], auth: { token: account.token } });
  page.on("close", () => socket.disconnect());
  return {
    /** Resolves once the server counts the account as connected, so that a call rings. */
    waitUntilConnected: () => socket.emitWithAck("call.sync", { callId: null }),
    disconnect: () => void socket.disconnect(),
    async invite(chatId: string) {
      const callId = randomUUID();
      await socket.emitWithAck("call.invite", { callId, chatId });
      return callId;
    },
    endCall: (callId: string, hasFailed = false) =>
      socket.emitWithAck("call.end", { callId, hasFailed }),
    /** Resolves the id of the call that the next `eventName` is about. */
    waitForCallEvent: (eventName: "call.invite" | "call.accept") =>
      new Promise<string>((resolve) => socket.once(eventName, ({ call }) => resolve(call.id))),
  };
}

/** Records the page's devices and connections, and sets the ICE transport policy of the latter. */
export function instrumentWebRtc(page: Page, iceTransportPolicy: RTCIceTransportPolicy = "all") {
  return page.addInitScript((policy) => {
    globalThis.openedTracks = [];
    globalThis.peerConnections = [];
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      // Encoding 720p twice starves a small CI machine.
      const video = constraints?.video ? { width: 320, height: 240, frameRate: 10 } : false;
      const stream = await getUserMedia({ ...constraints, video });
      openedTracks.push(...stream.getTracks());
      return stream;
    };
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super({ ...configuration, iceTransportPolicy: policy });
        peerConnections.push(this);
      }
    };
  }, iceTransportPolicy);
}

export function getLiveTrackKinds(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    openedTracks.filter((track) => track.readyState === "live").map((track) => track.kind),
  );
}

export function getConnectionStats(page: Page): Promise<Record<string, unknown>[]> {
  return page.evaluate(async () => {
    const stats: Record<string, unknown>[] = [];
    (await peerConnections.at(-1)?.getStats())?.forEach((entry) => stats.push(entry));
    return stats;
  });
}

async function countDecodedFrames(page: Page): Promise<number> {
  const stats = await getConnectionStats(page);
  const inboundVideo = stats.find(({ type, kind }) => type === "inbound-rtp" && kind === "video");
  return Number(inboundVideo?.framesDecoded ?? 0);
}

/** Asserts that the peer's video is on screen and that new frames of it are being decoded. */
export async function expectRemoteVideo(page: Page) {
  const video = page.getByTestId("remote-video");
  await expect(video).toBeVisible({ timeout: 30_000 });
  const frameCount = await countDecodedFrames(page);
  await expect.poll(() => countDecodedFrames(page)).toBeGreaterThan(frameCount + 5);
  await expect(video).not.toHaveJSProperty("videoWidth", 0);
}
