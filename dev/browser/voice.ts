import type { PlaybackStatus, VoiceAudio, VoiceRecorderProps } from "mobile/src/adapters/voice";
import { useEffect, useImperativeHandle, useRef } from "react";

const SILENCE_DECIBELS = -160;

async function openRecording() {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const recorder = new MediaRecorder(stream);
  const blob = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.start();
  const startMs = performance.now();

  return {
    blob,
    getStatus() {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      const amplitude = Math.hypot(...samples) / Math.sqrt(samples.length);
      const decibels = Math.max(20 * Math.log10(amplitude), SILENCE_DECIBELS);
      return { durationMs: performance.now() - startMs, decibels };
    },
    close() {
      if (recorder.state === "inactive") return;
      recorder.stop();
      stream.getTracks().forEach((track) => track.stop());
      void context.close();
    },
  };
}

/** Records WebM, which the server converts. */
function BrowserRecorder({ ref }: VoiceRecorderProps) {
  const recordingRef = useRef<Awaited<ReturnType<typeof openRecording>>>(null);
  useEffect(() => () => recordingRef.current?.close(), []);
  useImperativeHandle(ref, () => ({
    async startRecording() {
      recordingRef.current = await openRecording();
    },
    getStatus: () => recordingRef.current!.getStatus(),
    async stopRecording() {
      const recording = recordingRef.current!;
      const { durationMs } = recording.getStatus();
      recording.close();
      return { uri: URL.createObjectURL(await recording.blob), durationMs };
    },
  }));
  return null;
}

async function getPermission() {
  const { state } = await navigator.permissions.query({ name: "microphone" });
  return state === "prompt" ? "undetermined" : state;
}

export const browserVoiceAudio: VoiceAudio = {
  getPermission,
  async requestPermission() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
    stream?.getTracks().forEach((track) => track.stop());
    return stream ? "granted" : "denied";
  },
  Recorder: BrowserRecorder,

  createPlayer({ uri, headers }, onStatus) {
    const audio = new Audio();
    let isReleased = false;
    let shouldPlay = false;
    const reportStatus = (state: PlaybackStatus["state"]) =>
      isReleased || onStatus({ state, positionMs: audio.currentTime * 1000 });
    audio.ontimeupdate = () => audio.paused || reportStatus("playing");
    audio.onended = () => reportStatus("finished");

    /** An audio element sends no Authorization header, so it plays a fetched copy. */
    async function loadSource() {
      const response = await fetch(uri, { headers });
      if (!response.ok) throw new Error(`the voice file returned status=${response.status}`);
      audio.src = URL.createObjectURL(await response.blob());
    }

    function pause() {
      shouldPlay = false;
      audio.pause();
    }

    return {
      async play(positionMs) {
        shouldPlay = true;
        try {
          if (!audio.src) await loadSource();
          audio.currentTime = positionMs / 1000;
          if (shouldPlay) await audio.play();
        } catch {
          if (shouldPlay) reportStatus("failed");
        }
      },
      pause,
      setRate: (rate) => Object.assign(audio, { playbackRate: rate, defaultPlaybackRate: rate }),
      release() {
        isReleased = true;
        pause();
        URL.revokeObjectURL(audio.src);
      },
    };
  },
};
