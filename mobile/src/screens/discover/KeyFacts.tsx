import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "../../api/types";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatBaht } from "../../domain/numbers";
import { isAvailableNow } from "../../domain/profileExtras";
import { formatShortDate } from "../../i18n/dates";
import { spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { formatWeekdays } from "../offers/offerLabels";

const DIVIDER_WIDTH = 1;

/** Salary and availability in a row. A fact that does not fit moves to the next line. */
export function KeyFacts({ helper }: { helper: Schemas["HelperDetail"] }) {
  const { t } = useTranslation();
  const { availableFrom, weekdays } = helper.extras;
  const hasFullAvailability = availableFrom !== null && weekdays.length > 0;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <KeyFact value={formatBaht(helper.salaryThb)} label={t("common.perMonth")} />
        {availableFrom !== null && (
          <KeyFact
            value={
              isAvailableNow(availableFrom)
                ? t("helperProfile.now")
                : formatShortDate(t, availableFrom)
            }
            label={t("helperProfile.canStart")}
          />
        )}
        {weekdays.length > 0 && (
          <KeyFact value={formatWeekdays(t, weekdays)} label={t("helperProfile.canWork")} />
        )}
        {!hasFullAvailability && (
          <KeyFact
            value={t("common.years", { count: helper.experienceYears })}
            label={t("helperProfile.ofExperience")}
          />
        )}
      </View>
    </View>
  );
}

function KeyFact({ value, label }: { value: string; label: string }) {
  const { colors } = useTheme();
  return (
    <Column style={[styles.fact, { borderColor: colors.border }]}>
      <Text variant="h3" align="center">
        {value}
      </Text>
      <Text variant="footnote" color="textMuted" align="center">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Clips the divider of the first fact on each line.
  container: { overflow: "hidden" },
  row: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md, marginLeft: -DIVIDER_WIDTH },
  fact: {
    flexGrow: 1,
    maxWidth: "100%",
    paddingHorizontal: spacing.xs,
    borderLeftWidth: DIVIDER_WIDTH,
  },
});
