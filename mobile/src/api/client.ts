import type { UnknownAction } from "@reduxjs/toolkit";
import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";

import { ALL_TAGS, type Tag } from "./tags";
import type { ApiThunk } from "./thunk";
import type { ApiError } from "./types";

const UNUSED_DATA_LIFETIME_SECONDS = 3600;

export const api = createApi({
  // Each endpoint has a `queryFn`, from which its response type is inferred; see request.ts.
  baseQuery: fakeBaseQuery<ApiError>(),
  tagTypes: ALL_TAGS,
  keepUnusedDataFor: UNUSED_DATA_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  // The default waits for every request in flight, such as a translation or one at the paywall.
  invalidationBehavior: "immediately",
  endpoints: () => ({}),
});

/**
 * The `initiate` options of a controller's subscription. A restored query is not fetched, since the
 * socket's first connection refetches every query in use.
 */
export const FETCH_IF_MISSING = { forceRefetch: false };

/** The `infiniteQueryOptions` of every paged list. The page parameter is the cursor. */
export const CURSOR_PAGINATION = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

/** The first argument of a paged list's `queryFn`. */
export interface PageArguments<Argument = void> {
  queryArg: Argument;
  pageParam: string | null;
}

export function invalidateTags(tags: readonly Tag[]): UnknownAction {
  return api.util.invalidateTags([...tags]);
}

interface Lifecycle<Data> {
  dispatch: (thunk: ApiThunk) => unknown;
  queryFulfilled: Promise<{ data: Data }>;
}

/** Writes a successful response to the cache. An endpoint's `onQueryStarted` calls it. */
export async function storeResponse<Data>(
  { dispatch, queryFulfilled }: Lifecycle<Data>,
  storeData: (data: Data) => ApiThunk,
): Promise<void> {
  const result = await queryFulfilled.catch(() => null);
  if (result) dispatch(storeData(result.data));
}
