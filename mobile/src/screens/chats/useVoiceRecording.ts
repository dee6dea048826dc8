import { type RefObject, useEffect, useState } from "react";

import type { VoiceRecorderHandle } from "../../adapters/voice";
import {
  buildWaveform,
  convertDecibelsToLevel,
  MAX_VOICE_MS,
  MIN_VOICE_MS,
  type Voice,
} from "../../domain/voice";
import { useIsAudioAllowed } from "../common/useIsAudioAllowed";

const METERING_INTERVAL_MS = 100;

type RecordingState =
  | { phase: "starting" | "recording" | "stopping"; durationMs: number; levels: number[] }
  | { phase: "recorded"; uri: string; voice: Voice }
  | { phase: "failed"; errorCode: "voice_recording_failed" | "voice_too_short" };

const STARTING: RecordingState = { phase: "starting", durationMs: 0, levels: [] };
const FAILED: RecordingState = { phase: "failed", errorCode: "voice_recording_failed" };

function requestStop(state: RecordingState): RecordingState {
  return state.phase === "recording" ? { ...state, phase: "stopping" } : state;
}

async function finishRecording(
  recorder: VoiceRecorderHandle,
  levels: number[],
): Promise<RecordingState> {
  const { uri, durationMs } = await recorder.stopRecording();
  if (durationMs < MIN_VOICE_MS) return { phase: "failed", errorCode: "voice_too_short" };
  const voice = { durationMs: Math.min(durationMs, MAX_VOICE_MS), waveform: buildWaveform(levels) };
  return { phase: "recorded", uri, voice };
}

/** Records once `isPermitted`. The time limit, a call or leaving the app stops and keeps it. */
export function useVoiceRecording(
  recorderRef: RefObject<VoiceRecorderHandle | null>,
  isPermitted: boolean,
) {
  const isAudioAllowed = useIsAudioAllowed();
  const [state, setState] = useState(STARTING);
  const shouldStart = state.phase === "starting" && isPermitted;
  const isRecording = state.phase === "recording";
  if (isRecording && !isAudioAllowed) setState(requestStop);

  useEffect(() => {
    if (!shouldStart) return;
    recorderRef.current?.startRecording().then(
      () => setState({ phase: "recording", durationMs: 0, levels: [] }),
      () => setState(FAILED),
    );
  }, [shouldStart, recorderRef]);

  // Every exit from the phase "recording", also an unmount, stops the recorder in this cleanup.
  useEffect(() => {
    const recorder = recorderRef.current;
    if (!isRecording || !recorder) return;
    let levels: number[] = [];
    const timer = setInterval(() => {
      const { durationMs, decibels } = recorder.getStatus();
      levels = [...levels, convertDecibelsToLevel(decibels)];
      const phase = durationMs >= MAX_VOICE_MS ? "stopping" : "recording";
      setState((current) =>
        current.phase === "recording" ? { phase, durationMs, levels } : current,
      );
    }, METERING_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      finishRecording(recorder, levels).then(setState, () => setState(FAILED));
    };
  }, [isRecording, recorderRef]);

  return {
    state,
    stopRecording: () => setState(requestStop),
    restartRecording: () => setState(STARTING),
  };
}
