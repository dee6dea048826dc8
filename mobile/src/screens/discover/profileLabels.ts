/** The wording of a helper's optional facts, for families and for her own editor. */
import type { TFunction } from "i18next";

import type { Language } from "../../api/types";
import { getDistrictName } from "../../domain/districts";
import {
  CHILD_AGES,
  isAvailableNow,
  type PastJob,
  PETS,
  type ProfileExtras,
} from "../../domain/profileExtras";
import { formatShortDate } from "../../i18n/dates";

const MAX_CARD_LANGUAGE_COUNT = 3;

/** Can start now, or From 1 May */
export function formatAvailability(t: TFunction, availableFrom: string): string {
  return isAvailableNow(availableFrom)
    ? t("helperProfile.availableNow")
    : t("helperProfile.availableFrom", { date: formatShortDate(t, availableFrom) });
}

/** Thai, English, Lao +2 */
export function formatCardLanguages(t: TFunction, languages: Language[]): string {
  const names = languages.slice(0, MAX_CARD_LANGUAGE_COUNT).map((code) => t(`languages.${code}`));
  const hiddenCount = languages.length - names.length;
  return names.join(", ") + (hiddenCount > 0 ? ` +${hiddenCount}` : "");
}

/** Thai · native */
export function formatLanguageLevel(
  t: TFunction,
  language: Language,
  extras: ProfileExtras,
): string {
  const name = t(`languages.${language}`);
  const level = extras.languageLevels[language];
  return level ? `${name} · ${t(`extras.levels.${level}`)}` : name;
}

/** Lists the child ages, youngest first, and then the pets. */
export function listHouseholdLabels(t: TFunction, { childAges, pets }: ProfileExtras): string[] {
  return [
    ...CHILD_AGES.filter((age) => childAges.includes(age)).map((age) => t(`extras.ages.${age}`)),
    ...PETS.filter((pet) => pets.includes(pet)).map((pet) => t(`extras.fineWith.${pet}`)),
  ];
}

export function formatDistricts(codes: string[], language: string): string {
  return codes.map((code) => getDistrictName(code, language)).join(", ");
}

/** Nanny · 5 years. A job within one calendar year has no length. */
export function formatJobTitle(t: TFunction, { roleType, startYear, endYear }: PastJob): string {
  const role = t(`roleTypes.${roleType}`);
  const count = endYear - startYear;
  return count > 0 ? `${role} · ${t("common.years", { count })}` : role;
}

/** 2020 to 2025 */
export function formatJobYears(t: TFunction, { startYear, endYear }: PastJob): string {
  const first = t("workHistory.year", { year: startYear });
  const last = t("workHistory.year", { year: endYear });
  return startYear === endYear ? first : t("workHistory.years", { first, last });
}
