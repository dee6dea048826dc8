import { api, CURSOR_PAGINATION, type PageArguments } from "./client";
import { sendRequest } from "./request";
import { isSupportRequest } from "./support";
import { getChatTags } from "./tags";
import type { QueryOf, Schemas } from "./types";

export const chatsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listChats: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ pageParam }: PageArguments, context) =>
        sendRequest(context, "GET /chats", { query: { cursor: pageParam } }),
      providesTags: ["ChatList"],
    }),
    findChatWithUser: build.query({
      queryFn: (otherUserId: string, context) =>
        sendRequest(context, "GET /chats", { query: { otherUserId } }),
      providesTags: ["ChatList"],
    }),
    getChat: build.query({
      queryFn: (chatId: string, context) =>
        sendRequest(context, "GET /chats/{chat_id}", { path: { chat_id: chatId } }),
      providesTags: (_chat, _error, chatId) => [{ type: "Chat", id: chatId }],
    }),
    openChat: build.mutation({
      queryFn: ({ helperName, ...body }: Schemas["ChatInput"] & { helperName?: string }, context) =>
        sendRequest(context, "POST /chats", { body, paywall: { helperName } }),
      // An error may mean that the job post has left the board.
      invalidatesTags: (chat) => (chat ? getChatTags(chat.id) : ["JobBoard"]),
    }),
    // This is a mutation, so that pages bypass the query cache: they are merged into the chat
    // slice.
    fetchMessages: build.mutation({
      queryFn: ({ chatId, ...query }: { chatId: string } & QueryOf<"list_messages">, context) =>
        isSupportRequest(context, chatId)
          ? sendRequest(context, "GET /support/{conversation_id}/messages", {
              path: { conversation_id: chatId },
              query,
            })
          : sendRequest(context, "GET /chats/{chat_id}/messages", {
              path: { chat_id: chatId },
              query,
              paywall: false,
            }),
    }),
    sendMessage: build.mutation({
      queryFn: (body: Schemas["MessageInput"], context) =>
        sendRequest(context, "POST /messages", { body, paywall: false }),
    }),
  }),
});

export const {
  useListChatsInfiniteQuery,
  useFindChatWithUserQuery,
  useGetChatQuery,
  useOpenChatMutation,
} = chatsApi;
