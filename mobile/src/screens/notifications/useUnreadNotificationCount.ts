import { useGetUnreadNotificationCountQuery } from "../../api/notifications";
import { useMe } from "../../store/hooks";

export function useUnreadNotificationCount(): number {
  const skip = useMe().role === "admin";
  return useGetUnreadNotificationCountQuery(undefined, { skip }).data?.unreadCount ?? 0;
}
