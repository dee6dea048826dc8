import { useTranslation } from "react-i18next";

import { DateTimeField } from "../../components/DateTimeField";
import { Field } from "../../components/Field";
import { SegmentedControl } from "../../components/SegmentedControl";
import { getBangkokToday } from "../../domain/dates";

interface Props {
  /** The date by which a helper can start, or null for any. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export function AvailabilityFilterField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const today = getBangkokToday();
  return (
    <>
      <Field label={t("feedFilters.availability")}>
        <SegmentedControl
          options={[
            { value: "any", label: t("common.any") },
            { value: "date", label: t("feedFilters.byDate") },
          ]}
          value={value === null ? "any" : "date"}
          onChange={(choice) => onChange(choice === "any" ? null : (value ?? today))}
        />
      </Field>
      {value !== null && (
        <DateTimeField
          mode="date"
          label={t("feedFilters.availableByLabel")}
          hint={t("feedFilters.availabilityHint")}
          minimumDate={today}
          value={value < today ? today : value}
          onChange={onChange}
        />
      )}
    </>
  );
}
