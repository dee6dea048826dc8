import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { accountToolsApi } from "../../api/accountTools";
import { Button } from "../../components/Button";
import { ErrorNotice } from "../../components/Notice";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { useToast } from "../../components/Toast";
import type { ReportReason } from "../../domain/reports";
import { ReasonChoices } from "../safety/ReasonChoices";

interface Props {
  sanction: "warn" | "suspend";
  userId: string;
  name: string;
  onClose: () => void;
}

/** Asks for the reason of a warning or a suspension, and sends it. It is open while mounted. */
export function SanctionSheet({ sanction, userId, name, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [warnUser, warning] = accountToolsApi.useWarnUserMutation();
  const [suspendUser, suspension] = accountToolsApi.useSuspendUserMutation();
  const [warningId] = useState(randomUUID);
  const [reason, setReason] = useState<ReportReason>();

  async function submitSanction() {
    if (!reason) return;
    const { error } = await (sanction === "warn"
      ? warnUser({ userId, id: warningId, reason })
      : suspendUser({ userId, reason }));
    if (error) return;
    showToast(t(`audit.actions.${sanction === "warn" ? "user_warned" : "user_suspended"}`));
    onClose();
  }

  const footer = (
    <>
      <ErrorNotice error={warning.error ?? suspension.error} />
      <Button
        variant={sanction === "warn" ? "primary" : "danger"}
        label={t(`moderation.${sanction}.action`)}
        isDisabled={!reason}
        onPress={submitSanction}
      />
    </>
  );
  return (
    <Sheet
      isVisible
      title={t(`moderation.${sanction}.title`, { name })}
      footer={footer}
      onClose={onClose}
    >
      <Text color="textMuted">{t(`users.sanctions.${sanction}`)}</Text>
      <ReasonChoices value={reason} onChange={setReason} />
    </Sheet>
  );
}
