import {
  type AudioStatus,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from "expo-audio";
import { useKeepAwake } from "expo-keep-awake";
import { useImperativeHandle, useRef } from "react";

import type { PlaybackStatus, VoiceAudio, VoiceRecorderProps } from "../voice";
import { combinePermissions } from "./permissions";

// `LOW_QUALITY` would be AMR on Android. The outbox copies a sent file out of the cache.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
};
const SILENCE_DECIBELS = -160;
const STATUS_INTERVAL_MS = 100;

/** iOS refuses `allowsRecording` without `playsInSilentMode`, and resets each omitted field. */
function setAudioMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: "doNotMix",
  });
}

function NativeRecorder({ ref }: VoiceRecorderProps) {
  const hasErrorRef = useRef(false);
  // Android reports a failed `stop` here instead of rejecting.
  const recorder = useAudioRecorder(RECORDING_OPTIONS, ({ hasError }) => {
    if (hasError) hasErrorRef.current = true;
  });
  useKeepAwake();

  useImperativeHandle(ref, () => ({
    async startRecording() {
      hasErrorRef.current = false;
      await setAudioMode(true);
      // Without options, iOS overwrites the last recording.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record();
    },
    getStatus() {
      const { durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
      return { durationMs: durationMillis, decibels: metering };
    },
    async stopRecording() {
      let durationMs: number;
      try {
        // `stop` resets the duration.
        durationMs = recorder.getStatus().durationMillis;
        await recorder.stop();
      } finally {
        // iOS refuses the change during a phone call.
        await setAudioMode(false).catch(() => undefined);
      }
      const { uri } = recorder;
      if (hasErrorRef.current || !uri) throw new Error("the recorder stopped without a file");
      return { uri, durationMs };
    },
  }));
  return null;
}

function getPlaybackState(status: AudioStatus): PlaybackStatus["state"] {
  if (status.error) return "failed";
  if (status.didJustFinish) return "finished";
  if (!status.isLoaded || status.isBuffering) return "loading";
  return status.playing ? "playing" : "paused";
}

export const nativeVoiceAudio: VoiceAudio = {
  getPermission: async () => combinePermissions([await getRecordingPermissionsAsync()]),
  requestPermission: async () => combinePermissions([await requestRecordingPermissionsAsync()]),
  Recorder: NativeRecorder,

  createPlayer(source, onStatus) {
    // On iOS a pausing player would deactivate the session that a recorder or call has just taken.
    const player = createAudioPlayer(source, {
      updateInterval: STATUS_INTERVAL_MS,
      keepAudioSessionActive: true,
    });
    const subscription = player.addListener("playbackStatusUpdate", (status) =>
      onStatus({ state: getPlaybackState(status), positionMs: status.currentTime * 1000 }),
    );
    // `shouldPlay` is false after a pause or release that overtook the asynchronous `play`.
    let shouldPlay = false;

    function pause() {
      shouldPlay = false;
      player.pause();
    }

    return {
      async play(positionMs) {
        shouldPlay = true;
        try {
          await Promise.all([setAudioMode(false), player.seekTo(positionMs / 1000)]);
          if (shouldPlay) player.play();
        } catch {
          if (shouldPlay) onStatus({ state: "failed", positionMs });
        }
      },
      pause,
      setRate: (rate) => player.setPlaybackRate(rate, "high"),
      release() {
        subscription.remove();
        pause();
        player.remove();
        player.release();
      },
    };
  },
};
