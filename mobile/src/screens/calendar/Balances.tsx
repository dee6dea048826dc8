import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "../../components/Icon";
import { SectionHeading } from "../../components/List";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { MonthCalendar } from "../../domain/calendars";
import { formatShortDate } from "../../i18n/dates";
import { spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { ENTRY_STYLES } from "./entryStyles";

export function Balances({ calendar }: { calendar: MonthCalendar }) {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const { balances, leaveYearLastDate } = calendar;
  return (
    <Column gap="sm">
      <SectionHeading>
        {t("calendar.daysLeft", { date: formatShortDate(t, leaveYearLastDate) })}
      </SectionHeading>
      <Row style={styles.row}>
        {balances.map(({ kind, remainingDays }, index) => (
          <Column
            key={kind}
            accessible
            aria-label={`${t(`entry.kind.${kind}`)}: ${remainingDays}`}
            isFlexible
            style={[
              styles.balance,
              index > 0 && { borderLeftWidth: 1, borderColor: colors.border },
            ]}
          >
            <Row gap="xs">
              <Icon
                name={ENTRY_STYLES[kind].icon}
                size={18}
                tint={tints[ENTRY_STYLES[kind].tone].solid}
              />
              <Text variant="amount">{remainingDays}</Text>
            </Row>
            <Text variant="caption" color="textMuted" align="center">
              {t(`entry.kind.${kind}`)}
            </Text>
          </Column>
        ))}
      </Row>
      {balances.some(({ allowanceDays }) => allowanceDays === 0) && (
        <Text variant="footnote" color="textMuted" align="center">
          {t("calendar.firstYear")}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, alignItems: "stretch" },
  balance: { alignItems: "center", paddingHorizontal: spacing.xs },
});
