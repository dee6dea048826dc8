import { useTranslation } from "react-i18next";

import { useCreateBlockMutation } from "../../api/safety";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { useToast } from "../../components/Toast";

interface Props {
  isVisible: boolean;
  userId: string;
  name: string;
  onBlocked?: () => void;
  onClose: () => void;
}

export function BlockSheet({ isVisible, userId, name, onBlocked, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createBlock] = useCreateBlockMutation();

  async function blockUser() {
    await createBlock({ userId }).unwrap();
    showToast(t("block.done", { name }));
    onBlocked?.();
  }

  return (
    <ConfirmActionSheet
      isVisible={isVisible}
      isDestructive
      title={t("block.title", { name })}
      message={t("block.message")}
      confirmLabel={t("block.action")}
      onConfirm={blockUser}
      onClose={onClose}
    />
  );
}
