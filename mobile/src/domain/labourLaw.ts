/** Thai labour law for domestic work. The figures come from secondary sources and only warn. */

/** Ministerial Regulation No. 15 (2024), and Bangkok's minimum wage since 2025-07-01. */
export const LABOUR_LAW = {
  minimumDailyWageThb: 400,
  maxHoursPerDay: 8,
  maxHoursPerWeek: 48,
  maxDaysPerWeek: 6,
  breakHours: 1,
  publicHolidayDays: 13,
  annualLeaveDays: 6,
  paidSickDays: 30,
} as const;

// The Labour Protection Act divides a full-time monthly salary by 30.
const FULL_TIME_PAID_DAYS_PER_YEAR = 30 * 12;
const FULL_TIME_DAYS_PER_WEEK = 5;
const WEEKS_PER_YEAR = 52;
const MONTHS_PER_YEAR = 12;

export interface WorkTerms {
  salaryThb: number;
  daysPerWeek: number;
  hoursPerDay: number;
}

/** The terms of a form, whose salary may be missing or invalid. */
export type DraftTerms = Omit<WorkTerms, "salaryThb"> & { salaryThb?: number };

export interface LabourWarning {
  field: keyof WorkTerms;
  code: "belowMinimumWage" | "noRestDay" | "overDailyHours" | "overWeeklyHours";
}

function getPaidDaysPerYear(daysPerWeek: number): number {
  return daysPerWeek >= FULL_TIME_DAYS_PER_WEEK
    ? FULL_TIME_PAID_DAYS_PER_YEAR
    : daysPerWeek * WEEKS_PER_YEAR;
}

export function calculateWages({ salaryThb, daysPerWeek, hoursPerDay }: WorkTerms) {
  const dailyThb = (salaryThb * MONTHS_PER_YEAR) / getPaidDaysPerYear(daysPerWeek);
  return { dailyThb, hourlyThb: dailyThb / hoursPerDay };
}

/** Returns the lowest monthly salary that meets the minimum wage. */
export function calculateMinimumSalary(daysPerWeek: number): number {
  const yearlyThb = LABOUR_LAW.minimumDailyWageThb * getPaidDaysPerYear(daysPerWeek);
  return Math.ceil(yearlyThb / MONTHS_PER_YEAR);
}

export function validateLabourTerms(terms: DraftTerms): LabourWarning[] {
  const { salaryThb, daysPerWeek, hoursPerDay } = terms;
  const warnings: LabourWarning[] = [];
  if (salaryThb !== undefined && salaryThb < calculateMinimumSalary(daysPerWeek)) {
    warnings.push({ field: "salaryThb", code: "belowMinimumWage" });
  }
  if (daysPerWeek > LABOUR_LAW.maxDaysPerWeek) {
    warnings.push({ field: "daysPerWeek", code: "noRestDay" });
  }
  if (hoursPerDay > LABOUR_LAW.maxHoursPerDay) {
    warnings.push({ field: "hoursPerDay", code: "overDailyHours" });
  }
  if (daysPerWeek * hoursPerDay > LABOUR_LAW.maxHoursPerWeek) {
    warnings.push({ field: "hoursPerDay", code: "overWeeklyHours" });
  }
  return warnings;
}
