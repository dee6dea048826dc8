import {
  findNearestDistrict,
  getDistrictName,
  listNeighbourhoodNames,
  searchDistricts,
} from "../districts";

test.each([
  ["thong lor", ["1033", "1039"]],
  ["ทองหล่อ", ["1033", "1039"]],
  ["Sathorn", ["1004", "1028"]],
  ["เขตบางนา", ["1047"]],
  ["トンロー", ["1033", "1039"]],
  ["とんろ", ["1033", "1039"]],
  ["通罗", ["1033", "1039"]],
  ["ထောင်လော်", ["1033", "1039"]],
  ["ທອງຫຼໍ່", ["1033", "1039"]],
  ["バンナー区", ["1047"]],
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
  ["ja", "ワッタナー"],
  ["zh", "瓦他那"],
  ["my", "ဝတ်ထနာ"],
  ["lo", "ວັດທະນາ"],
  ["fr", "Watthana"],
])("in %s district 1039 is %s", (language, name) => {
  expect(getDistrictName("1039", language)).toBe(name);
});

test("an unknown district is shown by its code", () => {
  expect(getDistrictName("9999", "en")).toBe("9999");
});

test("a district's neighbourhoods are named in the interface script", () => {
  expect(listNeighbourhoodNames("1007", "ja")).toEqual(["サイアム", "チットロム"]);
});

test.each(["en", "th", "ja", "zh", "my", "lo"])("each %s name finds its district", (language) => {
  const codes = searchDistricts("").map(({ code }) => code);

  const missedCodes = codes.filter(
    (code) =>
      !searchDistricts(getDistrictName(code, language)).some((match) => match.code === code),
  );

  expect(missedCodes).toEqual([]);
});
