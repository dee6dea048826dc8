import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { clamp, type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import type { SwipeDecision } from "../../api/types";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { ACTION_THRESHOLD } from "../../domain/feedGestures";
import { radii, shadows, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";

interface Props {
  decision: SwipeDecision;
  offsetX: SharedValue<number>;
}

/** The Like or Pass label, which fades in as the card nears that decision's threshold. */
export function DecisionLabel({ decision, offsetX }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLike = decision === "like";
  const foreground = isLike ? "onPrimary" : "background";
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: clamp((isLike ? offsetX.get() : -offsetX.get()) / ACTION_THRESHOLD, 0, 1),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.label,
        styles[decision],
        { backgroundColor: isLike ? colors.primary : colors.text },
        opacityStyle,
      ]}
    >
      <Icon name={isLike ? "heart" : "close"} size={30} color={foreground} />
      <Text variant="h1" color={foreground} allowFontScaling={false}>
        {t(`feed.${decision}`)}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: "absolute",
    top: "20%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
    pointerEvents: "none",
  },
  like: { left: spacing.xl, transform: [{ rotate: "-12deg" }] },
  pass: { right: spacing.xl, transform: [{ rotate: "12deg" }] },
});
