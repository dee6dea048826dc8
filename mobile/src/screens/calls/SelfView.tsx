import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { useAdapters } from "../../adapters";
import { Text } from "../../components/Text";
import { mediaColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/spacing";

const WIDTH = 104;
const HEIGHT = 144;

/** The user's own camera. It can be dragged, and settles in the nearest corner of its parent. */
export function SelfView({ trackId, isMirrored }: { trackId: string; isMirrored: boolean }) {
  const { t } = useTranslation();
  const { CallVideo } = useAdapters().webRtc;
  // The distances from the bottom right corner, where the view starts, to the opposite one.
  const [range, setRange] = useState({ x: 0, y: 0 });
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));

  const dragGesture = Gesture.Pan()
    .withTestId("self-view-drag")
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(() => {
      offsetX.set(withTiming(offsetX.get() < -range.x / 2 ? -range.x : 0));
      offsetY.set(withTiming(offsetY.get() < -range.y / 2 ? -range.y : 0));
    });

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setRange({ x: layout.width - WIDTH, y: layout.height - HEIGHT })
      }
    >
      <GestureDetector gesture={dragGesture}>
        <Animated.View testID="self-view" style={[styles.frame, offsetStyle]}>
          <CallVideo
            testID="local-video"
            trackId={trackId}
            isMirrored={isMirrored}
            isOverlay
            style={StyleSheet.absoluteFill}
          />
          <Text variant="footnote" maxFontSizeMultiplier={1.3} style={styles.label}>
            {t("calls.you")}
          </Text>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: "absolute",
    inset: 0,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  frame: {
    width: WIDTH,
    height: HEIGHT,
    alignItems: "flex-start",
    justifyContent: "flex-end",
    overflow: "hidden",
    borderWidth: 2,
    borderColor: mediaColors.text,
    borderRadius: radii.lg,
    backgroundColor: mediaColors.background,
  },
  label: {
    margin: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    overflow: "hidden",
    borderRadius: radii.md,
    backgroundColor: mediaColors.control,
  },
});
