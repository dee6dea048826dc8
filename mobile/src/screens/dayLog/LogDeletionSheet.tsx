import { useTranslation } from "react-i18next";

import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";

interface Props {
  title: string;
  onConfirm: () => unknown;
  onClose: () => void;
}

export function LogDeletionSheet(props: Props) {
  const { t } = useTranslation();
  return (
    <ConfirmActionSheet
      {...props}
      isVisible
      isDestructive
      message={t("log.deleteMessage")}
      confirmLabel={t("common.delete")}
    />
  );
}
