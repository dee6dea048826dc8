import { isSupportChat, type SupportStatus } from "../domain/support";
import { api, CURSOR_PAGINATION, type PageArguments } from "./client";
import { sendRequest } from "./request";
import { getChatTags } from "./tags";
import type { ApiState } from "./thunk";
import type { Schemas } from "./types";

interface Position {
  chatId: string;
  sequenceNumber: number;
}

/** Tells an endpoint that serves both kinds of chat which route to call. */
export function isSupportRequest(context: { getState(): unknown }, chatId: string): boolean {
  return isSupportChat((context.getState() as ApiState).session.me, chatId);
}

export const supportApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSupportConversation: build.query({
      queryFn: (chatId: string, context) =>
        sendRequest(context, "GET /support/{conversation_id}", {
          path: { conversation_id: chatId },
        }),
      providesTags: (_conversation, _error, chatId) => [{ type: "Chat", id: chatId }, "Users"],
    }),
    // The inbox is an admin's list of chats, so the same events outdate it.
    listSupportInbox: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg: status, pageParam }: PageArguments<SupportStatus>, context) =>
        sendRequest(context, "GET /admin/support", { query: { status, cursor: pageParam } }),
      providesTags: ["ChatList", "Users"],
    }),
    sendSupportMessage: build.mutation({
      queryFn: (
        { chatId, ...body }: Schemas["SupportMessageInput"] & { chatId: string },
        context,
      ) =>
        sendRequest(context, "POST /support/{conversation_id}/messages", {
          path: { conversation_id: chatId },
          body,
        }),
      invalidatesTags: (result) => (result ? ["AuditLog"] : []),
    }),
    markSupportRead: build.mutation({
      queryFn: ({ chatId, ...body }: Position, context) =>
        sendRequest(context, "PUT /support/{conversation_id}/read-position", {
          path: { conversation_id: chatId },
          body,
        }),
    }),
    closeSupportConversation: build.mutation({
      queryFn: ({ chatId, ...body }: Position, context) =>
        sendRequest(context, "POST /admin/support/{conversation_id}/close", {
          path: { conversation_id: chatId },
          body,
        }),
      invalidatesTags: (_result, _error, { chatId }) => [...getChatTags(chatId), "AuditLog"],
    }),
    submitAppeal: build.mutation({
      queryFn: (body: Schemas["AppealInput"], context) =>
        sendRequest(context, "POST /auth/appeal/confirm", { body }),
    }),
  }),
});

export const {
  useGetSupportConversationQuery,
  useListSupportInboxInfiniteQuery,
  useCloseSupportConversationMutation,
  useSubmitAppealMutation,
} = supportApi;
