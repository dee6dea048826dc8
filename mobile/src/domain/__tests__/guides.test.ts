import { buildHire } from "../../test-utils/hires";
import {
  childFormSchema,
  contactFormSchema,
  isGuideClosed,
  noteFormSchema,
  removePhoneSeparators,
} from "../guides";

const parsePhoneNumber = (phoneNumber: string) =>
  contactFormSchema.safeParse({ name: "Emma", text: "", phoneNumber }).data?.phoneNumber;

test.each([
  ["๐๘๐-๐๐๐-๐๐๐๑", "080-000-0001"],
  [" ＋６６ 80 000 0001 ", "+66 80 000 0001"],
  ["191", "191"],
  ["12", undefined],
  ["*21*0800000001#", undefined],
])("the phone number %s parses as %s", (text, expectedNumber) => {
  expect(parsePhoneNumber(text)).toBe(expectedNumber);
});

test.each([
  ["0", 0],
  ["๖", 6],
  ["18", undefined],
  ["", undefined],
])("the age %p parses as %s", (ageYears, expectedAge) => {
  const { data } = childFormSchema.safeParse({ name: "Leo", allergies: "", text: "", ageYears });

  expect(data?.ageYears).toBe(expectedAge);
});

test("a number to dial keeps only its digits and plus sign", () => {
  expect(removePhoneSeparators("+66 (80) 000-0001")).toBe("+66800000001");
});

test.each([
  ["helper", {}, false],
  ["helper", { status: "ended" }, true],
  ["helper", { visibility: "blocked" }, true],
  ["helper", { visibility: "unavailable" }, false],
  ["family", { status: "ended" }, false],
] as const)("for a %s, a hire with %j has isGuideClosed=%s", (role, overrides, isClosed) => {
  expect(isGuideClosed(buildHire(overrides), role)).toBe(isClosed);
});

test("a note needs a text", () => {
  const { error } = noteFormSchema.safeParse({ topic: "food", text: " " });

  expect(error!.issues).toMatchObject([{ path: ["text"], message: "validation.required" }]);
});
