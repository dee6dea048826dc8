import type {
  IceCandidate,
  IceServer,
  PeerConnection,
  SessionDescription,
  WebRtc,
} from "../adapters/webRtc";
import type { CallSignal } from "./callState";
import type { LocalMedia } from "./LocalMedia";

/** An offer that is unanswered after this time counts as lost. */
const ANSWER_TIMEOUT_MS = 5000;

interface NegotiatorOptions {
  webRtc: WebRtc;
  iceServers: IceServer[];
  localMedia: LocalMedia;
  isCaller: boolean;
  sendSignal(signal: CallSignal): void;
  onConnectionStateChange(connectionState: string): void;
  onRemoteVideoTrack(trackId: string): void;
}

/** Negotiates one peer connection. Only the caller makes offers, so offers never collide. */
export class PeerNegotiator {
  private readonly connection: PeerConnection;
  private pendingCandidates: IceCandidate[] = [];
  private hasRemoteDescription = false;
  private answerTimer?: ReturnType<typeof setTimeout>;
  private isRestartQueued = false;
  private lastOperation = Promise.resolve();
  private isClosed = false;

  constructor(private readonly options: NegotiatorOptions) {
    this.connection = options.webRtc.createPeerConnection(options.iceServers, {
      onIceCandidate: (candidate) => options.sendSignal({ type: "candidate", ...candidate }),
      onConnectionStateChange: options.onConnectionStateChange,
    });
    if (options.isCaller) {
      // Both kinds are always negotiated, so turning a camera on needs no new offer.
      this.connection.addTransceiver("audio", { direction: "sendrecv" });
      this.connection.addTransceiver("video", { direction: "sendrecv" });
      this.syncTracks();
      this.sendOffer(false);
    }
  }

  receiveDescription(description: SessionDescription): void {
    this.enqueueOperation(async () => {
      const isStaleAnswer =
        description.type === "answer" && this.connection.signalingState !== "have-local-offer";
      if (isStaleAnswer) return;
      await this.connection.setRemoteDescription(description);
      this.hasRemoteDescription = true;
      if (description.type === "offer") await this.sendAnswer();
      this.publishRemoteVideoTrack();
      for (const candidate of this.pendingCandidates.splice(0)) this.receiveCandidate(candidate);
      if (description.type === "answer") this.settleOffer();
    });
  }

  receiveCandidate(candidate: IceCandidate): void {
    this.enqueueOperation(async () => {
      const isAwaitingDescription =
        !this.hasRemoteDescription || this.connection.signalingState === "have-local-offer";
      if (isAwaitingDescription) this.pendingCandidates.push(candidate);
      else await this.connection.addIceCandidate(candidate);
    });
  }

  /** Requests made while an offer awaits its answer share one later offer. */
  restartIce(): void {
    if (!this.options.isCaller) this.options.sendSignal({ type: "restart_request" });
    else if (this.answerTimer === undefined) this.sendOffer(true);
    else this.isRestartQueued = true;
  }

  /** Sends the tracks that `localMedia` now holds. */
  syncTracks(): void {
    this.enqueueOperation(() => this.attachLocalTracks());
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.answerTimer);
    for (const { receiver } of this.connection.getTransceivers()) {
      if (receiver.track) this.options.webRtc.closeTrack(receiver.track);
    }
    this.connection.close();
  }

  private sendOffer(iceRestart: boolean): void {
    this.isRestartQueued = false;
    this.answerTimer = setTimeout(() => this.settleOffer(), ANSWER_TIMEOUT_MS);
    this.enqueueOperation(async () => {
      await this.sendDescription("offer", await this.connection.createOffer({ iceRestart }));
    });
  }

  private settleOffer(): void {
    clearTimeout(this.answerTimer);
    this.answerTimer = undefined;
    if (this.isRestartQueued && !this.isClosed) this.sendOffer(true);
  }

  private async sendAnswer(): Promise<void> {
    await this.attachLocalTracks();
    await this.sendDescription("answer", await this.connection.createAnswer());
  }

  private async sendDescription(type: SessionDescription["type"], { sdp }: { sdp?: string }) {
    if (!sdp) throw new Error(`the description of type=${type} has no sdp`);
    const description = { type, sdp };
    await this.connection.setLocalDescription(description);
    this.options.sendSignal(description);
  }

  private async attachLocalTracks(): Promise<void> {
    const { localMedia } = this.options;
    // The offer lists audio first and video second.
    const [audioTransceiver, videoTransceiver] = this.connection.getTransceivers();
    if (!audioTransceiver || !videoTransceiver) return;
    audioTransceiver.direction = "sendrecv";
    videoTransceiver.direction = "sendrecv";
    await audioTransceiver.sender.replaceTrack(localMedia.audioTrack);
    await videoTransceiver.sender.replaceTrack(localMedia.videoTrack);
  }

  private publishRemoteVideoTrack(): void {
    const track = this.connection.getTransceivers()[1]?.receiver.track;
    if (track) this.options.onRemoteVideoTrack(track.id);
  }

  /** Runs WebRTC operations in order. The periodic ICE restart recovers from one that fails. */
  private enqueueOperation(operation: () => Promise<void>): void {
    this.lastOperation = this.lastOperation
      .then(() => (this.isClosed ? undefined : operation()))
      .catch((error: unknown) => {
        if (!this.isClosed) console.warn("WebRTC negotiation step failed", error);
      });
  }
}
