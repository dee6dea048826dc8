import AsyncStorage from "@react-native-async-storage/async-storage";
import { Linking } from "react-native";

import type { PlatformAdapters } from "../platform";
import { DateTimePicker } from "./DateTimePicker";
import { locator } from "./locator";
import { clearMediaCache } from "./mediaCache";
import { createNetworkMonitor } from "./network";
import { createServerAdapters } from "./server";
import { tokenStorage } from "./tokenStorage";

export function createPlatformAdapters(apiUrl: string): PlatformAdapters {
  return {
    ...createServerAdapters(apiUrl),
    tokenStorage,
    storage: AsyncStorage,
    network: createNetworkMonitor(apiUrl),
    locator,
    DateTimePicker,
    clearMediaCache,
    openSystemSettings: () => Linking.openSettings(),
  };
}
