import { shortlistApi } from "../../api/shortlist";
import { useAppSelector } from "../../store/hooks";
import { selectPendingDecisions } from "../../store/swipeSelectors";

/** The shortlist's query, without the helpers whose removal is still in the outbox. */
export function useShortlist() {
  const query = shortlistApi.useGetShortlistInfiniteQuery();
  const pendingDecisions = useAppSelector(selectPendingDecisions);
  if (!query.currentData) return query;

  const isRemoved = ({ id }: { id: string }) =>
    pendingDecisions.has(id) && pendingDecisions.get(id) !== "like";
  const removedCount = query.currentData.pages
    .flatMap(({ items }) => items)
    .filter(isRemoved).length;
  const pages = query.currentData.pages.map((page) => ({
    ...page,
    items: page.items.filter((helper) => !isRemoved(helper)),
    totalCount: page.totalCount - removedCount,
  }));
  return { ...query, currentData: { ...query.currentData, pages } };
}
