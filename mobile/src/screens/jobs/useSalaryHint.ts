import { useTranslation } from "react-i18next";

import { useLabourLaw } from "../../api/labourLaw";
import { formatBaht } from "../../domain/numbers";

/** States the unit and the full-time minimum, since domestic work is often quoted per day. */
export function useSalaryHint(): string | undefined {
  const { t } = useTranslation();
  const law = useLabourLaw();
  return law && t("jobs.salaryHint", { amount: formatBaht(law.minimumFullTimeSalaryThb) });
}
