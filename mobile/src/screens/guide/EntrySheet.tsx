import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { type GuideEntryInput, useSaveGuideEntryMutation } from "../../api/guides";
import { Button } from "../../components/Button";
import type { GuideEntry, GuideEntryKind } from "../../domain/guides";
import { FormSheet } from "../common/FormSheet";
import { DeleteEntrySheet } from "./DeleteEntrySheet";
import { getEntryName } from "./guideLabels";

export interface EntryFormProps {
  hireId: string;
  /** `entry` is undefined for a new entry. */
  entry?: GuideEntry;
  onClose: () => void;
}

interface Props extends EntryFormProps {
  kind: GuideEntryKind;
  hasChanges: boolean;
  /** The error of the last submission. */
  error: unknown;
  onSubmit: () => Promise<void>;
  children: ReactNode;
}

/** Returns `saveEntry`, which closes the form on success, and its last error. */
export function useSaveEntry({ hireId, entry, onClose }: EntryFormProps) {
  const [entryId] = useState(() => entry?.id ?? randomUUID());
  const [saveGuideEntry, { error }] = useSaveGuideEntryMutation();

  async function saveEntry(input: GuideEntryInput) {
    const { data: guide } = await saveGuideEntry({ hireId, entryId, ...input });
    if (guide) onClose();
  }

  return { saveEntry, error };
}

/** The sheet around the fields of an entry of any kind, with its delete button. */
export function EntrySheet({
  hireId,
  entry,
  kind,
  hasChanges,
  error,
  onSubmit,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <FormSheet
      title={
        entry ? t("guide.editEntry", { name: getEntryName(t, entry) }) : t(`guide.${kind}.add`)
      }
      subtitle={t("guide.formHint")}
      submitLabel={t("common.save")}
      hasChanges={hasChanges}
      error={error}
      onSubmit={onSubmit}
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
