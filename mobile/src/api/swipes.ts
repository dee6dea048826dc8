import { isRetryable, toApiError } from "../adapters/apiErrors";
import type { FeedFilters } from "../domain/feedFilters";
import type { Swipe } from "../domain/outbox";
import { api, storeResponse } from "./client";
import { profileViewsApi } from "./profileViews";
import { sendRequest } from "./request";
import { removeFromShortlist } from "./shortlist";
import type { Tag } from "./tags";
import type { ApiThunk } from "./thunk";

/** Whether the server rejected the swipe itself, so that no later attempt can succeed. */
export function isPermanentSwipeError(error: unknown): boolean {
  const apiError = toApiError(error);
  const isSessionError = apiError?.status === 401 || apiError?.code === "account_suspended";
  return !isSessionError && !isRetryable(error);
}

function getSwipeTags({ decision }: Swipe): Tag[] {
  if (decision === null) return ["Feed", "Passes", "Recommendations"];
  return ["Passes", "Recommendations", ...(decision === "like" ? ["Shortlist" as const] : [])];
}

export const swipesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Only the outbox calls this; screens call `queueSwipe`. */
    setSwipe: build.mutation({
      queryFn: ({ helperId, helperName, decision }: Swipe, context) => {
        const path = { helper_id: helperId };
        return decision === null
          ? sendRequest(context, "DELETE /swipes/{helper_id}", { path })
          : sendRequest(context, "PUT /swipes/{helper_id}", {
              path,
              body: { decision },
              paywall: { helperName },
            });
      },
      onQueryStarted: (swipe, lifecycle) => storeResponse(lifecycle, () => storeSwipe(swipe)),
      invalidatesTags: (_result, error, swipe) => (error ? [] : getSwipeTags(swipe)),
    }),
    getPassSummary: build.query({
      queryFn: (query: FeedFilters, context) => sendRequest(context, "GET /passes", { query }),
      providesTags: ["Passes"],
    }),
    clearPasses: build.mutation({
      queryFn: (query: FeedFilters, context) => sendRequest(context, "DELETE /passes", { query }),
      invalidatesTags: ["Passes", "Recommendations"],
    }),
  }),
});

function storeSwipe({ helperId, decision }: Swipe): ApiThunk {
  return (dispatch) => {
    const isLiked = decision === "like";
    if (!isLiked) dispatch(removeFromShortlist(helperId));
    dispatch(
      profileViewsApi.util.updateQueryData("openHelperProfile", { helperId }, (profileView) => {
        profileView.isLiked = isLiked;
      }),
    );
  };
}
