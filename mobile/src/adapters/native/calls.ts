import type { CallAdapters } from "../calls";
import { createNativeCallAudio } from "./callAudio";
import { nativeWebRtc } from "./webRtc";

export const callAdapters: CallAdapters = {
  webRtc: nativeWebRtc,
  callAudio: createNativeCallAudio(),
};
