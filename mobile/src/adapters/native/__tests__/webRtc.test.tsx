import { render, screen } from "@testing-library/react-native";
import { mediaDevices, MediaStream, permissions, RTCPeerConnection } from "react-native-webrtc";

import { nativeWebRtc } from "../webRtc";

jest.mock("react-native-webrtc", () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  permissions: { query: jest.fn(), RESULT: { GRANTED: "granted" } },
  RTCView: "RTCView",
  MediaStream: jest.fn((tracks) => ({
    getTracks: () => tracks,
    toURL: () => `url-of-${tracks[0].id}`,
    release: jest.fn(),
  })),
  RTCPeerConnection: jest.fn(() => ({ addEventListener: jest.fn(), connectionState: "connected" })),
}));

async function openCamera() {
  const stream = new MediaStream([{ id: "camera" } as never]);
  jest.mocked(mediaDevices.getUserMedia).mockResolvedValue(stream);
  return { stream, track: await nativeWebRtc.openCamera("environment") };
}

function createConnection() {
  const listeners = { onIceCandidate: jest.fn(), onConnectionStateChange: jest.fn() };
  nativeWebRtc.createPeerConnection([], listeners);
  const { addEventListener } = jest.mocked(RTCPeerConnection).mock.results.at(-1)!.value;
  const handlers = Object.fromEntries(addEventListener.mock.calls);
  return { listeners, handlers };
}

test("a microphone that would prompt is not permitted", async () => {
  jest.mocked(permissions.query).mockResolvedValue("prompt");

  expect(await nativeWebRtc.hasMicrophonePermission()).toBe(false);
});

test("openCamera asks for the given camera and no microphone", async () => {
  await openCamera();

  expect(mediaDevices.getUserMedia).toHaveBeenLastCalledWith({
    video: { width: 1280, height: 720, frameRate: 24, facingMode: "environment" },
  });
});

test("closeTrack releases the native stream once", async () => {
  const { stream, track } = await openCamera();

  nativeWebRtc.closeTrack(track);
  nativeWebRtc.closeTrack(track);

  expect(stream.release).toHaveBeenCalledTimes(1);
});

test("the self view draws above the other video", async () => {
  await openCamera();

  render(<nativeWebRtc.CallVideo testID="video" trackId="camera" isOverlay isMirrored />);

  expect(screen.getByTestId("video").props).toMatchObject({
    streamURL: "url-of-camera",
    zOrder: 1,
    mirror: true,
  });
});

test("a remote video track can be shown", () => {
  createConnection().handlers.track({ track: { id: "remote", kind: "video" } });

  render(<nativeWebRtc.CallVideo testID="video" trackId="remote" />);

  expect(screen.getByTestId("video").props).toMatchObject({
    streamURL: "url-of-remote",
    zOrder: 0,
  });
});

test("candidates are reported, and the end of gathering is not", () => {
  const { listeners, handlers } = createConnection();

  handlers.icecandidate({ candidate: { candidate: "candidate:1", sdpMid: "0" } });
  handlers.icecandidate({ candidate: null });

  expect(listeners.onIceCandidate.mock.calls).toEqual([
    [{ candidate: "candidate:1", sdpMid: "0", sdpMLineIndex: null }],
  ]);
});

test("the connection state is reported", () => {
  const { listeners, handlers } = createConnection();

  handlers.connectionstatechange();

  expect(listeners.onConnectionStateChange).toHaveBeenCalledWith("connected");
});

test("the connection gets exactly the given ICE servers", () => {
  const iceServers = [{ urls: ["turn:turn.waijai.test"], username: "user", credential: "hmac" }];

  nativeWebRtc.createPeerConnection(iceServers, {});

  expect(RTCPeerConnection).toHaveBeenLastCalledWith({ iceServers, bundlePolicy: "max-bundle" });
});
