import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRemoveReferenceMutation } from "../../api/references";
import { Chip } from "../../components/Chip";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { Row } from "../../components/Stack";
import type { ReferencePart } from "../../domain/references";

export function RemoveReferenceButton(target: { referenceId: string; part: ReferencePart }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeReference] = useRemoveReferenceMutation();
  const label = t(`references.remove.${target.part}`);
  return (
    <>
      <Row>
        <Chip icon="trash" iconTone="danger" label={label} onPress={() => setIsConfirming(true)} />
      </Row>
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
