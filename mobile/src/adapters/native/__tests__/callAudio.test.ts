import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Vibration } from "react-native";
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
const cancelVibration = jest.spyOn(Vibration, "cancel").mockImplementation();

function setModes(...modes: CallAudioMode[]) {
  modes.forEach(createNativeCallAudio().setMode);
}

beforeEach(() => jest.clearAllMocks());

test("an incoming call rings, vibrates repeatedly and keeps the screen awake", () => {
  setModes("ringtone");

  expect(InCallManager.startRingtone).toHaveBeenCalled();
  expect(vibrate).toHaveBeenCalledWith([0, 800, 1200], true);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
});

test("answering stops the ringtone and routes sound to the speaker", () => {
  setModes("ringtone", "conversation");

  expect(InCallManager.stopRingtone).toHaveBeenCalled();
  expect(cancelVibration).toHaveBeenCalled();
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
