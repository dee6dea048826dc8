import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Icon } from "../../components/Icon";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import type { ColorName } from "../../theme/colors";
import { spacing, touchTargets } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import {
  type TranslatableText,
  type TranslationState,
  useTranslatedText,
} from "./useTranslatedText";

const BUTTON_HEIGHT = 24;
const ICON_SIZE = 16;

const APPEARANCES = {
  hidden: { icon: "language", color: "primary", variant: "captionStrong" },
  loading: { icon: null, color: "primary", variant: "captionStrong" },
  failed: { icon: "refresh", color: "danger", variant: "footnote" },
  shown: { icon: "sparkles", color: "textMuted", variant: "footnote" },
} as const;

interface PartProps<Field extends keyof TranslationState> {
  translation: Pick<TranslationState, Field>;
  /** Replaces every colour, on a coloured background. */
  color?: ColorName;
}

/** The Translate button and its result. It goes under the original text, which the caller shows. */
export function TranslateControl(props: TranslatableText) {
  const translation = useTranslatedText(props);
  return (
    <Column gap="xs" style={styles.control}>
      <TranslatedText translation={translation} />
      <TranslateButton translation={translation} />
    </Column>
  );
}

export function TranslatedText({
  translation: { translatedText },
  color,
}: PartProps<"translatedText">) {
  const { colors } = useTheme();
  if (translatedText === undefined) return null;
  return (
    <Text
      selectable
      aria-live="polite"
      color={color}
      style={[styles.translatedText, { borderColor: color ? colors.accent : colors.border }]}
    >
      {translatedText}
    </Text>
  );
}

export function TranslateButton({
  translation: { status, onPress },
  color,
  isQuiet = false,
}: PartProps<"status" | "onPress"> & {
  /** Shows only the icon until the button is pressed. */
  isQuiet?: boolean;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, variant, color: statusColor } = APPEARANCES[status];
  const foreground = color ?? statusColor;
  const label = t(`translation.${status}`);
  const isIconOnly = isQuiet && status === "hidden";
  return (
    <Touchable
      aria-label={label}
      aria-expanded={status === "shown"}
      hitSlop={(touchTargets.min - BUTTON_HEIGHT) / 2}
      onPress={onPress}
      style={[styles.button, isIconOnly && styles.iconOnly]}
    >
      {icon ? (
        <Icon name={icon} size={ICON_SIZE} color={foreground} />
      ) : (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={styles.spinner} />
      )}
      {!isIconOnly && (
        <Text variant={variant} color={foreground}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { alignSelf: "stretch" },
  translatedText: { borderTopWidth: 1, paddingTop: 6 },
  button: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    flexShrink: 1,
    gap: spacing.xs,
    minWidth: BUTTON_HEIGHT,
    minHeight: BUTTON_HEIGHT,
    maxWidth: "100%",
  },
  iconOnly: { justifyContent: "flex-end" },
  spinner: { width: ICON_SIZE, height: ICON_SIZE, transform: [{ scale: 0.7 }] },
});
