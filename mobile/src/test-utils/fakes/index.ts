import type { Adapters } from "../../adapters";
import type {
  Coordinates,
  KeyValueStorage,
  NetworkState,
  TokenStorage,
} from "../../adapters/platform";
import { LABOUR_LAW } from "../labourLaw";
import { createFakeBilling } from "./billing";
import { createFakeCallAdapters } from "./calls";
import { createFakeMediaAdapters } from "./media";
import { createFakeNotificationAdapters } from "./notifications";
import { createFakeServer } from "./server";
import { createFakeVoiceAudio } from "./voice";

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
  server.setHandler("GET /labour-law", LABOUR_LAW);
  const adapters = {
    apiUrl: "https://api.waijai.test",
    httpClient: server.httpClient,
    socket: server.socket,
    tokenStorage: createMemoryTokenStorage(null),
    storage: createMemoryStorage(),
    network: createFakeNetwork(),
    locator: { requestPosition: jest.fn(async (): Promise<Coordinates | null> => null) },
    DateTimePicker: () => null,
    clearMediaCache: jest.fn(async () => undefined),
    openSystemSettings: jest.fn(async () => undefined),
    googleSignIn: { requestIdToken: jest.fn(async (): Promise<string | null> => "id-token") },
    shareArchive: jest.fn(async (_fileName: string, _url: string, _headers: object) => undefined),
    deviceName: undefined as string | undefined,
    openWebPage: jest.fn(async (_url: string) => undefined),
    readAssetBase64: jest.fn(async (_assetId: number) => "Zm9udA=="),
    shareText: jest.fn(async (_text: string) => undefined),
    sharePdf: jest.fn(async (_fileName: string, _html: string) => undefined),
    speech: {
      listLanguages: jest.fn(async (): Promise<string[]> => []),
      speak: jest.fn(async (_text: string, _language: string): Promise<void> => undefined),
      stop: jest.fn(async () => undefined),
    },
    voiceAudio: createFakeVoiceAudio(),
    billing: createFakeBilling(),
    ...createFakeCallAdapters(),
    ...createFakeMediaAdapters(),
    ...createFakeNotificationAdapters(),
  } satisfies Adapters;
  return { ...adapters, server };
}
