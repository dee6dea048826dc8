import type { SessionController } from "../auth/sessionContext";
import { flushPendingReads, receiveMessage, receiveRead } from "./chatUpdates";

/** Keeps chats current from the socket, whichever screen is open. */
export const startChatSync: SessionController = ({ store, adapters: { socket } }) => [
  socket.subscribe("message.new", ({ message }) => store.dispatch(receiveMessage(message))),
  socket.subscribe("read", (readEvent) => store.dispatch(receiveRead(readEvent))),
  socket.subscribe("connected", () => store.dispatch(flushPendingReads())),
];
