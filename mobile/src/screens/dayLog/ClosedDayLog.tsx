import { useTranslation } from "react-i18next";

import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";

export function ClosedDayLog({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t("log.title")} onBack={onBack} />
      <StateView
        icon="lock-closed"
        tone="neutral"
        title={t("log.closedTitle")}
        message={t("errors.log_closed")}
        action={{ label: t("states.goBack"), icon: "arrow-back", onPress: onBack }}
      />
    </Screen>
  );
}
