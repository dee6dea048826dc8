import { useOpenChatMutation } from "../../api/chats";
import { showPaywall } from "../../api/refusals";
import { type CallParties, callRequested } from "../../store/callSlice";
import { useAppDispatch, useMe } from "../../store/hooks";
import { useErrorToast } from "../common/useErrorToast";

type CallTarget = { chatId: string } | { helperId: string };

/** Returns a function that calls `peer`, after the paywall if the family has no subscription. */
export function useStartCall() {
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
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
      showErrorToast(error);
    }
  };
}
