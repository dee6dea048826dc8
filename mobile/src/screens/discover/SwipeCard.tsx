import { selectionAsync } from "expo-haptics";
import { type ReactNode, type Ref, useEffect, useImperativeHandle } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { SwipeDecision } from "../../api/types";
import {
  ACTION_THRESHOLD,
  type DragAxis,
  type FeedAction,
  resolveDragAction,
} from "../../domain/feedGestures";
import { mediaColors } from "../../theme/colors";
import { radii } from "../../theme/spacing";
import { DecisionLabel } from "./DecisionLabel";

const MAX_TILT_DEGREES = 10;
const EXIT_DURATION_MS = 220;
// The distance is in window widths. A tilted card's corner reaches farther than its edge.
const EXIT_DISTANCE = 1.3;
const AXIS_LOCK_DISTANCE = 4;
const MAX_TAP_DISTANCE = 10;
// The share of a drag that the card follows when no card lies in that direction.
const OVERSCROLL_FACTOR = 0.15;
const Z_INDEXES = { next: 0, previous: 1, current: 2 };

export type CardSlot = keyof typeof Z_INDEXES;

export interface SwipeCardHandle {
  /** Animates the card away as the gesture would, then calls `onAction(action)`. */
  animateExit: (action: FeedAction) => void;
}

interface Props {
  ref?: Ref<SwipeCardHandle>;
  slot: CardSlot;
  hasPrevious: boolean;
  hasNext: boolean;
  /** Whether the previous card, not the next, shows under the current one. All cards share it. */
  isRevealingPrevious: SharedValue<boolean>;
  /** Makes the card enter from the side to which this decision sent it. */
  revertedDecision?: SwipeDecision;
  onAction: (action: FeedAction) => void;
  onTap: () => void;
  children: ReactNode;
}

function playThresholdHaptic() {
  selectionAsync().catch(() => undefined);
}

/** One card of the stack. Its drag and animations run on the UI thread. */
export function SwipeCard({
  ref,
  slot,
  hasPrevious,
  hasNext,
  isRevealingPrevious,
  revertedDecision,
  onAction,
  onTap,
  children,
}: Props) {
  const { width, height } = useWindowDimensions();
  const isCurrent = slot === "current";
  const getExitX = (decision: SwipeDecision) => {
    "worklet";
    return (decision === "like" ? width : -width) * EXIT_DISTANCE;
  };
  const offsetX = useSharedValue(revertedDecision ? getExitX(revertedDecision) : 0);
  const offsetY = useSharedValue(0);
  const dragAxis = useSharedValue<DragAxis | null>(null);
  const isPastThreshold = useSharedValue(false);
  const isExiting = useSharedValue(false);

  useEffect(() => {
    if (isCurrent) isRevealingPrevious.set(false);
    offsetX.set(isCurrent ? withTiming(0, { duration: EXIT_DURATION_MS }) : 0);
    offsetY.set(0);
    isExiting.set(false);
  }, [isCurrent, offsetX, offsetY, isExiting, isRevealingPrevious]);

  const isActionAvailable = (action: FeedAction) => {
    "worklet";
    if (action === "previous") return hasPrevious;
    if (action === "next") return hasNext;
    return true;
  };

  const animateExit = (action: FeedAction) => {
    "worklet";
    if (isExiting.get()) return;
    isExiting.set(true);
    isRevealingPrevious.set(action === "previous");
    const animateOffset = (offset: SharedValue<number>, target: number) =>
      offset.set(
        withTiming(target, { duration: EXIT_DURATION_MS }, (isFinished) => {
          if (isFinished) scheduleOnRN(onAction, action);
        }),
      );
    if (action === "next") animateOffset(offsetY, -height);
    else if (action === "previous") animateOffset(offsetY, height);
    else animateOffset(offsetX, getExitX(action));
  };
  useImperativeHandle(ref, () => ({ animateExit }));

  const dragGesture = Gesture.Pan()
    .withTestId(`feed-drag-${slot}`)
    .enabled(isCurrent)
    .maxPointers(1)
    .onStart(() => {
      dragAxis.set(null);
      isPastThreshold.set(false);
    })
    .onUpdate(({ translationX, translationY }) => {
      if (isExiting.get()) return;
      if (dragAxis.get() === null) {
        if (Math.hypot(translationX, translationY) < AXIS_LOCK_DISTANCE) return;
        dragAxis.set(Math.abs(translationX) > Math.abs(translationY) ? "horizontal" : "vertical");
      }
      if (dragAxis.get() === "vertical") {
        const isAllowed = isActionAvailable(translationY > 0 ? "previous" : "next");
        isRevealingPrevious.set(translationY > 0);
        offsetY.set(translationY * (isAllowed ? 1 : OVERSCROLL_FACTOR));
        return;
      }
      isRevealingPrevious.set(false);
      offsetX.set(translationX);
      const isPast = Math.abs(translationX) >= ACTION_THRESHOLD;
      if (isPast && !isPastThreshold.get()) scheduleOnRN(playThresholdHaptic);
      isPastThreshold.set(isPast);
    })
    .onEnd((event, isCompleted) => {
      const axis = dragAxis.get();
      if (isExiting.get() || axis === null) return;
      const action =
        axis === "horizontal"
          ? resolveDragAction(axis, event.translationX, event.velocityX)
          : resolveDragAction(axis, event.translationY, event.velocityY);
      if (isCompleted && action !== null && isActionAvailable(action)) return animateExit(action);
      offsetX.set(withSpring(0));
      offsetY.set(withSpring(0));
    });
  const tapGesture = Gesture.Tap()
    .enabled(isCurrent)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd((_event, isCompleted) => {
      if (isCompleted && !isExiting.get()) scheduleOnRN(onTap);
    });

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: slot !== "previous" || isRevealingPrevious.get() ? 1 : 0,
    borderRadius: Math.min(Math.hypot(offsetX.get(), offsetY.get()), radii.xl),
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { rotate: `${clamp(offsetX.get() / (width / 2), -1, 1) * MAX_TILT_DEGREES}deg` },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <Animated.View
        testID={`feed-card-${slot}`}
        aria-hidden={!isCurrent}
        style={[StyleSheet.absoluteFill, styles.card, { zIndex: Z_INDEXES[slot] }, animatedStyle]}
      >
        {children}
        <DecisionLabel decision="like" offsetX={offsetX} />
        <DecisionLabel decision="pass" offsetX={offsetX} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden", backgroundColor: mediaColors.background },
});
