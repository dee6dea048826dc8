import { toApiError } from "../adapters/apiErrors";
import type { RealtimeSocket } from "../adapters/platform";
import type { CameraFacing, IceServer, WebRtc } from "../adapters/webRtc";
import type { CallOutcome, CallState } from "../store/callSlice";
import {
  type CallEnd,
  type CallRecord,
  type CallSignal,
  getErrorOutcome,
  getRecordOutcome,
} from "./callState";
import { LocalMedia } from "./LocalMedia";
import { PeerNegotiator } from "./PeerNegotiator";

const HEARTBEAT_INTERVAL_MS = 5000;
const ICE_RESTART_INTERVAL_MS = 10_000;
/** How long the call survives without media or without the server. */
const CONNECTION_TIMEOUT_MS = 30_000;

interface CallDependencies {
  webRtc: WebRtc;
  socket: RealtimeSocket;
  sendEnd(callEnd: CallEnd): void;
  onStateChange(state: CallState): void;
}

/** The state machine of one call. Every exit goes through `finish`, which frees all resources. */
export class CallMachine {
  private readonly localMedia: LocalMedia;
  private negotiator: PeerNegotiator | null = null;
  private iceServers: IceServer[] | null = null;
  private earlySignals: CallSignal[] = [];
  private lastCameraChange = Promise.resolve();
  private heartbeatTimer?: ReturnType<typeof setInterval>;
  private iceRestartTimer?: ReturnType<typeof setInterval>;
  private mediaTimeoutTimer?: ReturnType<typeof setTimeout>;
  private lastHeartbeatTimeMs = 0;

  constructor(
    public state: CallState,
    private readonly dependencies: CallDependencies,
  ) {
    this.localMedia = new LocalMedia(dependencies.webRtc);
  }

  /** Dials, after explaining the system's permission prompt if one is due. */
  async start(): Promise<void> {
    if (await this.dependencies.webRtc.hasMicrophonePermission()) await this.dial();
    else this.update({ phase: "permission" });
  }

  async dial(): Promise<void> {
    this.update({ phase: "outgoing" });
    if (!(await this.openMedia(true))) return;
    const { id: callId, chatId } = this.state;
    await this.join(this.dependencies.socket.emit("call.invite", { callId, chatId }));
    this.startHeartbeat();
  }

  ring(): void {
    this.update({ phase: "incoming" });
    this.startHeartbeat();
  }

  async answer(hasVideo: boolean): Promise<void> {
    if (this.state.phase !== "incoming") return;
    this.update({ phase: "connecting" });
    if (!(await this.openMedia(hasVideo))) return;
    await this.join(this.dependencies.socket.emit("call.accept", { callId: this.state.id }));
  }

  /** Cancels, declines or hangs up. */
  hangUp(): void {
    this.leave(this.state.connectedAtMs === null ? "dismissed" : "completed", false);
  }

  setMuted(isMuted: boolean): void {
    if (this.localMedia.audioTrack) this.localMedia.audioTrack.enabled = !isMuted;
    this.update({ isMuted });
    this.sendMediaState();
  }

  /** Opens the camera that faces `facing`, or closes the camera for null. */
  setCamera(facing: CameraFacing | null): Promise<void> {
    this.lastCameraChange = this.lastCameraChange.then(async () => {
      this.update({ localVideoTrackId: null });
      if (facing === null) this.localMedia.closeCamera();
      else {
        const isCameraDenied = !(await this.localMedia.openCamera(facing));
        const localVideoTrackId = this.localMedia.videoTrack?.id ?? null;
        this.update({ isCameraDenied, localVideoTrackId, cameraFacing: facing });
      }
      this.negotiator?.syncTracks();
      this.sendMediaState();
    });
    return this.lastCameraChange;
  }

  restartIce(): void {
    this.negotiator?.restartIce();
  }

  /** Applies the server's record of the call, from an event or an acknowledgement. */
  receiveRecord(call: CallRecord): void {
    if (call.status === "ended" || call.status === "missed") {
      this.finish(getRecordOutcome(call, this.state));
    } else if (call.status === "active") {
      if (this.state.phase === "incoming") this.finish("dismissed");
      else this.startNegotiation();
    }
  }

  receiveSignal(signal: CallSignal): void {
    if (signal.type === "media_state") {
      this.update({ isPeerCameraOn: signal.isCameraOn, isPeerMuted: signal.isMuted });
    } else if (!this.negotiator) {
      // The caller's offer can overtake the acknowledgement of the accept.
      this.earlySignals.push(signal);
    } else if (signal.type === "candidate") {
      this.negotiator.receiveCandidate(signal);
    } else if (signal.type === "restart_request") {
      this.negotiator.restartIce();
    } else {
      this.negotiator.receiveDescription(signal);
      this.sendMediaState();
    }
  }

  hasEnded(): boolean {
    return this.state.phase === "ended";
  }

