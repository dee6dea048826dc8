/** Makes video files, and submits them for a helper through the real API. */
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdirSync, readFileSync } from "node:fs";

import type { Schemas } from "../../mobile/src/api/types";
import { type Account, callApi } from "./api";
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from "./environment";
import { expect } from "./fixtures";

export const SAMPLE_MEDIA_DIRECTORY = `${ROOT_DIRECTORY}/backend/dev/sample_media/rendered/09`;
export const SAMPLE_VIDEO_PATH = `${SAMPLE_MEDIA_DIRECTORY}/360p.mp4`;
export const CONVERSION_TIMEOUT_MS = 90_000;

// The display matrix of a rotation by 90 degrees, in 16.16 and 2.30 fixed point.
const ROTATION_MATRIX = [0, 0x10000, 0, -0x10000, 0, 0, 0, 0, 0x40000000];
const TRACK_HEADER_MATRIX_OFFSET = 44;

/** Returns the MP4 that ffmpeg writes from `inputArguments` and the space-separated `options`. */
export function encodeVideo(inputArguments: string[], options: string): Buffer<ArrayBuffer> {
  const outputPath = `${OUTPUT_DIRECTORY}/video-${process.pid}.mp4`;
  const outputArguments = `${options} -preset ultrafast -movflags +faststart`.split(" ");
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync("ffmpeg", ["-y", "-v", "error", ...inputArguments, ...outputArguments, outputPath]);
  return readFileSync(outputPath);
}

/** A 30 s MP4 as a phone writes it: sideways frames, a rotation of 90 degrees and a GPS tag. */
export function createPhoneVideo(): Buffer<ArrayBuffer> {
  const video = encodeVideo(
    ["-stream_loop", "1", "-i", SAMPLE_VIDEO_PATH],
    "-f lavfi -i sine -t 30 -r 5 -vf transpose=2 -metadata location=+13.7317+100.5842/",
  );
  // ffmpeg's option for the rotation differs between its versions.
  const matrixOffset = video.indexOf("tkhd") + TRACK_HEADER_MATRIX_OFFSET;
  ROTATION_MATRIX.forEach((value, index) => video.writeInt32BE(value, matrixOffset + 4 * index));
  return video;
}

export function fetchOwnProfile(helper: Account) {
  return callApi<Schemas["OwnHelperProfile"]>(helper, "GET", "/me/helper-profile");
}

/** Uploads `video`, waits for its conversion, and sends `helper`'s profile for review with it. */
export async function submitVideo(helper: Account, video: Buffer<ArrayBuffer>) {
  const videoId = randomUUID();
  await callApi(helper, "PUT", `/me/videos/${videoId}`, new Blob([video]));
  await expect
    .poll(() => callApi(helper, "GET", `/me/videos/${videoId}`), { timeout: CONVERSION_TIMEOUT_MS })
    .toMatchObject({ status: "ready" });
  return submitChanges(helper, { videoId });
}

/** Saves `helper`'s current profile with `changes`, confirming any review that they need. */
export async function submitChanges(helper: Account, changes: object = {}) {
  const { submission, version } = await fetchOwnProfile(helper);
  return callApi<Schemas["OwnHelperProfile"]>(helper, "PUT", "/me/helper-profile", {
    ...submission,
    ...changes,
    version,
    bgConsent: true,
    isReviewConfirmed: true,
  });
}
