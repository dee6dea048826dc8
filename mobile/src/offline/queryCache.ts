/** Stores the results of the endpoints that api/persistedEndpoints.ts lists, and restores them. */
import type { UnknownAction } from "@reduxjs/toolkit";

import { isRetryable } from "../adapters/apiErrors";
import { api, FETCH_IF_MISSING } from "../api/client";
import { isFallbackQuery, PERSISTED_ENDPOINTS } from "../api/persistedEndpoints";
import type { SessionContext, SessionController } from "../auth/sessionContext";
import type { AppThunk, RootState } from "../store";
import { observeState } from "../store/observeState";
import { CACHE_LIMITS, countJsonCharacters, openBoundedCache } from "./boundedCache";

// One long list must not evict the guides and tasks.
const MAX_PAGED_CHARACTER_COUNT = CACHE_LIMITS.query.maxCharacterCount / 5;

interface StoredQuery {
  endpointName: string;
  arg: unknown;
  value: unknown;
  storedAt: number;
}

interface PagedValue {
  pages: unknown[];
  pageParams: unknown[];
}

// The endpoints differ in argument and result, which a stored query does not carry as types.
const endpoints = new Map<string, { initiate(arg: unknown, options: object): AppThunk<unknown> }>(
  PERSISTED_ENDPOINTS.map((endpoint) => [endpoint.name, endpoint]),
);
const upsertEntries = api.util.upsertQueryEntries as (entries: StoredQuery[]) => UnknownAction;

const selectQueries = (state: RootState) => state.api.queries;

function isPagedValue(value: unknown): value is PagedValue {
  return typeof value === "object" && value !== null && "pageParams" in value;
}

/** Keeps a paged list's first pages, up to MAX_PAGED_CHARACTER_COUNT. The others load on scroll. */
function truncatePages(value: unknown): unknown {
  if (!isPagedValue(value)) return value;
  let characterCount = 0;
  const pages = value.pages.filter((page, index) => {
    characterCount += countJsonCharacters(page);
    return index === 0 || characterCount <= MAX_PAGED_CHARACTER_COUNT;
  });
  return { pages, pageParams: value.pageParams.slice(0, pages.length) };
}

/** Opens the cache `cacheName`, for the queries that `isIncluded` accepts. */
async function openQueryCache(
  { store, storage }: SessionContext,
  cacheName: "query" | "fallback",
  isIncluded: (endpointName: string) => boolean,
) {
  const cache = await openBoundedCache<StoredQuery>(storage, cacheName, (query) => query.storedAt);
  for (const { key, value: query } of cache.listEntries()) {
    if (!isIncluded(query.endpointName)) cache.deleteValue(key);
  }
  const latestValues = new Map(cache.listEntries().map(({ key, value }) => [key, value.value]));

  function listQueries() {
    return Object.entries(selectQueries(store.getState())).flatMap(([key, query]) =>
      query?.endpointName && isIncluded(query.endpointName)
        ? [{ ...query, key, endpointName: query.endpointName }]
        : [],
    );
  }

  // A rejected query keeps its previous data in the store, which must not be stored again.
  const rejectedKeys = new Set<string>();

  function storeChangedQueries() {
    for (const { key, endpointName, originalArgs: arg, status, error, data } of listQueries()) {
      if (status === "fulfilled") rejectedKeys.delete(key);
      if (status === "rejected" && !isRetryable(error)) {
        rejectedKeys.add(key);
        latestValues.delete(key);
        cache.deleteValue(key);
      }
      if (data === undefined || data === latestValues.get(key) || rejectedKeys.has(key)) continue;
      latestValues.set(key, data);
      cache.setValue(key, { endpointName, arg, value: truncatePages(data), storedAt: Date.now() });
    }
  }

  return { cache, listQueries, storeChangedQueries };
}

/** Restores the persisted queries at launch, and keeps each one subscribed. */
const startPersistedQueries: SessionController = async (context) => {
  const { store } = context;
  const { cache, listQueries, storeChangedQueries } = await openQueryCache(
    context,
    "query",
    (name) => endpoints.has(name),
  );
  const subscribedKeys = new Set<string>();

  function handleQueryChange() {
    storeChangedQueries();
    // Without a subscriber, an invalidation would drop the entry instead of refreshing it.
    for (const { key, endpointName, originalArgs } of listQueries()) {
      if (subscribedKeys.has(key) || !cache.getValue(key)) continue;
      subscribedKeys.add(key);
      store.dispatch(endpoints.get(endpointName)!.initiate(originalArgs, FETCH_IF_MISSING));
    }
  }

  store.dispatch(upsertEntries(cache.listEntries().map(({ value }) => value)));
  handleQueryChange();
  return [observeState(store, selectQueries, handleQueryChange)];
};

/** Restores a fallback query only after its request has failed to reach the server. */
const startFallbackQueries: SessionController = async (context) => {
  const { store } = context;
  const { cache, listQueries, storeChangedQueries } = await openQueryCache(
    context,
    "fallback",
    isFallbackQuery,
  );

  function handleQueryChange() {
    storeChangedQueries();
    const storedQueries = listQueries()
      .filter(({ status, data }) => status === "rejected" && data === undefined)
      .flatMap(({ key }) => cache.getValue(key) ?? []);
    if (storedQueries.length > 0) store.dispatch(upsertEntries(storedQueries));
  }

  return [observeState(store, selectQueries, handleQueryChange)];
};

export const startQueryCache: SessionController = async (context) => [
  ...(await startPersistedQueries(context)),
  ...(await startFallbackQueries(context)),
];
