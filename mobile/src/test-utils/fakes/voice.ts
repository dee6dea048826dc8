import { useImperativeHandle } from "react";

import type { CapturePermission } from "../../adapters/media";
import type { PlaybackStatus, VoiceRecorderProps, VoiceSource } from "../../adapters/voice";

function createFakePlayer(source: VoiceSource, reportStatus: (status: PlaybackStatus) => void) {
  return {
    source,
    reportStatus,
    play: jest.fn(async (positionMs: number) => reportStatus({ state: "playing", positionMs })),
    pause: jest.fn(),
    setRate: jest.fn(),
    release: jest.fn(),
  };
}

/** A microphone that has always recorded 3 s, and players that start at once. */
export function createFakeVoiceAudio() {
  const players: ReturnType<typeof createFakePlayer>[] = [];
  const recorder = {
    startRecording: jest.fn(async () => undefined),
    getStatus: jest.fn(() => ({ durationMs: 3000, decibels: -20 })),
    stopRecording: jest.fn(async () => ({ uri: "file:///recording.m4a", durationMs: 3000 })),
  };
  return {
    players,
    recorder,
    getPermission: jest.fn(async (): Promise<CapturePermission> => "granted"),
    requestPermission: jest.fn(async (): Promise<CapturePermission> => "granted"),
    Recorder({ ref }: VoiceRecorderProps) {
      useImperativeHandle(ref, () => recorder);
      return null;
    },
    createPlayer(source: VoiceSource, onStatus: (status: PlaybackStatus) => void) {
      const player = createFakePlayer(source, onStatus);
      players.push(player);
      return player;
    },
  };
}
