import type { Schemas } from "../api/types";
import type { CallOutcome, CallParties, CallState } from "../store/callSlice";

export type CallRecord = Schemas["CallResponse"];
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
export function getRecordOutcome(call: CallRecord, isCaller: boolean): CallOutcome {
  if (call.answeredAt !== null) return call.endReason === "failed" ? "failed" : "completed";
  if (!isCaller) return call.status === "missed" ? "missed" : "dismissed";
  if (call.endReason === "cancelled" || call.endReason === null) return "unanswered";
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

/** Returns what the user is told about a refused invite or accept. */
export function getErrorOutcome(errorCode: string): CallOutcome {
  return OUTCOMES_BY_ERROR_CODE[errorCode] ?? "failed";
}
