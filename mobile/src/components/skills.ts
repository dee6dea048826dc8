import type { Tone } from "../theme/useTheme";
import type { IconName } from "./Icon";

export const SKILL_ICONS = {
  infant_care: { icon: "happy", iconTone: "pink" },
  toddler_care: { icon: "balloon", iconTone: "pink" },
  homework_help: { icon: "school", iconTone: "pink" },
  elder_care: { icon: "heart", iconTone: "purple" },
  first_aid: { icon: "medkit", iconTone: "danger" },
  thai_cooking: { icon: "restaurant", iconTone: "orange" },
  international_cooking: { icon: "pizza", iconTone: "orange" },
  cleaning: { icon: "sparkles", iconTone: "teal" },
  laundry: { icon: "shirt", iconTone: "blue" },
  shopping: { icon: "basket", iconTone: "olive" },
  pet_care: { icon: "paw", iconTone: "purple" },
  driving: { icon: "car", iconTone: "blue" },
} satisfies Record<string, { icon: IconName; iconTone: Tone }>;

type Skill = keyof typeof SKILL_ICONS;

export const SKILLS = Object.keys(SKILL_ICONS) as Skill[];
