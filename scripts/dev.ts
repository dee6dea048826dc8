/** Prepares the development database, then runs the server, the worker and Expo. */
import { spawnSync } from "node:child_process";
import { mkdirSync } from "node:fs";

import concurrently from "concurrently";

// Set DEV_HOST to this computer's LAN address to reach the server from a phone.
const host = process.env.DEV_HOST ?? "127.0.0.1";
process.env.PUBLIC_URL = `http://${host}:5050`;
const bindOptions = [...new Set(["127.0.0.1", host])].map((address) => `--bind ${address}:5050`);

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

const importCheck = spawnSync("poetry", ["run", "python", "-c", "import flask"], {
  cwd: "backend",
});
if (importCheck.error) exitWithMessage("Poetry is not on PATH.");
if (importCheck.status !== 0)
  exitWithMessage("The server's packages are missing: run poetry -C backend install.");

mkdirSync("build/dev", { recursive: true });
const preparation = spawnSync(
  "poetry",
  ["run", "python", "-m", "dev.prepare", ...process.argv.slice(2)],
  { cwd: "backend", stdio: "inherit" },
);
if (preparation.status !== 0) process.exit(1);

concurrently(
  [
    {
      name: "server",
      command: `poetry run gunicorn --worker-class gevent --reload --graceful-timeout 1 ${bindOptions.join(" ")} dev.wsgi:app`,
      cwd: "backend",
    },
    {
      name: "worker",
      command:
        "poetry run celery --app dev.wsgi:celery worker --beat --schedule ../build/dev/schedule --concurrency 2",
      cwd: "backend",
    },
    {
      name: "app",
      command: `expo start dev --dev-client ${process.env.DEV_HOST ? "--lan" : "--localhost"}`,
    },
  ],
  { prefixColors: "auto", killOthersOn: ["failure", "success"] },
).result.catch(() => (process.exitCode = 1));
