import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { Touchable } from "../../../components/Touchable";
import { radii, spacing } from "../../../theme/spacing";
import { useTheme } from "../../../theme/useTheme";

interface Props {
  label: string;
  onPress: () => unknown;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The outline of a video or photo that cannot be shown. A press opens the camera. */
export function MediaPlaceholder({ label, onPress, style, children }: Props) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.accent };
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.placeholder, colorStyle, style]}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1.5,
    borderStyle: "dashed",
  },
});
