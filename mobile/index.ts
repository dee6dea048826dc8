import { registerRootComponent } from "expo";
import { createElement } from "react";

import { createNativeAdapters } from "./src/adapters/native";
import { defineBackgroundTask } from "./src/adapters/native/backgroundTask";
import { App } from "./src/App";
import { runBackgroundSync } from "./src/backgroundSync";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is built");

const adapters = createNativeAdapters(apiUrl);

defineBackgroundTask(() => runBackgroundSync(adapters));
registerRootComponent(() => createElement(App, { adapters }));
