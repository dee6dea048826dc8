import { useNavigationState } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters";
import type { NotificationPress } from "../../adapters/localNotifications";
import type { Schemas } from "../../api/types";
import type { RootStackParamList } from "../../navigation/types";
import {
  describeNotification,
  getChatNotificationId,
} from "../../notifications/describeNotification";
import { callClosed, callCommandIssued, selectCall } from "../../store/callSlice";
import { useAppStore } from "../../store/hooks";
import { useIsScreenUncovered } from "../common/useIsScreenUncovered";
import { useOpenTarget } from "./useOpenTarget";

/** Returns the id of the chat on screen, which is none while something covers it. */
function useVisibleChatId(): string | null {
  const openChatId = useNavigationState(({ routes, index }) => {
    const route = routes[index];
    return route?.name === "Chat" ? (route.params as RootStackParamList["Chat"]).chatId : null;
  });
  return useIsScreenUncovered() ? openChatId : null;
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
    const callPhase = selectCall(store.getState())?.phase;
    if (action === null) {
      // The screen of an ended call would cover the target.
      if (callPhase === "ended") store.dispatch(callClosed());
      openTarget(target);
    } else if (callPhase === "incoming") {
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
