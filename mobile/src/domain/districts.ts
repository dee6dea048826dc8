// Codes and names: kongvut/thai-province-data (MIT).
// Centres: centroids of the polygons in pcrete/gsvloader-demo (MIT).
import districts from "./bangkokDistricts.json";

type District = (typeof districts)[number];

export interface Coordinates {
  latitude: number;
  longitude: number;
}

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

/** Returns the districts whose own name or whose neighbourhood's name contains `query`. */
export function searchDistricts(query: string): District[] {
  const normalize = (text: string) => text.toLowerCase().replace(/[\s-]|^เขต/g, "");
  const isMatch = ({ en, th }: { en: string; th: string }) =>
    [en, th].some((name) => normalize(name).includes(normalize(query)));
  const neighbourhoodCodes = NEIGHBOURHOODS.filter(isMatch).flatMap(({ codes }) => codes);
  return districts.filter(
    (district) => isMatch(district) || neighbourhoodCodes.includes(district.code),
  );
}

export function findNearestDistrict({ latitude, longitude }: Coordinates): District {
  const getDistance = (district: District) =>
    Math.hypot(district.latitude - latitude, district.longitude - longitude);
  return districts.reduce((nearest, district) =>
    getDistance(district) < getDistance(nearest) ? district : nearest,
  );
}
