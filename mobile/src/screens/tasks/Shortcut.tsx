import { StyleSheet, View } from "react-native";

import { CountBadge } from "../../components/Badge";
import type { IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { spacing, touchTargets } from "../../theme/spacing";
import type { Tone } from "../../theme/useTheme";

interface Props {
  icon: IconName;
  tone: Tone;
  label: string;
  /** Replaces `label` for screen readers. */
  accessibleLabel?: string;
  badgeCount?: number;
  onPress: () => void;
}

export function Shortcut({ icon, tone, label, accessibleLabel, badgeCount = 0, onPress }: Props) {
  return (
    <Touchable aria-label={accessibleLabel ?? label} style={styles.shortcut} onPress={onPress}>
      <View>
        <IconTile icon={icon} tone={tone} size={touchTargets.min} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text variant="footnote" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, alignItems: "center", gap: spacing.xs / 2 },
  badge: { position: "absolute", top: -spacing.xs, right: -spacing.sm },
});
