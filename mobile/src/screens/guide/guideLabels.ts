import type { TFunction } from "i18next";

import type { IconName } from "../../components/Icon";
import { countAgeMonths, type GuideEntry, type NOTE_TOPICS } from "../../domain/guides";
import type { Tone } from "../../theme/useTheme";

const MAX_AGE_IN_MONTHS = 23;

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

/** Gives a child under two in months, unless it has only an age in years. */
export function formatChildAge(t: TFunction, { birthMonth, ageYears }: GuideEntry): string {
  if (!birthMonth) {
    return ageYears ? t("guide.child.ageYears", { count: ageYears }) : t("guide.child.underOne");
  }
  const monthCount = countAgeMonths(birthMonth);
  if (monthCount < 1) return t("guide.child.newborn");
  return monthCount <= MAX_AGE_IN_MONTHS
    ? t("guide.child.ageMonths", { count: monthCount })
    : t("guide.child.ageYears", { count: Math.floor(monthCount / 12) });
}
