import type { CameraFacing, MediaTrack, WebRtc } from "../adapters/webRtc";

/** The microphone and camera of one call. A device that opens after `close` is closed at once. */
export class LocalMedia {
  audioTrack: MediaTrack | null = null;
  videoTrack: MediaTrack | null = null;
  private isClosed = false;

  constructor(private readonly webRtc: WebRtc) {}

  /** Resolves whether the microphone is open. */
  async openMicrophone(): Promise<boolean> {
    this.audioTrack = await this.openTrack(() => this.webRtc.openMicrophone());
    return this.audioTrack !== null;
  }

  /** Resolves whether the camera is open. A phone opens one camera at a time. */
  async openCamera(facing: CameraFacing): Promise<boolean> {
    this.closeCamera();
    this.videoTrack = await this.openTrack(() => this.webRtc.openCamera(facing));
    return this.videoTrack !== null;
  }

  closeCamera(): void {
    if (this.videoTrack) this.webRtc.closeTrack(this.videoTrack);
    this.videoTrack = null;
  }

  close(): void {
    this.isClosed = true;
    this.closeCamera();
    if (this.audioTrack) this.webRtc.closeTrack(this.audioTrack);
    this.audioTrack = null;
  }

  private async openTrack(open: () => Promise<MediaTrack>): Promise<MediaTrack | null> {
    if (this.isClosed) return null;
    const track = await open().catch(() => null);
    if (track && this.isClosed) {
      this.webRtc.closeTrack(track);
      return null;
    }
    return track;
  }
}
