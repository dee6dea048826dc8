import { useState } from "react";
import { useTranslation } from "react-i18next";

import { accountToolsApi } from "../../api/accountTools";
import type { Schemas } from "../../api/types";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { EmailAddress } from "../../components/EmailAddress";
import { Notice } from "../../components/Notice";
import { formatDateTime } from "../../i18n/dates";

interface Props {
  userId: string;
  recovery: Schemas["PendingRecovery"];
}

export function PendingRecoveryNotice({ userId, recovery }: Props) {
  const { t } = useTranslation();
  const [cancelRecovery] = accountToolsApi.useCancelRecoveryMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        tone="blue"
        icon="key-outline"
        message={t("recovery.pending", { time: formatDateTime(t, recovery.expiresAt) })}
        action={{ label: t("common.cancel"), onPress: () => setIsConfirming(true) }}
      >
        <EmailAddress email={recovery.email} variant="captionStrong" color="text" />
      </Notice>
      <ConfirmActionSheet
        isVisible={isConfirming}
        isDestructive
        title={t("recovery.cancel")}
        message={t("recovery.cancelMessage")}
        confirmLabel={t("recovery.cancel")}
        dismissLabel={t("common.back")}
        onConfirm={() => cancelRecovery(userId).unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
