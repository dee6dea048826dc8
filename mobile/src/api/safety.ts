import { api, CURSOR_PAGINATION } from "./client";
import type { Schemas } from "./types";

/** The tags of every list and record that a block or a report can change. */
export const VISIBILITY_TAGS = [
  "Blocks",
  "Chats",
  "Feed",
  "Guide",
  "Helper",
  "Hires",
  "Interviews",
  "JobBoard",
  "Notifications",
  "Offers",
  "Recommendations",
  "References",
  "Shortlist",
  "Tasks",
] as const;

interface Target {
  userId: string;
}

const getChangedTags = (_result: unknown, error: unknown) => (error ? [] : VISIBILITY_TAGS);

const safetyApi = api.injectEndpoints({
  endpoints: (build) => ({
    createReport: build.mutation<void, Target & Schemas["ReportInput"]>({
      query: ({ userId, ...data }) => ({ method: "POST", url: `/users/${userId}/reports`, data }),
      invalidatesTags: getChangedTags,
    }),
    unhideUser: build.mutation<void, Target>({
      query: ({ userId }) => ({ method: "DELETE", url: `/hidden-users/${userId}` }),
      invalidatesTags: getChangedTags,
    }),
    createBlock: build.mutation<void, Target>({
      query: ({ userId }) => ({ method: "PUT", url: `/blocks/${userId}` }),
      invalidatesTags: getChangedTags,
    }),
    deleteBlock: build.mutation<void, Target>({
      query: ({ userId }) => ({ method: "DELETE", url: `/blocks/${userId}` }),
      invalidatesTags: getChangedTags,
    }),
    listRestrictedUsers: build.infiniteQuery<Schemas["RestrictedUserPage"], void, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: "/restricted-users", params: { cursor: pageParam } }),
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
