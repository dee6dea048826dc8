/** Checks the generated Android and iOS projects, then bundles for both and checks the sources. */
import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

import { checkNativeProjects } from "./nativeProjects";
import { runExpo } from "./runExpo";

const OUTPUT_DIRECTORY = ".expo/native";

function checkBundleSources(platform: string) {
  const bundleDirectory = join("mobile", OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const fileNames = readdirSync(bundleDirectory);
  const sources: string[] = fileNames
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
  const bundleName = fileNames.find((name) => !name.endsWith(".map"))!;
  const megabytes = (statSync(join(bundleDirectory, bundleName)).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB, ${ownSources.length} app modules, none from dev/`);
}

function checkBundles() {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeOptions =
    process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  runExpo(
    "mobile",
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
}

void checkNativeProjects().then(checkBundles);
