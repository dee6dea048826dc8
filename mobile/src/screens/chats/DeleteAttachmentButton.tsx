import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteMessageAttachmentMutation } from "../../api/attachments";
import type { Message } from "../../api/types";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { BubbleAction } from "./BubbleAction";

export function DeleteAttachmentButton({ message: { id, chatId } }: { message: Message }) {
  const { t } = useTranslation();
  const [deleteAttachment] = useDeleteMessageAttachmentMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <BubbleAction
        icon="trash-outline"
        label={t("common.delete")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmActionSheet
        isDestructive
        isVisible={isConfirming}
        title={t("attachments.deleteTitle")}
        message={t("attachments.deleteMessage")}
        confirmLabel={t("attachments.deleteForBoth")}
        onConfirm={() => deleteAttachment({ id, chatId }).unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
