import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters";
import { useToast } from "../../components/Toast";

/** Returns a function that opens one of the server's web pages in the in-app browser. */
export function useOpenLegalPage() {
  const { t } = useTranslation();
  const { apiUrl, openWebPage } = useAdapters();
  const showToast = useToast();
  return (pageName: "terms" | "privacy" | "contact") =>
    void openWebPage(`${apiUrl}/legal/${pageName}`).catch(() =>
      showToast(t("errors.unknown"), "error"),
    );
}
