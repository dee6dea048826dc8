import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { connect } from "node:net";

import { API_PORT, OUTPUT_DIRECTORY, ROOT_DIRECTORY, SERVER_ENVIRONMENT } from "./environment";
import { expect } from "./fixtures";

const LOOPBACK_ADDRESS = "127.0.0.1";
const TURN_PORT = API_PORT + 4;

export function isCoturnInstalled(): boolean {
  return spawnSync("turnserver", ["--version"]).error === undefined;
}

/** The production configuration, listening and relaying on loopback in the tests' port range. */
function buildConfiguration(): string {
  const productionLines = readFileSync(`${ROOT_DIRECTORY}/deploy/turnserver.conf`, "utf8")
    .split("\n")
    .filter((line) => !/^[\w-]+-port=/.test(line));
  return [
    ...productionLines,
    `listening-ip=${LOOPBACK_ADDRESS}`,
    `relay-ip=${LOOPBACK_ADDRESS}`,
    `allowed-peer-ip=${LOOPBACK_ADDRESS}`,
    "allow-loopback-peers",
    `listening-port=${TURN_PORT}`,
    `min-port=${TURN_PORT + 1}`,
    `max-port=${TURN_PORT + 5}`,
    "no-tls",
    "realm=waijai.test",
    `static-auth-secret=${SERVER_ENVIRONMENT.TURN_SECRET}`,
    `userdb=${OUTPUT_DIRECTORY}/turnserver.db`,
    `pidfile=${OUTPUT_DIRECTORY}/turnserver.pid`,
    "",
  ].join("\n");
}

function isListening(): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(TURN_PORT, LOOPBACK_ADDRESS, () => {
      socket.destroy();
      resolve(true);
    }).on("error", () => resolve(false));
  });
}

/** Starts coturn and returns the function that stops it. */
export async function startCoturn(): Promise<() => Promise<unknown>> {
  const configurationPath = `${OUTPUT_DIRECTORY}/turnserver.conf`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(configurationPath, buildConfiguration());
  const server = spawn("turnserver", ["-c", configurationPath], { stdio: "ignore" });
  const exit = once(server, "exit");
  await expect.poll(isListening).toBe(true);
  return () => {
    server.kill("SIGKILL");
    return exit;
  };
}
