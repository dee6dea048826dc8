import { api, CURSOR_PAGINATION, invalidateTags, type PageArguments } from "./client";
import { sendRequest } from "./request";
import type { QueryOf, Schemas } from "./types";

const MODERATION_TAGS = ["Reports", "Users", "AuditLog"] as const;

const moderationApi = api.injectEndpoints({
  endpoints: (build) => ({
    getQueueStats: build.query({
      queryFn: (_argument: void, context) => sendRequest(context, "GET /admin/queue-stats"),
      providesTags: ["Reports", "Reviews"],
    }),
    listReportQueue: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ pageParam }: PageArguments, context) =>
        sendRequest(context, "GET /admin/report-queue", { query: { cursor: pageParam } }),
      providesTags: ["Reports"],
    }),
    listUserReports: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg: userId, pageParam }: PageArguments<string>, context) =>
        sendRequest(context, "GET /admin/users/{user_id}/reports", {
          path: { user_id: userId },
          query: { cursor: pageParam },
        }),
      providesTags: ["Reports"],
    }),
    decideReports: build.mutation({
      queryFn: (
        { userId, ...body }: { userId: string } & Schemas["ReportDecisionInput"],
        context,
      ) =>
        sendRequest(context, "POST /admin/users/{user_id}/report-decisions", {
          path: { user_id: userId },
          body,
        }),
      invalidatesTags: MODERATION_TAGS,
    }),
    searchUsers: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg, pageParam }: PageArguments<QueryOf<"search_users">>, context) =>
        sendRequest(context, "GET /admin/users", { query: { ...queryArg, cursor: pageParam } }),
      providesTags: ["Users"],
    }),
    getUserAccount: build.query({
      queryFn: (userId: string, context) =>
        sendRequest(context, "GET /admin/users/{user_id}", { path: { user_id: userId } }),
      providesTags: ["Users"],
    }),
    reinstateUser: build.mutation({
      queryFn: (userId: string, context) =>
        sendRequest(context, "DELETE /admin/users/{user_id}/suspension", {
          path: { user_id: userId },
        }),
      invalidatesTags: MODERATION_TAGS,
    }),
    grantUserSubscription: build.mutation({
      queryFn: (
        { userId, ...body }: { userId: string } & Schemas["SubscriptionGrantInput"],
        context,
      ) =>
        sendRequest(context, "PUT /admin/users/{user_id}/subscription", {
          path: { user_id: userId },
          body,
        }),
      invalidatesTags: MODERATION_TAGS,
    }),
    endUserSubscription: build.mutation({
      queryFn: (userId: string, context) =>
        sendRequest(context, "DELETE /admin/users/{user_id}/subscription", {
          path: { user_id: userId },
        }),
      invalidatesTags: MODERATION_TAGS,
    }),
    listAuditEntries: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg, pageParam }: PageArguments<QueryOf<"list_audit_entries">>, context) =>
        sendRequest(context, "GET /admin/audit-entries", {
          query: { ...queryArg, cursor: pageParam },
        }),
      providesTags: ["AuditLog"],
    }),
  }),
});

/** Refetches the queue together with its counts and the tab's badge. */
export function refreshReports() {
  return invalidateTags(["Reports"]);
}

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
