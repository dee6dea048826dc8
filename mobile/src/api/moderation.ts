import { api, CURSOR_PAGINATION } from "./client";
import type { QueryOf, Schemas } from "./types";

type Cursor = string | null;

const MODERATION_TAGS = ["Reports", "Users", "AuditLog"] as const;

const moderationApi = api.injectEndpoints({
  endpoints: (build) => ({
    getQueueStats: build.query<Schemas["QueueStats"], void>({
      query: () => ({ url: "/admin/queue-stats" }),
      providesTags: ["Reports", "Reviews"],
    }),
    listReportQueue: build.infiniteQuery<Schemas["ReportQueuePage"], void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: "/admin/report-queue", params: { cursor: pageParam } }),
      providesTags: ["Reports"],
    }),
    listUserReports: build.infiniteQuery<Schemas["ReportPage"], string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: userId, pageParam }) => ({
        url: `/admin/users/${userId}/reports`,
        params: { cursor: pageParam },
      }),
      providesTags: ["Reports"],
    }),
    decideReports: build.mutation<void, { userId: string } & Schemas["ReportDecisionInput"]>({
      query: ({ userId, ...data }) => ({
        method: "POST",
        url: `/admin/users/${userId}/report-decisions`,
        data,
      }),
      invalidatesTags: MODERATION_TAGS,
    }),
    searchUsers: build.infiniteQuery<Schemas["UserSearchPage"], QueryOf<"search_users">, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: "/admin/users",
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ["Users"],
    }),
    getUserAccount: build.query<Schemas["AdminUserResponse"], string>({
      query: (userId) => ({ url: `/admin/users/${userId}` }),
      providesTags: ["Users"],
    }),
    reinstateUser: build.mutation<void, string>({
      query: (userId) => ({ method: "DELETE", url: `/admin/users/${userId}/suspension` }),
      invalidatesTags: MODERATION_TAGS,
    }),
    grantUserSubscription: build.mutation<
      void,
      { userId: string } & Schemas["SubscriptionGrantInput"]
    >({
      query: ({ userId, ...data }) => ({
        method: "PUT",
        url: `/admin/users/${userId}/subscription`,
        data,
      }),
      invalidatesTags: MODERATION_TAGS,
    }),
    endUserSubscription: build.mutation<void, string>({
      query: (userId) => ({ method: "DELETE", url: `/admin/users/${userId}/subscription` }),
      invalidatesTags: MODERATION_TAGS,
    }),
    listAuditEntries: build.infiniteQuery<
      Schemas["AuditEntryPage"],
      QueryOf<"list_audit_entries">,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: "/admin/audit-entries",
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ["AuditLog"],
    }),
  }),
});

export const {
  useDecideReportsMutation,
  useEndUserSubscriptionMutation,
  useGetQueueStatsQuery,
  useGetUserAccountQuery,
  useGrantUserSubscriptionMutation,
  useListAuditEntriesInfiniteQuery,
  useListReportQueueInfiniteQuery,
  useListUserReportsInfiniteQuery,
  useReinstateUserMutation,
  useSearchUsersInfiniteQuery,
} = moderationApi;
