import { useNavigationState } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters";
import type { NotificationPress } from "../../adapters/localNotifications";
import type { Schemas } from "../../api/types";
import { useIsForeground } from "../../components/useIsForeground";
import type { RootStackParamList } from "../../navigation/types";
import {
  describeNotification,
  getChatNotificationId,
} from "../../notifications/describeNotification";
import { callCommandIssued, selectCall } from "../../store/callSlice";
import { useAppStore } from "../../store/hooks";
import { useOpenTarget } from "./useOpenTarget";

/** Returns the id of the chat on screen, which is none while the app is in the background. */
function useVisibleChatId(): string | null {
  const openChatId = useNavigationState(({ routes, index }) => {
    const route = routes[index];
    return route?.name === "Chat" ? (route.params as RootStackParamList["Chat"]).chatId : null;
  });
  return useIsForeground() ? openChatId : null;
}

/** Displays pushes, except for the chat on screen, and opens the screen of a tapped one. */
export function useNotificationNavigation(): void {
  const { t } = useTranslation();
  const { socket, localNotifications, pushGateway } = useAdapters();
  const store = useAppStore();
  const openTarget = useOpenTarget();
  const visibleChatId = useVisibleChatId();

  const handlePush = useEffectEvent(({ userId, notification }: Schemas["PushEvent"]) => {
    if (notification.data.chatId === visibleChatId) return;
    void pushGateway.send(userId, describeNotification(t, notification));
  });

  const handlePress = useEffectEvent(({ target, action }: NotificationPress) => {
    if (action === null) openTarget(target);
    else if (selectCall(store.getState())?.phase === "incoming") {
      store.dispatch(callCommandIssued(action === "answer" ? "answerWithVideo" : "hangUp"));
    }
  });

  useEffect(() => socket.subscribe("push", (push) => handlePush(push)), [socket]);
  useEffect(
    () => localNotifications.subscribeToPresses((press) => handlePress(press)),
    [localNotifications],
  );
  useEffect(() => {
    if (visibleChatId) void localNotifications.dismiss(getChatNotificationId(visibleChatId));
  }, [localNotifications, visibleChatId]);
}
