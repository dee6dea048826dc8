// Codes, English and Thai names: kongvut/thai-province-data (MIT). The others are model-written.
// Centres: centroids of the polygons in pcrete/gsvloader-demo (MIT).
import type { Coordinates } from "../adapters/platform";
import districts from "./bangkokDistricts.json";
import neighbourhoods from "./bangkokNeighbourhoods.json";

type District = (typeof districts)[number];

// French uses the English spelling.
const NAME_LANGUAGES = ["en", "th", "ja", "zh", "my", "lo"] as const;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

function getNameLanguage(language: string) {
  return NAME_LANGUAGES.find((candidate) => candidate === language) ?? "en";
}

function findNeighbourhoods(code: string) {
  return neighbourhoods.filter(({ codes }) => codes.includes(code));
}

export function getDistrictName(code: string, language: string): string {
  const district = districts.find((candidate) => candidate.code === code);
  return district?.[getNameLanguage(language)] ?? code;
}

export function listNeighbourhoodNames(code: string, language: string): string[] {
  return findNeighbourhoods(code).map((names) => names[getNameLanguage(language)]);
}

const MATCHERS_BY_RANK = [
  (name: string, query: string) => name === query,
  (name: string, query: string) => name.startsWith(query),
  (name: string, query: string) => name.includes(query),
];

/** Ignores the long-vowel mark, since Japanese spellings of Thai names differ in it. */
function normalizeName(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[ぁ-ゖ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
    )
    .replace(/[\s\u200b・ー-]/g, "")
    .replace(/^(เขต|ເຂດ|khet)|(district|区|县|ခရိုင်)$/g, "");
}

/** Returns exact matches of a district or its neighbourhoods, then prefixes, then other matches. */
export function searchDistricts(query: string): District[] {
  const normalizedQuery = normalizeName(query);
  const matches = MATCHERS_BY_RANK.flatMap((matchesQuery) =>
    districts.filter((district) =>
      [district, ...findNeighbourhoods(district.code)]
        .flatMap((names) => NAME_LANGUAGES.map((language) => names[language]))
        .some((name) => matchesQuery(normalizeName(name), normalizedQuery)),
    ),
  );
  return [...new Set(matches)];
}

export function findNearestDistrict({ latitude, longitude }: Coordinates): District {
  const getDistance = (district: District) =>
    Math.hypot(district.latitude - latitude, district.longitude - longitude);
  return districts.reduce((nearest, district) =>
    getDistance(district) < getDistance(nearest) ? district : nearest,
  );
}
