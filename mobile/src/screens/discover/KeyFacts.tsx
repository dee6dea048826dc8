import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "../../api/types";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { getDistrictName } from "../../domain/districts";
import { formatBaht } from "../../domain/numbers";
import { spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";

const DIVIDER_WIDTH = 1;

/** Salary, experience and district in a row. A fact that does not fit moves to the next line. */
export function KeyFacts({ helper }: { helper: Schemas["HelperDetail"] }) {
  const { t, i18n } = useTranslation();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <KeyFact value={formatBaht(helper.salaryThb)} label={t("common.perMonth")} />
        <KeyFact
          value={t("common.years", { count: helper.experienceYears })}
          label={t(`roleTypes.${helper.roleType}`)}
        />
        <KeyFact
          value={getDistrictName(helper.district, i18n.language)}
          label={t(`liveIn.${helper.liveIn}`)}
        />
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
