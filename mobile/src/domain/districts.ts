// Codes and names: kongvut/thai-province-data (MIT).
// Centres: centroids of the polygons in pcrete/gsvloader-demo (MIT).
import type { Coordinates } from "../adapters/platform";
import districts from "./bangkokDistricts.json";

type District = (typeof districts)[number];

const NEIGHBOURHOODS = [
  { en: "Thonglor", th: "ทองหล่อ", codes: ["1039", "1033"] },
  { en: "Ekkamai", th: "เอกมัย", codes: ["1039", "1033"] },
  { en: "Phrom Phong", th: "พร้อมพงษ์", codes: ["1039", "1033"] },
  { en: "Asok", th: "อโศก", codes: ["1039", "1033"] },
  { en: "Nana", th: "นานา", codes: ["1039", "1033"] },
  { en: "On Nut", th: "อ่อนนุช", codes: ["1039", "1033", "1009", "1034"] },
  { en: "Silom", th: "สีลม", codes: ["1004"] },
  { en: "Sathorn", th: "สาทร", codes: ["1028", "1004"] },
  { en: "Ari", th: "อารีย์", codes: ["1014"] },
  { en: "Siam", th: "สยาม", codes: ["1007"] },
  { en: "Chit Lom", th: "ชิดลม", codes: ["1007"] },
  { en: "Rama 9", th: "พระราม 9", codes: ["1017", "1026"] },
  { en: "Ratchada", th: "รัชดา", codes: ["1017", "1026"] },
  { en: "Victory Monument", th: "อนุสาวรีย์ชัยสมรภูมิ", codes: ["1037"] },
  { en: "Udom Suk", th: "อุดมสุข", codes: ["1047"] },
  { en: "Bearing", th: "แบริ่ง", codes: ["1047"] },
];

export function getDistrictName(code: string, language: string): string {
  const district = districts.find((candidate) => candidate.code === code);
  return district?.[language === "th" ? "th" : "en"] ?? code;
}

const MATCHERS_BY_RANK = [
  (name: string, query: string) => name === query,
  (name: string, query: string) => name.startsWith(query),
  (name: string, query: string) => name.includes(query),
];

function normalizeName(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s\u200b-]/g, "")
    .replace(/^(เขต|khet)|district$/g, "");
}

/** Returns exact matches of a district or its neighbourhoods, then prefixes, then other matches. */
export function searchDistricts(query: string): District[] {
  const normalizedQuery = normalizeName(query);
  const matches = MATCHERS_BY_RANK.flatMap((matchesQuery) =>
    districts.filter((district) =>
      [district, ...NEIGHBOURHOODS.filter(({ codes }) => codes.includes(district.code))]
        .flatMap(({ en, th }) => [en, th])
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
