import { api, CURSOR_PAGINATION, type PageArguments } from "./client";
import { sendRequest } from "./request";
import { ALL_TAGS } from "./tags";
import type { Schemas } from "./types";

interface Target {
  userId: string;
}

// Any query may show or omit the other user.
const getChangedTags = (_result: unknown, error: unknown) => (error ? [] : ALL_TAGS);

const safetyApi = api.injectEndpoints({
  endpoints: (build) => ({
    createReport: build.mutation({
      queryFn: ({ userId, ...body }: Target & Schemas["ReportInput"], context) =>
        sendRequest(context, "POST /users/{user_id}/reports", { path: { user_id: userId }, body }),
      invalidatesTags: getChangedTags,
    }),
    unhideUser: build.mutation({
      queryFn: ({ userId }: Target, context) =>
        sendRequest(context, "DELETE /hidden-users/{user_id}", { path: { user_id: userId } }),
      invalidatesTags: getChangedTags,
    }),
    createBlock: build.mutation({
      queryFn: ({ userId }: Target, context) =>
        sendRequest(context, "PUT /blocks/{user_id}", { path: { user_id: userId } }),
      invalidatesTags: getChangedTags,
    }),
    deleteBlock: build.mutation({
      queryFn: ({ userId }: Target, context) =>
        sendRequest(context, "DELETE /blocks/{user_id}", { path: { user_id: userId } }),
      invalidatesTags: getChangedTags,
    }),
    listRestrictedUsers: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ pageParam }: PageArguments, context) =>
        sendRequest(context, "GET /restricted-users", { query: { cursor: pageParam } }),
      providesTags: ["Blocks"],
    }),
  }),
});

export const {
  useCreateBlockMutation,
  useCreateReportMutation,
  useDeleteBlockMutation,
  useListRestrictedUsersInfiniteQuery,
  useUnhideUserMutation,
} = safetyApi;
