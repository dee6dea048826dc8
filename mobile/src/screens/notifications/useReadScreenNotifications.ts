import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import type { NotificationTarget } from "../../adapters/localNotifications";
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from "../../api/notifications";
import { getKindStyle } from "../../notifications/describeNotification";
import { useIsScreenUncovered } from "../common/useIsScreenUncovered";
import { useUnreadNotificationCount } from "./useUnreadNotificationCount";

/**
 * While the calling screen is visible, marks the recent notifications that lead to it as read.
 * `subjectId` is the screen's hire, or the family of a like.
 */
export function useReadScreenNotifications(
  screen: NotificationTarget["screen"],
  subjectId?: string,
): void {
  const isFocused = useIsFocused();
  const isUncovered = useIsScreenUncovered();
  const unreadCount = useUnreadNotificationCount();
  const { currentData } = useListNotificationsInfiniteQuery(undefined, {
    skip: !isFocused || !isUncovered || unreadCount === 0,
  });
  const [markRead] = useMarkNotificationsReadMutation();
  // The ids are joined into a string, so that a refetch with the same ids, as after a failure,
  // repeats no request.
  const joinedIds = currentData?.pages[0]?.items
    .filter(
      ({ isRead, kind, actor, data }) =>
        !isRead &&
        getKindStyle(kind).screen === screen &&
        (kind === "liked" ? actor?.id : data.hireId) === subjectId,
    )
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    if (joinedIds) void markRead({ notificationIds: joinedIds.split(",") });
  }, [joinedIds, markRead]);
}
