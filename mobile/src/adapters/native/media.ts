import type { MediaAdapters } from "../media";
import { nativeMediaCapture } from "./mediaCapture";
import { nativeMediaFiles } from "./mediaFiles";

export const mediaAdapters: MediaAdapters = {
  mediaCapture: nativeMediaCapture,
  mediaFiles: nativeMediaFiles,
};
