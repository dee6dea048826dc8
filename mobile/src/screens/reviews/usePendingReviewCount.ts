import { useListReviewQueueInfiniteQuery } from "../../api/reviews";
import { useMe } from "../../store/hooks";

const POLLING_INTERVAL_MS = 60_000;

export function usePendingReviewCount(): number {
  const { data } = useListReviewQueueInfiniteQuery("review", {
    skip: useMe().role !== "admin",
    pollingInterval: POLLING_INTERVAL_MS,
  });
  return data?.pages[0]?.pendingCount ?? 0;
}
