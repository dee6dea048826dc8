import { type RefObject, useRef, useState } from "react";
import type { FlatList, LayoutChangeEvent } from "react-native";

import { countInitialRows, type TimelineRow } from "../../domain/timelineRows";

// The divider goes to the top of the inverted list, which leaves the most room for unread rows.
// At 1, rounding could clip the divider, which would then never be reported as viewable.
const DIVIDER_VIEW_POSITION = 0.99;

/** Scrolls to each new unread divider once. Spread `listProps` on the list. */
export function useDividerScroll(
  listRef: RefObject<FlatList<TimelineRow> | null>,
  rows: TimelineRow[],
  viewableKeys: string[],
) {
  const dividerIndex = rows.findIndex(({ type }) => type === "unreadDivider");
  const dividerKey = rows[dividerIndex]?.key;
  const [reachedDivider, setReachedDivider] = useState({ key: "", index: 0 });
  const heightsRef = useRef({ list: 0, content: 0 });
  const isScrollPending = dividerKey !== undefined && dividerKey !== reachedDivider.key;

  function finishScroll() {
    if (isScrollPending) setReachedDivider({ key: dividerKey, index: dividerIndex });
  }
  if (isScrollPending && viewableKeys.includes(dividerKey)) finishScroll();

  function scrollToDivider() {
    if (!isScrollPending) return;
    // The list records the row's position after the divider's layout event.
    requestAnimationFrame(() => {
      // A list that cannot scroll sends no viewability event for a prepended row.
      if (heightsRef.current.content <= heightsRef.current.list) finishScroll();
      else
        listRef.current?.scrollToIndex({
          index: dividerIndex,
          viewPosition: DIVIDER_VIEW_POSITION,
          animated: false,
        });
    });
  }

  return {
    /**
     * While `isScrollPending` is true, the rows on screen are not the ones that the user will see.
     */
    isScrollPending,
    scrollToDivider,
    finishScroll,
    listProps: {
      // `scrollToIndex` needs the layout of every row up to the divider.
      initialNumToRender: Math.max(
        countInitialRows(rows),
        1 + (isScrollPending ? dividerIndex : reachedDivider.index),
      ),
      onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        void (heightsRef.current.list = nativeEvent.layout.height),
      onContentSizeChange: (_width: number, height: number) =>
        void (heightsRef.current.content = height),
      onScrollBeginDrag: finishScroll,
      onScrollToIndexFailed: (failure: { index: number; averageItemLength: number }) =>
        listRef.current?.scrollToOffset({
          offset: failure.index * failure.averageItemLength,
          animated: false,
        }),
    },
  };
}
