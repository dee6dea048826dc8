import { api } from "./client";
import { sendRequest } from "./request";
import { isSupportRequest } from "./support";
import { getChatTags } from "./tags";
import type { Message, Schemas } from "./types";

export const attachmentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    sendAttachmentMessage: build.mutation({
      queryFn: (body: Schemas["AttachmentMessageInput"], context) =>
        sendRequest(context, "POST /attachment-messages", { body, paywall: false }),
    }),
    deleteMessageAttachment: build.mutation({
      queryFn: ({ id, chatId }: Pick<Message, "id" | "chatId">, context) =>
        isSupportRequest(context, chatId)
          ? sendRequest(
              context,
              "DELETE /support/{conversation_id}/messages/{message_id}/attachment",
              {
                path: { conversation_id: chatId, message_id: id },
              },
            )
          : sendRequest(context, "DELETE /messages/{message_id}/attachment", {
              path: { message_id: id },
            }),
      invalidatesTags: (_result, _error, { chatId }) => getChatTags(chatId),
    }),
    // The chat slice applies the response to the chat's history.
    listDeletedAttachments: build.query({
      queryFn: (chatId: string, context) =>
        isSupportRequest(context, chatId)
          ? sendRequest(context, "GET /support/{conversation_id}/deleted-attachments", {
              path: { conversation_id: chatId },
            })
          : sendRequest(context, "GET /chats/{chat_id}/deleted-attachments", {
              path: { chat_id: chatId },
            }),
      providesTags: (_result, _error, chatId) => [{ type: "Chat", id: chatId }],
    }),
  }),
});

export const { useDeleteMessageAttachmentMutation } = attachmentsApi;
