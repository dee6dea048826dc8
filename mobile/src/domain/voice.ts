export const MAX_VOICE_MS = 60_000;
/** The server's minimum is lower, since an encoder drops part of a short recording. */
export const MIN_VOICE_MS = 1000;
export const MAX_WAVEFORM_LEVEL = 100;
const WAVEFORM_BAR_COUNT = 32;
// A quiet room measures about this much.
const NOISE_FLOOR_DECIBELS = -55;

export interface Voice {
  durationMs: number;
  /** Each level runs from 0 to `MAX_WAVEFORM_LEVEL`. */
  waveform: number[];
}

export function convertDecibelsToLevel(decibels: number): number {
  const fraction = Math.min(Math.max(1 - decibels / NOISE_FLOOR_DECIBELS, 0), 1);
  return Math.round(fraction * MAX_WAVEFORM_LEVEL);
}

/** Reduces or stretches the metered `levels` to one peak for each bar. */
export function buildWaveform(levels: number[]): number[] {
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, barIndex) => {
    const start = Math.floor((barIndex * levels.length) / WAVEFORM_BAR_COUNT);
    const end = Math.ceil(((barIndex + 1) * levels.length) / WAVEFORM_BAR_COUNT);
    return Math.max(0, ...levels.slice(start, end));
  });
}

/** 0:07 or 1:00. */
export function formatVoiceTime(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
