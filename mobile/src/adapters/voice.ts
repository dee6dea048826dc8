import type { ComponentType, Ref } from "react";

import type { CapturePermission } from "./media";

export interface VoiceRecorderHandle {
  /** Rejects if the microphone is unavailable. */
  startRecording(): Promise<void>;
  /** `decibels` runs from -160 (silence) to 0. */
  getStatus(): { durationMs: number; decibels: number };
  /** Frees the microphone. Rejects if no file was written. */
  stopRecording(): Promise<{ uri: string; durationMs: number }>;
}

export interface VoiceRecorderProps {
  ref: Ref<VoiceRecorderHandle>;
}

export interface VoiceSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface PlaybackStatus {
  state: "loading" | "playing" | "paused" | "finished" | "failed";
  positionMs: number;
}

export interface VoicePlayer {
  /** A failure is reported as a status. */
  play(positionMs: number): Promise<void>;
  pause(): void;
  setRate(rate: number): void;
  /** No status is reported afterwards. */
  release(): void;
}

export interface VoiceAudio {
  getPermission(): Promise<CapturePermission>;
  requestPermission(): Promise<CapturePermission>;
  /** Renders nothing, and owns a recorder while it is mounted. */
  Recorder: ComponentType<VoiceRecorderProps>;
  createPlayer(source: VoiceSource, onStatus: (status: PlaybackStatus) => void): VoicePlayer;
}
