import { api } from "./client";
import { sendRequest } from "./request";
import { getChatTags } from "./tags";
import type { Message, Schemas } from "./types";

export const attachmentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    sendAttachmentMessage: build.mutation({
      queryFn: (body: Schemas["AttachmentMessageInput"], context) =>
        sendRequest(context, "POST /attachment-messages", { body, paywall: false }),
    }),
    deleteMessageAttachment: build.mutation({
      queryFn: ({ id }: Pick<Message, "id" | "chatId">, context) =>
        sendRequest(context, "DELETE /messages/{message_id}/attachment", {
          path: { message_id: id },
        }),
      invalidatesTags: (_result, _error, { chatId }) => getChatTags(chatId),
    }),
    // The chat slice applies the response to the chat's history.
    listDeletedAttachments: build.query({
      queryFn: (chatId: string, context) =>
        sendRequest(context, "GET /chats/{chat_id}/deleted-attachments", {
          path: { chat_id: chatId },
        }),
      providesTags: (_result, _error, chatId) => [{ type: "Chat", id: chatId }],
    }),
  }),
});

export const { useDeleteMessageAttachmentMutation } = attachmentsApi;
