import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";

import type { LocalMedia, RecorderHandle } from "../../../adapters/media";
import { findDurationError, MAX_VIDEO_SECONDS } from "../../../domain/mediaLimits";

export const COUNTDOWN_SECONDS = 3;
const TICK_INTERVAL_MS = 200;

type Phase = "opening" | "ready" | "countdown" | "recording" | "failed";

/** Runs the countdown and the recording. `elapsedSeconds` counts from the start of the phase. */
export function useRecording(onRecorded: (video: LocalMedia) => void) {
  const recorderRef = useRef<RecorderHandle>(null);
  const [phase, setPhase] = useState<Phase>("opening");
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const [isTooShort, setIsTooShort] = useState(false);

  function enterPhase(nextPhase: Phase) {
    setElapsedSeconds(0);
    setPhase(nextPhase);
  }

  const recordVideo = useEffectEvent(async () => {
    enterPhase("recording");
    const video = await recorderRef.current?.recordVideo(MAX_VIDEO_SECONDS).catch(() => null);
    if (!video) return enterPhase("failed");
    if (findDurationError(video) !== "video_too_short") return onRecorded(video);
    setIsTooShort(true);
    enterPhase("ready");
  });

  useEffect(() => {
    if (phase !== "countdown") return;
    const timer = setTimeout(() => void recordVideo(), COUNTDOWN_SECONDS * 1000);
    return () => clearTimeout(timer);
  }, [phase]);

  useEffect(() => {
    if (phase !== "countdown" && phase !== "recording") return;
    const startTime = Date.now();
    const updateElapsedTime = () => setElapsedSeconds((Date.now() - startTime) / 1000);
    const timer = setInterval(updateElapsedTime, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [phase]);

  function toggleRecording() {
    setIsTooShort(false);
    if (phase === "recording") recorderRef.current?.stopRecording();
    else enterPhase(phase === "countdown" ? "ready" : "countdown");
  }

  const handleReady = useCallback(
    () => setPhase((currentPhase) => (currentPhase === "opening" ? "ready" : currentPhase)),
    [],
  );

  return {
    recorderRef,
    phase,
    elapsedSeconds,
    isTooShort,
    toggleRecording,
    reopenCamera: () => enterPhase("opening"),
    handleReady,
    handleError: () => enterPhase("failed"),
  };
}