  /** Resolves whether the call can go on, which it can without a camera. */
  private async openMedia(hasVideo: boolean): Promise<boolean> {
    if (!(await this.localMedia.openMicrophone())) this.leave("microphoneDenied", true);
    this.update({ isMicrophoneOpen: true });
    this.setMuted(this.state.isMuted);
    if (hasVideo) await this.setCamera("user");
    return !this.hasEnded();
  }

  private async join(request: Promise<{ call: CallRecord; iceServers: IceServer[] }>) {
    try {
      const { call, iceServers } = await request;
      this.iceServers = iceServers;
      this.receiveRecord(call);
    } catch (error) {
      this.leave(getErrorOutcome(toApiError(error)?.code ?? "unknown"), true);
    }
  }

  private startNegotiation(): void {
    if (this.negotiator || this.iceServers === null || this.hasEnded()) return;
    this.negotiator = new PeerNegotiator({
      webRtc: this.dependencies.webRtc,
      iceServers: this.iceServers,
      localMedia: this.localMedia,
      isCaller: this.state.isCaller,
      sendSignal: (signal) => this.sendSignal(signal),
      onConnectionStateChange: (connectionState) => this.handleConnectionState(connectionState),
      onRemoteVideoTrack: (remoteVideoTrackId) => this.update({ remoteVideoTrackId }),
    });
    this.waitForMedia("connecting");
    for (const signal of this.earlySignals.splice(0)) this.receiveSignal(signal);
  }

  private handleConnectionState(connectionState: string): void {
    if (connectionState === "connected") {
      this.clearMediaTimers();
      const { connectedAtMs } = this.state;
      this.update({ phase: "active", connectedAtMs: connectedAtMs ?? Date.now() });
      // The server counts the call's duration from the first heartbeat that reports media.
      if (connectedAtMs === null) void this.sendHeartbeat();
    } else if (["disconnected", "failed"].includes(connectionState)) {
      if (this.state.phase === "active") this.waitForMedia("reconnecting");
      this.restartIce();
    }
  }

  private waitForMedia(phase: "connecting" | "reconnecting"): void {
    this.update({ phase });
    this.iceRestartTimer = setInterval(() => this.restartIce(), ICE_RESTART_INTERVAL_MS);
    this.mediaTimeoutTimer = setTimeout(() => this.leaveAfterTimeout(), CONNECTION_TIMEOUT_MS);
  }

  private clearMediaTimers(): void {
    clearInterval(this.iceRestartTimer);
    clearTimeout(this.mediaTimeoutTimer);
  }

  private startHeartbeat(): void {
    if (this.hasEnded()) return;
    this.lastHeartbeatTimeMs = Date.now();
    this.heartbeatTimer = setInterval(() => void this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  /** The reply carries the ring timeout and any transition whose event was lost. */
  private async sendHeartbeat(): Promise<void> {
    try {
      this.receiveRecord(await this.dependencies.socket.emit("call.heartbeat", this.buildReport()));
      this.lastHeartbeatTimeMs = Date.now();
    } catch (error) {
      if (toApiError(error)?.code === "call_on_other_device") this.finish("dismissed");
      else if (Date.now() - this.lastHeartbeatTimeMs >= CONNECTION_TIMEOUT_MS) {
        this.leaveAfterTimeout();
      }
    }
  }

  private buildReport() {
    return { callId: this.state.id, hasConnected: this.state.connectedAtMs !== null };
  }

  private sendMediaState(): void {
    const isCameraOn = this.localMedia.videoTrack !== null;
    this.sendSignal({ type: "media_state", isCameraOn, isMuted: this.state.isMuted });
  }

  private sendSignal(signal: CallSignal): void {
    if (!this.negotiator) return;
    // The ICE restart that follows a reconnect compensates for a lost signal.
    this.dependencies.socket
      .emit("call.signal", { callId: this.state.id, signal })
      .catch(() => undefined);
  }

  private leaveAfterTimeout(): void {
    if (this.state.phase === "incoming") this.leave("missed", true);
    else this.leave(this.state.connectedAtMs === null ? "notConnected" : "failed", true);
  }

  private leave(outcome: CallOutcome, hasFailed: boolean): void {
    if (this.hasEnded()) return;
    this.finish(outcome);
    this.dependencies.sendEnd({ ...this.buildReport(), hasFailed });
  }

  private finish(outcome: CallOutcome): void {
    clearInterval(this.heartbeatTimer);
    this.clearMediaTimers();
    this.negotiator?.close();
    this.negotiator = null;
    this.localMedia.close();
    const media = { isMicrophoneOpen: false, localVideoTrackId: null, remoteVideoTrackId: null };
    this.update({ ...media, phase: "ended", outcome, endedAtMs: Date.now() });
  }

  private update(changes: Partial<CallState>): void {
    if (this.hasEnded()) return;
    this.state = { ...this.state, ...changes };
    this.dependencies.onStateChange(this.state);
  }
}
