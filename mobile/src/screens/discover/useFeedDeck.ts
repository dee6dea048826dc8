import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { toApiError } from "../../adapters/apiErrors";
import { feedApi } from "../../api/feed";
import { type SwipeDecision, swipesApi } from "../../api/swipes";
import type { Schemas } from "../../api/types";
import type { FeedFilters } from "../../domain/feedFilters";
import type { FeedAction } from "../../domain/feedGestures";
import { helperRestored, helperSwiped, swipesSynchronized } from "../../store/feedSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { useErrorToast } from "../common/useErrorToast";

// The next page loads when fewer cards than this follow the current one.
const MIN_UPCOMING_COUNT = 4;
// Media URLs are valid for at least a day.
const REFRESH_INTERVAL_MS = 6 * 3600 * 1000;
// A decided card leaves the feed, so its successor takes its index.
const INDEX_OFFSETS = { previous: -1, next: 1, like: 0, pass: 0 };

interface Swipe {
  helper: Schemas["HelperCard"];
  decision: SwipeDecision;
}

interface Position {
  /** A position holds only for the filters under which it was set. */
  filters: FeedFilters;
  helperId: string;
  /** Applies once the helper has left the feed, as after a like or a report on Profile Detail. */
  fallbackIndex: number;
  revertedDecision?: SwipeDecision;
}

function findPositionIndex(items: Schemas["FeedItem"][], position: Position): number {
  const index = items.findIndex(({ helper }) => helper.id === position.helperId);
  return index >= 0 ? index : Math.min(position.fallbackIndex, items.length - 1);
}

export type FeedDeck = ReturnType<typeof useFeedDeck>;

/** The feed's cards and the position among them, with optimistic swipes and undo. */
export function useFeedDeck() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();
  const filters = useAppSelector((state) => state.feed.settings.filters);
  const swipedHelperIds = useAppSelector((state) => state.feed.swipedHelperIds);
  const query = feedApi.useGetFeedInfiniteQuery(filters, { pollingInterval: REFRESH_INTERVAL_MS });
  const [storedPosition, setPosition] = useState<Position>();
  const [lastSwipe, setLastSwipe] = useState<Swipe | null>(null);
  const lastWriteRef = useRef<Promise<unknown>>(Promise.resolve());

  const loadedItems = query.currentData?.pages.flatMap((page) => page.items) ?? [];
  const items = loadedItems.filter(({ helper }) => !swipedHelperIds.includes(helper.id));
  const position = storedPosition?.filters === filters ? storedPosition : undefined;
  const index = position ? findPositionIndex(items, position) : 0;
  const [previous, current, next] = [items[index - 1], items[index], items[index + 1]];

  const { fetchNextPage, refetch, hasNextPage, isFetching, isError } = query;
  const needsNextPage = hasNextPage && items.length - index <= MIN_UPCOMING_COUNT;
  useEffect(() => {
    if (needsNextPage && !isFetching && !isError) void fetchNextPage();
  }, [needsNextPage, isFetching, isError, fetchNextPage]);

  const isEmpty = query.currentData !== undefined && !hasNextPage && items.length === 0;
  useEffect(() => {
    if (isEmpty) return navigation.addListener("focus", () => void refetch());
  }, [isEmpty, navigation, refetch]);

  /** Sends writes one at a time, so that an undo cannot overtake its swipe. */
  function enqueueWrite(sendWrite: () => Promise<unknown>): Promise<unknown> {
    const write = lastWriteRef.current.then(sendWrite);
    lastWriteRef.current = write.catch(() => undefined);
    return write;
  }

  function restoreCard(swipe: Swipe) {
    dispatch(helperRestored(swipe.helper.id));
    setPosition({
      filters,
      helperId: swipe.helper.id,
      fallbackIndex: index,
      revertedDecision: swipe.decision,
    });
  }

  async function sendSwipe(swipe: Swipe) {
    dispatch(helperSwiped(swipe.helper.id));
    setLastSwipe(swipe);
    try {
      await enqueueWrite(() => dispatch(swipesApi.endpoints.setSwipe.initiate(swipe)).unwrap());
    } catch (error) {
      const status = toApiError(error)?.status;
      const isHelperUnavailable = status === 403 || status === 404;
      setLastSwipe((latestSwipe) => (latestSwipe === swipe ? null : latestSwipe));
      if (!isHelperUnavailable) restoreCard(swipe);
      showErrorToast(error);
    }
  }

  function applyAction(action: FeedAction) {
    if (!current) return;
    const target = action === "previous" ? previous : next;
    const fallbackIndex = index + INDEX_OFFSETS[action];
    setPosition(target && { filters, helperId: target.helper.id, fallbackIndex });
    if (action === "like" || action === "pass") {
      void sendSwipe({ helper: current.helper, decision: action });
    }
  }

  async function undoSwipe() {
    if (!lastSwipe) return;
    const helperId = lastSwipe.helper.id;
    setLastSwipe(null);
    restoreCard(lastSwipe);
    try {
      await enqueueWrite(() => dispatch(swipesApi.endpoints.undoSwipe.initiate(helperId)).unwrap());
      if (!loadedItems.some(({ helper }) => helper.id === helperId)) void refetch();
    } catch (error) {
      dispatch(helperSwiped(helperId));
      setLastSwipe((latestSwipe) => latestSwipe ?? lastSwipe);
      showErrorToast(error);
    }
  }

  async function restorePassedHelpers() {
    try {
      await enqueueWrite(() => dispatch(swipesApi.endpoints.clearPasses.initiate()).unwrap());
      await refetch().unwrap();
      dispatch(swipesSynchronized());
      setLastSwipe(null);
      setPosition(undefined);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    previous,
    current,
    next,
    /** Set while the current card is one that came back after a swipe. */
    revertedDecision:
      position?.helperId === current?.helper.id ? position?.revertedDecision : undefined,
    isEmpty,
    error: isFetching ? undefined : toApiError(query.error),
    canUndo: lastSwipe !== null,
    refetch,
    applyAction,
    undoSwipe,
    restorePassedHelpers,
  };
}
