import { useRef, useState } from "react";
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  View,
} from "react-native";

import { spacing } from "../theme/spacing";
import { useTheme } from "../theme/useTheme";

// An overflow up to this height hides only the content's bottom padding.
const MAX_IGNORED_OVERFLOW = spacing.lg;

/** Tracks whether content continues below the scroll view that receives `scrollProps`. */
export function useScrollOverflow() {
  const metricsRef = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 });
  const [hasOverflow, setHasOverflow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>) {
    const { offset, viewportHeight, contentHeight } = Object.assign(metricsRef.current, changes);
    setHasOverflow(contentHeight - offset - viewportHeight > MAX_IGNORED_OVERFLOW);
  }

  const scrollProps = {
    scrollEventThrottle: 16,
    onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      updateMetrics({ viewportHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_width: number, contentHeight: number) =>
      updateMetrics({ contentHeight }),
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      updateMetrics({ offset: nativeEvent.contentOffset.y }),
  };
  return { hasOverflow, metricsRef, scrollProps };
}

/** Shades its parent's bottom edge, so that content which ends at the edge still looks cut. */
export function OverflowShadow() {
  const { isDark } = useTheme();
  const color = isDark ? "rgba(0,0,0,0.6)" : "rgba(43,34,36,0.16)";
  return (
    <View testID="overflow-shadow" style={styles.clip}>
      <View style={[styles.edge, { boxShadow: `0 0 14px 4px ${color}` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: spacing.xl,
    overflow: "hidden",
    pointerEvents: "none",
  },
  edge: { top: spacing.xl, height: spacing.xl, marginHorizontal: -spacing.xl },
});
