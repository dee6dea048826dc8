import { execSync } from "node:child_process";
import { resolve } from "node:path";

export const ROOT_DIRECTORY = resolve(__dirname, "../..");
export const OUTPUT_DIRECTORY = `${ROOT_DIRECTORY}/build/e2e`;

/** Browser tests use this port and the nine after it. */
export const API_PORT = Number(process.env.E2E_PORT ?? 5100);
export const APP_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_ORIGIN = `http://127.0.0.1:${APP_PORT}`;

export const buildAppUrl = (apiPort = API_PORT) => `${APP_ORIGIN}/?apiPort=${apiPort}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgresql:///");
databaseUrl.pathname = `/waijai_e2e_${API_PORT}`;

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  REDIS_URL: process.env.TEST_REDIS_URL ?? "redis://127.0.0.1:6379/1",
  PUBLIC_URL: API_URL,
  EXTRA_SOCKET_ORIGINS: JSON.stringify([APP_ORIGIN]),
  MEDIA_DIRECTORY: `${OUTPUT_DIRECTORY}/media`,
  TURN_URLS: JSON.stringify([`turn:127.0.0.1:${API_PORT + 4}`]),
  TURN_SECRET: "e2e-turn-secret",
};

/** Returns CHROMIUM_PATH, or else the first of `programNames` that is on PATH. */
export function findChromium(programNames: string[]): string {
  const command = programNames.map((name) => `command -v ${name}`).join(" || ");
  return process.env.CHROMIUM_PATH ?? execSync(command).toString().trim();
}
