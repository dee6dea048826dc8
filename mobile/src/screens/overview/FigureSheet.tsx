import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Sheet } from "../../components/Sheet";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatDayMonth } from "../../i18n/dates";
import type { Tone } from "../../theme/useTheme";
import { Bar } from "./Bar";
import {
  type FigureName,
  formatFigure,
  formatWeekRange,
  getChartMaximum,
  type Week,
} from "./weeklyFigures";

interface Props {
  name: FigureName;
  tone: Tone;
  weeks: Week[];
  onClose: () => void;
}

/** A figure's definition, and its value in each week, newest first. */
export function FigureSheet({ name, tone, weeks, onClose }: Props) {
  const { t } = useTranslation();
  const maximum = getChartMaximum(weeks.map((week) => week[name]));
  return (
    <Sheet isVisible title={t(`overview.figures.${name}`)} onClose={onClose}>
      <Text variant="caption" color="textMuted">
        {t(`overview.definitions.${name}`)}
      </Text>
      <Column gap="sm">
        {[...weeks].reverse().map((week) => (
          <Row
            key={week.startDate}
            accessible
            role="img"
            aria-label={`${formatWeekRange(t, week)}: ${formatFigure(t, week, name)}`}
          >
            <Text variant="caption" color="textMuted" style={styles.date}>
              {formatDayMonth(t, week.startDate)}
            </Text>
            <Bar fraction={(week[name] ?? 0) / maximum} tone={tone} height={14} />
            <Text variant="captionStrong" align="right" style={styles.value}>
              {formatFigure(t, week, name)}
            </Text>
          </Row>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  date: { width: "28%" },
  value: { width: "20%" },
});
