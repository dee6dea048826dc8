import type { PreparedFile } from "./media";

/** The files of one user's outbox. Unlike a cache, they outlive a restart and low storage. */
export interface OutboxFiles {
  /** Copies the file at `uri`. */
  saveFile(userId: string, fileName: string, uri: string): Promise<void>;
  findFile(userId: string, fileName: string): Promise<PreparedFile | null>;
  listFileNames(userId: string): Promise<string[]>;
  deleteFile(userId: string, fileName: string): Promise<void>;
}

export interface EncodedPhoto extends PreparedFile {
  width: number;
  height: number;
}

export interface PhotoFiles {
  /** Resolves with the URIs of at most `maxCount` photos, and with none if the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
  getByteCount(uri: string): Promise<number>;
  /** Writes an upright JPEG without metadata. `quality` runs from 0 to 1. */
  encodePhoto(uri: string, maxEdgePixels: number, quality: number): Promise<EncodedPhoto>;
  /** Downloads the JPEG and opens the share sheet. */
  sharePhoto(fileName: string, url: string, headers: Record<string, string>): Promise<void>;
}

export interface AttachmentAdapters {
  outboxFiles: OutboxFiles;
  photoFiles: PhotoFiles;
}
