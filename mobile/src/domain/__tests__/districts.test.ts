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

test.each([
  ["Ekkamai", ["1033", "1039"]],
  ["Phrom Phong", ["1033", "1039"]],
  ["Asok", ["1033", "1039"]],
  ["Nana", ["1033", "1039"]],
  ["On Nut", ["1009", "1033", "1034", "1039"]],
  ["Silom", ["1004"]],
  ["Ari", ["1014"]],
  ["Siam", ["1007"]],
  ["Chit Lom", ["1007"]],
  ["Rama 9", ["1017", "1026"]],
  ["Ratchada", ["1017", "1026"]],
  ["Victory Monument", ["1037"]],
  ["Udom Suk", ["1047"]],
  ["Bearing", ["1047"]],
])("the neighbourhood %s finds its districts %j", (query, codes) => {
  expect(searchDistricts(query).map(({ code }) => code)).toEqual(expect.arrayContaining(codes));
});

test.each(["Watthana", "วัฒนา", " เขตวัฒนา", "Ｗａｔｔｈａｎａ", "Watthana District"])(
  "searching for %s lists the exact match first",
  (query) => {
    expect(searchDistricts(query).map(({ en }) => en)).toEqual(["Watthana", "Thawi Watthana"]);
  },
);

test("a prefix match precedes a match inside a name", () => {
  expect(searchDistricts("watt").map(({ en }) => en)).toEqual(["Watthana", "Thawi Watthana"]);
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

test("an unknown district is shown by its code", () => {
  expect(getDistrictName("9999", "en")).toBe("9999");
});
