import { useTranslation } from "react-i18next";

import { storeGuide, useDeleteGuideEntryMutation } from "../../api/guides";
import { ConfirmationSheet } from "../../components/ConfirmationSheet";
import type { GuideEntry } from "../../domain/guides";
import { useAppDispatch } from "../../store/hooks";

interface Props {
  hireId: string;
  entry: GuideEntry;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteEntrySheet({ hireId, entry, onDeleted, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deleteEntry] = useDeleteGuideEntryMutation();
  const name = entry.topic ? t(`guide.topics.${entry.topic}`) : entry.name;

  async function confirmDeletion() {
    dispatch(storeGuide(hireId, await deleteEntry({ hireId, entryId: entry.id }).unwrap()));
    onDeleted?.();
  }

  return (
    <ConfirmationSheet
      isVisible
      isDestructive
      title={t("guide.deleteEntry", { name })}
      message={t("guide.deleteMessage")}
      confirmLabel={t("common.delete")}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
