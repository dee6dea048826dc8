import { dirname, join } from "node:path";

import type { ExpoConfig } from "expo/config";

import englishLocale from "./assets/locales/en.json";
import mobilePackage from "./package.json";

const BUNDLE_ID = "app.waijai";
const LANGUAGES = ["en", "th", "ja", "zh", "fr", "my", "lo"];
const notifeeDirectory = dirname(require.resolve("@notifee/react-native/package.json"));

/** `assetDirectory` is relative to the project root, which differs for the development entry. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  return {
    name: "Waijai",
    slug: "waijai",
    version: mobilePackage.version,
    platforms: ["ios", "android"],
    // Google's sign-in redirects to the bundle id.
    scheme: ["waijai", BUNDLE_ID],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${assetDirectory}/icon.png`,
    locales: Object.fromEntries(
      LANGUAGES.map((code) => [code, `${assetDirectory}/locales/${code}.json`]),
    ),
    ios: {
      bundleIdentifier: BUNDLE_ID,
      infoPlist: {
        ...englishLocale.ios,
        CFBundleAllowMixedLocalizations: true,
        UIBackgroundModes: ["audio"],
      },
    },
    android: {
      package: BUNDLE_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: "#83384A",
      },
      permissions: [
        "BLUETOOTH_CONNECT",
        "POST_NOTIFICATIONS",
        "FOREGROUND_SERVICE",
        "FOREGROUND_SERVICE_MICROPHONE",
        "SCHEDULE_EXACT_ALARM",
        "VIBRATE",
      ],
      // WRITE_EXTERNAL_STORAGE stays: expo-image-picker's camera needs it before Android 10.
      blockedPermissions: [
        "ACCESS_FINE_LOCATION",
        "READ_EXTERNAL_STORAGE",
        "SYSTEM_ALERT_WINDOW",
      ].map((name) => `android.permission.${name}`),
    },
    plugins: [
      [
        "expo-splash-screen",
        {
          image: `${assetDirectory}/logo.png`,
          imageWidth: 120,
          backgroundColor: "#FBF7F4",
          dark: { backgroundColor: "#1A1413" },
        },
      ],
      [
        "expo-build-properties",
        {
          android: { extraMavenRepos: [join(notifeeDirectory, "android/libs")] },
          // An app that is built with Xcode 27 crashes at launch without a scene manifest.
          ios: { enableSceneSupport: true },
        },
      ],
      // InCallManager finds the ringback tone by this file name: 425 Hz for 1 s, then 4 s of silence.
      ["expo-asset", { assets: [`${assetDirectory}/sounds/incallmanager_ringback.mp3`] }],
      ["expo-audio", { enableBackgroundPlayback: false }],
      "expo-background-task",
      ["expo-camera", { barcodeScannerEnabled: false }],
      "expo-image-picker",
      ["expo-localization", { supportedLocales: LANGUAGES }],
      [
        "expo-location",
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // expo-location links CoreMotion, so the App Store requires this text (ITMS-90683).
          motionUsagePermission: englishLocale.ios.NSMotionUsageDescription,
        },
      ],
      ["expo-notifications", { icon: `${assetDirectory}/monochrome-icon.png`, color: "#83384A" }],
      ["expo-secure-store", { faceIDPermission: false }],
      "@config-plugins/react-native-webrtc",
      require.resolve("./plugins/withCallService"),
      require.resolve("./plugins/withReleaseSigning"),
      "react-native-compressor",
    ],
  };
}

export default createAppConfig("./assets");
