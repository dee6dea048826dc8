import type {
  CapturePermission,
  LocalMedia,
  MediaCapture,
  MediaKind,
  RecorderViewProps,
} from "mobile/src/adapters/media";
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";

const PREVIEW_STYLE = {
  position: "absolute",
  width: "100%",
  height: "100%",
  objectFit: "cover",
  transform: "scaleX(-1)",
} as const;

function openCamera(kind: MediaKind): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: true, audio: kind === "video" });
}

function closeCamera(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function chooseFile(kind: MediaKind): Promise<LocalMedia | null> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = kind === "video" ? "video/*" : "image/*";
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { kind, uri: URL.createObjectURL(file), durationSeconds: null } : null);
    };
    input.click();
  });
}

function runRecorder(recorder: MediaRecorder, maxSeconds: number): Promise<LocalMedia> {
  const startTime = performance.now();
  const timeoutId = setTimeout(() => recorder.stop(), maxSeconds * 1000);
  recorder.start();
  return new Promise((resolve) => {
    recorder.ondataavailable = ({ data }) => {
      clearTimeout(timeoutId);
      const durationSeconds = (performance.now() - startTime) / 1000;
      resolve({ kind: "video", uri: URL.createObjectURL(data), durationSeconds });
    };
  });
}

function BrowserRecorderView({ ref, onReady, onError }: RecorderViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const streamPromise = openCamera("video");
    streamPromise.then(
      (stream) => {
        recorderRef.current = new MediaRecorder(stream);
        if (videoRef.current) videoRef.current.srcObject = stream;
      },
      () => reportError(),
    );
    return () => void streamPromise.then(closeCamera, () => undefined);
  }, []);

  useImperativeHandle(ref, () => ({
    async recordVideo(maxSeconds) {
      if (!recorderRef.current) throw new Error("recordVideo was called before onReady");
      return runRecorder(recorderRef.current, maxSeconds);
    },
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return <video ref={videoRef} style={PREVIEW_STYLE} autoPlay muted onPlaying={onReady} />;
}

export const browserMediaCapture: MediaCapture = {
  async getPermission(): Promise<CapturePermission> {
    const { state } = await navigator.permissions.query({ name: "camera" });
    return state === "prompt" ? "undetermined" : state;
  },

  async requestPermission(kind) {
    try {
      closeCamera(await openCamera(kind));
      return "granted";
    } catch {
      return "denied";
    }
  },

  RecorderView: BrowserRecorderView,
  takePhoto: () => chooseFile("photo"),
  pickFromGallery: chooseFile,
  recoverPickedMedia: () => Promise.resolve(null),
};
