/** Bundles the app for Android and iOS, and checks its sources and requested permissions. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const OUTPUT_DIRECTORY = ".expo/native";
const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "BLUETOOTH",
  "CAMERA",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_MICROPHONE",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "POST_NOTIFICATIONS",
  "RECORD_AUDIO",
  "VIBRATE",
  "WAKE_LOCK",
  "WRITE_EXTERNAL_STORAGE",
];
const EXPECTED_IOS_PERMISSIONS = [
  "NSCameraUsageDescription",
  // Added by expo-dev-client, which removes it from a release build.
  "NSLocalNetworkUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

function runExpo(...expoArguments: string[]): string {
  return execFileSync("npx", ["expo", ...expoArguments], {
    cwd: "mobile",
    encoding: "utf8",
    env: { ...process.env, EXPO_PUBLIC_API_URL: "https://api.waijai.invalid" },
    stdio: ["ignore", "pipe", "inherit"],
  });
}

function checkBundleSources(platform: string) {
  const bundleDirectory = join("mobile", OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const sources: string[] = readdirSync(bundleDirectory)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => JSON.parse(readFileSync(join(bundleDirectory, name), "utf8")).sources);
  const ownSources = sources.filter((source) => !source.includes("node_modules"));
  assert.ok(
    ownSources.some((source) => source.endsWith("src/App.tsx")),
    `${platform} lacks App.tsx`,
  );
  assert.deepEqual(
    ownSources.filter((source) => /(^|\/)(dev|test-utils)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${ownSources.length} app modules, none from dev/`);
}

function checkPermissions() {
  const { android, ios } = JSON.parse(runExpo("config", "--type", "introspect", "--json"))._internal
    .modResults;
  const manifestEntries: { $: Record<string, string> }[] =
    android.manifest.manifest["uses-permission"];
  const androidPermissions = manifestEntries
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"]?.replace("android.permission.", ""));
  const iosPermissions = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith("UsageDescription"),
  );
  assert.deepEqual(
    [iosPermissions.sort(), androidPermissions.sort()],
    [EXPECTED_IOS_PERMISSIONS, EXPECTED_ANDROID_PERMISSIONS],
  );
  console.log("Permissions match the expected lists");
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeOptions =
  process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
checkPermissions();
runExpo(
  "export",
  "--platform",
  "android",
  "--platform",
  "ios",
  "--source-maps",
  "--output-dir",
  OUTPUT_DIRECTORY,
  ...bytecodeOptions,
);
["android", "ios"].forEach(checkBundleSources);
