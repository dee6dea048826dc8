import { api, invalidateTags } from "./client";
import { sendRequest } from "./request";

export const profileViewsApi = api.injectEndpoints({
  endpoints: (build) => ({
    openHelperProfile: build.query({
      queryFn: ({ helperId, helperName }: { helperId: string; helperName?: string }, context) =>
        sendRequest(context, "PUT /profile-views/{helper_id}", {
          path: { helper_id: helperId },
          paywall: { helperName },
        }),
      // A refetch after 402 would open the paywall again.
      providesTags: (_view, error, { helperId }) =>
        error?.status === 402 ? [] : [{ type: "Helper", id: helperId }],
      async onQueryStarted(_argument, { dispatch, queryFulfilled }) {
        // The open may have used a free view.
        await Promise.allSettled([queryFulfilled]);
        dispatch(invalidateTags(["Me"]));
      },
    }),
    getProfilePreview: build.query({
      queryFn: (_argument: void, context) => sendRequest(context, "GET /me/profile-preview"),
      providesTags: ["Me"],
    }),
  }),
});
