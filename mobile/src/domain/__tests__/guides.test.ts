import { buildHire } from "../../test-utils/hires";
import {
  contactFormSchema,
  createChildFormSchema,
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

describe("a child", () => {
  const CHILD = { name: "Leo", allergies: "", text: "" };
  beforeEach(() => jest.useFakeTimers({ now: new Date("2027-04-05T05:00:00Z") }));
  afterEach(() => jest.useRealTimers());

  test.each([
    ["2", "2026", "2026-02-01"],
    ["2", "๒๕๖๙", "2026-02-01"],
    ["4", "2027", "2027-04-01"],
    ["5", "2009", "2009-05-01"],
  ])("born in month %s of %s has the birth month %s", (month, year, birthMonth) => {
    expect(createChildFormSchema(null).parse({ ...CHILD, month, year })).toMatchObject({
      birthMonth,
    });
  });

  test.each([
    ["5", "2027", "year"],
    ["4", "2009", "year"],
    ["4", "26", "year"],
    ["", "", "month"],
  ])("born in month %p of %p has an error at the %s", (month, year, field) => {
    const { error } = createChildFormSchema(null).safeParse({ ...CHILD, month, year });

    expect(error!.issues).toMatchObject([{ path: [field] }]);
  });

  test("with only an age keeps it while the birth month is empty", () => {
    const fields = createChildFormSchema(6).parse({ ...CHILD, month: "", year: "" });

    expect(fields).toMatchObject({ ageYears: 6 });
  });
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
