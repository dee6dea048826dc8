import type { Schemas } from "../api/types";

export const LABOUR_LAW: Schemas["LabourLaw"] = {
  minimumDailyWageThb: 400,
  minimumDailyWageSince: "2025-07-01",
  minimumFullTimeSalaryThb: 12_000,
  maxHoursPerDay: 8,
  maxHoursPerWeek: 48,
  breakHours: 1,
  publicHolidayDays: 13,
  annualLeaveDays: 6,
  paidSickDays: 30,
};

/** The assessment of 14,000 THB for five days of eight hours. */
export function buildAssessment(
  warnings: Schemas["LabourWarning"][] = [],
): Schemas["TermsAssessment"] {
  return {
    dailyRateThb: 467,
    hourlyRateThb: 58,
    defaultExtraHourRateThb: 88,
    minimumSalaryThb: 12_000,
    weeklyHours: 40,
    warnings,
  };
}
