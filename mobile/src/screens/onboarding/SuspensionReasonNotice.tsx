import { useTranslation } from "react-i18next";

import { Notice } from "../../components/Notice";
import { useAppSelector } from "../../store/hooks";

/** The reason that an admin chose. It renders nothing if there is none. */
export function SuspensionReasonNotice() {
  const { t } = useTranslation();
  const reason = useAppSelector((state) => state.session.suspensionReason);
  if (!reason) return null;
  const reasonText = t(reason === "other" ? "suspended.otherReason" : `safety.reasons.${reason}`);
  return <Notice message={t("suspended.reason", { reason: reasonText })} />;
}
