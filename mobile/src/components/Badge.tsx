import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radii, spacing } from "../theme/spacing";
import { type Tone, useTheme } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";

const MAX_SHOWN_COUNT = 99;

/** A status pill. */
export function Badge({
  label,
  tone = "primary",
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const { solid, muted } = useTheme().tints[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: muted }]}>
      {icon && <Icon name={icon} size={13} tint={solid} />}
      <Text variant="footnote" style={{ color: solid }}>
        {label}
      </Text>
    </Row>
  );
}

export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: colors.primary }, style]}>
      <Text variant="tabLabel" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    maxWidth: "100%",
    borderRadius: radii.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  count: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
