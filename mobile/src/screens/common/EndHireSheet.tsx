import { useTranslation } from "react-i18next";

import { useEndHireMutation } from "../../api/hires";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import type { Hire } from "../../domain/hires";
import { getUserName } from "../../i18n/labels";

interface Props {
  isVisible: boolean;
  hire: Hire;
  onClose: () => void;
}

export function EndHireSheet({ isVisible, hire, onClose }: Props) {
  const { t } = useTranslation();
  const [endHire] = useEndHireMutation();
  return (
    <ConfirmActionSheet
      isVisible={isVisible}
      isDestructive
      title={t("hires.end.title", { name: getUserName(t, hire.otherUser) })}
      message={t("hires.end.message")}
      confirmLabel={t("hires.end.confirm")}
      onConfirm={() => endHire(hire.id).unwrap()}
      onClose={onClose}
    />
  );
}
