import { render } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import * as ImagePicker from "expo-image-picker";
import { createRef } from "react";

import { nativeMediaCapture } from "../mediaCapture";

const mockCamera = { recordAsync: jest.fn(), stopRecording: jest.fn() };

jest.mock("expo-camera", () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
  CameraView: function CameraView({ ref }) {
    jest.requireActual("react").useImperativeHandle(ref, () => mockCamera);
    return null;
  },
}));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: "compatible" },
}));
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("react-native-compressor", () => ({ getVideoMetaData: async () => ({ duration: 9.5 }) }));

const GRANTED = { granted: true, canAskAgain: true };
const UNASKED = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

function renderRecorder() {
  const ref = createRef();
  render(<nativeMediaCapture.RecorderView ref={ref} onReady={jest.fn()} onError={jest.fn()} />);
  return ref.current;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ["video", GRANTED, "granted"],
  ["video", UNASKED, "undetermined"],
  ["video", BLOCKED, "denied"],
  ["photo", BLOCKED, "granted"],
])("a %s with the camera and microphone %j is %s", async (kind, microphone, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(GRANTED);
  Camera.getMicrophonePermissionsAsync.mockResolvedValue(microphone);

  expect(await nativeMediaCapture.getPermission(kind)).toBe(expected);
});

test.each([
  ["video", 1],
  ["photo", 0],
])("a %s requests the microphone %i times", async (kind, expectedCount) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue(GRANTED);

  await nativeMediaCapture.requestPermission(kind);

  expect(Camera.requestMicrophonePermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

test("a recording's duration is measured from its file", async () => {
  mockCamera.recordAsync.mockResolvedValue({ uri: "file:///clip.mp4" });

  const video = await renderRecorder().recordVideo(60);

  expect(mockCamera.recordAsync).toHaveBeenCalledWith({ maxDuration: 60 });
  expect(video).toEqual({ kind: "video", uri: "file:///clip.mp4", durationSeconds: 9.5 });
});

test("a recording without a file rejects", async () => {
  mockCamera.recordAsync.mockResolvedValue(undefined);

  await expect(renderRecorder().recordVideo(60)).rejects.toThrow("without a file");
});

test("stopping reaches the camera", () => {
  renderRecorder().stopRecording();

  expect(mockCamera.stopRecording).toHaveBeenCalled();
});

test.each([
  [30_500, 30.5],
  [null, null],
])("a picked video of %s ms lasts %s s", async (duration, expectedSeconds) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ type: "video", duration }] });

  const video = await nativeMediaCapture.pickFromGallery("video");

  expect(video.durationSeconds).toBe(expectedSeconds);
});

test("the gallery is asked for a compatible photo", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: null });

  await nativeMediaCapture.pickFromGallery("photo");

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: "images",
    preferredAssetRepresentationMode: "compatible",
  });
});

test("a cancelled photo is null", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeMediaCapture.takePhoto()).toBeNull();
});

test.each([
  [{ assets: [{ type: "image", uri: "file:///id.jpg" }] }, "photo"],
  [{ code: "E_FAILED", message: "" }, undefined],
  [null, undefined],
])("the pending result %j is recovered as %s", async (result, expectedKind) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect((await nativeMediaCapture.recoverPickedMedia())?.kind).toBe(expectedKind);
});
