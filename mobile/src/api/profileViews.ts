import { api, invalidateTags } from "./client";
import { invalidateOutdatedCards, isHelperUnavailable } from "./helperCards";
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
      serializeQueryArgs: ({ queryArgs }) => ({ helperId: queryArgs.helperId }),
      async onQueryStarted({ helperId }, { dispatch, queryFulfilled }) {
        const [result] = await Promise.allSettled([queryFulfilled]);
        // Opening the profile may have used a free view.
        dispatch(invalidateTags(["Me"]));
        if (result.status === "fulfilled") {
          dispatch(invalidateOutdatedCards(helperId, result.value.data.helper));
        } else if (isHelperUnavailable(result.reason.error)) {
          dispatch(invalidateOutdatedCards(helperId, null));
        }
      },
    }),
    getProfilePreview: build.query({
      queryFn: (_argument: void, context) => sendRequest(context, "GET /me/profile-preview"),
      providesTags: ["Me"],
    }),
  }),
});
