import { useEffect, useImperativeHandle, useRef } from "react";

import type { OutboxFiles, PhotoFiles } from "../../adapters/attachments";
import type { LocalMedia, MediaCapture, MediaFiles, RecorderViewProps } from "../../adapters/media";

/**
 * The recorder is ready at once. A recording lasts from `recordVideo` to `stopRecording` by the
 * test's clock.
 */
function FakeRecorderView({ ref, onReady }: RecorderViewProps) {
  const finishRecording = useRef<() => void>(null);
  useEffect(() => onReady(), [onReady]);
  useImperativeHandle(ref, () => ({
    recordVideo: () =>
      new Promise<LocalMedia>((resolve) => {
        const startTime = Date.now();
        finishRecording.current = () => {
          const durationSeconds = (Date.now() - startTime) / 1000;
          resolve({ kind: "video", uri: "file:///recording.mp4", durationSeconds });
        };
      }),
    stopRecording: () => finishRecording.current?.(),
  }));
  return null;
}

function createMemoryOutboxFiles(): OutboxFiles {
  const paths = new Set<string>();
  return {
    saveFile: jest.fn(async (userId, fileName) => void paths.add(`${userId}/${fileName}`)),
    findFile: async (userId, fileName) =>
      paths.has(`${userId}/${fileName}`) ? { uri: `file:///${fileName}`, byteCount: 1000 } : null,
    listFileNames: async (userId) =>
      [...paths].filter((path) => path.startsWith(`${userId}/`)).map((path) => path.split("/")[1]!),
    deleteFile: async (userId, fileName) => void paths.delete(`${userId}/${fileName}`),
  };
}

export function createFakeMediaAdapters() {
  const mediaCapture: MediaCapture = {
    getPermission: jest.fn(async () => "granted"),
    requestPermission: jest.fn(async () => "granted"),
    RecorderView: FakeRecorderView,
    takePhoto: jest.fn(async () => ({
      kind: "photo" as const,
      uri: "file:///photo.jpg",
      durationSeconds: null,
    })),
    pickFromGallery: jest.fn(async (kind) => ({
      kind,
      uri: "file:///picked",
      durationSeconds: 30,
    })),
    recoverPickedMedia: jest.fn(async () => null),
  };
  const mediaFiles: MediaFiles = {
    prepareFile: jest.fn(async ({ uri }) => ({ uri, byteCount: 12 * 1024 * 1024 })),
    uploadFile: jest.fn(async () => ({ status: 200, body: "{}" })),
  };
  const photoFiles: PhotoFiles = {
    pickPhotos: jest.fn(async () => ["file:///first.heic", "file:///second.heic"]),
    getByteCount: jest.fn(async () => 4_000_000),
    encodePhoto: jest.fn(async (uri) => ({ uri, byteCount: 200_000, width: 1280, height: 960 })),
    sharePhoto: jest.fn(async () => undefined),
  };
  return {
    mediaCapture: jest.mocked(mediaCapture),
    mediaFiles: jest.mocked(mediaFiles),
    outboxFiles: jest.mocked(createMemoryOutboxFiles()),
    photoFiles: jest.mocked(photoFiles),
  };
}
