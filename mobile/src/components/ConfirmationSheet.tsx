import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../i18n/labels";
import { Button } from "./Button";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface Props {
  isVisible: boolean;
  title: string;
  /** Says what will happen. */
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

export function ConfirmationSheet({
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
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function closeSheet() {
    setErrorMessage(null);
    onClose();
  }

  async function confirmAction() {
    try {
      await onConfirm();
      closeSheet();
    } catch (error) {
      setErrorMessage(getErrorMessage(t, error));
    }
  }

  const footer = (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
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
