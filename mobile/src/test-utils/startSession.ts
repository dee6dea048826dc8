import { api } from "../api/client";
import type { Me } from "../api/types";
import { createSessionManager } from "../auth/sessionManager";
import { createStore } from "../store";
import type { FakeAdapters } from "./fakes";

const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** Runs the real store and session controllers for `me`, without any screen. */
export async function startSession(adapters: FakeAdapters, me: Me) {
  const store = createStore(adapters);
  const sessionManager = createSessionManager(store, adapters);

  /** Simulates the end of the process and leaves the storage unchanged. */
  function stopApp() {
    sessionManager.stopControllers();
    store.dispatch(api.util.resetApiState());
  }

  stopFunctions.push(stopApp);
  adapters.server.setHandler("GET /me", me);
  await sessionManager.signIn({ token: `token-${me.id}`, me });
  return { store, sessionManager, stopApp };
}
