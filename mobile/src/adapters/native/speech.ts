import type { SpeechAdapters } from "../speech";

export const speechAdapters: SpeechAdapters = {};
