import { useTranslation } from "react-i18next";

import { Badge } from "../../components/Badge";
import { useMe } from "../../store/hooks";

/** How many profiles a non-subscriber may still open. A subscriber sees nothing. */
export function FreeViewsBadge() {
  const { t } = useTranslation();
  const { family } = useMe();
  if (!family || family.entitlement === "subscriber") return null;
  return (
    <Badge
      tone={family.freeViewsLeft > 1 ? "neutral" : "warning"}
      icon={family.freeViewsLeft > 0 ? "eye-outline" : "lock-closed"}
      label={t("common.freeViewsLeft", { count: family.freeViewsLeft })}
    />
  );
}
