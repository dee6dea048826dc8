import { skipToken } from "@reduxjs/toolkit/query";
import { type Control, useWatch } from "react-hook-form";

import { usePreviewTermsQuery } from "../../api/labourLaw";
import { MIN_SALARY_THB, salaryField } from "../../domain/fields";
import type { OfferFormOutput, OfferFormValues } from "../../domain/offers";

/** The server's rates, end time and warnings for the form. Each stays until the next arrives. */
export function useTermsPreview(control: Control<OfferFormValues, unknown, OfferFormOutput>) {
  const [salaryText, weekdays, hoursPerDay, startTime] = useWatch({
    control,
    name: ["salaryThb", "weekdays", "hoursPerDay", "startTime"],
  });
  // The schedule is checked while the salary is still being typed.
  const salaryThb = salaryField.safeParse(salaryText).data ?? MIN_SALARY_THB;
  const daysPerWeek = weekdays.length;
  const { data, isError } = usePreviewTermsQuery(
    daysPerWeek > 0 ? { salaryThb, daysPerWeek, hoursPerDay, startTime } : skipToken,
  );
  return isError || daysPerWeek === 0 ? undefined : data;
}
