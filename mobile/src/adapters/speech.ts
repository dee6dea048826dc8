export type SpeechAdapters = object;
