import { useNavigation } from "@react-navigation/native";

import { toApiError } from "../../adapters/apiErrors";
import { chatsApi, useOpenChatMutation } from "../../api/chats";
import { useAppStore } from "../../store/hooks";
import { useErrorToast } from "../common/useErrorToast";

type ChatTarget = { helperId: string; helperName?: string } | { jobPostId: string };

/** Returns a function that opens the chat with a helper, or with the family of a job post. */
export function useOpenChat() {
  const navigation = useNavigation();
  const store = useAppStore();
  const showErrorToast = useErrorToast();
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
    } catch (error) {
      if (toApiError(error)?.code === "profile_view_required" && "helperId" in target) {
        navigation.navigate("ProfileDetail", target);
      } else {
        showErrorToast(error);
      }
    }
  };
}
