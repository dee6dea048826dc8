import { registerRootComponent } from "expo";
import { Platform } from "react-native";

// Each root is loaded only on its platform: the native libraries throw on import in a browser.
/* eslint-disable @typescript-eslint/no-require-imports */
registerRootComponent(
  Platform.OS === "web"
    ? require("./browser/BrowserRoot").BrowserRoot
    : require("./PhoneRoot").PhoneRoot,
);
