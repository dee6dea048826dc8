import { createSessionManager } from "../auth/sessionManager";
import { startApp } from "../auth/startApp";
import { createStore } from "../store";
import { createFakeAdapters } from "./fakes";

/** What a release has stored on one phone. `values` is keyed by storage key. */
interface StoredPhone {
  token: string | null;
  values: Record<string, unknown>;
  outboxFiles: { userId: string; fileName: string }[];
}

const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/**
 * Launches the app on `phone`, under fake timers. The server answers no request unless the test has
 * set a handler on `adapters`.
 */
export async function launchStoredPhone(phone: StoredPhone, adapters = createFakeAdapters()) {
  if (phone.token) await adapters.tokenStorage.writeToken(phone.token);
  for (const [key, value] of Object.entries(phone.values)) {
    await adapters.storage.setItem(key, JSON.stringify(value));
  }
  for (const { userId, fileName } of phone.outboxFiles) {
    await adapters.outboxFiles.saveFile(userId, fileName, `file:///${fileName}`);
  }
  const store = createStore(adapters);
  stopFunctions.push(await startApp(store, adapters, createSessionManager(store, adapters)));
  await jest.advanceTimersByTimeAsync(0);
  return { store, state: store.getState(), server: adapters.server };
}

export const listFields = (value: object) => Object.keys(value).sort();
