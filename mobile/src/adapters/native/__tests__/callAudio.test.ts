import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Alert, PermissionsAndroid, Platform, Vibration } from "react-native";
import InCallManager from "react-native-incall-manager";

import type { CallAudioMode } from "../../callAudio";
import { createNativeCallAudio } from "../callAudio";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock("react-native-incall-manager", () => ({
  start: jest.fn(),
  stop: jest.fn(),
  startRingtone: jest.fn(),
  stopRingtone: jest.fn(),
  stopRingback: jest.fn(),
}));

const vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation();
const checkPermission = jest.spyOn(PermissionsAndroid, "check");
const requestPermission = jest.spyOn(PermissionsAndroid, "request");

function setModes(...modes: CallAudioMode[]) {
  modes.forEach(createNativeCallAudio().setMode);
}

const RATIONALE = { title: "Headset", message: "Why", acceptLabel: "Yes", declineLabel: "No" };

function answerRationale(label: string) {
  jest.spyOn(Alert, "alert").mockImplementation((_title, _message, buttons) => {
    buttons?.find(({ text }) => text === label)?.onPress?.();
  });
}

/** Starts a conversation on Android at `apiLevel`, and answers the Bluetooth prompt. */
async function requestHeadsetAccess(apiLevel: number, answer: "granted" | "denied") {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  requestPermission.mockResolvedValue(answer);
  const callAudio = createNativeCallAudio();
  callAudio.setMode("conversation");
  await callAudio.requestHeadsetAccess(RATIONALE);
}

beforeEach(() => {
  jest.clearAllMocks();
  checkPermission.mockResolvedValue(false);
  answerRationale("Yes");
});

test("an incoming call rings and keeps the screen awake", () => {
  setModes("ringtone");

  expect(InCallManager.startRingtone).toHaveBeenCalled();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
});

test("answering stops the ringtone and routes sound to the speaker", () => {
  setModes("ringtone", "conversation");

  expect(InCallManager.stopRingtone).toHaveBeenCalled();
  expect(InCallManager.start).toHaveBeenCalledWith({ media: "video" });
});

test("an accepted call stops the ringback tone", () => {
  setModes("ringback", "conversation");

  expect(InCallManager.stopRingback).toHaveBeenCalled();
});

test("repeating a mode does nothing", () => {
  setModes("conversation", "conversation");

  expect(InCallManager.start).toHaveBeenCalledTimes(1);
});

test("off ends the audio session and lets the screen sleep", () => {
  setModes("conversation", "off");

  expect(InCallManager.stop).toHaveBeenCalled();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test("InCallManager, which obeys silent mode, vibrates for 40 seconds", () => {
  setModes("ringtone");

  const pattern = jest.mocked(InCallManager.startRingtone).mock.calls[0]![1] as number[];
  expect(pattern.reduce((total, durationMs) => total + durationMs)).toBe(40_000);
  expect(vibrate).not.toHaveBeenCalled();
});

test.each([
  ["ios", "_BUNDLE_"],
  ["android", "_DTMF_"],
] as const)("the ringback tone on %s is %s", (platform, ringback) => {
  jest.replaceProperty(Platform, "OS", platform);

  setModes("ringback");

  expect(InCallManager.start).toHaveBeenCalledWith({ media: "video", ringback });
});

test("granting the Bluetooth permission restarts the audio session", async () => {
  await requestHeadsetAccess(31, "granted");

  expect(requestPermission).toHaveBeenCalledWith("android.permission.BLUETOOTH_CONNECT");
  expect(InCallManager.start).toHaveBeenCalledTimes(2);
});

test("denying the Bluetooth permission leaves the audio session alone", async () => {
  await requestHeadsetAccess(31, "denied");

  expect(InCallManager.stop).not.toHaveBeenCalled();
});

test("a Bluetooth permission that was granted earlier is not requested", async () => {
  checkPermission.mockResolvedValue(true);

  await requestHeadsetAccess(31, "granted");

  expect(requestPermission).not.toHaveBeenCalled();
});

test("declining the rationale skips the Bluetooth prompt", async () => {
  answerRationale("No");

  await requestHeadsetAccess(31, "granted");

  expect(requestPermission).not.toHaveBeenCalled();
});

test("Android 11 has no Bluetooth prompt", async () => {
  await requestHeadsetAccess(30, "granted");

  expect(requestPermission).not.toHaveBeenCalled();
});
