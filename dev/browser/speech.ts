import type { SpeechAdapters } from "mobile/src/adapters/speech";

export const speechAdapters: SpeechAdapters = {};
