import { addListener } from "@reduxjs/toolkit";

import { chatsApi } from "../api/chats";
import { supportApi } from "../api/support";
import type { SessionController } from "../auth/sessionContext";
import { catchUpUnreadChat, catchUpUnreadChats } from "./chatHistory";
import {
  flushPendingReads,
  listRemainingUnreadChats,
  receiveMessage,
  receiveRead,
} from "./chatUpdates";

/** Keeps chats current from the socket, whichever screen is open. */
export const startChatSync: SessionController = ({ store, adapters: { socket } }) => [
  socket.subscribe("message.new", ({ message }) => store.dispatch(receiveMessage(message))),
  socket.subscribe("read", (readEvent) => store.dispatch(receiveRead(readEvent))),
  socket.subscribe("connected", () => store.dispatch(flushPendingReads())),
  // The list is refetched on every connect, and names the chats whose messages were missed.
  store.dispatch(
    addListener({
      matcher: chatsApi.endpoints.listChats.matchFulfilled,
      effect: async () => {
        await store.dispatch(catchUpUnreadChats());
        store.dispatch(listRemainingUnreadChats());
      },
    }),
  ),
  store.dispatch(
    addListener({
      matcher: supportApi.endpoints.getSupportConversation.matchFulfilled,
      effect: ({ payload }) => store.dispatch(catchUpUnreadChat(payload)),
    }),
  ),
];
