import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Alert, PermissionsAndroid, Platform } from "react-native";
import InCallManager from "react-native-incall-manager";

import type { CallAudio, CallAudioMode, PermissionRationale } from "../callAudio";

const KEEP_AWAKE_TAG = "call";
const SYSTEM_SOUND = "_DEFAULT_";
// InCallManager plays the pattern once, unless the phone is silent. It outlasts the ring timeout.
const VIBRATION_PATTERN_MS = [0, ...Array.from({ length: 20 }, () => [800, 1200]).flat()];
const LOOP_UNTIL_STOPPED = -1;
const BLUETOOTH_PERMISSION = "android.permission.BLUETOOTH_CONNECT";
const BLUETOOTH_PERMISSION_API_LEVEL = 31;

/** iOS has no tone generator and would play a ringtone, so it gets `assets/sounds`' file. */
function getRingbackTone(): string {
  return Platform.OS === "ios" ? "_BUNDLE_" : "_DTMF_";
}

function leaveMode(mode: CallAudioMode): void {
  if (mode === "ringback") InCallManager.stopRingback();
  if (mode === "ringtone") InCallManager.stopRingtone();
}

function enterMode(mode: CallAudioMode): void {
  switch (mode) {
    case "ringtone":
      return InCallManager.startRingtone(
        SYSTEM_SOUND,
        VIBRATION_PATTERN_MS,
        "default",
        LOOP_UNTIL_STOPPED,
      );
    // `media: "video"` selects the speaker unless a headset is connected.
    case "ringback":
      return InCallManager.start({ media: "video", ringback: getRingbackTone() });
    case "conversation":
      return InCallManager.start({ media: "video" });
    case "off":
      return InCallManager.stop();
  }
}

async function isBluetoothPermissionMissing(): Promise<boolean> {
  if (Platform.OS !== "android" || Platform.Version < BLUETOOTH_PERMISSION_API_LEVEL) return false;
  return !(await PermissionsAndroid.check(BLUETOOTH_PERMISSION));
}

/** `PermissionsAndroid.request` shows its own rationale only after a denial. */
function confirmRationale(rationale: PermissionRationale): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(rationale.title, rationale.message, [
      { text: rationale.declineLabel, style: "cancel", onPress: () => resolve(false) },
      { text: rationale.acceptLabel, onPress: () => resolve(true) },
    ]);
  });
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
    async requestHeadsetAccess(rationale) {
      if (!(await isBluetoothPermissionMissing()) || !(await confirmRationale(rationale))) return;
      // The request rejects while the app has no activity.
      const result = await PermissionsAndroid.request(BLUETOOTH_PERMISSION).catch(() => null);
      if (result !== "granted" || currentMode !== "conversation") return;
      // InCallManager checks the permission only when it starts.
      InCallManager.stop();
      enterMode(currentMode);
    },
  };
}
