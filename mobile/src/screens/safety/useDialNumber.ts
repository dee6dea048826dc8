import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { useToast } from "../../components/Toast";

/** Returns a function that opens the phone's dialler, or says so on a device without one. */
export function useDialNumber() {
  const { t } = useTranslation();
  const showToast = useToast();
  return (number: string) => {
    Linking.openURL(`tel:${number}`).catch(() =>
      showToast(t("safety.cannotDial", { number }), "error"),
    );
  };
}
