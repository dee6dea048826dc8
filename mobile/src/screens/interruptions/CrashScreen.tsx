import { useEffect } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { invalidateTags } from "../../api/client";
import { ALL_TAGS } from "../../api/tags";
import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import { useAppDispatch } from "../../store/hooks";
import { useOpenLegalPage } from "../common/useOpenLegalPage";

/** Replaces the navigator after a render error. The store and its controllers keep running. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openLegalPage = useOpenLegalPage();

  // A cached response may be the cause, and would fail the next render too.
  useEffect(() => void dispatch(invalidateTags(ALL_TAGS)), [dispatch]);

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
