import { StyleSheet } from "react-native";

import { mediaColors } from "../theme/colors";
import { radii, touchTargets } from "../theme/spacing";
import { useTheme } from "../theme/useTheme";
import { CountBadge } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  /** Screen readers read this label. */
  label: string;
  onPress: () => void;
  variant?: "neutral" | "plain" | "surface" | "tonal" | "primary" | "media";
  size?: number;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "neutral",
  size = touchTargets.min,
  badgeCount = 0,
  isDisabled,
}: Props) {
  const { colors } = useTheme();
  const [backgroundColor, tint] = {
    neutral: [colors.surfaceAlt, colors.text],
    plain: ["transparent", colors.text],
    surface: [colors.surface, colors.text],
    tonal: [colors.primaryMuted, colors.primary],
    primary: [colors.primary, colors.onPrimary],
    media: [mediaColors.control, mediaColors.text],
  }[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={Math.max(0, (touchTargets.min - size) / 2)}
      onPress={onPress}
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={icon} size={size / 2} tint={tint} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
  badge: { position: "absolute", top: -4, right: -4 },
});
