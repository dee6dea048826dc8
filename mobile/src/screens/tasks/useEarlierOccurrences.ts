import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";

import { useGetEarlierCompletionsInfiniteQuery } from "../../api/tasks";
import { parseBangkokTime } from "../../domain/dates";
import type { Hire } from "../../domain/hires";
import type { Occurrence } from "../../domain/taskOccurrences";

/** The done occurrences before `beforeDate`, loaded a page at a time on request. */
export function useEarlierOccurrences(hire: Hire, beforeDate: string | undefined) {
  // An ended hire loads its history at once, since it may have no recent occurrences.
  const [isRequested, setIsRequested] = useState(hire.status === "ended");
  const mayExist =
    beforeDate !== undefined && parseBangkokTime(hire.startedAt).toISODate() < beforeDate;
  const query = useGetEarlierCompletionsInfiniteQuery(
    isRequested && mayExist ? { hireId: hire.id, beforeDate } : skipToken,
  );
  const occurrences: Occurrence[] = (query.currentData?.pages ?? [])
    .flatMap((page) => page.items)
    .map((item) => ({ ...item, date: item.completion.date }));

  function loadMore() {
    if (!isRequested) setIsRequested(true);
    else if (query.hasNextPage) void query.fetchNextPage();
    else void query.refetch();
  }

  return {
    occurrences,
    hasMore: mayExist && (query.currentData === undefined || query.hasNextPage),
    isLoading: query.isFetching,
    error: query.error,
    loadMore,
  };
}
