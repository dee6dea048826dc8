import { buildExtras, buildPastJob } from "../../test-utils/profiles";
import {
  availabilityFormSchema,
  createPastJobFormSchema,
  findNextSection,
  isAvailableNow,
} from "../profileExtras";

const JOB_VALUES = { roleType: "nanny", startYear: "2020", endYear: "2025", description: "" };
const jobSchema = createPastJobFormSchema(1992);

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-10T12:00:00Z") }));
afterEach(() => jest.useRealTimers());

test("an empty profile is first asked for its availability", () => {
  expect(findNextSection(buildExtras())).toBe("availability");
});

test("the suggestion skips the sections that are filled", () => {
  expect(findNextSection(buildExtras({ weekdays: [1], bio: "Hello" }))).toBe("pastJobs");
});

test("a complete profile has no suggestion", () => {
  const extras = buildExtras({
    availableFrom: "2027-02-01",
    bio: "Hello",
    pastJobs: [buildPastJob()],
    languageLevels: { th: "native" },
    childAges: ["baby"],
    travelDistricts: ["1004"],
  });

  expect(findNextSection(extras)).toBeUndefined();
});

test.each([
  ["2027-01-10", true],
  ["2027-01-11", false],
])("isAvailableNow(%s) is %s", (availableFrom, expected) => {
  expect(isAvailableNow(availableFrom)).toBe(expected);
});

test("a start more than a year away is refused", () => {
  const { error } = availabilityFormSchema.safeParse({ availableFrom: "2028-02-01", weekdays: [] });

  expect(error?.issues).toMatchObject([{ message: "extras.tooDistant" }]);
});

test("a job's Buddhist-era year in Thai digits becomes Gregorian", () => {
  expect(jobSchema.parse({ ...JOB_VALUES, startYear: "๒๕๖๓" }).startYear).toBe(2020);
});

test.each([
  [{ startYear: "" }, "validation.birthYear"],
  [{ startYear: "2005" }, "pastJobs.tooEarly"],
  [{ endYear: "2028" }, "pastJobs.futureYear"],
  [{ endYear: "2019" }, "pastJobs.beforeStart"],
])("a job with %j gets %s", (values, expectedMessage) => {
  const { error } = jobSchema.safeParse({ ...JOB_VALUES, ...values });

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});
