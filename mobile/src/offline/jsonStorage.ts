import type { KeyValueStorage } from "../adapters/platform";

// The prefix never changes; storageMigrations.ts versions the values.
const KEY_PREFIX = "waijai:1:";

export type JsonStorage = ReturnType<typeof createJsonStorage>;

/** JSON values under one `scope`: a user id, or "device". */
export function createJsonStorage(storage: KeyValueStorage, scope: string) {
  const scopePrefix = `${KEY_PREFIX}${scope}:`;

  async function read<Value>(name: string): Promise<Value | null> {
    return JSON.parse((await storage.getItem(scopePrefix + name)) ?? "null");
  }

  function write(name: string, value: unknown): Promise<void> {
    return storage.setItem(scopePrefix + name, JSON.stringify(value));
  }

  function remove(names: string[]): Promise<void> {
    return storage.multiRemove(names.map((name) => scopePrefix + name));
  }

  async function listNames(namePrefix: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(scopePrefix + namePrefix))
      .map((key) => key.slice(scopePrefix.length));
  }

  return { read, write, remove, listNames };
}

/** Lists the scopes that have stored a value. */
export async function listScopes(storage: KeyValueStorage): Promise<string[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  return [...new Set(keys.map((key) => key.slice(KEY_PREFIX.length).split(":")[0]!))];
}
