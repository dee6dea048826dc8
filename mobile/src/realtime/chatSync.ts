import type { SessionController } from "../auth/sessionContext";
import { startMessageCache } from "../offline/messageCache";
import { persistState } from "../offline/persistState";
import { chatStateRestored } from "../store/chatSlice";
import { flushPendingReads, receiveMessage, receiveRead } from "./chatUpdates";

/** Restores messages and drafts, and keeps chats current from the socket. */
export const startChatSync: SessionController = async (context) => {
  const { store, adapters } = context;
  const stopFunctions = [
    await startMessageCache(context),
    await persistState(context, "chats", (state) => state.chat.stored, chatStateRestored),
    adapters.socket.subscribe("message.new", ({ message }) =>
      store.dispatch(receiveMessage(message)),
    ),
    adapters.socket.subscribe("read", (readEvent) => store.dispatch(receiveRead(readEvent))),
    adapters.socket.subscribe("connected", () => store.dispatch(flushPendingReads())),
  ];
  return () => stopFunctions.forEach((stop) => stop());
};
