import type { Schemas } from "../api/types";
import type { CallOutcome, CallParties, CallState } from "../store/callSlice";

export type CallRecord = Schemas["CallResponse"];
export type CallEnd = Schemas["CallEndInput"];
export type CallSignal = Schemas["CallSignalInput"]["signal"];

export function createCallState(id: string, parties: CallParties, isCaller: boolean): CallState {
  return {
    ...parties,
    id,
    isCaller,
    phase: isCaller ? "outgoing" : "incoming",
    outcome: null,
    connectedAtMs: null,
    endedAtMs: null,
    isMicrophoneOpen: false,
    isMuted: false,
    isCameraDenied: false,
    cameraFacing: "user",
    localVideoTrackId: null,
    isPeerMuted: false,
    isPeerCameraOn: false,
    remoteVideoTrackId: null,
  };
}

/** Returns what the user is told about a call that the server has ended. */
export function getRecordOutcome(call: CallRecord, state: CallState): CallOutcome {
  if (state.connectedAtMs !== null) return call.endReason === "failed" ? "failed" : "completed";
  if (call.answeredAt !== null) return state.phase === "incoming" ? "dismissed" : "notConnected";
  if (!state.isCaller) return call.status === "missed" ? "missed" : "dismissed";
  if (call.endReason === "cancelled" || call.endReason === null) return "unanswered";
  // Before an answer, only the callee's phone ends a call as failed, as when it has no microphone.
  if (call.endReason === "failed") return call.status === "ended" ? "answerFailed" : "notConnected";
  return call.endReason;
}

const OUTCOMES_BY_ERROR_CODE: Partial<Record<string, CallOutcome>> = {
  already_in_call: "alreadyInCall",
  blocked: "unavailable",
  call_on_other_device: "dismissed",
  network: "offline",
  not_found: "unavailable",
  subscription_required: "subscriptionRequired",
  too_many_requests: "rateLimited",
  user_unavailable: "unavailable",
};

/** Returns what the user is told about a rejected invite or accept. */
export function getErrorOutcome(errorCode: string): CallOutcome {
  return OUTCOMES_BY_ERROR_CODE[errorCode] ?? "notConnected";
}
