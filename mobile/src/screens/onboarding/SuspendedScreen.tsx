import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import type { SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { useAppDispatch } from "../../store/hooks";
import { signOutNoticeDismissed } from "../../store/sessionSlice";
import { SuspensionReasonNotice } from "./SuspensionReasonNotice";
import { WelcomeHeader } from "./WelcomeHeader";

export function SuspendedScreen({ navigation, route }: SignedOutScreenProps<"Suspended">) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasAppealed = route.params?.hasAppealed ?? false;
  const appealAction = {
    label: t("appeal.action"),
    icon: "chatbubble-outline",
    onPress: () => navigation.navigate("Appeal"),
  } as const;
  const leaveAction = {
    label: t("suspended.dismiss"),
    onPress: () => dispatch(signOutNoticeDismissed()),
  };
  return (
    <Screen>
      <WelcomeHeader />
      {!hasAppealed && <SuspensionReasonNotice />}
      <StateView
        icon={hasAppealed ? "mail" : "pause-circle"}
        tone={hasAppealed ? "success" : "warning"}
        title={t(hasAppealed ? "appeal.sentTitle" : "suspended.title")}
        message={t(hasAppealed ? "appeal.sentMessage" : "suspended.message")}
        action={hasAppealed ? leaveAction : appealAction}
      >
        <Button
          variant="secondary"
          icon="trash-outline"
          label={t("deletion.title")}
          onPress={() => navigation.navigate("DeletionRequest")}
        />
        {!hasAppealed && <Button variant="ghost" {...leaveAction} />}
      </StateView>
    </Screen>
  );
}
