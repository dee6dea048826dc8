/**
 * - `ringtone`: an incoming call rings and vibrates.
 * - `ringback`: the caller hears the ringing tone.
 * - `conversation`: sound goes to the speaker or a headset.
 */
export type CallAudioMode = "off" | "ringtone" | "ringback" | "conversation";

export interface CallAudio {
  /** Every mode except `off` keeps the screen awake. Repeating the current mode does nothing. */
  setMode(mode: CallAudioMode): void;
  /** Prompts where a Bluetooth headset needs a permission. No other prompt may be open. */
  requestHeadsetAccess(): Promise<void>;
}
