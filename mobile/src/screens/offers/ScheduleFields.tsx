import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Schemas } from "../../api/types";
import { DateTimeField } from "../../components/DateTimeField";
import { Column } from "../../components/Stack";
import { Stepper } from "../../components/Stepper";
import { FormTextField } from "../../components/TextField";
import { WeekdaysField } from "../../components/WeekdaysField";
import { formatBaht } from "../../domain/numbers";
import { MAX_HOURS_PER_DAY, type OfferFormOutput, type OfferFormValues } from "../../domain/offers";
import { formatTime } from "../../i18n/dates";
import { LabourWarnings } from "./LabourLawNotices";

interface Props {
  control: Control<OfferFormValues, unknown, OfferFormOutput>;
  preview: Schemas["TermsPreview"] | undefined;
}

/** The weekdays, the hours of a day, and the rate beyond them. */
export function ScheduleFields({ control, preview }: Props) {
  const { t } = useTranslation();
  const { field: weekdays, fieldState } = useController({ control, name: "weekdays" });
  const { field: hours } = useController({ control, name: "hoursPerDay" });
  const { field: startTime } = useController({ control, name: "startTime" });
  const assessment = preview?.assessment;

  return (
    <>
      <WeekdaysField
        label={t("offers.terms.weekdays")}
        error={fieldState.error?.message}
        values={weekdays.value}
        onChange={weekdays.onChange}
      />
      <LabourWarnings assessment={assessment} codes={["noRestDay"]} />
      <Column>
        <Stepper
          label={t("offers.terms.hoursPerDay")}
          value={hours.value}
          minimum={1}
          maximum={MAX_HOURS_PER_DAY}
          onChange={hours.onChange}
        />
        <LabourWarnings assessment={assessment} codes={["overDailyHours", "overWeeklyHours"]} />
        <DateTimeField
          mode="time"
          label={t("offers.terms.startTime")}
          hint={preview && t("offers.sheet.endTime", { time: formatTime(preview.endTime) })}
          value={startTime.value}
          onChange={startTime.onChange}
        />
      </Column>
      <FormTextField
        control={control}
        name="extraHourRateThb"
        inputMode="numeric"
        prefix="฿"
        label={t("offers.terms.extraHourRate")}
        placeholder={assessment && String(assessment.defaultExtraHourRateThb)}
        hint={
          assessment &&
          t("offers.sheet.defaultRate", { rate: formatBaht(assessment.defaultExtraHourRateThb) })
        }
      />
    </>
  );
}
