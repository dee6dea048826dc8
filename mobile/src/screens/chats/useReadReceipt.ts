import { useEffect } from "react";

import type { ChatSummary, Message } from "../../api/types";
import { getLoadedEnd } from "../../domain/messageHistory";
import { getSenderId } from "../../domain/support";
import { markChatRead } from "../../realtime/chatUpdates";
import { useAppDispatch, useMe } from "../../store/hooks";

/** Marks the chat read up to the newest of `seenMessages`, but never past a missing message. */
export function useReadReceipt(chat: ChatSummary, messages: Message[], seenMessages: Message[]) {
  const dispatch = useAppDispatch();
  const userId = getSenderId(useMe());
  const limit = Math.min(
    seenMessages.at(-1)?.sequenceNumber ?? 0,
    getLoadedEnd(messages, chat.readSequenceNumber),
  );
  const readNumber = messages
    .filter(({ senderId, sequenceNumber }) => senderId !== userId && sequenceNumber <= limit)
    .at(-1)?.sequenceNumber;

  useEffect(() => {
    if (readNumber !== undefined) dispatch(markChatRead(chat.id, userId, readNumber));
  }, [dispatch, chat.id, userId, readNumber]);
}
