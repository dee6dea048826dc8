import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Vibration } from "react-native";
import InCallManager from "react-native-incall-manager";

import type { CallAudio, CallAudioMode } from "../callAudio";

const KEEP_AWAKE_TAG = "call";
const SYSTEM_SOUND = "_DEFAULT_";
const RINGBACK_TONE = "_DTMF_";
const VIBRATION_PATTERN_MS = [0, 800, 1200];
// InCallManager plays a vibration pattern only once, and skips it for a value that is no array.
const NO_VIBRATION = 0;
const LOOP_UNTIL_STOPPED = -1;

function leaveMode(mode: CallAudioMode): void {
  if (mode === "ringback") InCallManager.stopRingback();
  if (mode === "ringtone") {
    InCallManager.stopRingtone();
    Vibration.cancel();
  }
}

function enterMode(mode: CallAudioMode): void {
  switch (mode) {
    case "ringtone":
      InCallManager.startRingtone(SYSTEM_SOUND, NO_VIBRATION, "default", LOOP_UNTIL_STOPPED);
      Vibration.vibrate(VIBRATION_PATTERN_MS, true);
      return;
    // `media: "video"` selects the speaker unless a headset is connected.
    case "ringback":
      return InCallManager.start({ media: "video", ringback: RINGBACK_TONE });
    case "conversation":
      return InCallManager.start({ media: "video" });
    case "off":
      return InCallManager.stop();
  }
}

export function createNativeCallAudio(): CallAudio {
  let currentMode: CallAudioMode = "off";
  return {
    setMode(mode) {
      if (mode === currentMode) return;
      leaveMode(currentMode);
      enterMode(mode);
      currentMode = mode;
      const updateKeepAwake = mode === "off" ? deactivateKeepAwake : activateKeepAwakeAsync;
      // Android rejects while the app has no activity, when there is no screen to keep awake.
      updateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
    },
  };
}
