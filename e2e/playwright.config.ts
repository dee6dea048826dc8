import { defineConfig } from "@playwright/test";

import {
  API_PORT,
  API_URL,
  APP_ORIGIN,
  APP_PORT,
  findChromium,
  OUTPUT_DIRECTORY,
  ROOT_DIRECTORY,
  SERVER_ENVIRONMENT,
} from "./support/environment";

// This list replaces Playwright's own. The first five contact Google; the rest start two
// renderers for the address bar of each context.
const DISABLED_CHROMIUM_FEATURES = [
  "AimEnabled",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxFullPopup",
  "WebUIOmniboxPopup",
];

const CHROMIUM_ARGUMENTS = [
  "--disable-quic",
  `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(",")}`,
  "--use-fake-device-for-media-stream=fps=10",
  "--autoplay-policy=no-user-gesture-required",
  "--allow-loopback-in-peer-connection",
];
const CHROMIUM_NAMES = ["chromium", "chromium-browser"];

// The headless shell needs a third less CPU time, but it cannot refuse a device to one context.
const testLaunchOptions = {
  executablePath: findChromium(["chromium-headless-shell", ...CHROMIUM_NAMES]),
  args: [
    ...CHROMIUM_ARGUMENTS,
    "--use-fake-ui-for-media-stream",
    // A test's page closes before V8's optimizing compilers repay their CPU time.
    "--js-flags=--max-opt=1",
  ],
};

const backendOptions = {
  cwd: `${ROOT_DIRECTORY}/backend`,
  env: SERVER_ENVIRONMENT,
  timeout: 300_000,
  gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
} as const;

export default defineConfig({
  outputDir: `${OUTPUT_DIRECTORY}/results`,
  reporter: "list",
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  projects: [
    { name: "tests", testDir: "tests", use: { launchOptions: testLaunchOptions } },
    { name: "screenshots", testDir: "screenshots", fullyParallel: true },
    { name: "benchmarks", testDir: "benchmarks", workers: 1, timeout: 600_000 },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    permissions: ["camera", "microphone", "notifications"],
    locale: "en-US",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(CHROMIUM_NAMES), args: CHROMIUM_ARGUMENTS },
  },
  webServer: [
    {
      ...backendOptions,
      name: "server",
      // With the default keep-alive of 2 s, gunicorn can close a connection as fetch reuses it.
      command: `poetry run python -m dev.prepare --reset && poetry run gunicorn --worker-class gevent --keep-alive 75 --graceful-timeout 1 --log-level warning --bind 127.0.0.1:${API_PORT} dev.wsgi:app`,
      url: `${API_URL}/health/ready`,
    },
    {
      ...backendOptions,
      name: "worker",
      command: `mkdir -p ${OUTPUT_DIRECTORY} && poetry run celery --app dev.wsgi:celery worker --beat --schedule ${OUTPUT_DIRECTORY}/schedule --concurrency 2`,
      wait: { stdout: /\[queues\]/ },
    },
    {
      name: "app",
      cwd: ROOT_DIRECTORY,
      command: `python3 -m http.server ${APP_PORT} --bind 127.0.0.1 --directory dev/.expo/preview`,
      url: APP_ORIGIN,
      stderr: "ignore",
    },
  ],
});
