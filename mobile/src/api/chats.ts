import { api, CURSOR_PAGINATION } from "./client";
import type { QueryOf, Schemas } from "./types";

export type ChatSummary = Schemas["ChatSummary"];
export type ChatDetail = Schemas["ChatDetail"];
export type Message = Schemas["MessageResponse"];

export const chatsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listChats: build.infiniteQuery<Schemas["ChatPage"], void, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: "/chats", params: { cursor: pageParam } }),
      providesTags: ["Chats", "Persisted"],
    }),
    getChat: build.query<ChatDetail, string>({
      query: (chatId) => ({ url: `/chats/${chatId}` }),
      providesTags: ["Chats"],
    }),
    openChat: build.mutation<ChatDetail, Schemas["ChatInput"] & { helperName?: string }>({
      query: ({ helperName, ...data }) => ({
        method: "POST",
        url: "/chats",
        data,
        paywall: { helperName },
      }),
      // A refusal may mean that the job post has left the board.
      invalidatesTags: (chat) => (chat ? ["Chats"] : ["JobBoard"]),
    }),
    // A mutation, so that pages bypass the query cache: they are merged into the chat slice.
    fetchMessages: build.mutation<
      Schemas["MessagePage"],
      { chatId: string } & QueryOf<"list_messages">
    >({
      query: ({ chatId, ...params }) => ({
        url: `/chats/${chatId}/messages`,
        params,
        paywall: false,
      }),
    }),
    sendMessage: build.mutation<Message, Schemas["MessageInput"]>({
      query: (data) => ({ method: "POST", url: "/messages", data, paywall: false }),
    }),
  }),
});

export const { useListChatsInfiniteQuery, useGetChatQuery, useOpenChatMutation } = chatsApi;
