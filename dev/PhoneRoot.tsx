import Constants from "expo-constants";
import { createNativeAdapters } from "mobile/src/adapters/native";

import { DEV_SERVER_PORT, DevApp } from "./DevApp";

// The server runs on the computer that serves the bundle.
const [host] = (Constants.expoConfig?.hostUri ?? "127.0.0.1").split(":");
const adapters = createNativeAdapters(`http://${host}:${DEV_SERVER_PORT}`);

export function PhoneRoot() {
  return <DevApp deviceAdapters={adapters} />;
}
