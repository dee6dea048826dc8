import { useOpenChatMutation } from "../../api/chats";
import { showPaywall } from "../../api/globalErrors";
import { type CallParties, callRequested } from "../../store/callSlice";
import { useAppDispatch, useMe } from "../../store/hooks";
import { useErrorToast } from "../common/useErrorToast";

type CallTarget = { chatId: string } | { helperId: string };

export function useNeedsCallSubscription(): boolean {
  const { family } = useMe();
  return family !== null && family.entitlement !== "subscriber";
}

/** Returns a function that calls `peer`, after the paywall if the family has no subscription. */
export function useStartCall() {
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const needsSubscription = useNeedsCallSubscription();
  const [openChat] = useOpenChatMutation();

  return async (target: CallTarget, peer: CallParties["peer"]) => {
    if (needsSubscription) {
      const helperName = peer.displayName ?? undefined;
      if (!(await dispatch(showPaywall({ helperName })))) return;
    }
    try {
      const chatId = "chatId" in target ? target.chatId : (await openChat(target).unwrap()).id;
      dispatch(callRequested({ chatId, peer }));
    } catch (error) {
      showErrorToast(error);
    }
  };
}
