import { useTranslation } from "react-i18next";

import { Notice } from "../../components/Notice";
import { PortraitFan } from "../../components/PortraitFan";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import { useAppSelector } from "../../store/hooks";
import { selectUnsentCount } from "../../store/outboxSlice";
import { useOpenAppStore } from "../common/useOpenAppStore";

/** Replaces every screen while the server refuses this version. The session and outbox stay. */
export function UpdateRequiredScreen() {
  const { t } = useTranslation();
  const openAppStore = useOpenAppStore();
  const hasUnsentWrites = useAppSelector(selectUnsentCount) > 0;
  return (
    <Screen>
      <StateView
        artwork={<PortraitFan set="paywall" height={140} />}
        title={t("update.title")}
        message={t("update.message")}
        action={{ label: t("update.action"), icon: "download-outline", onPress: openAppStore }}
      >
        {hasUnsentWrites && <Notice icon="time-outline" message={t("update.unsent")} />}
      </StateView>
    </Screen>
  );
}
