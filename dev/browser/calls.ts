import type { CallAdapters } from "mobile/src/adapters/calls";

export const callAdapters: CallAdapters = {};
