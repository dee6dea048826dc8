import { isRetryable, NETWORK_ERROR, toApiError } from "../adapters/apiErrors";
import { attachmentsApi } from "../api/attachments";
import { chatsApi } from "../api/chats";
import { meApi } from "../api/me";
import { supportApi } from "../api/support";
import { isPermanentSwipeError, swipesApi } from "../api/swipes";
import { tasksApi } from "../api/tasks";
import type { ApiError } from "../api/types";
import type { SessionContext } from "../auth/sessionContext";
import type { LocalAttachment } from "../domain/attachments";
import type { OutboxItem, OutboxMessage, Swipe } from "../domain/outbox";
import { isSupportChat } from "../domain/support";
import { findPhraseKey } from "../i18n/phrases";
import { receiveMessage } from "../realtime/chatUpdates";
import { uploadAttachment } from "./attachmentFiles";
import { revertQueuedLikes } from "./queueSwipe";
import { sendLogWrite } from "./sendLogWrite";

const ACCESS_REFUSAL_STATUSES = [402, 403, 404];

/** Makes one attempt at `item` and stores the server's reply. Rejects with an `ApiError`. */
export function sendWrite(context: SessionContext, item: OutboxItem): Promise<void> {
  switch (item.kind) {
    case "message":
      if (isSupportChat(context.user, item.chatId)) return sendSupportMessage(context, item);
      return item.attachment
        ? sendAttachmentMessage(context, item, item.attachment)
        : sendMessage(context, item);
    case "tick":
      return sendTick(context, item);
    case "logEntry":
    case "logDeletion":
    case "logPhoto":
      return sendLogWrite(context, item);
    case "swipe":
      return sendSwipe(context, item);
    case "languages":
      return sendLanguages(context, item);
  }
}

/** Sends over the socket, or over HTTP while the socket is down. The server stores it once. */
async function sendMessage(
  { store, adapters, user }: SessionContext,
  { id: clientId, chatId, text }: OutboxMessage,
): Promise<void> {
  const input = { chatId, clientId, text, phraseKey: findPhraseKey(text) };

  /** Another account may have signed in while a request was pending. */
  function requireSameUser() {
    if (store.getState().session.me?.id !== user.id) throw NETWORK_ERROR;
  }

  const message = await adapters.socket.emit("message.send", input).catch((error: ApiError) => {
    if (error.status !== 0) throw error;
    requireSameUser();
    return store
      .dispatch(chatsApi.endpoints.sendMessage.initiate(input, { track: false }))
      .unwrap();
  });
  requireSameUser();
  store.dispatch(receiveMessage(message));
}

async function sendAttachmentMessage(
  context: SessionContext,
  { id: clientId, chatId, text }: OutboxMessage,
  attachment: LocalAttachment,
): Promise<void> {
  const { store } = context;
  await uploadMessageAttachment(context, chatId, attachment);
  const input = { chatId, clientId, attachmentId: attachment.id, text };
  const request = attachmentsApi.endpoints.sendAttachmentMessage.initiate(input, { track: false });
  const { message } = await store.dispatch(request).unwrap();
  store.dispatch(receiveMessage(message));
}

async function sendSupportMessage(
  context: SessionContext,
  { id: clientId, chatId, text, attachment }: OutboxMessage,
): Promise<void> {
  const { store } = context;
  if (attachment) await uploadMessageAttachment(context, chatId, attachment);
  const input = { chatId, clientId, text, attachmentId: attachment?.id };
  const request = supportApi.endpoints.sendSupportMessage.initiate(input, { track: false });
  const { message } = await store.dispatch(request).unwrap();
  store.dispatch(receiveMessage(message));
}

function uploadMessageAttachment(
  context: SessionContext,
  chatId: string,
  attachment: LocalAttachment,
): Promise<void> {
  return uploadAttachment(context, chatId, attachment).catch((error: ApiError) => {
    // An earlier attempt may be stored. The next request returns it, or repeats the refusal.
    if (!ACCESS_REFUSAL_STATUSES.includes(error.status)) throw error;
  });
}

async function sendTick(
  { store }: SessionContext,
  { id, hireId, taskId, date, isDone, skipReason, tappedAt }: OutboxItem & { kind: "tick" },
): Promise<void> {
  const request = tasksApi.endpoints.tickTask.initiate(
    { hireId, taskId, tick: { clientId: id, date, isDone, skipReason, tappedAt } },
    { track: false },
  );
  const { error } = await store.dispatch(request);
  // The tick of a deleted task has nothing left to change.
  if (error && toApiError(error)?.status !== 404) throw error;
}

async function sendSwipe({ store }: SessionContext, swipe: Swipe): Promise<void> {
  const request = swipesApi.endpoints.setSwipe.initiate(swipe, { track: false });
  const { error } = await store.dispatch(request);
  // A rejected swipe is dropped: the feed reports it and shows the card again.
  if (error && !isPermanentSwipeError(error)) throw error;
  // The family dismissed the paywall, which each further queued like would open again.
  if (toApiError(error)?.status === 402) store.dispatch(revertQueuedLikes());
}

async function sendLanguages(
  { store }: SessionContext,
  { languages }: OutboxItem & { kind: "languages" },
): Promise<void> {
  const request = meApi.endpoints.updatePreferences.initiate(languages, { track: false });
  const { error } = await store.dispatch(request);
  // No screen offers to retry or discard a rejected change, so it is dropped.
  if (isRetryable(error)) throw error;
}
