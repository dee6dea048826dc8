import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import { useOpenLegalPage } from "../common/useOpenLegalPage";

/** Replaces the navigator after a render error. The store and its controllers keep running. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <Screen>
      <StateView
        icon="construct-outline"
        tone="warning"
        title={t("crash.title")}
        message={t("crash.message")}
        action={{ label: t("crash.restart"), icon: "refresh", onPress: () => resetErrorBoundary() }}
      >
        <Button
          variant="ghost"
          label={t("subscription.contactUs")}
          onPress={() => openLegalPage("contact")}
        />
      </StateView>
    </Screen>
  );
}
