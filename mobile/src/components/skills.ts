import type { Tone } from "../theme/useTheme";
import type { IconName } from "./Icon";

export const SKILL_ICONS = {
  infant_care: { icon: "happy", iconTone: "childcare" },
  toddler_care: { icon: "balloon", iconTone: "childcare" },
  homework_help: { icon: "school", iconTone: "childcare" },
  elder_care: { icon: "heart", iconTone: "other" },
  first_aid: { icon: "medkit", iconTone: "danger" },
  thai_cooking: { icon: "restaurant", iconTone: "cooking" },
  international_cooking: { icon: "pizza", iconTone: "cooking" },
  cleaning: { icon: "sparkles", iconTone: "cleaning" },
  laundry: { icon: "shirt", iconTone: "laundry" },
  shopping: { icon: "basket", iconTone: "shopping" },
  pet_care: { icon: "paw", iconTone: "other" },
  driving: { icon: "car", iconTone: "laundry" },
} satisfies Record<string, { icon: IconName; iconTone: Tone }>;

type Skill = keyof typeof SKILL_ICONS;

export const SKILLS = Object.keys(SKILL_ICONS) as Skill[];
