import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "../../components/Chip";
import { DistrictField } from "../../components/DistrictField";
import { Field } from "../../components/Field";
import { SegmentedControl } from "../../components/SegmentedControl";
import { SKILL_ICONS, SKILLS } from "../../components/skills";
import { Column, Row } from "../../components/Stack";
import { FormTextField } from "../../components/TextField";
import {
  buildFilterFormValues,
  type FeedFilters,
  feedFilterSchema,
  NO_FILTERS,
} from "../../domain/feedFilters";
import { LANGUAGES } from "../../domain/languages";
import { feedSettingsChanged } from "../../store/feedSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { FilterSheet } from "../common/FilterSheet";

/** Mounted only while open, so that each opening starts from the applied filters. */
export function FeedFilterSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const appliedFilters = useAppSelector((state) => state.feed.settings.filters);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(feedFilterSchema),
    defaultValues: buildFilterFormValues(appliedFilters),
  });

  function applyFilters(filters: FeedFilters) {
    dispatch(feedSettingsChanged({ filters }));
    onClose();
  }

  return (
    <FilterSheet
      applyLabel={t("feedFilters.apply")}
      onApply={handleSubmit(applyFilters)}
      onReset={() => applyFilters(NO_FILTERS)}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="roleType"
        render={({ field: { value, onChange } }) => (
          <Field label={t("feedFilters.roleType")}>
            <SegmentedControl
              options={[
                { value: "any", label: t("common.any") },
                { value: "nanny", label: t("roleTypes.nanny") },
                { value: "maid", label: t("roleTypes.maid") },
                { value: "both", label: t("feedFilters.both") },
              ]}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="liveIn"
        render={({ field: { value, onChange } }) => (
          <Field label={t("jobs.living")}>
            <SegmentedControl
              options={[
                { value: "any", label: t("common.any") },
                { value: "yes", label: t("liveIn.yes") },
                { value: "no", label: t("liveIn.no") },
              ]}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="districts"
        render={({ field: { value, onChange } }) => (
          <DistrictField
            isMultiple
            label={t("common.district")}
            values={value}
            onChange={onChange}
          />
        )}
      />
      <Row gap="md" style={{ alignItems: "flex-start" }}>
        {(["salaryMin", "salaryMax"] as const).map((name) => (
          <Column key={name} isFlexible>
            <FormTextField
              control={control}
              name={name}
              label={t(`jobs.${name}`)}
              placeholder={t("common.any")}
              prefix="฿"
              keyboardType="number-pad"
            />
          </Column>
        ))}
      </Row>
      <Controller
        control={control}
        name="skills"
        render={({ field: { value, onChange } }) => (
          <Field label={t("feedFilters.skills")}>
            <ChipGroup
              options={SKILLS.map((skill) => ({
                value: skill,
                label: t(`skills.${skill}`),
                ...SKILL_ICONS[skill],
              }))}
              values={value}
              onChange={onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="languages"
        render={({ field: { value, onChange } }) => (
          <Field label={t("feedFilters.languages")}>
            <ChipGroup
              options={LANGUAGES.map((code) => ({ value: code, label: t(`languages.${code}`) }))}
              values={value}
              onChange={onChange}
            />
          </Field>
        )}
      />
    </FilterSheet>
  );
}
