import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { Sheet } from "../../components/Sheet";
import { getErrorMessage } from "../../i18n/labels";
import { DiscardSheet } from "./DiscardGuard";

interface Props {
  title: string;
  subtitle?: string;
  submitLabel: string;
  hasChanges: boolean;
  /** The error of the last submission. */
  error: unknown;
  onSubmit: () => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet, which is open while mounted and asks before it discards changes. */
export function FormSheet({
  submitLabel,
  hasChanges,
  error,
  onSubmit,
  onClose,
  children,
  ...headerProps
}: Props) {
  const { t } = useTranslation();
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const footer = (
    <>
      {error !== undefined && <Notice tone="danger" message={getErrorMessage(t, error)} />}
      <Button size="large" label={submitLabel} onPress={onSubmit} />
    </>
  );
  return (
    <Sheet
      {...headerProps}
      isVisible
      footer={footer}
      onClose={hasChanges ? () => setIsDiscardVisible(true) : onClose}
    >
      {children}
      <DiscardSheet
        isVisible={isDiscardVisible}
        onConfirm={onClose}
        onClose={() => setIsDiscardVisible(false)}
      />
    </Sheet>
  );
}
