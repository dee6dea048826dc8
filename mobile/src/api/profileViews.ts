import { api } from "./client";
import type { Schemas } from "./types";

export const profileViewsApi = api.injectEndpoints({
  endpoints: (build) => ({
    openHelperProfile: build.query<
      Schemas["ProfileViewResponse"],
      { helperId: string; helperName?: string }
    >({
      query: ({ helperId, helperName }) => ({
        method: "PUT",
        url: `/profile-views/${helperId}`,
        paywall: { helperName },
      }),
      providesTags: ["Helper"],
      async onQueryStarted(_argument, { dispatch, queryFulfilled }) {
        // The open may have used a free view.
        await Promise.allSettled([queryFulfilled]);
        dispatch(api.util.invalidateTags(["Me"]));
      },
    }),
    getProfilePreview: build.query<Schemas["HelperDetail"], void>({
      query: () => ({ url: "/me/profile-preview" }),
      providesTags: ["HelperProfile", "Persisted"],
    }),
  }),
});
