import { useTranslation } from "react-i18next";

import { toApiError } from "../../adapters/apiErrors";
import { useToast } from "../../components/Toast";
import { getErrorMessage } from "../../i18n/labels";

/** Returns `showErrorToast(error)`. It ignores a 402, which the paywall has already explained. */
export function useErrorToast() {
  const { t } = useTranslation();
  const showToast = useToast();
  return (error: unknown): void => {
    if (toApiError(error)?.status === 402) return;
    showToast(getErrorMessage(t, error), "error");
  };
}
