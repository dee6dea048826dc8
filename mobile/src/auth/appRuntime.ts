/** The store and session of this process, which the screens and the background task share. */
import type { Adapters } from "../adapters";
import type { Unsubscribe } from "../adapters/platform";
import { createStore } from "../store";
import { createSessionManager } from "./sessionManager";
import { startApp } from "./startApp";

type AppRuntime = ReturnType<typeof createAppRuntime>;

// Two stores would overwrite each other's outbox.
const runningRuntimes = new WeakMap<Adapters, AppRuntime>();

function createAppRuntime(adapters: Adapters) {
  const store = createStore(adapters);
  const sessionManager = createSessionManager(store, adapters);
  let holderCount = 0;
  let startup: Promise<Unsubscribe>;

  const runtime = {
    store,
    sessionManager,
    /** Starts the app for the first holder. Resolves when the stored session is restored. */
    async acquire(): Promise<void> {
      holderCount += 1;
      if (holderCount === 1) {
        runningRuntimes.set(adapters, runtime);
        startup = startApp(store, adapters, sessionManager);
      }
      await startup;
    },
    /** Stops the app after the last holder. */
    release(): void {
      holderCount -= 1;
      if (holderCount > 0) return;
      runningRuntimes.delete(adapters);
      void startup.then((stopApp) => stopApp());
    },
  };
  return runtime;
}

export function getAppRuntime(adapters: Adapters): AppRuntime {
  return runningRuntimes.get(adapters) ?? createAppRuntime(adapters);
}
