import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRemoveReferenceMutation } from "../../api/references";
import { Button } from "../../components/Button";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import type { ReferencePart } from "../../domain/references";

export function RemoveReferenceButton(target: { referenceId: string; part: ReferencePart }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeReference] = useRemoveReferenceMutation();
  const label = t(`references.remove.${target.part}`);
  return (
    <>
      <Button
        variant="dangerTonal"
        icon="trash-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmActionSheet
        isVisible={isConfirming}
        isDestructive
        title={label}
        message={t("references.remove.message")}
        confirmLabel={label}
        onConfirm={() => removeReference(target).unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
