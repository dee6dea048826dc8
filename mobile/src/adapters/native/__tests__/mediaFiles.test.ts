import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import { Video } from "react-native-compressor";

import { nativeMediaFiles } from "../mediaFiles";

const mockUpload = jest.fn();
const mockImage = { width: 0, height: 0, saveAsync: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage };

jest.mock("react-native-compressor", () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}));
jest.mock("expo-file-system", () => ({
  Paths: { cache: { uri: "file:///cache/" } },
  File: jest.fn((uri: string) => ({
    uri,
    size: 4000,
    upload: mockUpload,
    async move(directory: { uri: string }) {
      this.uri = directory.uri + uri.split("/").at(-1);
    },
  })),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: "jpeg" },
}));

const VIDEO = { kind: "video", uri: "file:///clip.mov", durationSeconds: 30 };
const PHOTO = { kind: "photo", uri: "file:///id.heic", durationSeconds: null };

function createOptions(controller = new AbortController()) {
  return { signal: controller.signal, onProgress: jest.fn() };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", "android");
  Video.compress.mockImplementation(async (_uri, { getCancellationId }) => {
    getCancellationId("compression-1");
    return "file:///small.mp4";
  });
  mockImage.saveAsync.mockResolvedValue({ uri: "file:///id.jpg" });
});

test("a video is compressed to a long edge of 1280", async () => {
  const file = await nativeMediaFiles.prepareFile(VIDEO, createOptions());

  expect(Video.compress.mock.calls[0][1].maxSize).toBe(1280);
  expect(file).toEqual({ uri: "file:///small.mp4", byteCount: 4000 });
});

test("aborting cancels the compression", async () => {
  const controller = new AbortController();
  void nativeMediaFiles.prepareFile(VIDEO, createOptions(controller));

  controller.abort();

  expect(Video.cancelCompression).toHaveBeenCalledWith("compression-1");
});

test("the screen stays awake during a compression", () => {
  Video.compress.mockReturnValue(new Promise(() => undefined));

  void nativeMediaFiles.prepareFile(VIDEO, createOptions());

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test("the screen may lock again after a failed compression", async () => {
  Video.compress.mockRejectedValue(new Error("Dolby Vision"));

  await expect(nativeMediaFiles.prepareFile(VIDEO, createOptions())).rejects.toThrow();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(VIDEO.uri);
});

test("a HEIC photo is converted to JPEG", async () => {
  const file = await nativeMediaFiles.prepareFile(PHOTO, createOptions());

  expect(mockImage.saveAsync.mock.calls[0][0].format).toBe("jpeg");
  expect(file.uri).toBe("file:///id.jpg");
});

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 2400 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 2400 }]]],
  [{ width: 1200, height: 800 }, []],
])("a photo of %j is resized with %j", async (size, expectedCalls) => {
  Object.assign(mockImage, size);

  await nativeMediaFiles.prepareFile(PHOTO, createOptions());

  expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
});

test("an upload is a PUT that reports its progress as a fraction", async () => {
  const request = { url: "https://api.waijai.test/me/videos/1", headers: {}, ...createOptions() };
  mockUpload.mockImplementation(async (_url, { onProgress }) => onProgress({ bytesSent: 1000 }));

  await nativeMediaFiles.uploadFile({ uri: "file:///small.mp4", byteCount: 4000 }, request);

  expect(mockUpload.mock.calls[0][1]).toMatchObject({ httpMethod: "PUT", signal: request.signal });
  expect(request.onProgress).toHaveBeenCalledWith(0.25);
});

test("on iOS a compressed video moves to the cache, which a sign-out clears", async () => {
  jest.replaceProperty(Platform, "OS", "ios");

  const file = await nativeMediaFiles.prepareFile(VIDEO, createOptions());

  expect(file.uri).toBe("file:///cache/small.mp4");
});

test("an upload uses a foreground session, which fails when offline", async () => {
  const request = { url: "https://api.waijai.test/me/videos/1", headers: {}, ...createOptions() };
  mockUpload.mockResolvedValue({ status: 200, body: "" });

  await nativeMediaFiles.uploadFile({ uri: "file:///small.mp4", byteCount: 4000 }, request);

  expect(mockUpload.mock.calls[0][1].sessionType).toBe("foreground");
});
