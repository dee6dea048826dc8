import type { FeedFilters } from "../domain/feedFilters";
import { api, CURSOR_PAGINATION } from "./client";
import type { Schemas } from "./types";

const FEED_PAGE_SIZE = 10;

// The latest job post's salary range is part of the score, so both lists depend on "JobPosts".
export const feedApi = api.injectEndpoints({
  endpoints: (build) => ({
    getFeed: build.infiniteQuery<Schemas["FeedPage"], FeedFilters, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: "/feed",
        params: { ...queryArg, cursor: pageParam, limit: FEED_PAGE_SIZE },
      }),
      providesTags: ["Feed", "JobPosts"],
      keepUnusedDataFor: 0,
    }),
    getRecommendations: build.query<Schemas["RecommendationList"], void>({
      query: () => ({ url: "/recommendations" }),
      providesTags: ["Recommendations", "JobPosts"],
    }),
    // The server writes in the account's interface language; `language` only keys the cache.
    getRecommendationReason: build.query<
      Schemas["RecommendationReasonResponse"],
      { helperId: string; language: string }
    >({
      query: ({ helperId }) => ({ url: `/recommendations/${helperId}/reason` }),
      providesTags: ["JobPosts"],
    }),
  }),
});
