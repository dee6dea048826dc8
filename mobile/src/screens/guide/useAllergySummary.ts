import { useTranslation } from "react-i18next";

import { guidesApi } from "../../api/guides";

/** Names the children in the hire's cached guide who have allergies, if there are any. */
export function useAllergySummary(hireId: string): string | undefined {
  const { t } = useTranslation();
  const { data: guide } = guidesApi.endpoints.getGuide.useQueryState(hireId);
  const names = guide?.entries.filter(({ allergies }) => allergies !== "").map(({ name }) => name);
  return names?.length ? t("guide.allergiesOf", { names: names.join(", ") }) : undefined;
}
