import type { MediaAdapters } from "../media";

export const mediaAdapters: MediaAdapters = {};
