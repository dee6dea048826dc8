import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import { useAdapters } from "../../adapters";
import { attachmentsApi } from "../../api/attachments";
import type { ApiError, ChatSummary, Message } from "../../api/types";
import { useIsForeground } from "../../components/useIsForeground";
import { findMissingUnreadNumber } from "../../domain/chatSummaries";
import { hasAttachment } from "../../domain/messageAttachments";
import { getContiguousEnd, hasGap } from "../../domain/messageHistory";
import { catchUpHistory } from "../../realtime/chatHistory";
import { chatClosed } from "../../store/chatSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";

export const CATCH_UP_INTERVAL_MS = 30_000;

function findFirstMissingNumber(chat: ChatSummary, messages: Message[]): number | null {
  if (hasGap(messages)) return getContiguousEnd(messages) + 1;
  return findMissingUnreadNumber(chat, messages);
}

/** Returns the chat's messages. It catches up while the chat is open, and fills any gap. */
export function useChatHistory(chat: ChatSummary) {
  const dispatch = useAppDispatch();
  const { socket } = useAdapters();
  const chatId = chat.id;
  const messages = useAppSelector((state) => state.chat.histories[chatId]);
  const [error, setError] = useState<ApiError>();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isVisible = isFocused && isForeground;

  const catchUp = useCallback(
    () => dispatch(catchUpHistory(chatId)).then(() => setError(undefined), setError),
    [dispatch, chatId],
  );

  useEffect(() => {
    if (!isVisible) return;
    void catchUp();
    const timer = setInterval(catchUp, CATCH_UP_INTERVAL_MS);
    const unsubscribe = socket.subscribe("connected", catchUp);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isVisible, catchUp, socket]);

  // Each page moves `firstMissingNumber`, which requests the next one.
  const firstMissingNumber = messages && findFirstMissingNumber(chat, messages);
  useEffect(() => {
    if (firstMissingNumber) void catchUp();
  }, [firstMissingNumber, catchUp]);

  // Unlike a query hook, a subscription renders nothing when its request starts or ends.
  attachmentsApi.endpoints.listDeletedAttachments.useQuerySubscription(chatId, {
    skip: !messages?.some(hasAttachment),
    refetchOnMountOrArgChange: true,
  });

  useEffect(() => () => void dispatch(chatClosed({ chatId })), [dispatch, chatId]);

  return { messages, error, catchUp };
}
