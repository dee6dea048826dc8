import { buildSubmission } from "../../test-utils/profiles";
import { createEmptyValues, createSubmittedValues, profileSchema } from "../helperProfile";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-06-01T00:00:00Z") }));
afterEach(() => jest.useRealTimers());

function parseProfile(changes: object) {
  return profileSchema.safeParse({ ...createSubmittedValues(buildSubmission()), ...changes });
}

test.each(["2535", "๒๕๓๕", "1992", "၁၉၉၂"])("birth year %s is 1992", (birthYear) => {
  expect(parseProfile({ birthYear }).data!.birthYear).toBe(1992);
});

test("a helper who turns 18 this year is accepted", () => {
  expect(parseProfile({ birthYear: "2009", experienceYears: "0" }).success).toBe(true);
});

test.each([
  ["2010", "validation.underage"],
  ["2553", "validation.underage"],
  ["1930", "validation.overage"],
  ["92", "validation.birthYear"],
  ["", "validation.birthYear"],
])("birth year %j is rejected with %s", (birthYear, expectedKey) => {
  expect(parseProfile({ birthYear }).error!.issues[0]!.message).toBe(expectedKey);
});

test.each(["น้ำฝน", "မေသူ", "ນ້ອຍ", "เมย์", "𠮷田", "D'Arc"])("name %s is unchanged", (displayName) => {
  expect(parseProfile({ displayName }).data!.displayName).toBe(displayName);
});

test("a video that is not uploaded yet is rejected", () => {
  const video = { id: "video-2", localUri: "file:///a.mp4", isUploaded: false };

  expect(parseProfile({ video }).error!.issues[0]!.message).toBe("validation.video");
});

test("a new profile lacks everything but the chat language and the optional permit", () => {
  const values = createEmptyValues("my");

  const invalidFields = profileSchema.safeParse(values).error!.issues.map(({ path }) => path[0]);

  expect(Object.keys(values).filter((name) => !invalidFields.includes(name))).toEqual([
    "languages",
    "workPermit",
  ]);
});

test.each([
  ["23", undefined],
  ["24", "validation.experienceForAge"],
])("%s years of experience at age 37 give %s", (experienceYears, expectedKey) => {
  expect(parseProfile({ birthYear: "1990", experienceYears }).error?.issues[0]!.message).toBe(
    expectedKey,
  );
});

test("the experience is checked while later steps are unanswered", () => {
  const values = { ...createEmptyValues("th"), birthYear: "1990", experienceYears: "45" };

  const messages = profileSchema.safeParse(values).error!.issues.map(({ message }) => message);

  expect(messages).toContain("validation.experienceForAge");
});
