import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import type { SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { useAppDispatch } from "../../store/hooks";
import { signOutNoticeDismissed } from "../../store/sessionSlice";
import { useOpenLegalPage } from "../common/useOpenLegalPage";
import { WelcomeHeader } from "./WelcomeHeader";

export function SuspendedScreen({ navigation }: SignedOutScreenProps<"Suspended">) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openLegalPage = useOpenLegalPage();
  return (
    <Screen>
      <WelcomeHeader />
      <StateView
        icon="pause-circle"
        tone="warning"
        title={t("suspended.title")}
        message={t("suspended.message")}
        action={{
          label: t("legal.contact"),
          icon: "mail-outline",
          onPress: () => openLegalPage("contact"),
        }}
      >
        <Button
          variant="secondary"
          icon="trash-outline"
          label={t("deletion.title")}
          onPress={() => navigation.navigate("DeletionRequest")}
        />
        <Button
          variant="ghost"
          label={t("suspended.dismiss")}
          onPress={() => dispatch(signOutNoticeDismissed())}
        />
      </StateView>
    </Screen>
  );
}
