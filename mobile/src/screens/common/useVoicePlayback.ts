import { useCallback, useEffect, useRef, useState } from "react";

import { useAdapters } from "../../adapters";
import type { PlaybackStatus, VoicePlayer, VoiceSource } from "../../adapters/voice";
import { useIsAudioAllowed } from "./useIsAudioAllowed";

const RATES = [1, 1.5, 2];

// The app has at most one player, and this function releases it.
let releaseCurrentPlayer: (() => void) | undefined;

function replaceCurrentPlayer(releasePlayer?: () => void) {
  releaseCurrentPlayer?.();
  releaseCurrentPlayer = releasePlayer;
}

export function stopVoicePlayback() {
  replaceCurrentPlayer();
}

/** Plays `source`, which is first loaded by `play`. A stopped message keeps its position. */
export function useVoicePlayback(source: VoiceSource | null) {
  const { voiceAudio, speech } = useAdapters();
  const isAudioAllowed = useIsAudioAllowed();
  const playerRef = useRef<VoicePlayer>(null);
  const [status, setStatus] = useState<PlaybackStatus>({ state: "paused", positionMs: 0 });
  const [rate, setRate] = useState(1);
  const isActive = status.state === "playing" || status.state === "loading";

  const releasePlayer = useCallback(() => {
    if (!playerRef.current) return;
    playerRef.current.release();
    playerRef.current = null;
    setStatus(({ positionMs }) => ({ state: "paused", positionMs }));
  }, []);
  useEffect(() => (isAudioAllowed ? releasePlayer : undefined), [isAudioAllowed, releasePlayer]);

  function handleStatus({ state, positionMs }: PlaybackStatus) {
    if (state === "finished" || state === "failed") releasePlayer();
    if (state === "finished") setStatus({ state, positionMs: 0 });
    else if (state === "playing") setStatus({ state, positionMs });
    // A player that has not sought yet reports position 0.
    else setStatus((previousStatus) => ({ ...previousStatus, state }));
  }

  function play(positionMs: number) {
    if (!source) return;
    void speech.stop();
    if (!playerRef.current) {
      replaceCurrentPlayer(releasePlayer);
      playerRef.current = voiceAudio.createPlayer(source, handleStatus);
      playerRef.current.setRate(rate);
    }
    setStatus({ state: "loading", positionMs });
    void playerRef.current.play(positionMs);
  }

  return {
    ...status,
    rate,
    isActive,
    togglePlayback() {
      if (!isActive) return play(status.positionMs);
      playerRef.current?.pause();
      setStatus({ ...status, state: "paused" });
    },
    seekTo(positionMs: number) {
      if (isActive) play(positionMs);
      else setStatus({ state: "paused", positionMs });
    },
    cycleRate() {
      const nextRate = RATES[RATES.indexOf(rate) + 1] ?? 1;
      playerRef.current?.setRate(nextRate);
      setRate(nextRate);
    },
  };
}
