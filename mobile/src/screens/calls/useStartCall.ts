import { useTranslation } from "react-i18next";

import { useOpenChatMutation } from "../../api/chats";
import { showPaywall } from "../../api/refusals";
import { useToast } from "../../components/Toast";
import { getErrorMessage } from "../../i18n/labels";
import { type CallParties, callRequested } from "../../store/callSlice";
import { useAppDispatch, useMe } from "../../store/hooks";

type CallTarget = { chatId: string } | { helperId: string };

/** Returns a function that calls `peer`, after the paywall if the family has no subscription. */
export function useStartCall() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { family } = useMe();
  const [openChat] = useOpenChatMutation();

  return async (target: CallTarget, peer: CallParties["peer"]) => {
    if (family && family.entitlement !== "subscriber") {
      const helperName = peer.displayName ?? undefined;
      if (!(await dispatch(showPaywall({ helperName })))) return;
    }
    try {
      const chatId = "chatId" in target ? target.chatId : (await openChat(target).unwrap()).id;
      dispatch(callRequested({ chatId, peer }));
    } catch (error) {
      showToast(getErrorMessage(t, error), "error");
    }
  };
}
