import type { IconName } from "../../components/Icon";
import type { Tone } from "../../theme/useTheme";

export const POLICE_NUMBER = "191";
export const AMBULANCE_NUMBER = "1669";

export const HOTLINES = [
  { name: "ambulance", number: AMBULANCE_NUMBER, icon: "medkit", tone: "danger" },
  { name: "fire", number: "199", icon: "flame", tone: "orange" },
  { name: "socialAssistance", number: "1300", icon: "heart", tone: "pink" },
  { name: "labourProtection", number: "1546", icon: "shield-checkmark", tone: "teal" },
  { name: "workPermits", number: "1694", icon: "document-text", tone: "blue" },
] as const satisfies { name: string; number: string; icon: IconName; tone: Tone }[];
