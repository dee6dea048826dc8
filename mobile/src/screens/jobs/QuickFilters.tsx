import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { useGetOwnProfileQuery } from "../../api/helperProfile";
import type { JobBoardFilters } from "../../api/types";
import { Chip, toggleValue } from "../../components/Chip";
import { getDistrictName } from "../../domain/districts";
import { formatBaht } from "../../domain/numbers";
import { contentColumn, spacing } from "../../theme/spacing";

const LIVE_IN_CHOICES = ["no", "yes"] as const;
const COMMON_TASKS: JobBoardFilters["tasks"] = ["childcare", "cleaning", "cooking"];

interface Props {
  filters: JobBoardFilters;
  onChange: (filters: JobBoardFilters) => void;
}

/** The most used filters, after those that only the sheet can set. “Near me” is her district. */
export function QuickFilters({ filters, onChange }: Props) {
  const { t, i18n } = useTranslation();
  const { districts, tasks, liveIn, salaryMin } = filters;
  const ownDistrict = useGetOwnProfileQuery().data?.submission?.district;
  const updateFilters = (changes: Partial<JobBoardFilters>) => onChange({ ...filters, ...changes });

  return (
    <View style={contentColumn}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {districts
          .filter((code) => code !== ownDistrict)
          .map((code) => (
            <Chip
              key={code}
              isRemovable
              label={getDistrictName(code, i18n.language)}
              onPress={() => updateFilters({ districts: toggleValue(districts, code) })}
            />
          ))}
        {salaryMin !== null && (
          <Chip
            isRemovable
            label={`${formatBaht(salaryMin)}+`}
            onPress={() => updateFilters({ salaryMin: null })}
          />
        )}
        {ownDistrict && (
          <Chip
            label={t("jobs.nearMe")}
            isSelected={districts.includes(ownDistrict)}
            onPress={() => updateFilters({ districts: toggleValue(districts, ownDistrict) })}
          />
        )}
        {LIVE_IN_CHOICES.map((choice) => (
          <Chip
            key={choice}
            label={t(`liveIn.${choice}`)}
            isSelected={liveIn === choice}
            onPress={() => updateFilters({ liveIn: liveIn === choice ? "either" : choice })}
          />
        ))}
        {[...new Set([...COMMON_TASKS, ...tasks])].map((task) => (
          <Chip
            key={task}
            label={t(`categories.${task}`)}
            isSelected={tasks.includes(task)}
            onPress={() => updateFilters({ tasks: toggleValue(tasks, task) })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
