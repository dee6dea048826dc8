import type { ComponentType } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export type CameraFacing = "user" | "environment";
export type TrackKind = "audio" | "video";

export interface IceServer {
  urls: string[];
  username: string;
  credential: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMid: string | null;
  sdpMLineIndex: number | null;
}

export interface SessionDescription {
  type: "offer" | "answer";
  sdp: string;
}

// The next three types are the parts of the W3C objects that a call uses.

export interface MediaTrack {
  readonly id: string;
  enabled: boolean;
}

export interface Transceiver {
  direction: string;
  readonly sender: { replaceTrack(track: MediaTrack | null): Promise<void> };
  readonly receiver: { readonly track: MediaTrack | null };
}

export interface PeerConnection {
  readonly signalingState: string;
  addTransceiver(kind: TrackKind, options: { direction: "sendrecv" }): Transceiver;
  getTransceivers(): Transceiver[];
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  close(): void;
}

export interface PeerConnectionListeners {
  onIceCandidate(candidate: IceCandidate): void;
  onConnectionStateChange(connectionState: string): void;
}

export interface CallVideoProps {
  trackId: string;
  isMirrored?: boolean;
  /** Draws above another video. */
  isOverlay?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export interface WebRtc {
  /** Resolves whether the microphone may be opened without a system prompt. */
  hasMicrophonePermission(): Promise<boolean>;
  /** Prompts if needed. Rejects when the device is denied or unavailable. */
  openMicrophone(): Promise<MediaTrack>;
  /** Prompts if needed. Rejects when the device is denied or unavailable. */
  openCamera(facing: CameraFacing): Promise<MediaTrack>;
  /** Frees a local or remote track. Close a remote track before its connection. */
  closeTrack(track: MediaTrack): void;
  /** The connection plays the remote audio track by itself. */
  createPeerConnection(iceServers: IceServer[], listeners: PeerConnectionListeners): PeerConnection;
  CallVideo: ComponentType<CallVideoProps>;
}

export const VIDEO_CONSTRAINTS = { width: 1280, height: 720, frameRate: 24 };
