import { useGetUnreadNotificationCountQuery } from "../../api/notifications";
import { useMe } from "../../store/hooks";

export function useUnreadNotificationCount(): number {
  const { data } = useGetUnreadNotificationCountQuery(undefined, {
    skip: useMe().role === "admin",
    // Events keep the count current, and most screens mount this hook.
    refetchOnMountOrArgChange: false,
  });
  return data?.unreadCount ?? 0;
}
