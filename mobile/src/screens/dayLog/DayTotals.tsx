import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Icon } from "../../components/Icon";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { LogTotals } from "../../domain/dayLogs";
import { formatRelativeDay } from "../../i18n/dates";
import { listTotals } from "../../i18n/dayLogs";
import { contentColumn, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { LOG_STYLES } from "./logStyles";

export function DayTotals({ date, totals }: { date: string; totals: LogTotals }) {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, { borderColor: colors.border }]}
      contentContainerStyle={styles.row}
    >
      <Text role="heading" variant="captionStrong" color="textMuted" style={styles.date}>
        {formatRelativeDay(t, date)}
      </Text>
      {listTotals(t, totals).map(({ kind, value, label }) => (
        <Row key={kind} accessible role="img" aria-label={label} gap="xs">
          <Icon name={LOG_STYLES[kind].icon} size={15} tint={tints[LOG_STYLES[kind].tone].solid} />
          <Text variant="captionStrong">{value}</Text>
        </Row>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { ...contentColumn, flexGrow: 0, flexShrink: 0, borderBottomWidth: 1 },
  row: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  date: { flexGrow: 1, paddingVertical: spacing.xs / 2 },
});
