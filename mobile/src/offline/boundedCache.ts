/** A set of disposable values on the phone that stays within a size limit after every write. */
import type { JsonStorage } from "./jsonStorage";

// Android's AsyncStorage holds 6 MB in all. At 3 bytes a character the caches use at most 4.95 MB,
// which leaves the rest to the outbox and drafts.
export const CACHE_LIMITS = {
  messages: { maxEntryCount: 20, maxCharacterCount: 1_000_000 },
  query: { maxEntryCount: 24, maxCharacterCount: 450_000 },
  fallback: { maxEntryCount: 200, maxCharacterCount: 100_000 },
  translations: { maxEntryCount: 1_000, maxCharacterCount: 100_000 },
};

export function countJsonCharacters(value: unknown): number {
  return JSON.stringify(value).length;
}

/** Reads the cache `cacheName`. When it is full, the values with the lowest `getTimeMs` go first. */
export async function openBoundedCache<Value>(
  storage: JsonStorage,
  cacheName: keyof typeof CACHE_LIMITS,
  getTimeMs: (value: Value) => number,
) {
  const { maxEntryCount, maxCharacterCount } = CACHE_LIMITS[cacheName];
  const namePrefix = `cache:${cacheName}:`;
  const entries = new Map<string, { value: Value; timeMs: number; characterCount: number }>();

  function addEntry(key: string, value: Value) {
    const characterCount = key.length + countJsonCharacters(value);
    entries.set(key, { value, timeMs: getTimeMs(value), characterCount });
  }

  function deleteValue(key: string) {
    if (entries.delete(key)) storage.remove([namePrefix + key]).catch(() => undefined);
  }

  function evictEntries() {
    const newestFirst = [...entries].sort(([, first], [, second]) => second.timeMs - first.timeMs);
    let entryCount = 0;
    let totalCharacterCount = 0;
    for (const [key, { characterCount }] of newestFirst) {
      if (entryCount >= maxEntryCount || totalCharacterCount + characterCount > maxCharacterCount) {
        deleteValue(key);
      } else {
        entryCount += 1;
        totalCharacterCount += characterCount;
      }
    }
  }

  function setValue(key: string, value: Value) {
    addEntry(key, value);
    evictEntries();
    // A failed write, as on a full disk, loses only the offline copy.
    if (entries.has(key)) storage.write(namePrefix + key, value).catch(() => undefined);
  }

  for (const name of await storage.listNames(namePrefix)) {
    // A value may be unreadable, such as a row above Android's limit of 2 MB.
    const value = await storage.read<Value>(name).catch(() => null);
    if (value === null) await storage.remove([name]);
    else addEntry(name.slice(namePrefix.length), value);
  }
  evictEntries();

  return {
    listEntries: () => [...entries].map(([key, { value }]) => ({ key, value })),
    getValue: (key: string) => entries.get(key)?.value,
    setValue,
    deleteValue,
  };
}
