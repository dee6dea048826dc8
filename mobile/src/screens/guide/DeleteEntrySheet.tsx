import { useTranslation } from "react-i18next";

import { useDeleteGuideEntryMutation } from "../../api/guides";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import type { GuideEntry } from "../../domain/guides";
import { getEntryName } from "./guideLabels";

interface Props {
  hireId: string;
  entry: GuideEntry;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteEntrySheet({ hireId, entry, onDeleted, onClose }: Props) {
  const { t } = useTranslation();
  const [deleteEntry] = useDeleteGuideEntryMutation();

  async function confirmDeletion() {
    await deleteEntry({ hireId, entryId: entry.id }).unwrap();
    onDeleted?.();
  }

  return (
    <ConfirmActionSheet
      isVisible
      isDestructive
      title={t("guide.deleteEntry", { name: getEntryName(t, entry) })}
      message={t("guide.deleteMessage")}
      confirmLabel={t("common.delete")}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
