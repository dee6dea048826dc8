import type { Voice } from "./voice";

export const MAX_PICKED_PHOTO_COUNT = 10;

/** A photo or voice file in the outbox. `id` is the client id of its upload. */
export type LocalAttachment = { id: string } & (
  { kind: "photo"; width: number; height: number } | ({ kind: "voice" } & Voice)
);

const FILE_EXTENSIONS: Record<LocalAttachment["kind"], string> = { photo: "jpg", voice: "m4a" };

export function getAttachmentFileName({ id, kind }: LocalAttachment): string {
  return `${id}.${FILE_EXTENSIONS[kind]}`;
}

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

/** Returns the width of a thumbnail divided by its height. An extreme photo is cropped. */
export function getThumbnailAspectRatio({ width, height }: { width: number; height: number }) {
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}
