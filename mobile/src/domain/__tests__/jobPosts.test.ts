import { buildJobPost, buildStructuredPost } from "../../test-utils/jobPosts";
import {
  buildDefaultNeeds,
  buildEditedPostValues,
  buildFeedFilters,
  buildNewPostValues,
  countBoardFilters,
  formatSalaryRange,
  isNewPost,
  jobPostSchema,
  NO_BOARD_FILTERS,
} from "../jobPosts";

const VALID_VALUES = {
  ...buildNewPostValues("1039"),
  salaryMin: "๑๕๐๐๐",
  salaryMax: "15,000",
};

function getErrors(values: object) {
  return jobPostSchema
    .safeParse(values)
    .error?.issues.map(({ path, message }) => [path[0], message]);
}

afterEach(() => jest.useRealTimers());

test("salaries are parsed in any script and may be equal", () => {
  expect(jobPostSchema.parse(VALID_VALUES)).toMatchObject({ salaryMin: 15000, salaryMax: 15000 });
});

test.each([
  ["tasks", [], "validation.jobTasks"],
  ["description", "x".repeat(1001), "validation.tooLong"],
  ["weekdays", [], "validation.weekdays"],
  ["endTime", "08:00", "validation.endTime"],
  ["salaryMax", "14,999", "validation.salaryRange"],
  ["salaryMax", "", "validation.salary"],
  ["district", buildNewPostValues(null).district, "validation.district"],
])("an invalid %s has its own error", (name, value, errorKey) => {
  expect(getErrors({ ...VALID_VALUES, [name]: value })).toEqual([[name, errorKey]]);
});

test.each([
  [18000, "฿15,000–18,000"],
  [15000, "฿15,000"],
])("a range from 15,000 to %d reads %s", (salaryMax, expected) => {
  expect(formatSalaryRange({ salaryMin: 15000, salaryMax })).toBe(expected);
});

test.each([
  ["2027-01-09T00:00:01Z", true],
  ["2027-01-09T00:00:00Z", false],
])("a post is new for 48 hours: %s", (createdAt, expected) => {
  jest.useFakeTimers({ now: new Date("2027-01-11T00:00:00Z") });

  expect(isNewPost({ createdAt })).toBe(expected);
});

test("several districts count as one filter", () => {
  const filters = { ...NO_BOARD_FILTERS, districts: ["1004", "1039"], salaryMin: 15000 };

  expect(countBoardFilters(filters)).toBe(2);
});

test("a post survives a round trip through its form", () => {
  const post = jobPostSchema.parse({ ...VALID_VALUES, salaryMax: "18000" });

  expect(jobPostSchema.parse(buildEditedPostValues(buildStructuredPost(post)))).toEqual(post);
});

test("editing a post from release 1.0.0 keeps its words as the description", () => {
  expect(buildEditedPostValues(buildJobPost()).description).toBe("Nanny for twins\nWeekdays");
});

test("a draft whose start date has passed starts today", () => {
  jest.useFakeTimers({ now: new Date("2027-01-11T00:00:00Z") });
  const draft = { ...buildDefaultNeeds(), startDate: "2027-01-01" };

  expect(buildNewPostValues("1039", draft).needs.startDate).toBe("2027-01-11");
});

test("a family that accepts either housing gets no live-in filter", () => {
  expect(buildFeedFilters({ ...buildDefaultNeeds(), liveIn: "either" }).liveIn).toBeUndefined();
});
