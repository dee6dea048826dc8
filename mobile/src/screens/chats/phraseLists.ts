/** The phrases that each role is offered, in order. */
import type { Me } from "../../api/types";
import type { IconName } from "../../components/Icon";
import type { PhraseKey } from "../../i18n/phrases";

export interface Phrase {
  key: PhraseKey;
  icon: IconName;
  /** A phrase without a role is offered to both. */
  role?: Me["role"];
}

export const QUICK_REPLIES: Phrase[] = [
  { key: "hello", icon: "hand-left-outline" },
  { key: "thanks", icon: "heart-outline" },
  { key: "yes", icon: "checkmark-circle-outline" },
  { key: "no", icon: "close-circle-outline" },
  { key: "explain", icon: "help-circle-outline" },
  { key: "call", icon: "videocam-outline" },
  { key: "start", icon: "calendar-outline", role: "family" },
  { key: "experience", icon: "ribbon-outline", role: "family" },
  { key: "meet", icon: "people-outline", role: "family" },
  { key: "allWell", icon: "home-outline", role: "family" },
  { key: "interested", icon: "briefcase-outline", role: "helper" },
  { key: "hours", icon: "calendar-outline", role: "helper" },
  { key: "onMyWay", icon: "walk-outline", role: "helper" },
  { key: "sick", icon: "medkit-outline", role: "helper" },
  { key: "late", icon: "time-outline" },
  { key: "tomorrow", icon: "sunny-outline" },
];

export const INTERVIEW_QUESTIONS: Phrase[] = [
  { key: "askYears", icon: "ribbon-outline", role: "family" },
  { key: "askLeaving", icon: "exit-outline", role: "family" },
  { key: "askChildAges", icon: "happy-outline", role: "family" },
  { key: "askCrying", icon: "sad-outline", role: "family" },
  { key: "askEmergency", icon: "alert-circle-outline", role: "family" },
  { key: "askFirstAid", icon: "medkit-outline", role: "family" },
  { key: "askCooking", icon: "restaurant-outline", role: "family" },
  { key: "askHousework", icon: "sparkles-outline", role: "family" },
  { key: "askPets", icon: "paw-outline", role: "family" },
  { key: "askAvailability", icon: "calendar-outline", role: "family" },
  { key: "askExpectedSalary", icon: "wallet-outline", role: "family" },
  { key: "askQuestions", icon: "help-circle-outline", role: "family" },
  { key: "askHousehold", icon: "people-outline", role: "helper" },
  { key: "askDuties", icon: "list-outline", role: "helper" },
  { key: "askPay", icon: "wallet-outline", role: "helper" },
  { key: "askDaysOff", icon: "sunny-outline", role: "helper" },
  { key: "askRoom", icon: "bed-outline", role: "helper" },
];
