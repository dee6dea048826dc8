import { useNavigationState } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { Linking } from "react-native";

import { useAdapters } from "../../adapters";
import type { NotificationPress } from "../../adapters/localNotifications";
import { useIsForeground } from "../../components/useIsForeground";
import type { RootStackParamList } from "../../navigation/types";
import { getChatNotificationId } from "../../notifications/describeNotification";
import { callClosed, callCommandIssued, selectCall, selectCallChatId } from "../../store/callSlice";
import { useAppSelector, useAppStore, useMe } from "../../store/hooks";
import { visibleChatChanged } from "../../store/systemNotificationSlice";
import { useIsScreenUncovered } from "../common/useIsScreenUncovered";
import { useOpenTarget } from "./useOpenTarget";

// The page that a notification mail links to opens this URL.
const INBOX_URL = "waijai://notifications";

/** Returns the id of the chat on screen, which is none while something covers it. */
function useVisibleChatId(): string | null {
  const userId = useMe().id;
  const openChatId = useNavigationState(({ routes, index }) => {
    const route = routes[index];
    if (route?.name === "Support") return userId;
    return route?.name === "Chat" ? (route.params as RootStackParamList["Chat"]).chatId : null;
  });
  const callChatId = useAppSelector(selectCallChatId);
  const isForeground = useIsForeground();
  if (useIsScreenUncovered()) return openChatId;
  return isForeground ? callChatId : null;
}

/** Reports the chat on screen, and opens the screen of a tapped notification or a mail's link. */
export function useNotificationNavigation(): void {
  const { localNotifications } = useAdapters();
  const store = useAppStore();
  const openTarget = useOpenTarget();
  const visibleChatId = useVisibleChatId();

  const handlePress = useEffectEvent(({ target, action }: NotificationPress) => {
    const callPhase = selectCall(store.getState())?.phase;
    if (action === null) {
      // The screen of an ended call would cover the target.
      if (callPhase === "ended") store.dispatch(callClosed());
      openTarget(target);
    } else if (callPhase === "incoming") {
      store.dispatch(callCommandIssued(action === "answer" ? "answerWithVideo" : "hangUp"));
    }
  });

  const handleUrl = useEffectEvent((url: string | null) => {
    if (url === INBOX_URL) openTarget({ screen: "Notifications" });
  });

  useEffect(() => {
    void (async () => handleUrl(await Linking.getInitialURL()))();
    const subscription = Linking.addEventListener("url", ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);
  useEffect(
    () => localNotifications.subscribeToPresses((press) => handlePress(press)),
    [localNotifications],
  );
  useEffect(() => {
    if (!visibleChatId) return;
    void localNotifications.dismiss(getChatNotificationId(visibleChatId));
    store.dispatch(visibleChatChanged(visibleChatId));
    return () => void store.dispatch(visibleChatChanged(null));
  }, [localNotifications, store, visibleChatId]);
}
