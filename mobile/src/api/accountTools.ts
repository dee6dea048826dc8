import { api, CURSOR_PAGINATION, type PageArguments } from "./client";
import { sendRequest } from "./request";
import type { Schemas } from "./types";

type ForUser<Input> = Input & { userId: string };

const ACCOUNT_TAGS = ["Users", "AuditLog"] as const;

/** What an admin reads and does about one user, without a report. */
export const accountToolsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listUserHires: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg: userId, pageParam }: PageArguments<string>, context) =>
        sendRequest(context, "GET /admin/users/{user_id}/hires", {
          path: { user_id: userId },
          query: { cursor: pageParam },
        }),
      providesTags: ["Users"],
    }),
    listUserJobPosts: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg: userId, pageParam }: PageArguments<string>, context) =>
        sendRequest(context, "GET /admin/users/{user_id}/job-posts", {
          path: { user_id: userId },
          query: { cursor: pageParam },
        }),
      providesTags: ["Users"],
    }),
    listAdminNotes: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg: userId, pageParam }: PageArguments<string>, context) =>
        sendRequest(context, "GET /admin/users/{user_id}/notes", {
          path: { user_id: userId },
          query: { cursor: pageParam },
        }),
      providesTags: ["Users"],
    }),
    createAdminNote: build.mutation({
      queryFn: ({ userId, ...body }: ForUser<Schemas["AdminNoteInput"]>, context) =>
        sendRequest(context, "POST /admin/users/{user_id}/notes", {
          path: { user_id: userId },
          body,
        }),
      invalidatesTags: ACCOUNT_TAGS,
    }),
    deleteAdminNote: build.mutation({
      queryFn: (noteId: string, context) =>
        sendRequest(context, "DELETE /admin/notes/{note_id}", { path: { note_id: noteId } }),
      invalidatesTags: ACCOUNT_TAGS,
    }),
    warnUser: build.mutation({
      queryFn: ({ userId, ...body }: ForUser<Schemas["WarningInput"]>, context) =>
        sendRequest(context, "POST /admin/users/{user_id}/warnings", {
          path: { user_id: userId },
          body,
        }),
      invalidatesTags: ACCOUNT_TAGS,
    }),
    suspendUser: build.mutation({
      queryFn: ({ userId, ...body }: ForUser<Schemas["SuspensionInput"]>, context) =>
        sendRequest(context, "PUT /admin/users/{user_id}/suspension", {
          path: { user_id: userId },
          body,
        }),
      // Both queues depend on a user's status.
      invalidatesTags: [...ACCOUNT_TAGS, "Reports", "Reviews"],
    }),
    startRecovery: build.mutation({
      queryFn: ({ userId, ...body }: ForUser<Schemas["EmailInput"]>, context) =>
        sendRequest(context, "PUT /admin/users/{user_id}/recovery", {
          path: { user_id: userId },
          body,
        }),
      invalidatesTags: ACCOUNT_TAGS,
    }),
    cancelRecovery: build.mutation({
      queryFn: (userId: string, context) =>
        sendRequest(context, "DELETE /admin/users/{user_id}/recovery", {
          path: { user_id: userId },
        }),
      invalidatesTags: ACCOUNT_TAGS,
    }),
  }),
});
