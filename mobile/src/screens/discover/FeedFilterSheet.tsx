import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DistrictField } from "../../components/DistrictField";
import { Field } from "../../components/Field";
import { SegmentedControl } from "../../components/SegmentedControl";
import {
  buildFilterFormValues,
  type FeedFilters,
  feedFilterSchema,
  NO_FILTERS,
} from "../../domain/feedFilters";
import { feedSettingsChanged } from "../../store/feedSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { FilterSheet } from "../common/FilterSheet";
import { LanguagesField, SkillsField } from "../common/ProfileChipFields";
import { SalaryRangeFields } from "../jobs/SalaryRangeFields";
import { AvailabilityFilterField } from "./AvailabilityFilterField";

/** The sheet is mounted only while open, so that each opening starts from the applied filters. */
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
                { value: "both", label: t("jobs.bothRoles") },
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
        name="availableBy"
        render={({ field: { value, onChange } }) => (
          <AvailabilityFilterField value={value} onChange={onChange} />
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
      <SalaryRangeFields control={control} placeholder={t("common.any")} />
      <Controller
        control={control}
        name="skills"
        render={({ field: { value, onChange } }) => (
          <SkillsField label={t("feedFilters.skills")} values={value} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="languages"
        render={({ field: { value, onChange } }) => (
          <LanguagesField label={t("feedFilters.languages")} values={value} onChange={onChange} />
        )}
      />
    </FilterSheet>
  );
}
