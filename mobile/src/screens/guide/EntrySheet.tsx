import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { type GuideEntryInput, storeGuide, useSaveGuideEntryMutation } from "../../api/guides";
import { Button } from "../../components/Button";
import type { GuideEntry, GuideEntryKind } from "../../domain/guides";
import { useAppDispatch } from "../../store/hooks";
import { FormSheet } from "../common/FormSheet";
import { DeleteEntrySheet } from "./DeleteEntrySheet";
import { getEntryName } from "./guideLabels";

export interface EntryFormProps {
  hireId: string;
  /** Undefined for a new entry. */
  entry?: GuideEntry;
  onClose: () => void;
}

interface Props extends EntryFormProps {
  kind: GuideEntryKind;
  hasChanges: boolean;
  /** Validates the form, and calls `saveEntry` if it is valid. */
  onSubmit: (saveEntry: (input: GuideEntryInput) => Promise<void>) => Promise<void>;
  children: ReactNode;
}

/** Saves or deletes one entry of any kind. */
export function EntrySheet({
  hireId,
  entry,
  kind,
  hasChanges,
  onSubmit,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [entryId] = useState(() => entry?.id ?? randomUUID());
  const [isDeleting, setIsDeleting] = useState(false);
  const [saveGuideEntry, { error }] = useSaveGuideEntryMutation();

  async function saveEntry(input: GuideEntryInput) {
    const { data: guide } = await saveGuideEntry({ hireId, entryId, ...input });
    if (!guide) return;
    dispatch(storeGuide(hireId, guide));
    onClose();
  }

  return (
    <FormSheet
      title={
        entry ? t("guide.editEntry", { name: getEntryName(t, entry) }) : t(`guide.${kind}.add`)
      }
      subtitle={t("guide.formHint")}
      submitLabel={t("common.save")}
      hasChanges={hasChanges}
      error={error}
      onSubmit={() => onSubmit(saveEntry)}
      onClose={onClose}
    >
      {children}
      {entry && (
        <Button
          variant="dangerTonal"
          icon="trash-outline"
          label={t("common.delete")}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {entry && isDeleting && (
        <DeleteEntrySheet
          hireId={hireId}
          entry={entry}
          onDeleted={onClose}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
