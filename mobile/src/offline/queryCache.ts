/** Stores the results of `PERSISTED_ENDPOINTS`, and restores them at launch. */
import type { UnknownAction } from "@reduxjs/toolkit";

import { isRetryable } from "../adapters/apiErrors";
import { api } from "../api/client";
import { PERSISTED_ENDPOINTS } from "../api/persistedEndpoints";
import type { SessionController } from "../auth/sessionContext";
import type { AppThunk } from "../store";
import { observeState } from "../store/observeState";
import type { JsonStorage } from "./jsonStorage";

const NAME_PREFIX = "cache:query:";
const MAX_STORED_QUERY_COUNT = 24;

interface StoredQuery {
  endpointName: string;
  arg: unknown;
  value: unknown;
  storedAt: number;
}

// The endpoints differ in argument and result, which a stored query does not carry as types.
const endpoints = new Map<string, { initiate(arg: unknown, options: object): AppThunk<unknown> }>(
  PERSISTED_ENDPOINTS.map((endpoint) => [endpoint.name, endpoint]),
);
const upsertEntries = api.util.upsertQueryEntries as (entries: StoredQuery[]) => UnknownAction;

/** Returns the most recently stored queries by name, and removes the others. */
async function loadStoredQueries(storage: JsonStorage): Promise<Map<string, StoredQuery>> {
  const entries = await storage.readCache<StoredQuery>(NAME_PREFIX);
  const retainedQueries = new Map(
    entries
      .filter(([, query]) => endpoints.has(query.endpointName))
      .sort(([, first], [, second]) => second.storedAt - first.storedAt)
      .slice(0, MAX_STORED_QUERY_COUNT),
  );
  await storage.remove(entries.map(([name]) => name).filter((name) => !retainedQueries.has(name)));
  return retainedQueries;
}

export const startQueryCache: SessionController = async ({ store, storage }) => {
  const restoredQueries = await loadStoredQueries(storage);
  const storedValues = new Map([...restoredQueries].map(([name, { value }]) => [name, value]));
  const subscribedNames = new Set<string>();
  // A refused query keeps its previous data in the store, which must not be stored again.
  const refusedNames = new Set<string>();

  function storeQuery(name: string, query: Omit<StoredQuery, "storedAt">) {
    if (refusedNames.has(name) || query.value === storedValues.get(name)) return;
    storedValues.set(name, query.value);
    storage.writeCache(name, { ...query, storedAt: Date.now() });
  }

  function removeRefusedQuery(name: string) {
    refusedNames.add(name);
    if (storedValues.delete(name)) void storage.remove([name]);
  }

  function storeChangedQueries() {
    const entries = Object.entries(store.getState().api.queries).flatMap(([key, entry]) =>
      entry?.endpointName && endpoints.has(entry.endpointName)
        ? [{ ...entry, endpointName: entry.endpointName, name: NAME_PREFIX + key }]
        : [],
    );
    for (const { name, endpointName, originalArgs: arg, status, error, data } of entries) {
      if (status === "fulfilled") refusedNames.delete(name);
      if (status === "rejected" && !isRetryable(error)) removeRefusedQuery(name);
      storeQuery(name, { endpointName, arg, value: data });
    }

    // Without a subscriber, an invalidation would drop the entry instead of refreshing it.
    for (const { endpointName, originalArgs, name } of entries) {
      if (subscribedNames.has(name) || !storedValues.has(name)) continue;
      subscribedNames.add(name);
      store.dispatch(endpoints.get(endpointName)!.initiate(originalArgs, { forceRefetch: false }));
    }
  }

  store.dispatch(upsertEntries([...restoredQueries.values()]));
  storeChangedQueries();
  return [observeState(store, (state) => state.api.queries, storeChangedQueries)];
};
