import type { MediaAdapters } from "mobile/src/adapters/media";

import { browserMediaCapture } from "./mediaCapture";
import { browserMediaFiles } from "./mediaFiles";

export const mediaAdapters: MediaAdapters = {
  mediaCapture: browserMediaCapture,
  mediaFiles: browserMediaFiles,
};
