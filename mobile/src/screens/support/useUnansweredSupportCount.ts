import { useListSupportInboxInfiniteQuery } from "../../api/support";
import { useMe } from "../../store/hooks";

export function useUnansweredSupportCount(): number {
  const { count } = useListSupportInboxInfiniteQuery("unanswered", {
    skip: useMe().role !== "admin",
    selectFromResult: ({ data }) => ({ count: data?.pages[0]?.unansweredCount ?? 0 }),
  });
  return count;
}
