import { Children, type ReactNode, useRef, useState } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { ColorName } from "../theme/colors";
import { radii, spacing, touchTargets } from "../theme/spacing";
import { useTheme } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANT_COLORS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "surfaceAlt", foreground: "text" },
  tonal: { background: "primaryMuted", foreground: "primary" },
  danger: { background: "danger", foreground: "onDanger" },
  dangerTonal: { background: "dangerMuted", foreground: "danger" },
  ghost: { background: null, foreground: "primary" },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface Props {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
  size?: "regular" | "large";
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isLoading,
  isDisabled,
  style,
}: Props) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  const [isPending, setIsPending] = useState(false);
  // State updates too late to stop a second tap in the same frame.
  const isPendingRef = useRef(false);
  const isBusy = isLoading || isPending;

  function updatePending(value: boolean) {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress() {
    if (isPendingRef.current || isLoading) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    updatePending(true);
    void result.finally(() => updatePending(false));
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        {
          minHeight: touchTargets[size],
          backgroundColor: background ? colors[background] : undefined,
        },
        variant === "secondary" && { borderWidth: 1, borderColor: colors.border },
        style,
      ]}
    >
      <Row style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={20} color={foreground} />}
        <Text variant={size === "large" ? "h3" : "bodyStrong"} color={foreground} align="center">
          {label}
        </Text>
      </Row>
      {isBusy && <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

/** Buttons that fill one row, and wrap where long labels or large text need it. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row isWrapping>
      {Children.map(children, (button) => button && <View style={styles.rowItem}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: "center",
    borderRadius: radii.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  content: { justifyContent: "center" },
  hidden: { opacity: 0 },
  rowItem: { flexGrow: 1, maxWidth: "100%" },
});
