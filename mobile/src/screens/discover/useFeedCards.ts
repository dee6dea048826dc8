import { useNavigation } from "@react-navigation/native";
import { addListener } from "@reduxjs/toolkit";
import { useEffect, useEffectEvent, useState } from "react";

import { toApiError } from "../../adapters/apiErrors";
import { feedApi } from "../../api/feed";
import { isHelperUnavailable } from "../../api/helperCards";
import { isPermanentSwipeError, swipesApi } from "../../api/swipes";
import type { Schemas, SwipeDecision } from "../../api/types";
import type { FeedFilters } from "../../domain/feedFilters";
import type { FeedAction } from "../../domain/feedGestures";
import type { Swipe } from "../../domain/outbox";
import { queueSwipe } from "../../offline/queueSwipe";
import { swipesSynchronized } from "../../store/feedSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { selectSwipedHelperIds } from "../../store/swipeSelectors";
import { useErrorToast } from "../common/useErrorToast";

// The next page loads when fewer cards than this follow the current one.
const MIN_UPCOMING_COUNT = 4;
// Media URLs are valid for at least a day.
const REFRESH_INTERVAL_MS = 6 * 3600 * 1000;
// A decided card leaves the feed, so its successor takes its index.
const INDEX_OFFSETS = { previous: -1, next: 1, like: 0, pass: 0 };

interface Position {
  /** A position holds only for the filters under which it was set. */
  filters: FeedFilters;
  helperId: string;
  /**
   * This index applies once the helper has left the feed, as after a like or a report on Profile
   * Detail.
   */
  fallbackIndex: number;
  revertedDecision?: SwipeDecision;
}

function findPositionIndex(items: Schemas["FeedItem"][], position: Position): number {
  const index = items.findIndex(({ helper }) => helper.id === position.helperId);
  return index >= 0 ? index : Math.min(position.fallbackIndex, items.length - 1);
}

/** Puts the cards already shown first, in that order, so that a refetch cannot replace one on screen. */
function sortShownFirst(items: Schemas["FeedItem"][], shownHelperIds: string[]) {
  const ranks = new Map(shownHelperIds.map((helperId, rank) => [helperId, rank]));
  const getRank = ({ helper }: Schemas["FeedItem"]) => ranks.get(helper.id) ?? ranks.size;
  return [...items].sort((first, second) => getRank(first) - getRank(second));
}

export type FeedCards = ReturnType<typeof useFeedCards>;

/** The feed's cards and the position among them, with optimistic swipes and undo. */
export function useFeedCards() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();
  const filters = useAppSelector((state) => state.feed.settings.filters);
  const swipedHelperIds = useAppSelector(selectSwipedHelperIds);
  const lastSwipe = useAppSelector((state) => state.feed.lastSwipe);
  const query = feedApi.useGetFeedInfiniteQuery(filters, { pollingInterval: REFRESH_INTERVAL_MS });
  const [storedPosition, setPosition] = useState<Position>();
  const [shown, setShown] = useState({ filters, helperIds: [] as string[] });
  const shownHelperIds = shown.filters === filters ? shown.helperIds : [];

  const loadedItems = query.currentData?.pages.flatMap((page) => page.items) ?? [];
  const items = sortShownFirst(
    loadedItems.filter(({ helper }) => !swipedHelperIds.has(helper.id)),
    shownHelperIds,
  );
  const position = storedPosition?.filters === filters ? storedPosition : undefined;
  const index = position ? findPositionIndex(items, position) : 0;
  const [previous, current, next] = [items[index - 1], items[index], items[index + 1]];
  if (current && !shownHelperIds.includes(current.helper.id)) {
    setShown({ filters, helperIds: [...shownHelperIds, current.helper.id] });
  }

  const { fetchNextPage, refetch, hasNextPage, isFetching, isError } = query;
  const needsNextPage = hasNextPage && items.length - index <= MIN_UPCOMING_COUNT;
  useEffect(() => {
    if (needsNextPage && !isFetching && !isError) void fetchNextPage();
  }, [needsNextPage, isFetching, isError, fetchNextPage]);

  const isEmpty = query.currentData !== undefined && !hasNextPage && items.length === 0;
  useEffect(() => {
    if (isEmpty) return navigation.addListener("focus", () => void refetch());
  }, [isEmpty, navigation, refetch]);

  function showRevertedCard({ helperId, decision }: Swipe) {
    setPosition({
      filters,
      helperId,
      fallbackIndex: index,
      revertedDecision: decision ?? undefined,
    });
  }

  const handleSwipeError = useEffectEvent((swipe: Swipe, error: unknown) => {
    if (swipe.decision && !isHelperUnavailable(error)) showRevertedCard(swipe);
    showErrorToast(error);
  });
  useEffect(
    () =>
      dispatch(
        addListener({
          predicate: swipesApi.endpoints.setSwipe.matchRejected,
          effect: ({ meta, payload: error }) => {
            if (isPermanentSwipeError(error)) handleSwipeError(meta.arg.originalArgs, error);
          },
        }),
      ),
    [dispatch],
  );

  function applyAction(action: FeedAction) {
    if (!current) return;
    const target = action === "previous" ? previous : next;
    const fallbackIndex = index + INDEX_OFFSETS[action];
    setPosition(target && { filters, helperId: target.helper.id, fallbackIndex });
    if (action === "like" || action === "pass") {
      const { id: helperId, displayName: helperName } = current.helper;
      dispatch(queueSwipe({ helperId, helperName, decision: action }));
    }
  }

  function undoSwipe() {
    if (!lastSwipe) return;
    dispatch(queueSwipe({ ...lastSwipe, decision: null }));
    showRevertedCard(lastSwipe);
  }

  async function restorePassedHelpers() {
    try {
      await dispatch(swipesApi.endpoints.clearPasses.initiate(filters)).unwrap();
      await refetch().unwrap();
      dispatch(swipesSynchronized());
      setPosition(undefined);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    previous,
    current,
    next,
    /** `revertedDecision` is set while the current card is one whose swipe was reverted. */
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
