import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../components/Icon";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { addDays, parseBangkokTime } from "../../domain/dates";
import { getWeekStart } from "../../domain/dayLogs";
import { formatWeekdayDate } from "../../i18n/dates";
import { contentColumn, radii, spacing, touchTargets } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";

const ARROW_WIDTH = 28;

interface Props {
  date: string;
  firstDate: string;
  lastDate: string;
  hasEntries: (date: string) => boolean;
  onChange: (date: string) => void;
}

export function WeekStrip({ date, firstDate, lastDate, hasEntries, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const weekStart = getWeekStart(date);

  function renderArrow(direction: "back" | "forward", label: string, targetDate: string) {
    return (
      <Touchable
        aria-label={label}
        disabled={targetDate < firstDate || targetDate > lastDate}
        hitSlop={(touchTargets.min - ARROW_WIDTH) / 2}
        style={styles.arrow}
        onPress={() => onChange(targetDate)}
      >
        <Icon name={`chevron-${direction}`} size={20} color="textMuted" />
      </Touchable>
    );
  }

  function renderDay(weekdayName: string, index: number) {
    const day = addDays(weekStart, index);
    const isSelected = day === date;
    const color = isSelected ? "onPrimary" : "text";
    return (
      <Touchable
        key={day}
        aria-label={formatWeekdayDate(t, day)}
        aria-selected={isSelected}
        disabled={day < firstDate || day > lastDate}
        style={[styles.day, isSelected && { backgroundColor: colors.primary }]}
        onPress={() => onChange(day)}
      >
        <Text
          variant="footnote"
          color={isSelected ? color : "textMuted"}
          maxFontSizeMultiplier={1.3}
        >
          {weekdayName}
        </Text>
        <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.3}>
          {parseBangkokTime(day).day}
        </Text>
        <View
          style={[
            styles.dot,
            hasEntries(day) && { backgroundColor: isSelected ? colors.onPrimary : colors.primary },
          ]}
        />
      </Touchable>
    );
  }

  return (
    <Row style={styles.strip}>
      {renderArrow("back", t("log.previousWeek"), addDays(weekStart, -1))}
      {t("dates.narrowWeekdays", { returnObjects: true }).map(renderDay)}
      {renderArrow("forward", t("log.nextWeek"), addDays(weekStart, 7))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { ...contentColumn, gap: 0, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  arrow: {
    width: ARROW_WIDTH,
    height: touchTargets.min,
    alignItems: "center",
    justifyContent: "center",
  },
  day: { flex: 1, alignItems: "center", paddingVertical: spacing.xs, borderRadius: radii.md },
  dot: { width: 4, height: 4, borderRadius: radii.pill },
});
