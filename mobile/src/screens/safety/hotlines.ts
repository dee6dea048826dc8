import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import type { IconName } from "../../components/Icon";
import { useToast } from "../../components/Toast";
import type { Tone } from "../../theme/useTheme";

export const POLICE_NUMBER = "191";
export const AMBULANCE_NUMBER = "1669";

export const HOTLINES = [
  { name: "ambulance", number: AMBULANCE_NUMBER, icon: "medkit", tone: "danger" },
  { name: "fire", number: "199", icon: "flame", tone: "cooking" },
  { name: "socialAssistance", number: "1300", icon: "heart", tone: "childcare" },
  { name: "labourProtection", number: "1546", icon: "shield-checkmark", tone: "cleaning" },
  { name: "workPermits", number: "1694", icon: "document-text", tone: "laundry" },
] as const satisfies { name: string; number: string; icon: IconName; tone: Tone }[];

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
