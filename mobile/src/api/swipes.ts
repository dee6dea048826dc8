import type { AppThunk } from "../store";
import { api, CURSOR_PAGINATION, type PageArguments, storeResponse } from "./client";
import { sendRequest } from "./request";
import { getHelperCardTags } from "./tags";
import type { Schemas } from "./types";

export type SwipeDecision = Schemas["SwipeInput"]["decision"];

interface SwipeRequest {
  helper: Pick<Schemas["HelperCard"], "id" | "displayName">;
  decision: SwipeDecision;
}

export const swipesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getShortlist: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ pageParam }: PageArguments, context) =>
        sendRequest(context, "GET /shortlist", { query: { cursor: pageParam } }),
      providesTags: (list) => [
        "Shortlist",
        ...getHelperCardTags(list?.pages.flatMap(({ items }) => items)),
      ],
    }),
    setSwipe: build.mutation({
      queryFn: ({ helper, decision }: SwipeRequest, context) =>
        sendRequest(context, "PUT /swipes/{helper_id}", {
          path: { helper_id: helper.id },
          body: { decision },
          paywall: { helperName: helper.displayName },
        }),
      invalidatesTags: (_result, _error, { decision }) => [
        "Recommendations",
        decision === "like" ? "Shortlist" : "Passes",
      ],
      async onQueryStarted({ helper, decision }, lifecycle) {
        if (decision === "pass")
          await storeResponse(lifecycle, () => removeFromShortlist(helper.id));
      },
    }),
    undoSwipe: build.mutation({
      queryFn: (helperId: string, context) =>
        sendRequest(context, "DELETE /swipes/{helper_id}", { path: { helper_id: helperId } }),
      invalidatesTags: ["Recommendations", "Shortlist", "Passes"],
    }),
    getPassSummary: build.query({
      queryFn: (_argument: void, context) => sendRequest(context, "GET /passes"),
      providesTags: ["Passes"],
    }),
    clearPasses: build.mutation({
      queryFn: (_argument: void, context) => sendRequest(context, "DELETE /passes"),
      invalidatesTags: ["Recommendations", "Passes"],
    }),
  }),
});

function removeFromShortlist(helperId: string): AppThunk {
  return (dispatch) => {
    dispatch(
      swipesApi.util.updateQueryData("getShortlist", undefined, ({ pages }) => {
        if (!pages.some(({ items }) => items.some(({ id }) => id === helperId))) return;
        for (const page of pages) {
          page.items = page.items.filter(({ id }) => id !== helperId);
          page.totalCount -= 1;
        }
      }),
    );
  };
}
