import { api } from "./client";
import type { Schemas } from "./types";

export type OwnProfile = Schemas["OwnHelperProfile"];

// The server announces a decision or a finished conversion with "me.updated", which invalidates
// the "Me" tag.
const helperProfileApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOwnProfile: build.query<OwnProfile, void>({
      query: () => ({ url: "/me/helper-profile" }),
      providesTags: ["Me", "Persisted"],
    }),
    getUploadedVideo: build.query<Schemas["ReviewVideo"], string>({
      query: (videoId) => ({ url: `/me/videos/${videoId}` }),
      providesTags: ["Me"],
    }),
    submitProfile: build.mutation<OwnProfile, Schemas["HelperProfileInput"]>({
      query: (data) => ({ method: "PUT", url: "/me/helper-profile", data }),
      async onQueryStarted(_input, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) dispatch(updateOwnProfile(result.data));
      },
      invalidatesTags: (profile) => (profile ? ["Me", "HelperProfile"] : []),
    }),
    setListingPause: build.mutation<OwnProfile, Schemas["ListingPauseInput"]>({
      query: (data) => ({ method: "PUT", url: "/me/helper-profile/pause", data }),
      async onQueryStarted(changes, { dispatch, queryFulfilled }) {
        await queryFulfilled.catch(dispatch(updateOwnProfile(changes)).undo);
      },
      invalidatesTags: (profile) => (profile ? ["Me", "HelperProfile"] : []),
    }),
  }),
});

function updateOwnProfile(changes: Partial<OwnProfile>) {
  return helperProfileApi.util.updateQueryData("getOwnProfile", undefined, (profile) => {
    Object.assign(profile, changes);
  });
}

export const {
  useGetOwnProfileQuery,
  useGetUploadedVideoQuery,
  useSubmitProfileMutation,
  useSetListingPauseMutation,
} = helperProfileApi;
