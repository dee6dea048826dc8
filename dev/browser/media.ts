import type { MediaAdapters } from "mobile/src/adapters/media";

export const mediaAdapters: MediaAdapters = {};
