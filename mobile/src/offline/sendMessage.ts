import { NETWORK_ERROR } from "../adapters/apiErrors";
import { chatsApi } from "../api/chats";
import type { ApiError } from "../api/types";
import type { SessionContext } from "../auth/sessionContext";
import { receiveMessage } from "../realtime/chatUpdates";
import type { OutboxMessage } from "../store/outboxSlice";

/** Sends over the socket, or over HTTP while the socket is down. The server stores it once. */
export async function sendMessage(
  { store, adapters, user }: SessionContext,
  { id: clientId, chatId, text }: OutboxMessage,
): Promise<void> {
  const input = { chatId, clientId, text };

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
