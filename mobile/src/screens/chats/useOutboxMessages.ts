import { shallowEqual } from "react-redux";

import { useAppSelector } from "../../store/hooks";
import { filterChatMessages, type OutboxMessage } from "../../store/outboxSlice";

/** Returns the chat's pending and failed messages, oldest first. */
export function useOutboxMessages(chatId: string): OutboxMessage[] {
  return useAppSelector((state) => filterChatMessages(state.outbox, chatId), shallowEqual);
}
