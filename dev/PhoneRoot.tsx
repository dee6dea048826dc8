import Constants from "expo-constants";
import { createNativeAdapters } from "mobile/src/adapters/native";
import { defineBackgroundTask } from "mobile/src/adapters/native/backgroundTask";
import { runBackgroundSync } from "mobile/src/backgroundSync";

import { addFakes, DEV_SERVER_PORT, DevApp } from "./DevApp";

// The server runs on the computer that serves the bundle.
const [host] = (Constants.expoConfig?.hostUri ?? "127.0.0.1").split(":");
const adapters = addFakes(createNativeAdapters(`http://${host}:${DEV_SERVER_PORT}`));
defineBackgroundTask(() => runBackgroundSync(adapters));

export function PhoneRoot() {
  return <DevApp adapters={adapters} />;
}
