import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import type { ReportReason } from "../../domain/reports";
import { ReasonChoices } from "../safety/ReasonChoices";

interface Props {
  name: string;
  initialReason: ReportReason;
  onConfirm: (reason: ReportReason) => unknown;
  onClose: () => void;
}

export function WarningSheet({ name, initialReason, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const [reason, setReason] = useState(initialReason);
  return (
    <ConfirmActionSheet
      isVisible
      title={t("moderation.warn.title", { name })}
      message={t("moderation.warn.message", { reason: t(`safety.reasons.${reason}`) })}
      confirmLabel={t("moderation.warn.action")}
      onConfirm={() => onConfirm(reason)}
      onClose={onClose}
    >
      <ReasonChoices value={reason} onChange={setReason} />
    </ConfirmActionSheet>
  );
}
