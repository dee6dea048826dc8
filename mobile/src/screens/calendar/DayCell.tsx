import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import type { CalendarDay } from "../../domain/calendars";
import { parseBangkokTime } from "../../domain/dates";
import { formatWeekdayDate } from "../../i18n/dates";
import { radii, spacing, touchTargets } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import type { DayAppearance } from "./dayAppearance";

interface Props {
  day: CalendarDay;
  appearance: DayAppearance;
  /** Fills the cell: today in the calendar, or a chosen date in a form. */
  isHighlighted: boolean;
  onPress: () => void;
}

export function DayCell({ day, appearance, isHighlighted, onPress }: Props) {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const { label, iconStyle, isRequested, hasPayEntry } = appearance;
  const isOff = day.type === "rest_day" || day.type === "outside_hire";

  function getColors(): [background: string, foreground: string] {
    if (isHighlighted) return [colors.primary, colors.onPrimary];
    if (isRequested) return ["transparent", colors.primary];
    if (iconStyle) return [tints[iconStyle.tone].muted, tints[iconStyle.tone].solid];
    return isOff ? ["transparent", colors.textMuted] : [colors.surfaceAlt, colors.text];
  }

  const [backgroundColor, color] = getColors();
  return (
    <Touchable
      aria-label={[formatWeekdayDate(t, day.date), label, hasPayEntry && t("calendar.payEntry")]
        .filter(Boolean)
        .join(", ")}
      aria-selected={isHighlighted}
      disabled={day.type === "outside_hire"}
      hitSlop={spacing.xs / 2}
      style={[styles.cell, { backgroundColor, borderColor: color }, isRequested && styles.dashed]}
      onPress={onPress}
    >
      <Text
        variant={isOff ? "caption" : "captionStrong"}
        maxFontSizeMultiplier={1.4}
        style={{ color }}
      >
        {parseBangkokTime(day.date).day}
      </Text>
      {iconStyle && <Icon name={iconStyle.icon} size={13} tint={color} />}
      {hasPayEntry && <View style={[styles.dot, { backgroundColor: color }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: touchTargets.min,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
  },
  dashed: { borderWidth: 1, borderStyle: "dashed" },
  dot: { position: "absolute", top: 5, right: 5, width: 6, height: 6, borderRadius: radii.pill },
});
