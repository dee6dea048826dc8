import type { TFunction } from "i18next";

import type { IconName } from "../../components/Icon";
import type { GuideEntry, NOTE_TOPICS } from "../../domain/guides";
import type { Tone } from "../../theme/useTheme";

export const TOPIC_TILES: Record<(typeof NOTE_TOPICS)[number], { icon: IconName; tone: Tone }> = {
  rules: { icon: "home", tone: "primary" },
  food: { icon: "restaurant", tone: "orange" },
  cleaning: { icon: "sparkles", tone: "teal" },
  appliances: { icon: "flash", tone: "blue" },
  pets: { icon: "paw", tone: "olive" },
  other: { icon: "document-text", tone: "purple" },
};

export function getEntryName(t: TFunction, { topic, name }: GuideEntry): string {
  return topic ? t(`guide.topics.${topic}`) : name;
}
