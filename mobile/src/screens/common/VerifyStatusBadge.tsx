import { useTranslation } from "react-i18next";

import { Badge } from "../../components/Badge";

const APPEARANCES = {
  pending: { tone: "warning", icon: "time" },
  approved: { tone: "success", icon: "checkmark-circle" },
  rejected: { tone: "danger", icon: "alert-circle" },
} as const;

export function VerifyStatusBadge({ status }: { status: keyof typeof APPEARANCES }) {
  const { t } = useTranslation();
  return <Badge {...APPEARANCES[status]} label={t(`verification.badge.${status}`)} />;
}
