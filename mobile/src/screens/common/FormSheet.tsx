import { type ReactNode, useState } from "react";

import { Button } from "../../components/Button";
import { ErrorNotice } from "../../components/Notice";
import { Sheet } from "../../components/Sheet";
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
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const footer = (
    <>
      <ErrorNotice error={error} />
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
