import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters";
import { useErrorToast } from "./useErrorToast";

/** Returns a function that opens one of the server's web pages in the in-app browser. */
export function useOpenLegalPage() {
  const { apiUrl, openWebPage } = useAdapters();
  const { i18n } = useTranslation();
  const showErrorToast = useErrorToast();
  return (pageName: "terms" | "privacy" | "contact") =>
    void openWebPage(`${apiUrl}/legal/${pageName}?lang=${i18n.language}`).catch(showErrorToast);
}
