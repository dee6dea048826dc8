/**
 * - `ringtone`: an incoming call rings and vibrates.
 * - `ringback`: the caller hears the ringing tone.
 * - `conversation`: sound goes to the speaker or a headset.
 */
export type CallAudioMode = "off" | "ringtone" | "ringback" | "conversation";

export interface PermissionRationale {
  title: string;
  message: string;
  acceptLabel: string;
  declineLabel: string;
}

export interface CallAudio {
  /** Every mode except `off` keeps the screen awake. Repeating the current mode does nothing. */
  setMode(mode: CallAudioMode): void;
  /**
   * Where a Bluetooth headset needs a permission, shows `rationale` and then the system's prompt.
   * No other prompt may be open.
   */
  requestHeadsetAccess(rationale: PermissionRationale): Promise<void>;
}
