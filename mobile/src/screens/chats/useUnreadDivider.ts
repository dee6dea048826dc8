import { useState } from "react";

import type { ChatSummary, Message } from "../../api/types";
import { getLastSequenceNumber, listUnreadMessages } from "../../domain/chatSummaries";
import { getLoadedEnd } from "../../domain/messageHistory";

interface Options {
  chat: ChatSummary;
  messages: Message[];
  isVisible: boolean;
  isScrolledBack: boolean;
}

/**
 * Returns the read position that the unread divider marks, or null. The divider precedes the
 * messages that were unread when the chat opened. It moves when several more appear at once, as
 * after a call or a reconnect, unless the user is reading earlier rows.
 */
export function useUnreadDivider({
  chat,
  messages,
  isVisible,
  isScrolledBack,
}: Options): number | null {
  const lastLoadedNumber = messages.at(-1)?.sequenceNumber ?? 0;
  const [lastNumberAtOpening] = useState(Math.max(lastLoadedNumber, getLastSequenceNumber(chat)));
  const [checkedNumber, setCheckedNumber] = useState(0);
  const [unreadAfter, setUnreadAfter] = useState<number | null>(null);

  const unreadNumbers = listUnreadMessages(chat, messages).map((item) => item.sequenceNumber);
  const isFirstUnreadLoaded =
    (unreadNumbers[0] ?? 0) <= getLoadedEnd(messages, chat.readSequenceNumber);
  if (isVisible && isFirstUnreadLoaded && lastLoadedNumber > checkedNumber) {
    setCheckedNumber(lastLoadedNumber);
    const newNumbers = unreadNumbers.filter((number) => number > checkedNumber);
    const isBacklog =
      newNumbers.length > 1 || newNumbers.some((number) => number <= lastNumberAtOpening);
    if (isBacklog && !isScrolledBack) setUnreadAfter(chat.readSequenceNumber);
  }
  return unreadAfter;
}
