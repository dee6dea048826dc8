import {
  mediaDevices,
  MediaStream,
  permissions,
  RTCPeerConnection,
  RTCView,
} from "react-native-webrtc";

import { type CallVideoProps, type MediaTrack, VIDEO_CONSTRAINTS, type WebRtc } from "../webRtc";

type Constraints = Parameters<typeof mediaDevices.getUserMedia>[0];

// RTCView shows streams, not tracks, so each track has a stream of its own.
const streamsByTrack = new WeakMap<MediaTrack, MediaStream>();

async function openTrack(constraints: Constraints): Promise<MediaTrack> {
  const stream = await mediaDevices.getUserMedia(constraints);
  const [track] = stream.getTracks();
  if (!track) throw new Error(`no track for constraints=${JSON.stringify(constraints)}`);
  streamsByTrack.set(track, stream);
  return track;
}

function CallVideo({ track, isMirrored, isOverlay, ...viewProps }: CallVideoProps) {
  return (
    <RTCView
      streamURL={streamsByTrack.get(track)?.toURL()}
      mirror={isMirrored}
      objectFit="cover"
      zOrder={isOverlay ? 1 : 0}
      {...viewProps}
    />
  );
}

export const nativeWebRtc: WebRtc = {
  async hasMicrophonePermission() {
    return (await permissions.query({ name: "microphone" })) === permissions.RESULT.GRANTED;
  },
  openMicrophone: () => openTrack({ audio: true }),
  openCamera: (facingMode) => openTrack({ video: { ...VIDEO_CONSTRAINTS, facingMode } }),
  closeTrack(track) {
    // In this library `track.stop()` only disables a track; `release` frees the device.
    streamsByTrack.get(track)?.release();
    streamsByTrack.delete(track);
  },
  createPeerConnection(iceServers, listeners) {
    const connection = new RTCPeerConnection({ iceServers, bundlePolicy: "max-bundle" });
    connection.addEventListener("icecandidate", ({ candidate }) => {
      if (!candidate) return;
      const { sdpMid = null, sdpMLineIndex = null } = candidate;
      listeners.onIceCandidate({ candidate: candidate.candidate, sdpMid, sdpMLineIndex });
    });
    connection.addEventListener("track", ({ track }) => {
      if (track?.kind !== "video" || streamsByTrack.has(track)) return;
      streamsByTrack.set(track, new MediaStream([track]));
    });
    connection.addEventListener("connectionstatechange", () => {
      listeners.onConnectionStateChange(connection.connectionState);
    });
    return connection;
  },
  CallVideo,
};
