import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { chatsApi, useOpenChatMutation } from "../../api/chats";
import type { ApiError } from "../../api/types";
import { useToast } from "../../components/Toast";
import { getErrorMessage } from "../../i18n/labels";
import { useAppStore } from "../../store/hooks";

type ChatTarget = { helperId: string; helperName?: string } | { jobPostId: string };

/** Returns a function that opens the chat with a helper, or with the family of a job post. */
export function useOpenChat() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const showToast = useToast();
  const [openChat] = useOpenChatMutation();

  function findListedChat(helperId: string) {
    const { data } = chatsApi.endpoints.listChats.select(undefined)(store.getState());
    return data?.pages
      .flatMap(({ items }) => items)
      .find(({ otherUser }) => otherUser.id === helperId);
  }

  return async (target: ChatTarget): Promise<void> => {
    const isPaywalled = store.getState().session.me?.family?.entitlement === "paywalled";
    // A listed chat opens without a request, and so offline too.
    const listedChat = "helperId" in target && !isPaywalled && findListedChat(target.helperId);
    try {
      const chat = listedChat || (await openChat(target).unwrap());
      navigation.navigate("Chat", { chatId: chat.id }, { pop: true });
    } catch (cause) {
      const error = cause as ApiError;
      if (error.code === "profile_view_required" && "helperId" in target) {
        navigation.navigate("ProfileDetail", target);
      } else if (error.status !== 402) {
        showToast(getErrorMessage(t, error), "error");
      }
    }
  };
}
