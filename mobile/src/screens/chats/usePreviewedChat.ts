import type { ChatSummary } from "../../api/types";
import { getSenderId, isSupportChat } from "../../domain/support";
import { useAppSelector, useMe } from "../../store/hooks";
import { useAutoTranslation } from "../common/useAutoTranslation";

/** Returns `chat` with the newest translations of its last message. Only support requests one. */
export function usePreviewedChat(chat: ChatSummary): ChatSummary {
  const me = useMe();
  const { lastMessage } = chat;
  // The history's copy also has the translations that arrived after the list was fetched.
  const historyTranslations = useAppSelector((state) => {
    const newestMessage = state.chat.histories[chat.id]?.at(-1);
    return newestMessage?.id === lastMessage?.id ? newestMessage?.translations : undefined;
  });
  const supportTranslation = useAutoTranslation({
    source: "support_message",
    id: lastMessage?.id ?? "",
    text: (isSupportChat(me, chat.id) && lastMessage?.text) || "",
    isOwnText: lastMessage?.senderId === getSenderId(me),
    translations: lastMessage?.translations,
  });
  if (!lastMessage) return chat;

  const translations = { ...lastMessage.translations, ...historyTranslations };
  if (supportTranslation.status === "translated") {
    translations[me.chatLang] = supportTranslation.text;
  }
  return { ...chat, lastMessage: { ...lastMessage, translations } };
}
