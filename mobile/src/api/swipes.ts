import { api, CURSOR_PAGINATION } from "./client";
import type { Schemas } from "./types";

export type SwipeDecision = Schemas["SwipeInput"]["decision"];

interface SwipeRequest {
  helper: Pick<Schemas["HelperCard"], "id" | "displayName">;
  decision: SwipeDecision;
}

const shortlistApi = api.injectEndpoints({
  endpoints: (build) => ({
    getShortlist: build.infiniteQuery<Schemas["ShortlistPage"], void, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: "/shortlist", params: { cursor: pageParam } }),
      providesTags: ["Shortlist", "Persisted"],
    }),
  }),
});

function removeFromShortlist(helperId: string) {
  return shortlistApi.util.updateQueryData("getShortlist", undefined, ({ pages }) => {
    if (!pages.some(({ items }) => items.some(({ id }) => id === helperId))) return;
    for (const page of pages) {
      page.items = page.items.filter(({ id }) => id !== helperId);
      page.totalCount -= 1;
    }
  });
}

export const swipesApi = shortlistApi.injectEndpoints({
  endpoints: (build) => ({
    setSwipe: build.mutation<void, SwipeRequest>({
      query: ({ helper, decision }) => ({
        method: "PUT",
        url: `/swipes/${helper.id}`,
        data: { decision },
        paywall: { helperName: helper.displayName },
      }),
      invalidatesTags: (_result, _error, { decision }) => [
        "Recommendations",
        ...(decision === "like" ? (["Shortlist"] as const) : []),
      ],
      async onQueryStarted({ helper, decision }, { dispatch, queryFulfilled }) {
        const [{ status }] = await Promise.allSettled([queryFulfilled]);
        if (status === "fulfilled" && decision === "pass") dispatch(removeFromShortlist(helper.id));
      },
    }),
    undoSwipe: build.mutation<void, string>({
      query: (helperId) => ({ method: "DELETE", url: `/swipes/${helperId}` }),
      invalidatesTags: ["Recommendations", "Shortlist"],
    }),
    // Whatever changes the recommendations also changes the number of passes.
    getPassSummary: build.query<Schemas["PassSummary"], void>({
      query: () => ({ url: "/passes" }),
      providesTags: ["Recommendations"],
    }),
    clearPasses: build.mutation<void, void>({
      query: () => ({ method: "DELETE", url: "/passes" }),
      invalidatesTags: ["Recommendations"],
    }),
  }),
});
