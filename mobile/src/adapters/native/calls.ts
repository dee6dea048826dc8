import type { CallAdapters } from "../calls";

export const callAdapters: CallAdapters = {};
