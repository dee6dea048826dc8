import type { Message, Schemas } from "../api/types";
import { buildMessage, serveChat } from "./chats";
import type { FakeAdapters } from "./fakes";

/** A photo from the helper in "chat-1". */
export function buildPhotoMessage(
  sequenceNumber: number,
  overrides: Partial<Omit<Schemas["PhotoMessage"], "kind">> = {},
) {
  const attachment = { id: `photo-${sequenceNumber}`, width: 1280, height: 960, placeholder: "" };
  return buildMessage(sequenceNumber, { kind: "photo", text: "", attachment, ...overrides });
}

/** Like `serveChat`, with the endpoints of attachments. `deletedIds` may grow later. */
export function servePhotoChat(
  adapters: FakeAdapters,
  messages: Message[],
  overrides: Parameters<typeof serveChat>[2] = {},
) {
  const deletedIds: string[] = [];
  serveChat(adapters, messages, overrides);
  adapters.server.setHandler("GET /chats/chat-1/deleted-attachments", () => ({
    messageIds: [...deletedIds],
  }));
  adapters.server.setHandler("POST /attachment-messages", ({ body: { clientId, text } }) => {
    const message = buildPhotoMessage(messages.length + 1, {
      clientId,
      text,
      senderId: "family-1",
    });
    messages.push(message);
    return { message };
  });
  return { deletedIds };
}
