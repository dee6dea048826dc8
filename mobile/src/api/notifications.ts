import { api, CURSOR_PAGINATION } from "./client";
import type { Schemas } from "./types";

export type InboxNotification = Schemas["NotificationResponse"];

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery<Schemas["NotificationPage"], void, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: "/notifications", params: { cursor: pageParam } }),
      providesTags: ["Notifications"],
    }),
    getUnreadNotificationCount: build.query<Schemas["UnreadNotificationCount"], void>({
      query: () => ({ url: "/notifications/unread-count" }),
      providesTags: ["Notifications"],
    }),
    markNotificationsRead: build.mutation<void, Schemas["NotificationReadInput"]>({
      query: (data) => ({ method: "POST", url: "/notifications/read", data }),
      invalidatesTags: ["Notifications"],
    }),
    markInboxRead: build.mutation<void, void>({
      query: () => ({ method: "POST", url: "/notifications/read-all" }),
      invalidatesTags: ["Notifications"],
    }),
    registerPushToken: build.mutation<void, Schemas["PushTokenInput"]>({
      query: (data) => ({ method: "PUT", url: "/me/push-token", data }),
    }),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
  useMarkInboxReadMutation,
} = notificationsApi;
