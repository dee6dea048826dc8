import type { CallAdapters } from "mobile/src/adapters/calls";

import { browserWebRtc } from "./webRtc";

export const callAdapters: CallAdapters = {
  webRtc: browserWebRtc,
  // The preview rings silently, and the browser chooses the speaker.
  callAudio: { setMode: () => undefined },
};
