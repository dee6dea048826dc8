import { api, storeResponse } from "./client";
import { sendRequest } from "./request";
import type { ApiThunk } from "./thunk";
import type { Schemas } from "./types";

export type OwnProfile = Schemas["OwnHelperProfile"];

// The server announces a decision or a finished conversion with "me.updated", which invalidates
// the "Me" tag.
export const helperProfileApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOwnProfile: build.query({
      queryFn: (_argument: void, context) => sendRequest(context, "GET /me/helper-profile"),
      providesTags: ["Me"],
    }),
    getUploadedVideo: build.query({
      queryFn: (videoId: string, context) =>
        sendRequest(context, "GET /me/videos/{video_id}", { path: { video_id: videoId } }),
      providesTags: ["Me"],
    }),
    submitProfile: build.mutation({
      queryFn: (body: Schemas["HelperProfileInput"], context) =>
        sendRequest(context, "PUT /me/helper-profile", { body }),
      onQueryStarted: (_input, lifecycle) => storeResponse(lifecycle, storeOwnProfile),
      invalidatesTags: (profile) => (profile ? ["Me"] : []),
    }),
    updateProfileExtras: build.mutation({
      queryFn: (body: Schemas["ProfileExtrasInput"], context) =>
        sendRequest(context, "PATCH /me/helper-profile/extras", { body }),
      onQueryStarted: (_input, lifecycle) => storeResponse(lifecycle, storeOwnProfile),
      invalidatesTags: (profile) => (profile ? ["Me"] : []),
    }),
    savePastJob: build.mutation({
      queryFn: ({ jobId, ...body }: Schemas["PastJobInput"] & { jobId: string }, context) =>
        sendRequest(context, "PUT /me/past-jobs/{job_id}", { path: { job_id: jobId }, body }),
      onQueryStarted: (_input, lifecycle) => storeResponse(lifecycle, storeOwnProfile),
      invalidatesTags: (profile) => (profile ? ["Me"] : []),
    }),
    deletePastJob: build.mutation({
      queryFn: (jobId: string, context) =>
        sendRequest(context, "DELETE /me/past-jobs/{job_id}", { path: { job_id: jobId } }),
      onQueryStarted: (_input, lifecycle) => storeResponse(lifecycle, storeOwnProfile),
      invalidatesTags: (profile) => (profile ? ["Me"] : []),
    }),
    setListingPause: build.mutation({
      queryFn: (body: Schemas["ListingPauseInput"], context) =>
        sendRequest(context, "PUT /me/helper-profile/pause", { body }),
      async onQueryStarted(changes, { dispatch, queryFulfilled }) {
        await queryFulfilled.catch(dispatch(updateOwnProfile(changes)).undo);
      },
      invalidatesTags: (profile) => (profile ? ["Me"] : []),
    }),
  }),
});

function updateOwnProfile(changes: Partial<OwnProfile>) {
  return helperProfileApi.util.updateQueryData("getOwnProfile", undefined, (profile) => {
    Object.assign(profile, changes);
  });
}

function storeOwnProfile(profile: OwnProfile): ApiThunk {
  return (dispatch) => void dispatch(updateOwnProfile(profile));
}

export const {
  useGetOwnProfileQuery,
  useGetUploadedVideoQuery,
  useSubmitProfileMutation,
  useUpdateProfileExtrasMutation,
  useSavePastJobMutation,
  useDeletePastJobMutation,
  useSetListingPauseMutation,
} = helperProfileApi;
