import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters";
import { useToast } from "../../components/Toast";

/** Returns a function that opens the app's store page, or says that the phone has no store. */
export function useOpenAppStore() {
  const { t } = useTranslation();
  const { openAppStore } = useAdapters();
  const showToast = useToast();
  return () => openAppStore().catch(() => showToast(t("update.storeUnavailable")));
}
