/** Stores the results of queries that provide the "Persisted" tag, and restores them at launch. */
import type { UnknownAction } from "@reduxjs/toolkit";

import { isRetryable } from "../adapters/apiErrors";
import { api } from "../api/client";
import type { ApiError } from "../api/types";
import type { SessionController } from "../auth/sessionContext";
import type { AppThunk } from "../store";
import { observeState } from "../store/observeState";

const NAME_PREFIX = "cache:query:";
const MAX_STORED_QUERY_COUNT = 24;

interface StoredQuery {
  endpointName: string;
  arg: unknown;
  value: unknown;
  storedAt: number;
}

// Resource modules inject their endpoints, so `api` does not know them by type.
const endpoints = api.endpoints as Record<
  string,
  { initiate(arg: unknown, options: object): AppThunk } | undefined
>;
const upsertEntries = api.util.upsertQueryEntries as (entries: StoredQuery[]) => UnknownAction;

export const startQueryCache: SessionController = async ({ store, storage }) => {
  const storedValues = new Map<string, unknown>();

  const names = await storage.listNames(NAME_PREFIX);
  const storedQueries = await Promise.all(
    names.map(async (name) => ({ name, ...(await storage.read<StoredQuery>(name))! })),
  );
  const retainedQueries = storedQueries
    .filter(({ endpointName }) => endpoints[endpointName])
    .sort((first, second) => second.storedAt - first.storedAt)
    .slice(0, MAX_STORED_QUERY_COUNT);
  await storage.remove(
    storedQueries.filter((query) => !retainedQueries.includes(query)).map(({ name }) => name),
  );
  store.dispatch(upsertEntries(retainedQueries));

  function storeChangedQueries() {
    const state = store.getState();
    for (const { endpointName, originalArgs, queryCacheKey } of api.util.selectInvalidatedBy(
      state,
      ["Persisted"],
    )) {
      const name = NAME_PREFIX + queryCacheKey;
      const query = state.api.queries[queryCacheKey];
      const isRefused = query?.status === "rejected" && !isRetryable(query.error as ApiError);
      const value = isRefused ? undefined : query?.data;
      if (value === storedValues.get(name)) continue;

      const isNew = !storedValues.has(name);
      storedValues.set(name, value);
      void (isRefused
        ? storage.remove([name])
        : storage.write(name, { endpointName, arg: originalArgs, value, storedAt: Date.now() }));
      // Without a subscriber, an invalidation would drop the entry instead of refreshing it.
      if (isNew)
        store.dispatch(endpoints[endpointName]!.initiate(originalArgs, { forceRefetch: false }));
    }
  }

  storeChangedQueries();
  return observeState(store, (state) => state.api.queries, storeChangedQueries);
};
