import { File, Paths } from "expo-file-system";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import { Video } from "react-native-compressor";

import type { MediaFiles, TransferOptions } from "../media";
import { encodePhoto } from "./photoEncoding";

const VIDEO_LONG_EDGE_PIXELS = 1280;
const PHOTO_LONG_EDGE_PIXELS = 2400;
const JPEG_QUALITY = 0.85;

/** A locked screen suspends the app, which fails a compression or an upload. */
async function runWithScreenAwake<Result>(tag: string, operation: Promise<Result>) {
  activateKeepAwakeAsync(tag).catch(() => undefined);
  try {
    return await operation;
  } finally {
    deactivateKeepAwake(tag).catch(() => undefined);
  }
}

async function compressVideo(
  uri: string,
  { signal, onProgress }: TransferOptions,
): Promise<string> {
  const getCancellationId = (cancellationId: string) => {
    signal.addEventListener("abort", () => Video.cancelCompression(cancellationId));
  };
  const options = { maxSize: VIDEO_LONG_EDGE_PIXELS, getCancellationId };
  const outputUri = await Video.compress(uri, options, onProgress);
  if (Platform.OS !== "ios" || outputUri === uri) return outputUri;
  // On iOS the output is in the temporary directory, and a sign-out clears only the cache.
  const outputFile = new File(outputUri);
  await outputFile.move(Paths.cache);
  return outputFile.uri;
}

async function convertPhoto(uri: string): Promise<string> {
  return (await encodePhoto(uri, PHOTO_LONG_EDGE_PIXELS, JPEG_QUALITY)).uri;
}

export const nativeMediaFiles: MediaFiles = {
  async prepareFile({ kind, uri }, options) {
    const conversion = kind === "video" ? compressVideo(uri, options) : convertPhoto(uri);
    const outputUri = await runWithScreenAwake(uri, conversion);
    return { uri: outputUri, byteCount: new File(outputUri).size };
  },

  uploadFile(file, { url, headers, signal, onProgress }) {
    const upload = new File(file.uri).upload(url, {
      httpMethod: "PUT",
      // The default, a background session on iOS, waits for a network instead of failing.
      sessionType: "foreground",
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent / file.byteCount),
    });
    return runWithScreenAwake(url, upload);
  },
};
