import type { KeyValueStorage } from "../adapters/platform";

// Changing a stored shape needs a new version here and a migration from the last one.
// __tests__/storedFormat.test.ts opens what each release stored.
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

  /** Removes and omits unreadable values, such as a row above Android's limit of 2 MB. */
  async function readCache<Value>(namePrefix: string): Promise<[name: string, Value][]> {
    const entries: [string, Value][] = [];
    for (const name of await listNames(namePrefix)) {
      const value = await read<Value>(name).catch(() => null);
      if (value === null) await remove([name]);
      else entries.push([name, value]);
    }
    return entries;
  }

  /** Ignores a failure: a full disk costs only the offline copy. */
  function writeCache(name: string, value: unknown): void {
    write(name, value).catch(() => undefined);
  }

  return { read, write, remove, listNames, readCache, writeCache };
}
