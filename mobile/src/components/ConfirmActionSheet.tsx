import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { ErrorNotice } from "./Notice";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface Props {
  isVisible: boolean;
  title: string;
  /** The consequence of the action. */
  message: string;
  confirmLabel: string;
  /** Replaces "Cancel" where the action to confirm is itself a cancellation. */
  dismissLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmActionSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  dismissLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>();

  function closeSheet() {
    setError(undefined);
    onClose();
  }

  async function confirmAction() {
    try {
      await onConfirm();
      closeSheet();
    } catch (cause) {
      setError(cause);
    }
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        variant={isDestructive ? "danger" : "primary"}
        label={confirmLabel}
        onPress={confirmAction}
      />
      <Button variant="secondary" label={dismissLabel ?? t("common.cancel")} onPress={closeSheet} />
    </>
  );
  return (
    <Sheet isVisible={isVisible} title={title} onClose={closeSheet} footer={footer}>
      <Text color="textMuted">{message}</Text>
      {children}
    </Sheet>
  );
}
