import { findNearestDistrict, getDistrictName, searchDistricts } from "../districts";

test.each([
  ["thong lor", ["1033", "1039"]],
  ["ทองหล่อ", ["1033", "1039"]],
  ["Sathorn", ["1004", "1028"]],
  ["เขตบางนา", ["1047"]],
  ["Paris", []],
])("searching for %s finds %j", (query, codes) => {
  expect(searchDistricts(query).map(({ code }) => code)).toEqual(codes);
});

test("an empty search lists all 50 districts", () => {
  expect(searchDistricts("")).toHaveLength(50);
});

test("Siam Square suggests Pathum Wan", () => {
  expect(findNearestDistrict({ latitude: 13.7445, longitude: 100.533 }).en).toBe("Pathum Wan");
});

test.each([
  ["th", "วัฒนา"],
  ["ja", "Watthana"],
])("in %s district 1039 is %s", (language, name) => {
  expect(getDistrictName("1039", language)).toBe(name);
});
