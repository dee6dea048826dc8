import { useListChatsInfiniteQuery } from "../../api/chats";
import { useMe } from "../../store/hooks";
import { useOwnSupportChat } from "./useOwnSupportChat";

export function useUnreadMessageCount(): number {
  const { unreadCount } = useListChatsInfiniteQuery(undefined, {
    skip: useMe().role === "admin",
    selectFromResult: ({ data }) => ({ unreadCount: data?.pages[0]?.totalUnreadCount ?? 0 }),
  });
  return unreadCount + (useOwnSupportChat()?.unreadCount ?? 0);
}
