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
  initialState: { current: null as CallState | null, isChatOpen: false },
  reducers: {
    callChanged(state, { payload }: PayloadAction<CallState>) {
      if (payload.id !== state.current?.id || payload.phase === "ended") state.isChatOpen = false;
      state.current = payload;
    },
    callClosed(state) {
      state.current = null;
    },
    callChatToggled(state, { payload: isOpen }: PayloadAction<boolean>) {
      state.isChatOpen = isOpen;
    },
  },
  selectors: {
    selectCall: (state) => state.current,
    /** Whether a call screen covers the app. */
    selectIsInCall: (state) => state.current !== null,
    /** The id of the chat that is open over the call, or null. */
    selectCallChatId: ({ current, isChatOpen }) => (current && isChatOpen ? current.chatId : null),
  },
});

export const { callChanged, callClosed, callChatToggled } = callSlice.actions;
export const { selectCall, selectIsInCall, selectCallChatId } = callSlice.selectors;
