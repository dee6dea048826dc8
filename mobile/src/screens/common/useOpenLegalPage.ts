import { useAdapters } from "../../adapters";
import { useErrorToast } from "./useErrorToast";

/** Returns a function that opens one of the server's web pages in the in-app browser. */
export function useOpenLegalPage() {
  const { apiUrl, openWebPage } = useAdapters();
  const showErrorToast = useErrorToast();
  return (pageName: "terms" | "privacy" | "contact") =>
    void openWebPage(`${apiUrl}/legal/${pageName}`).catch(showErrorToast);
}
