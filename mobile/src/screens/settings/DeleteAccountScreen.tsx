import { useState } from "react";
import { useTranslation } from "react-i18next";

import { meApi } from "../../api/me";
import { useSession } from "../../auth/useSession";
import { Button } from "../../components/Button";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { Header } from "../../components/Header";
import { ListGroup } from "../../components/List";
import { Screen, ScrollBody } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/types";
import { useMe } from "../../store/hooks";
import { DeletionEffects } from "../common/DeletionEffects";
import { ExportRow } from "./ExportRow";

export function DeleteAccountScreen({ navigation }: ScreenProps<"DeleteAccount">) {
  const { t } = useTranslation();
  const { role } = useMe();
  const { stopControllers, restoreSession, endSession } = useSession();
  const [deleteMe] = meApi.useDeleteMeMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAccount() {
    // The controllers stop first, or the socket's 401 could end the session as expired before the
    // response arrives.
    stopControllers();
    const { error } = await deleteMe();
    if (!error) return endSession("deleted");
    await restoreSession();
    throw error;
  }

  return (
    <Screen
      footer={
        <Button
          size="large"
          variant="danger"
          icon="trash-outline"
          label={t("deletion.title")}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Header title={t("deletion.title")} onBack={navigation.goBack} />
      <ScrollBody>
        <DeletionEffects hasSubscriptionWarning={role === "family"} />
        <ListGroup title={t("deletion.keepCopy")}>
          <ExportRow />
        </ListGroup>
      </ScrollBody>
      <ConfirmActionSheet
        isVisible={isConfirming}
        isDestructive
        title={t("deletion.confirmTitle")}
        message={t("deletion.confirmMessage")}
        confirmLabel={t("deletion.confirm")}
        onConfirm={deleteAccount}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
