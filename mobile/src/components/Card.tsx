import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radii, shadows, spacing } from "../theme/spacing";
import { useTheme } from "../theme/useTheme";
import { Touchable } from "./Touchable";

interface Props {
  children: ReactNode;
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?: () => void;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, isHighlighted, style, ...props }: Props) {
  const { colors } = useTheme();
  const borderColor = isHighlighted ? colors.primary : colors.border;
  const cardStyle = [styles.card, { backgroundColor: colors.surface, borderColor }, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    boxShadow: shadows.card,
  },
});
