import type { Adapters } from "../../adapters";
import type { KeyValueStorage, NetworkState, TokenStorage } from "../../adapters/platform";
import { createFakeAccountAdapters } from "./account";
import { createFakeBillingAdapters } from "./billing";
import { createFakeCallAdapters } from "./calls";
import { createFakeDocumentAdapters } from "./documents";
import { createFakeMediaAdapters } from "./media";
import { createFakeNotificationAdapters } from "./notifications";
import { createFakeServer } from "./server";
import { createFakeSpeechAdapters } from "./speech";

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

function createMemoryTokenStorage(token: string | null): TokenStorage {
  return {
    readToken: async () => token,
    writeToken: async (newToken) => void (token = newToken),
    deleteToken: async () => void (token = null),
  };
}

function createFakeNetwork() {
  const listeners = new Set<(state: NetworkState) => void>();
  return {
    subscribe(listener: (state: NetworkState) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setState: (state: NetworkState) => listeners.forEach((listener) => listener(state)),
  };
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** One phone and its server. Start the app twice on the same adapters to test a restart. */
export function createFakeAdapters() {
  const server = createFakeServer();
  const adapters = {
    apiUrl: "https://api.waijai.test",
    httpClient: server.httpClient,
    socket: server.socket,
    tokenStorage: createMemoryTokenStorage(null),
    storage: createMemoryStorage(),
    network: createFakeNetwork(),
    locator: { requestPosition: jest.fn(async () => null) },
    DateTimePicker: () => null,
    clearMediaCache: jest.fn(async () => undefined),
    openSystemSettings: jest.fn(async () => undefined),
    ...createFakeAccountAdapters(),
    ...createFakeBillingAdapters(),
    ...createFakeCallAdapters(),
    ...createFakeDocumentAdapters(),
    ...createFakeMediaAdapters(),
    ...createFakeNotificationAdapters(),
    ...createFakeSpeechAdapters(),
  } satisfies Adapters;
  return { ...adapters, server };
}
