import { accounts } from "./locales/accounts";
import { calls } from "./locales/calls";
import { chat } from "./locales/chat";
import { common } from "./locales/common";
import { discovery } from "./locales/discovery";
import { hires } from "./locales/hires";
import { household } from "./locales/household";
import { interviews } from "./locales/interviews";
import { market } from "./locales/market";
import { profiles } from "./locales/profiles";
import { safety } from "./locales/safety";

const areas = [
  common,
  interviews,
  household,
  accounts,
  profiles,
  discovery,
  market,
  chat,
  hires,
  calls,
  safety,
];

export type Catalogue = typeof common.en &
  typeof interviews.en &
  typeof household.en &
  typeof accounts.en &
  typeof profiles.en &
  typeof discovery.en &
  typeof market.en &
  typeof chat.en &
  typeof hires.en &
  typeof calls.en &
  typeof safety.en;

function mergeAreas(language: keyof typeof common) {
  const catalogue: Record<string, object> = {};
  for (const [section, entries] of areas.flatMap((area) =>
    Object.entries<object>(area[language]),
  )) {
    catalogue[section] = { ...catalogue[section], ...entries };
  }
  return catalogue;
}

export const catalogues = {
  en: mergeAreas("en"),
  th: mergeAreas("th"),
  ja: mergeAreas("ja"),
  zh: mergeAreas("zh"),
  fr: mergeAreas("fr"),
  my: mergeAreas("my"),
  lo: mergeAreas("lo"),
};
