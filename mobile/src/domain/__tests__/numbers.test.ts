import { salaryField } from "../fields";
import { formatBaht, formatDuration, convertToAsciiDigits } from "../numbers";

test.each([
  "15,000",
  "15 000",
  "15\u00a0000",
  "15\u202f000",
  "15.000",
  "๑๕๐๐๐",
  "໑໕໐໐໐",
  "１５，０００",
  "฿15000",
  "၁၅ဝဝဝ",
  " 15000 บาท",
])("salary %s is 15000", (text) => {
  expect(salaryField.parse(text)).toBe(15000);
});

test.each(["15,5", "", "99999999999", "0", "-5", "15k"])("salary '%s' is a field error", (text) => {
  expect(salaryField.safeParse(text).error!.issues[0]!.message).toBe("validation.salary");
});

test("normalizing digits leaves letters unchanged", () => {
  expect(convertToAsciiDigits("น้ำ ๑ ဝ")).toBe("น้ำ 1 ဝ");
});

test("money has a baht sign and thousands separators", () => {
  expect(formatBaht(1_015_000)).toBe("฿1,015,000");
});

test("a duration pads its seconds", () => {
  expect(formatDuration(65.9)).toBe("1:05");
});

test.each([
  ["999", "validation.salaryTooLow"],
  ["1,000", undefined],
])("salary %s gives %s", (text, expectedKey) => {
  expect(salaryField.safeParse(text).error?.issues[0]!.message).toBe(expectedKey);
});
