/** Generates the Android and iOS projects, which needs no SDK, and checks their configuration. */
import assert from "node:assert/strict";
import { copyFileSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";

import { runExpo } from "./runExpo";

// The check uses a separate project, so that a developer's mobile/android and mobile/ios stay
// untouched.
const PROJECT_DIRECTORY = "mobile/.expo/prebuild";
const PROJECT_CONFIG = `import "tsx/cjs";
import { createAppConfig } from "../../app.config";
export default createAppConfig("../../assets");
`;

const LANGUAGES = ["en", "th", "ja", "zh", "fr", "my", "lo"];
const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "BLUETOOTH",
  "BLUETOOTH_CONNECT",
  "CAMERA",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_MICROPHONE",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "POST_NOTIFICATIONS",
  "RECORD_AUDIO",
  "SCHEDULE_EXACT_ALARM",
  "VIBRATE",
  "WAKE_LOCK",
  "WRITE_EXTERNAL_STORAGE",
];
const EXPECTED_USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
// expo-dev-client adds this key and removes it from a release build.
const DEVELOPMENT_USAGE_KEY = "NSLocalNetworkUsageDescription";

const SIGNING_VARIABLES = [
  "ANDROID_KEYSTORE_PATH",
  "ANDROID_KEYSTORE_PASSWORD",
  "ANDROID_KEY_ALIAS",
  "ANDROID_KEY_PASSWORD",
];

function readProjectFile(path: string): string {
  return readFileSync(join(PROJECT_DIRECTORY, path), "utf8");
}

function generateProjects() {
  mkdirSync(PROJECT_DIRECTORY, { recursive: true });
  copyFileSync("mobile/package.json", join(PROJECT_DIRECTORY, "package.json"));
  writeFileSync(join(PROJECT_DIRECTORY, "app.config.ts"), PROJECT_CONFIG);
  runExpo(PROJECT_DIRECTORY, "prebuild", "--no-install");
}

function checkInfoPlist() {
  const infoPlist = plist.parse(readProjectFile("ios/Waijai/Info.plist"));
  const scenes = infoPlist.UIApplicationSceneManifest?.UISceneConfigurations;
  assert.equal(
    scenes?.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName,
    "EXExpoAppSceneDelegate",
  );
  assert.match(readProjectFile("ios/Waijai/AppDelegate.swift"), /ExpoReactNativeFactoryProvider/);
  assert.deepEqual(infoPlist.UIBackgroundModes.sort(), ["audio", "fetch", "processing"]);
  assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, [
    "com.expo.modules.backgroundtask.processing",
  ]);
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith("UsageDescription") && key !== DEVELOPMENT_USAGE_KEY,
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
}

function checkRingbackTone() {
  const project = readProjectFile("ios/Waijai.xcodeproj/project.pbxproj");
  assert.match(project, /incallmanager_ringback\.mp3 in Resources/);
}

function checkUsageTranslations() {
  for (const key of EXPECTED_USAGE_KEYS) {
    const texts = LANGUAGES.map((language) => {
      const strings = readProjectFile(`ios/Waijai/Supporting/${language}.lproj/InfoPlist.strings`);
      const text = new RegExp(`^"?${key}"? = "(.+)";$`, "m").exec(strings)?.[1];
      assert.ok(text, `language=${language} lacks ${key}`);
      return text;
    });
    assert.equal(new Set(texts).size, LANGUAGES.length, `two languages share the text of ${key}`);
  }
}

async function checkAndroidManifest() {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(PROJECT_DIRECTORY, "android/app/src/main/AndroidManifest.xml"),
  );
  const permissions = manifest["uses-permission"]
    ?.filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  assert.deepEqual(permissions?.sort(), EXPECTED_ANDROID_PERMISSIONS);
  const serviceTypes = manifest.application?.[0]?.service?.flatMap(
    ({ $ }) => $["android:foregroundServiceType"] ?? [],
  );
  assert.deepEqual(serviceTypes, ["microphone"]);
}

function checkReleaseSigning() {
  const buildScript = readProjectFile("android/app/build.gradle");
  const buildTypeConfigs = buildScript.match(/signingConfig signingConfigs\.\w+/g);
  assert.deepEqual(buildTypeConfigs, [
    "signingConfig signingConfigs.debug",
    "signingConfig signingConfigs.release",
  ]);
  for (const name of SIGNING_VARIABLES) {
    assert.ok(buildScript.includes(`System.getenv("${name}")`), `build.gradle lacks ${name}`);
  }
}

export async function checkNativeProjects() {
  try {
    generateProjects();
    checkInfoPlist();
    checkRingbackTone();
    checkUsageTranslations();
    await checkAndroidManifest();
    checkReleaseSigning();
  } finally {
    // Jest would report its package.json as a duplicate of the app's.
    rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  }
  console.log("The generated Android and iOS projects have the expected configuration");
}
