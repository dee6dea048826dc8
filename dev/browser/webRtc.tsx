import { useEffect, useRef } from "react";
import { View } from "react-native";

import {
  type CallVideoProps,
  type MediaTrack,
  VIDEO_CONSTRAINTS,
  type WebRtc,
} from "mobile/src/adapters/webRtc";

const tracksById = new Map<string, MediaStreamTrack>();

async function openTrack(constraints: MediaStreamConstraints): Promise<MediaTrack> {
  const [track] = (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();
  if (!track) throw new Error(`no track for constraints=${JSON.stringify(constraints)}`);
  tracksById.set(track.id, track);
  return track;
}

function CallVideo({ trackId, isMirrored, style, testID }: CallVideoProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const track = tracksById.get(trackId);
    if (videoRef.current && track) videoRef.current.srcObject = new MediaStream([track]);
  }, [trackId]);

  const transform = isMirrored ? "scaleX(-1)" : undefined;
  return (
    <View style={style}>
      <video
        ref={videoRef}
        data-testid={testID}
        autoPlay
        muted
        playsInline
        style={{ width: "100%", height: "100%", objectFit: "cover", transform }}
      />
    </View>
  );
}

export const browserWebRtc: WebRtc = {
  async hasMicrophonePermission() {
    return (await navigator.permissions.query({ name: "microphone" })).state === "granted";
  },
  openMicrophone: () => openTrack({ audio: true }),
  openCamera: (facingMode) => openTrack({ video: { ...VIDEO_CONSTRAINTS, facingMode } }),
  closeTrack(track) {
    tracksById.get(track.id)?.stop();
    tracksById.delete(track.id);
  },
  createPeerConnection(iceServers, listeners) {
    const connection = new RTCPeerConnection({ iceServers, bundlePolicy: "max-bundle" });
    const speaker = new Audio();
    speaker.autoplay = true;
    connection.ontrack = ({ track }) => {
      tracksById.set(track.id, track);
      if (track.kind === "audio") speaker.srcObject = new MediaStream([track]);
    };
    connection.onicecandidate = (event) => {
      if (!event.candidate) return;
      const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
      listeners.onIceCandidate({ candidate, sdpMid, sdpMLineIndex });
    };
    connection.onconnectionstatechange = () => {
      listeners.onConnectionStateChange(connection.connectionState);
    };
    return connection;
  },
  CallVideo,
};
