import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import {
  addMonths,
  type DateRange,
  groupIntoWeeks,
  includesDate,
  type MonthCalendar,
} from "../../domain/calendars";
import { formatMonth } from "../../i18n/dates";
import { radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { InlineQueryView } from "../common/QueryView";
import { getDayAppearance } from "./dayAppearance";
import { DayCell } from "./DayCell";
import type { IconStyle } from "./entryStyles";
import type { CalendarMonths } from "./useCalendar";

const MONTH_GRID_HEIGHT = 260;

interface GridProps {
  highlightedDates: DateRange | null;
  onPressDate: (date: string) => void;
}

interface Props extends GridProps {
  months: CalendarMonths;
  currentCalendar: MonthCalendar;
}

/** A month's days, with buttons to the hire's previous and next month. */
export function MonthCard({ months, currentCalendar, ...gridProps }: Props) {
  const { t } = useTranslation();
  const { firstDate, lastDate } = currentCalendar;
  const month = months.month ?? currentCalendar.month;
  const nextMonth = addMonths(month, 1);
  return (
    <Card style={styles.card}>
      <Row>
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t("calendar.previousMonth")}
          isDisabled={month <= firstDate}
          onPress={() => months.setMonth(addMonths(month, -1))}
        />
        <Text role="heading" aria-live="polite" variant="h3" align="center" style={styles.flexible}>
          {formatMonth(t, month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t("calendar.nextMonth")}
          isDisabled={lastDate !== null && nextMonth > lastDate}
          onPress={() => months.setMonth(nextMonth)}
        />
      </Row>
      <InlineQueryView
        query={months.shown}
        skeleton={<SkeletonBlock height={MONTH_GRID_HEIGHT} radius={radii.md} />}
      >
        {({ calendar }) => calendar && <MonthGrid calendar={calendar} {...gridProps} />}
      </InlineQueryView>
    </Card>
  );
}

function MonthGrid({
  calendar,
  highlightedDates,
  onPressDate,
}: GridProps & { calendar: MonthCalendar }) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const days = calendar.days.map((day) => ({
    ...day,
    appearance: getDayAppearance(t, calendar, day),
  }));
  const legend = new Map<string, IconStyle>(
    days.flatMap(({ appearance: { label, iconStyle } }) => (iconStyle ? [[label, iconStyle]] : [])),
  );
  if (days.some(({ appearance }) => appearance.hasPayEntry)) {
    legend.set(t("calendar.payEntry"), { icon: "ellipse", tone: "neutral" });
  }

  return (
    <Column gap="xs">
      <Row aria-hidden gap="xs">
        {t("dates.narrowWeekdays", { returnObjects: true }).map((name, index) => (
          <Text
            key={index}
            variant="footnote"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.flexible}
          >
            {name}
          </Text>
        ))}
      </Row>
      {groupIntoWeeks(days).map((week, weekIndex) => (
        <Row key={weekIndex} gap="xs">
          {week.map((day, index) => (
            <View key={index} style={styles.flexible}>
              {day && (
                <DayCell
                  day={day}
                  appearance={day.appearance}
                  isHighlighted={
                    highlightedDates !== null && includesDate(highlightedDates, day.date)
                  }
                  onPress={() => onPressDate(day.date)}
                />
              )}
            </View>
          ))}
        </Row>
      ))}
      {legend.size > 0 && (
        <Row aria-hidden isWrapping gap="md" style={styles.legend}>
          {[...legend].map(([label, { icon, tone }]) => (
            <Row key={label} gap="xs">
              <Icon name={icon} size={icon === "ellipse" ? 8 : 13} tint={tints[tone].solid} />
              <Text variant="footnote" color="textMuted">
                {label}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  flexible: { flex: 1 },
  legend: { justifyContent: "center", rowGap: 0, paddingTop: spacing.xs },
});
