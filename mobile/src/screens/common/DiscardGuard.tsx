import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";

export function DiscardSheet(props: {
  isVisible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return (
    <ConfirmActionSheet
      {...props}
      isDestructive
      title={t("common.discardTitle")}
      message={t("common.discardMessage")}
      confirmLabel={t("common.discard")}
    />
  );
}

/** Asks before the user leaves a form screen by any route, Android's back button included. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));
  return (
    <DiscardSheet
      isVisible={pendingAction !== null}
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
