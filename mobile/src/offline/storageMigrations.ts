/** Brings what an earlier release stored on the phone up to date, before anything reads it. */
import type { KeyValueStorage } from "../adapters/platform";
import { createJsonStorage, listScopes } from "./jsonStorage";

/**
 * Converts the durable values of one scope, by name. It must accept its own output, since an
 * interrupted launch repeats it.
 */
type Migration = Record<string, (value: never) => unknown>;

/** Append a migration when a durable value changes its shape; never edit a released one. */
const MIGRATIONS: Migration[] = [{ me: (me: object) => ({ notifyByMail: true, ...me }) }];
/** Increment this in a release that changes a cached response. The caches are then deleted. */
const CACHE_VERSION = 3;

const VERSIONS_NAME = "storageVersions";
// Release 1.0.0 stored no versions.
const INITIAL_VERSIONS = { migrationCount: 0, cacheVersion: 1 };

export async function migrateStorage(storage: KeyValueStorage, migrations = MIGRATIONS) {
  const deviceStorage = createJsonStorage(storage, "device");
  const versions = { ...INITIAL_VERSIONS, ...(await deviceStorage.read<object>(VERSIONS_NAME)) };
  const scopeStorages = (await listScopes(storage)).map((scope) =>
    createJsonStorage(storage, scope),
  );

  // The caches go first, which frees space for the writes that follow.
  if (versions.cacheVersion !== CACHE_VERSION) {
    for (const scopeStorage of scopeStorages) {
      await scopeStorage.remove(await scopeStorage.listNames("cache:"));
    }
    versions.cacheVersion = CACHE_VERSION;
    await deviceStorage.write(VERSIONS_NAME, versions);
  }

  for (const migration of migrations.slice(versions.migrationCount)) {
    for (const scopeStorage of scopeStorages) {
      for (const [name, convertValue] of Object.entries(migration)) {
        const value = await scopeStorage.read<never>(name);
        if (value !== null) await scopeStorage.write(name, convertValue(value));
      }
    }
    versions.migrationCount += 1;
    await deviceStorage.write(VERSIONS_NAME, versions);
  }
}
