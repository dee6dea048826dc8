import type { LocalMedia, MediaKind } from "../adapters/media";

// These limits match the server's. The app checks them before a transfer uses mobile data.
export const MIN_VIDEO_SECONDS = 15;
export const MAX_VIDEO_SECONDS = 60;
export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_UPLOAD_BYTES: Record<MediaKind | "voice", number> = {
  video: 50 * BYTES_PER_MEGABYTE,
  photo: 15 * BYTES_PER_MEGABYTE,
  voice: 2 * BYTES_PER_MEGABYTE,
};

/** Returns the server's error code for a duration outside the limits once rounded. */
export function findDurationError({ kind, durationSeconds }: LocalMedia) {
  if (kind !== "video" || durationSeconds === null) return null;
  if (Math.round(durationSeconds) < MIN_VIDEO_SECONDS) return "video_too_short";
  return Math.round(durationSeconds) > MAX_VIDEO_SECONDS ? "video_too_long" : null;
}
