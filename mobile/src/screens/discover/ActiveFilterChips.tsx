import { useTranslation } from "react-i18next";

import { Chip, toggleValue } from "../../components/Chip";
import { Row } from "../../components/Stack";
import { getDistrictName } from "../../domain/districts";
import type { FeedFilters } from "../../domain/feedFilters";
import { formatBaht } from "../../domain/numbers";
import { formatShortDate } from "../../i18n/dates";

interface Props {
  filters: FeedFilters;
  onChange: (filters: FeedFilters) => void;
}

/** One chip for each filter that is on. A press removes it. */
export function ActiveFilterChips({ filters, onChange }: Props) {
  const { t, i18n } = useTranslation();
  const { roleType, liveIn, availableBy, salaryMin, salaryMax, districts, skills, languages } =
    filters;

  function renderChip(label: string, change: Partial<FeedFilters>) {
    return (
      <Chip
        key={label}
        isRemovable
        label={label}
        onPress={() => onChange({ ...filters, ...change })}
      />
    );
  }

  return (
    <Row isWrapping style={{ justifyContent: "center" }}>
      {roleType && renderChip(t(`roleTypes.${roleType}`), { roleType: undefined })}
      {liveIn && renderChip(t(`liveIn.${liveIn}`), { liveIn: undefined })}
      {availableBy &&
        renderChip(t("feedFilters.availableBy", { date: formatShortDate(t, availableBy) }), {
          availableBy: undefined,
        })}
      {districts.map((code) =>
        renderChip(getDistrictName(code, i18n.language), {
          districts: toggleValue(districts, code),
        }),
      )}
      {salaryMin !== undefined &&
        renderChip(t("feedFilters.salaryFrom", { amount: formatBaht(salaryMin) }), {
          salaryMin: undefined,
        })}
      {salaryMax !== undefined &&
        renderChip(t("feedFilters.salaryUpTo", { amount: formatBaht(salaryMax) }), {
          salaryMax: undefined,
        })}
      {skills.map((skill) =>
        renderChip(t(`skills.${skill}`), { skills: toggleValue(skills, skill) }),
      )}
      {languages.map((code) =>
        renderChip(t(`languages.${code}`), { languages: toggleValue(languages, code) }),
      )}
    </Row>
  );
}
