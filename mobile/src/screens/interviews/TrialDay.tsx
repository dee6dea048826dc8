import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useLabourLaw } from "../../api/labourLaw";
import { Notice } from "../../components/Notice";
import { Column } from "../../components/Stack";
import { Stepper } from "../../components/Stepper";
import { FormTextField } from "../../components/TextField";
import { wageField } from "../../domain/fields";
import type { Interview, InterviewFormInput, InterviewFormOutput } from "../../domain/interviews";
import { formatBaht } from "../../domain/numbers";
import { MAX_HOURS_PER_DAY } from "../../domain/offers";
import { InterviewFact } from "./InterviewFact";

export function TrialDayFields({
  control,
}: {
  control: Control<InterviewFormInput, unknown, InterviewFormOutput>;
}) {
  const { t } = useTranslation();
  const { field: hours } = useController({ control, name: "trialHours" });
  const payText = useWatch({ control, name: "trialPayThb" });
  return (
    <>
      <Stepper
        label={t("interviews.trial.hours")}
        value={hours.value}
        minimum={1}
        maximum={MAX_HOURS_PER_DAY}
        onChange={hours.onChange}
      />
      <FormTextField
        control={control}
        name="trialPayThb"
        inputMode="numeric"
        prefix="฿"
        label={t("interviews.trial.pay")}
      />
      <LowPayWarning payThb={wageField.safeParse(payText).data} />
    </>
  );
}

/** Renders nothing for the other modes of interview. */
export function TrialDayTerms({ interview }: { interview: Interview }) {
  const { t } = useTranslation();
  const { trialHours, trialPayThb } = interview;
  if (trialHours === null || trialPayThb === null) return null;
  return (
    <Column gap="sm">
      <InterviewFact
        icon="cash-outline"
        text={`${t("interviews.trial.pay")} · ${formatBaht(trialPayThb)}`}
      />
      <InterviewFact icon="time-outline" text={t("offers.terms.hours", { count: trialHours })} />
      <LowPayWarning payThb={trialPayThb} />
    </Column>
  );
}

function LowPayWarning({ payThb }: { payThb: number | undefined }) {
  const { t } = useTranslation();
  const law = useLabourLaw();
  if (!law || payThb === undefined || payThb >= law.minimumDailyWageThb) return null;
  const minimumWage = formatBaht(law.minimumDailyWageThb);
  return <Notice icon="warning-outline" message={t("interviews.trial.lowPay", { minimumWage })} />;
}
