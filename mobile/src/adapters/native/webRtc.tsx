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
const streamsByTrackId = new Map<string, MediaStream>();

async function openTrack(constraints: Constraints): Promise<MediaTrack> {
  const stream = await mediaDevices.getUserMedia(constraints);
  const [track] = stream.getTracks();
  if (!track) throw new Error(`no track for constraints=${JSON.stringify(constraints)}`);
  streamsByTrackId.set(track.id, stream);
  return track;
}

function CallVideo({ trackId, isMirrored, isOverlay, ...viewProps }: CallVideoProps) {
  return (
    <RTCView
      streamURL={streamsByTrackId.get(trackId)?.toURL()}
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
    streamsByTrackId.get(track.id)?.release();
    streamsByTrackId.delete(track.id);
  },
  createPeerConnection(iceServers, listeners) {
    const connection = new RTCPeerConnection({ iceServers, bundlePolicy: "max-bundle" });
    connection.addEventListener("icecandidate", ({ candidate }) => {
      if (!candidate) return;
      const { sdpMid = null, sdpMLineIndex = null } = candidate;
      listeners.onIceCandidate({ candidate: candidate.candidate, sdpMid, sdpMLineIndex });
    });
    connection.addEventListener("track", ({ track }) => {
      if (track?.kind !== "video" || streamsByTrackId.has(track.id)) return;
      streamsByTrackId.set(track.id, new MediaStream([track]));
    });
    connection.addEventListener("connectionstatechange", () => {
      listeners.onConnectionStateChange(connection.connectionState);
    });
    return connection;
  },
  CallVideo,
};
