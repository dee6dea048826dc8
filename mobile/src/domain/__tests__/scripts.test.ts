import { displayNameField } from "../fields";
import { chooseUiLanguage } from "../languages";
import { detectScript, getInitial } from "../scripts";

test.each(["น้ำฝน", "မေသူ", "ນ້ອຍ", "เมย์", "𠮷田", "D'Arc"])(
  "name %s is accepted unchanged",
  (name) => {
    expect(displayNameField.parse(name)).toBe(name);
  },
);

test.each([
  ["spaces and zero-width spaces", " \u200b "],
  ["a Hangul filler", "\u3164"],
  ["blank Braille cells", "\u2800\u2800"],
  ["a direction mark and a variation selector", "\u200e\ufe0f"],
])("a name of only %s is rejected as empty", (_description, name) => {
  expect(displayNameField.safeParse(name).error!.issues[0]!.message).toBe("validation.required");
});

test("an emoji keeps its variation selector", () => {
  expect(displayNameField.parse("\u2764\ufe0f")).toBe("\u2764\ufe0f");
});

test("name length counts code points", () => {
  expect(displayNameField.safeParse("𠮷".repeat(60)).success).toBe(true);
});

test.each([
  ["เมย์", "ม"],
  ["ແກ້ວ", "ກ"],
  ["𠮷田", "𠮷"],
  ["emma", "E"],
  ["", ""],
])("the initial of '%s' is '%s'", (name, initial) => {
  expect(getInitial(name)).toBe(initial);
});

test.each([
  ["฿15,000", "latin"],
  ["Mali ค่ะ", "thai"],
  ["ນ້ອຍ", "lao"],
  ["ไทย မေသူ", "burmese"],
  ["日本語", "cjk"],
])("%s is set as %s", (text, script) => {
  expect(detectScript(text)).toBe(script);
});

test.each([
  [["de", "lo", "th"], "lo"],
  [["de", null], "en"],
])("phone languages %j choose %s", (languageCodes, language) => {
  expect(chooseUiLanguage(languageCodes)).toBe(language);
});
