import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { CameraFacing } from "../adapters/webRtc";
import type { UserSummary } from "../api/types";

export type CallPhase =
  "permission" | "outgoing" | "incoming" | "connecting" | "active" | "reconnecting" | "ended";

export type ShownOutcome =
  | "completed"
  | "busy"
  | "declined"
  | "unanswered"
  | "unreachable"
  | "missed"
  | "failed"
  | "notConnected"
  | "answerFailed"
  | "offline"
  | "unavailable"
  | "alreadyInCall"
  | "rateLimited"
  | "microphoneDenied";

/**
 * Two outcomes have no screen. `subscriptionRequired` opens the paywall, and `dismissed` means that
 * the user cancelled, declined or answered on another device.
 */
export type CallOutcome = ShownOutcome | "subscriptionRequired" | "dismissed";

export function isShownOutcome(outcome: CallOutcome | null): outcome is ShownOutcome {
  return outcome !== null && outcome !== "subscriptionRequired" && outcome !== "dismissed";
}

export interface CallParties {
  chatId: string;
  peer: Pick<UserSummary, "id" | "displayName" | "posterUrl">;
}

export interface CallState extends CallParties {
  id: string;
  isCaller: boolean;
  phase: CallPhase;
  outcome: CallOutcome | null;
  connectedAtMs: number | null;
  endedAtMs: number | null;
  isMicrophoneOpen: boolean;
  isMuted: boolean;
  isCameraDenied: boolean;
  cameraFacing: CameraFacing;
  localVideoTrackId: string | null;
  isPeerMuted: boolean;
  isPeerCameraOn: boolean;
  remoteVideoTrackId: string | null;
}

export type CallCommand =
  | "dial"
  | "answerWithVideo"
  | "answerWithAudio"
  | "hangUp"
  | "toggleMute"
  | "toggleCamera"
  | "flipCamera";

export const callRequested = createAction<CallParties>("call/requested");
export const callCommandIssued = createAction<CallCommand>("call/commandIssued");

export const callSlice = createSlice({
  name: "call",
  initialState: { current: null as CallState | null },
  reducers: {
    callChanged(state, { payload }: PayloadAction<CallState>) {
      state.current = payload;
    },
    callClosed(state) {
      state.current = null;
    },
  },
  selectors: {
    selectCall: (state) => state.current,
    /** Whether a call screen covers the app. */
    selectIsInCall: (state) => state.current !== null,
  },
});

export const { callChanged, callClosed } = callSlice.actions;
export const { selectCall, selectIsInCall } = callSlice.selectors;
