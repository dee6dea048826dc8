import { shallowEqual } from "react-redux";

import type { OutboxMessage } from "../../domain/outbox";
import { useAppSelector } from "../../store/hooks";
import { filterChatMessages } from "../../store/outboxSlice";

/** Returns the chat's pending and failed messages, oldest first. */
export function useOutboxMessages(chatId: string): OutboxMessage[] {
  return useAppSelector((state) => filterChatMessages(state.outbox, chatId), shallowEqual);
}
