/** The fields that the post form and the board's filters share. */
import { useTranslation } from "react-i18next";

import type { JobPost } from "../../api/types";
import { ChipGroup } from "../../components/Chip";
import { Field, type FieldProps } from "../../components/Field";
import { SegmentedControl } from "../../components/SegmentedControl";
import { categoryIcons, categoryTones } from "../../theme/colors";

const CATEGORIES = Object.keys(categoryIcons) as JobPost["tasks"];
const LIVE_IN_VALUES = ["no", "yes", "either"] as const;

interface ControlProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function TasksField({
  value,
  onChange,
  error,
}: ControlProps<JobPost["tasks"]> & Pick<FieldProps, "error">) {
  const { t } = useTranslation();
  const options = CATEGORIES.map((category) => ({
    value: category,
    label: t(`categories.${category}`),
    icon: categoryIcons[category],
    iconTone: categoryTones[category],
  }));
  return (
    <Field label={t("jobs.tasks")} error={error}>
      <ChipGroup options={options} values={value} onChange={onChange} />
    </Field>
  );
}

export function LiveInField({ value, onChange }: ControlProps<JobPost["liveIn"]>) {
  const { t } = useTranslation();
  const options = LIVE_IN_VALUES.map((liveIn) => ({ value: liveIn, label: t(`liveIn.${liveIn}`) }));
  return (
    <Field label={t("jobs.living")}>
      <SegmentedControl options={options} value={value} onChange={onChange} />
    </Field>
  );
}
