import type { TFunction } from "i18next";

import type { IconName } from "../../components/Icon";
import type { GuideEntry, NOTE_TOPICS } from "../../domain/guides";
import type { Tone } from "../../theme/useTheme";

export const TOPIC_TILES: Record<(typeof NOTE_TOPICS)[number], { icon: IconName; tone: Tone }> = {
  rules: { icon: "home", tone: "primary" },
  food: { icon: "restaurant", tone: "cooking" },
  cleaning: { icon: "sparkles", tone: "cleaning" },
  appliances: { icon: "flash", tone: "laundry" },
  pets: { icon: "paw", tone: "shopping" },
  other: { icon: "document-text", tone: "other" },
};

export function getEntryName(t: TFunction, { topic, name }: GuideEntry): string {
  return topic ? t(`guide.topics.${topic}`) : name;
}
