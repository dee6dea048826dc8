import type { CameraFacing, MediaTrack } from "../adapters/webRtc";
import type { components } from "../api/schema";

type Schemas = components["schemas"];

export type CallRecord = Schemas["CallResponse"];
export type CallSignal = Schemas["CallSignalInput"]["signal"];
export type CallPeer = Schemas["UserSummary"];

export type CallPhase =
  | "permission"
  | "outgoing"
  | "incoming"
  | "connecting"
  | "active"
  | "reconnecting"
  | "ended";

export type CallOutcome =
  | "completed"
  | "busy"
  | "declined"
  | "unanswered"
  | "missed"
  | "failed"
  | "offline"
  | "unavailable"
  | "alreadyInCall"
  | "rateLimited"
  | "microphoneDenied"
  | "subscriptionRequired"
  /** Nothing to tell the user, who cancelled, declined or answered on another device. */
  | "dismissed";

export interface CallParties {
  chatId: string;
  peer: CallPeer;
}

export interface CallState extends CallParties {
  id: string;
  isCaller: boolean;
  phase: CallPhase;
  outcome: CallOutcome | null;
  connectedAtMs: number | null;
  endedAtMs: number | null;
  isMuted: boolean;
  isCameraDenied: boolean;
  cameraFacing: CameraFacing;
  localVideoTrack: MediaTrack | null;
  isPeerMuted: boolean;
  isPeerCameraOn: boolean;
  remoteVideoTrack: MediaTrack | null;
}

export function createCallState(id: string, parties: CallParties, isCaller: boolean): CallState {
  return {
    ...parties,
    id,
    isCaller,
    phase: isCaller ? "outgoing" : "incoming",
    outcome: null,
    connectedAtMs: null,
    endedAtMs: null,
    isMuted: false,
    isCameraDenied: false,
    cameraFacing: "user",
    localVideoTrack: null,
    isPeerMuted: false,
    isPeerCameraOn: false,
    remoteVideoTrack: null,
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
  network_error: "offline",
  not_found: "unavailable",
  subscription_required: "subscriptionRequired",
  too_many_requests: "rateLimited",
  user_unavailable: "unavailable",
};

/** Returns what the user is told about a refused invite or accept. */
export function getErrorOutcome(errorCode: string): CallOutcome {
  return OUTCOMES_BY_ERROR_CODE[errorCode] ?? "failed";
}
