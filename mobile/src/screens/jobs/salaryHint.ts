import type { TFunction } from "i18next";

import { calculateMinimumSalary, LABOUR_LAW } from "../../domain/labourLaw";
import { formatBaht } from "../../domain/numbers";

/** States the unit and the full-time minimum, since domestic work is often quoted per day. */
export function formatSalaryHint(t: TFunction): string {
  const minimumSalary = calculateMinimumSalary(LABOUR_LAW.maxDaysPerWeek);
  return t("jobs.salaryHint", { amount: formatBaht(minimumSalary) });
}
