import { useCallback, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ViewToken } from "react-native";

/** Within this distance of the newest row, the list follows new messages. */
export const FOLLOW_DISTANCE = 160;
const BOTTOM_TOLERANCE = 8;
// A row is viewable when it is whole on screen or fills 30% of the list, for longer than a fling.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 30, minimumViewTime: 250 };

/** Tracks which part of the inverted timeline is on screen. Spread `listProps` on the list. */
export function useTimelineViewport() {
  const [isAtBottom, setIsAtBottom] = useState(true);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [viewableKeys, setViewableKeys] = useState<string[]>([]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsAtBottom(nativeEvent.contentOffset.y <= BOTTOM_TOLERANCE);
    setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE);
  }

  const handleViewableItems = useCallback(
    ({ viewableItems }: { viewableItems: Pick<ViewToken, "key">[] }) =>
      setViewableKeys(viewableItems.map(({ key }) => key)),
    [],
  );

  return {
    isAtBottom,
    isScrolledBack,
    viewableKeys,
    listProps: {
      onScroll: handleScroll,
      scrollEventThrottle: 100,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: handleViewableItems,
    },
  };
}
