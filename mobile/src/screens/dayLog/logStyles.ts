import type { IconName } from "../../components/Icon";
import type { LogEntryKind } from "../../domain/dayLogs";
import type { Tone } from "../../theme/useTheme";

export const LOG_STYLES: Record<LogEntryKind, { icon: IconName; tone: Tone }> = {
  arrival: { icon: "home", tone: "teal" },
  departure: { icon: "exit", tone: "teal" },
  meal: { icon: "restaurant", tone: "orange" },
  nap: { icon: "moon", tone: "purple" },
  nappy: { icon: "water", tone: "blue" },
  medicine: { icon: "medkit", tone: "pink" },
  play: { icon: "football", tone: "olive" },
  photo: { icon: "camera", tone: "teal" },
  note: { icon: "create", tone: "purple" },
};
