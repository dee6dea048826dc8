import type { CallAudio } from "./callAudio";
import type { WebRtc } from "./webRtc";

export interface CallAdapters {
  webRtc: WebRtc;
  callAudio: CallAudio;
}
