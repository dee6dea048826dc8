import type { FeedFilters } from "../domain/feedFilters";
import { api, CURSOR_PAGINATION, type PageArguments } from "./client";
import { sendRequest } from "./request";
import { getHelperCardTags } from "./tags";
import { TRANSLATION_TIMEOUT_MS } from "./translations";
import type { Schemas } from "./types";

const FEED_PAGE_SIZE = 10;

function listHelpers({ items }: { items: { helper: Schemas["HelperCard"] }[] }) {
  return items.map(({ helper }) => helper);
}

// The family's reference post is part of the score, so both lists depend on "JobPosts".
export const feedApi = api.injectEndpoints({
  endpoints: (build) => ({
    getFeed: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg, pageParam }: PageArguments<FeedFilters>, context) =>
        sendRequest(context, "GET /feed", {
          query: { ...queryArg, cursor: pageParam, limit: FEED_PAGE_SIZE },
        }),
      providesTags: (feed) => [
        "Feed",
        "JobPosts",
        ...getHelperCardTags(feed?.pages.flatMap(listHelpers)),
      ],
      keepUnusedDataFor: 0,
    }),
    getRecommendations: build.query({
      queryFn: (query: FeedFilters, context) =>
        sendRequest(context, "GET /recommendations", { query }),
      providesTags: (list) => [
        "Recommendations",
        "JobPosts",
        ...getHelperCardTags(list && listHelpers(list)),
      ],
    }),
    // The server writes in the account's interface language; `language` only keys the cache.
    getRecommendationReason: build.query({
      queryFn: ({ helperId }: { helperId: string; language: string }, context) =>
        sendRequest(context, "GET /recommendations/{helper_id}/reason", {
          path: { helper_id: helperId },
          timeout: TRANSLATION_TIMEOUT_MS,
        }),
      providesTags: (_reason, _error, { helperId }) => [
        "Feed",
        "JobPosts",
        { type: "HelperCard", id: helperId },
      ],
    }),
  }),
});
