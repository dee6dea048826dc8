import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import type { SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { signOutNoticeDismissed } from "../../store/sessionSlice";
import { WelcomeHeader } from "./WelcomeHeader";

export function SuspendedScreen({ navigation, route }: SignedOutScreenProps<"Suspended">) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const suspensionMessage = useSuspensionMessage();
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
      <StateView
        icon={hasAppealed ? "mail" : "pause-circle"}
        tone={hasAppealed ? "success" : "warning"}
        title={t(hasAppealed ? "appeal.sentTitle" : "suspended.title")}
        message={hasAppealed ? t("appeal.sentMessage") : suspensionMessage}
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

/** Returns the notice's text, which starts with the reason if an admin chose one. */
function useSuspensionMessage(): string {
  const { t } = useTranslation();
  const reason = useAppSelector((state) => state.session.suspensionReason);
  if (!reason) return t("suspended.message");
  const reasonText = t(reason === "other" ? "suspended.otherReason" : `safety.reasons.${reason}`);
  return `${t("suspended.reason", { reason: reasonText })}\n\n${t("suspended.message")}`;
}
