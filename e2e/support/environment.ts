import { execSync } from "node:child_process";
import { resolve } from "node:path";

export const ROOT_DIRECTORY = resolve(__dirname, "../..");
export const OUTPUT_DIRECTORY = `${ROOT_DIRECTORY}/build/e2e`;

/** Browser tests use this port and the nine after it. */
export const API_PORT = Number(process.env.E2E_PORT ?? 5100);
export const APP_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}/?apiPort=${API_PORT}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgresql:///");
databaseUrl.pathname = `/waijai_e2e_${API_PORT}`;

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  REDIS_URL: process.env.TEST_REDIS_URL ?? "redis://127.0.0.1:6379/1",
  PUBLIC_URL: API_URL,
  EXTRA_SOCKET_ORIGINS: JSON.stringify([new URL(APP_URL).origin]),
  MEDIA_DIRECTORY: `${OUTPUT_DIRECTORY}/media`,
  TURN_URLS: JSON.stringify([`turn:127.0.0.1:${API_PORT + 4}`]),
  TURN_SECRET: "e2e-turn-secret",
};

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync("command -v chromium || command -v chromium-browser").toString().trim()
  );
}
