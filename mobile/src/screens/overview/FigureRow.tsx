import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { spacing } from "../../theme/spacing";
import { type Tone, useTheme } from "../../theme/useTheme";
import { FigureSheet } from "./FigureSheet";
import { type FigureName, formatFigure, getChartMaximum, type Week } from "./weeklyFigures";

const SPARKLINE_HEIGHT = 28;
const MIN_COLUMN_HEIGHT = 2;
const UNSELECTED_OPACITY = 0.35;

interface Props {
  name: FigureName;
  tone: Tone;
  weeks: Week[];
  selectedWeek: Week;
}

/** One figure of `selectedWeek` beside its trend. A press lists every week. */
export function FigureRow({ name, tone, weeks, selectedWeek }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const previousWeek = weeks[weeks.indexOf(selectedWeek) - 1];
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)}>
        <Row style={styles.row}>
          <Column isFlexible>
            <Text>{t(`overview.figures.${name}`)}</Text>
            {previousWeek && (
              <Text variant="footnote" color="textMuted">
                {t("overview.previousWeek", { value: formatFigure(t, previousWeek, name) })}
              </Text>
            )}
          </Column>
          <Sparkline name={name} tone={tone} weeks={weeks} selectedWeek={selectedWeek} />
          <Text variant="h3" align="right" style={styles.value}>
            {formatFigure(t, selectedWeek, name)}
          </Text>
        </Row>
      </Touchable>
      {isSheetOpen && (
        <FigureSheet name={name} tone={tone} weeks={weeks} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function Sparkline({ name, tone, weeks, selectedWeek }: Props) {
  const { tints } = useTheme();
  const maximum = getChartMaximum(weeks.map((week) => week[name]));
  return (
    <View aria-hidden style={styles.sparkline}>
      {weeks.map((week) => (
        <View
          key={week.startDate}
          style={[
            styles.column,
            {
              height: Math.max(MIN_COLUMN_HEIGHT, ((week[name] ?? 0) / maximum) * SPARKLINE_HEIGHT),
              backgroundColor: tints[tone].solid,
              opacity: week === selectedWeek ? 1 : UNSELECTED_OPACITY,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: spacing.sm },
  value: { minWidth: 44, flexShrink: 0 },
  sparkline: { flexDirection: "row", alignItems: "flex-end", gap: 2, height: SPARKLINE_HEIGHT },
  column: { width: 4, borderRadius: 1 },
});
