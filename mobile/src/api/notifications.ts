import { api, CURSOR_PAGINATION, type PageArguments } from "./client";
import { sendRequest } from "./request";
import type { Schemas } from "./types";

export type InboxNotification = Schemas["NotificationResponse"];

const UNREAD_PUSH_LIMIT = 100;

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ pageParam }: PageArguments, context) =>
        sendRequest(context, "GET /notifications", { query: { cursor: pageParam } }),
      providesTags: ["Notifications"],
    }),
    // A mutation, since each caller needs a response that is newer than its call.
    fetchUnreadPushes: build.mutation({
      queryFn: (_argument: void, context) =>
        sendRequest(context, "GET /notifications", {
          query: { onlyUnreadPushes: true, limit: UNREAD_PUSH_LIMIT },
        }),
    }),
    getUnreadNotificationCount: build.query({
      queryFn: (_argument: void, context) =>
        sendRequest(context, "GET /notifications/unread-count"),
      providesTags: ["Notifications"],
    }),
    markNotificationsRead: build.mutation({
      queryFn: (body: Schemas["NotificationReadInput"], context) =>
        sendRequest(context, "POST /notifications/read", { body }),
      invalidatesTags: ["Notifications"],
    }),
    markInboxRead: build.mutation({
      queryFn: (_argument: void, context) => sendRequest(context, "POST /notifications/read-all"),
      invalidatesTags: ["Notifications"],
    }),
    registerPushToken: build.mutation({
      queryFn: (body: Schemas["PushTokenInput"], context) =>
        sendRequest(context, "PUT /me/push-token", { body }),
    }),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
  useMarkInboxReadMutation,
} = notificationsApi;
