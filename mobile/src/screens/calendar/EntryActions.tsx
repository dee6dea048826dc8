import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useApplyEntryActionMutation } from "../../api/calendars";
import { Button, ButtonRow } from "../../components/Button";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { useToast } from "../../components/Toast";
import type { EntryAction, EntryDetail } from "../../domain/calendars";
import { formatEntrySummary } from "../../i18n/hireEntries";
import { useErrorToast } from "../common/useErrorToast";

const ACTION_STYLES = {
  decline: { variant: "secondary", icon: "close" },
  accept: { variant: "primary", icon: "checkmark" },
  accept_as_paid: { variant: "tonal", icon: "wallet-outline" },
  withdraw: { variant: "secondary", icon: "arrow-undo" },
  pay_excess: { variant: "tonal", icon: "wallet-outline" },
  cancel: { variant: "dangerTonal", icon: "trash-outline" },
  request_cancellation: { variant: "secondary", icon: "trash-outline" },
} as const satisfies Record<EntryAction, unknown>;

type ConfirmedAction = "cancel" | "request_cancellation" | "pay_excess";

function needsConfirmation(action: EntryAction): action is ConfirmedAction {
  return action === "cancel" || action === "request_cancellation" || action === "pay_excess";
}

export function EntryActions({ entry, otherName }: { entry: EntryDetail; otherName: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [applyEntryAction] = useApplyEntryActionMutation();
  const [actionToConfirm, setActionToConfirm] = useState<ConfirmedAction | null>(null);

  async function applyAction(action: EntryAction) {
    const { hireId, id: entryId, version } = entry;
    await applyEntryAction({ hireId, entryId, version, action }).unwrap();
    showToast(t("entry.told", { name: otherName }));
  }

  if (entry.actions.length === 0) return null;
  return (
    <>
      <ButtonRow>
        {entry.actions.map((action) => (
          <Button
            key={action}
            {...ACTION_STYLES[action]}
            label={t(`entry.actions.${action}`)}
            onPress={() =>
              needsConfirmation(action)
                ? setActionToConfirm(action)
                : applyAction(action).catch(showErrorToast)
            }
          />
        ))}
      </ButtonRow>
      {actionToConfirm && (
        <ConfirmActionSheet
          isVisible
          isDestructive={actionToConfirm === "cancel"}
          title={formatEntrySummary(t, entry)}
          message={t(`entry.confirmations.${actionToConfirm}`, { name: otherName })}
          confirmLabel={t(`entry.actions.${actionToConfirm}`)}
          dismissLabel={t("common.back")}
          onConfirm={() => applyAction(actionToConfirm)}
          onClose={() => setActionToConfirm(null)}
        />
      )}
    </>
  );
}
