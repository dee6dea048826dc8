import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "../../../components/DateTimeField";
import { Field } from "../../../components/Field";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { WeekdaysField } from "../../../components/WeekdaysField";
import { addDays, getBangkokToday } from "../../../domain/dates";
import { availabilityFormSchema, isAvailableNow } from "../../../domain/profileExtras";
import { ExtrasSheet, type SectionSheetProps } from "./ExtrasSheet";

const DEFAULT_LEAD_DAYS = 14;

function getStartChoice(availableFrom: string | null) {
  if (availableFrom === null) return "unsure";
  return isAvailableNow(availableFrom) ? "now" : "later";
}

export function AvailabilitySheet({ extras, onClose }: SectionSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(availabilityFormSchema),
    defaultValues: { availableFrom: extras.availableFrom, weekdays: extras.weekdays },
  });
  const { field: start, fieldState } = useController({
    control: form.control,
    name: "availableFrom",
  });
  const { field: weekdays } = useController({ control: form.control, name: "weekdays" });
  const today = getBangkokToday();
  const dateByChoice = { now: today, later: addDays(today, DEFAULT_LEAD_DAYS), unsure: null };
  const startChoice = getStartChoice(start.value);

  return (
    <ExtrasSheet section="availability" form={form} onClose={onClose}>
      <Field label={t("extras.start")}>
        <SegmentedControl
          options={[
            { value: "now", label: t("helperProfile.now") },
            { value: "later", label: t("extras.later") },
            { value: "unsure", label: t("extras.unsure") },
          ]}
          value={startChoice}
          onChange={(choice) => choice !== startChoice && start.onChange(dateByChoice[choice])}
        />
      </Field>
      {start.value !== null && startChoice === "later" && (
        <DateTimeField
          mode="date"
          label={t("extras.firstDay")}
          error={fieldState.error?.message}
          minimumDate={addDays(today, 1)}
          value={start.value}
          onChange={start.onChange}
        />
      )}
      <WeekdaysField
        label={t("extras.weekdays")}
        values={weekdays.value}
        onChange={weekdays.onChange}
      />
    </ExtrasSheet>
  );
}
