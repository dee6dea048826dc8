import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import { useAdapters } from "../../adapters";
import type { ApiError } from "../../api/types";
import { useIsForeground } from "../../components/useIsForeground";
import { hasGap } from "../../domain/messageHistory";
import { catchUpHistory } from "../../realtime/chatHistory";
import { markChatRead } from "../../realtime/chatUpdates";
import { chatClosed } from "../../store/chatSlice";
import { useAppDispatch, useAppSelector, useMe } from "../../store/hooks";

export const CATCH_UP_INTERVAL_MS = 30_000;

/** Returns the chat's messages. While the user can see them, it catches up and marks them read. */
export function useChatHistory(chatId: string) {
  const dispatch = useAppDispatch();
  const { socket } = useAdapters();
  const userId = useMe().id;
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

  const hasMissingMessages = messages !== undefined && hasGap(messages);
  useEffect(() => {
    if (hasMissingMessages) void catchUp();
  }, [hasMissingMessages, catchUp]);

  const lastIncomingNumber = messages
    ?.filter(({ senderId }) => senderId !== userId)
    .at(-1)?.sequenceNumber;
  useEffect(() => {
    if (!isVisible || hasMissingMessages || lastIncomingNumber === undefined) return;
    dispatch(markChatRead(chatId, userId, lastIncomingNumber));
  }, [isVisible, hasMissingMessages, lastIncomingNumber, dispatch, chatId, userId]);

  useEffect(() => () => void dispatch(chatClosed({ chatId })), [dispatch, chatId]);

  return { messages, error, catchUp };
}
