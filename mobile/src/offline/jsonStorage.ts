import type { KeyValueStorage } from "../adapters/platform";

// Changing a stored shape needs a new version here and a migration from the last one.
const KEY_PREFIX = "waijai:1:";

export type JsonStorage = ReturnType<typeof createJsonStorage>;

/** JSON values under one `scope`: a user id, or "device". */
export function createJsonStorage(storage: KeyValueStorage, scope: string) {
  const scopePrefix = `${KEY_PREFIX}${scope}:`;
  return {
    async read<Value>(name: string): Promise<Value | null> {
      return JSON.parse((await storage.getItem(scopePrefix + name)) ?? "null");
    },
    write: (name: string, value: unknown) =>
      storage.setItem(scopePrefix + name, JSON.stringify(value)),
    remove: (names: string[]) => storage.multiRemove(names.map((name) => scopePrefix + name)),
    async listNames(namePrefix = ""): Promise<string[]> {
      const keys = await storage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(scopePrefix + namePrefix))
        .map((key) => key.slice(scopePrefix.length));
    },
  };
}
