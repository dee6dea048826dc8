import type { ComponentType, Ref } from "react";

export type MediaKind = "video" | "photo";
/** "denied" means that the system no longer asks: only its settings can grant access. */
export type CapturePermission = "granted" | "undetermined" | "denied";

export interface LocalMedia {
  kind: MediaKind;
  uri: string;
  /**
   * The duration is null for a photo, and for a video whose duration the device does not report.
   */
  durationSeconds: number | null;
}

export interface RecorderHandle {
  /** Resolves when recording stops, which may be earlier than `maxSeconds` or `stopRecording`. */
  recordVideo(maxSeconds: number): Promise<LocalMedia>;
  stopRecording(): void;
}

export interface RecorderViewProps {
  ref: Ref<RecorderHandle>;
  onReady: () => void;
  onError: () => void;
}

export interface MediaCapture {
  /** A video needs the camera and the microphone; a photo needs only the camera. */
  getPermission(kind: MediaKind): Promise<CapturePermission>;
  requestPermission(kind: MediaKind): Promise<CapturePermission>;
  /** The front camera's preview, which fills its parent. */
  RecorderView: ComponentType<RecorderViewProps>;
  /** Resolves with null when the user cancels, as `pickFromGallery` does. */
  takePhoto(): Promise<LocalMedia | null>;
  pickFromGallery(kind: MediaKind): Promise<LocalMedia | null>;
  /** Returns what the user chose if Android killed the app while the picker was open. */
  recoverPickedMedia(): Promise<LocalMedia | null>;
}

export interface TransferOptions {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface PreparedFile {
  uri: string;
  byteCount: number;
}

export interface MediaFiles {
  /** Compresses a video to at most 720p, or converts a photo to JPEG. */
  prepareFile(media: LocalMedia, options: TransferOptions): Promise<PreparedFile>;
  /** Sends the file as the body of a PUT. Resolves for every HTTP status. */
  uploadFile(
    file: PreparedFile,
    request: TransferOptions & { url: string; headers: Record<string, string> },
  ): Promise<{ status: number; body: string }>;
}
