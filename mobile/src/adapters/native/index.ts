import AsyncStorage from "@react-native-async-storage/async-storage";
import { Linking } from "react-native";

import type { Adapters } from "..";
import { createLocalPushGateway } from "../pushGateway";
import { accountAdapters } from "./account";
import { openAppStore } from "./appStore";
import { attachmentAdapters } from "./attachments";
import { backgroundTask } from "./backgroundTask";
import { unavailableBilling } from "./billing";
import { createNativeCallAudio } from "./callAudio";
import { DateTimePicker } from "./DateTimePicker";
import { documentAdapters } from "./documents";
import { createNativeLocalNotifications } from "./localNotifications";
import { locator } from "./locator";
import { clearMediaCache } from "./mediaCache";
import { nativeMediaCapture } from "./mediaCapture";
import { nativeMediaFiles } from "./mediaFiles";
import { createNetworkMonitor } from "./network";
import { getDevicePushToken } from "./pushToken";
import { createServerAdapters } from "./server";
import { speech } from "./speech";
import { tokenStorage } from "./tokenStorage";
import { nativeVoiceAudio } from "./voice";
import { nativeWebRtc } from "./webRtc";

/**
 * The entry point calls this as it loads: a notification event can arrive before any screen
 * renders.
 */
export function createNativeAdapters(apiUrl: string): Adapters {
  const localNotifications = createNativeLocalNotifications();
  return {
    ...createServerAdapters(apiUrl),
    ...accountAdapters,
    ...attachmentAdapters,
    ...documentAdapters,
    backgroundTask,
    billing: unavailableBilling,
    callAudio: createNativeCallAudio(),
    clearMediaCache,
    DateTimePicker,
    localNotifications,
    locator,
    mediaCapture: nativeMediaCapture,
    mediaFiles: nativeMediaFiles,
    network: createNetworkMonitor(apiUrl),
    openAppStore,
    openSystemSettings: () => Linking.openSettings(),
    pushGateway: createLocalPushGateway(localNotifications, getDevicePushToken),
    speech,
    storage: AsyncStorage,
    tokenStorage,
    voiceAudio: nativeVoiceAudio,
    webRtc: nativeWebRtc,
  };
}
