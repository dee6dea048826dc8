import { useTranslation } from "react-i18next";

import { useSession } from "../../auth/useSession";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { Notice } from "../../components/Notice";
import { useAppSelector } from "../../store/hooks";
import { selectUnsentCount } from "../../store/outboxSlice";

/** Signs this phone out, and warns of what its outbox still holds. */
export function SignOutSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const unsentCount = useAppSelector(selectUnsentCount);
  return (
    <ConfirmActionSheet
      isVisible={isVisible}
      title={t("settings.signOutTitle")}
      message={t("settings.signOutMessage")}
      confirmLabel={t("settings.signOut")}
      isDestructive={unsentCount > 0}
      onConfirm={signOut}
      onClose={onClose}
    >
      {unsentCount > 0 && <Notice message={t("settings.unsent", { count: unsentCount })} />}
    </ConfirmActionSheet>
  );
}
