import { createElement } from "react";
import { View } from "react-native";

import type { CallAudioMode } from "../../adapters/callAudio";
import type {
  CallVideoProps,
  IceCandidate,
  IceServer,
  MediaTrack,
  PeerConnection,
  PeerConnectionListeners,
  SessionDescription,
  TrackKind,
} from "../../adapters/webRtc";

function createTransceiver(kind: TrackKind) {
  const sender = {
    track: null as MediaTrack | null,
    async replaceTrack(track: MediaTrack | null) {
      sender.track = track;
    },
  };
  return { direction: "recvonly", sender, receiver: { track: { id: kind, enabled: true } } };
}

/** Follows the signalling states of RTCPeerConnection, and rejects a call in an invalid state. */
class FakePeerConnection implements PeerConnection {
  signalingState = "stable";
  remoteDescription: SessionDescription | null = null;
  candidates: IceCandidate[] = [];
  transceivers: ReturnType<typeof createTransceiver>[] = [];

  constructor(
    readonly iceServers: IceServer[],
    readonly listeners: PeerConnectionListeners,
  ) {}

  addTransceiver(kind: TrackKind) {
    const transceiver = createTransceiver(kind);
    this.transceivers.push(transceiver);
    return transceiver;
  }

  getTransceivers() {
    return this.transceivers;
  }

  async createOffer({ iceRestart }: { iceRestart: boolean }) {
    return { sdp: iceRestart ? "restart-offer-sdp" : "offer-sdp" };
  }

  async createAnswer() {
    return { sdp: "answer-sdp" };
  }

  async setLocalDescription({ type }: SessionDescription) {
    this.signalingState = type === "offer" ? "have-local-offer" : "stable";
  }

  async setRemoteDescription(description: SessionDescription) {
    this.remoteDescription = description;
    this.signalingState = description.type === "offer" ? "have-remote-offer" : "stable";
    if (this.transceivers.length > 0) return;
    this.transceivers = [createTransceiver("audio"), createTransceiver("video")];
  }

  async addIceCandidate(candidate: IceCandidate) {
    if (!this.remoteDescription) throw new Error("remoteDescription is null");
    this.candidates.push(candidate);
  }

  close() {
    this.signalingState = "closed";
  }
}

function createFakeWebRtc() {
  const openTracks = new Map<string, MediaTrack>();
  const connections: FakePeerConnection[] = [];

  function openTrack(id: string): MediaTrack {
    const track = { id, enabled: true };
    openTracks.set(id, track);
    return track;
  }

  return {
    openTracks,
    connections,
    openTrack,
    hasMicrophonePermission: jest.fn(async () => true),
    openMicrophone: jest.fn(async () => openTrack("microphone")),
    openCamera: jest.fn(async (facing: string) => openTrack(`${facing}-camera`)),
    closeTrack: (track: MediaTrack) => void openTracks.delete(track.id),
    createPeerConnection(iceServers: IceServer[], listeners: PeerConnectionListeners) {
      const connection = new FakePeerConnection(iceServers, listeners);
      connections.push(connection);
      return connection;
    },
    CallVideo: ({ testID }: CallVideoProps) => createElement(View, { testID }),
  };
}

export function createFakeCallAdapters() {
  const callAudio = {
    mode: "off" as CallAudioMode,
    setMode(mode: CallAudioMode) {
      callAudio.mode = mode;
    },
    requestHeadsetAccess: jest.fn(async () => undefined),
  };
  return { webRtc: createFakeWebRtc(), callAudio };
}
