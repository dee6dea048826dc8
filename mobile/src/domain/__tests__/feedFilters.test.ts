import { buildFilterFormValues, countFilters, feedFilterSchema, NO_FILTERS } from "../feedFilters";

const UNFILTERED_VALUES = buildFilterFormValues(NO_FILTERS);

test("an untouched form has no filters", () => {
  expect(countFilters(feedFilterSchema.parse(UNFILTERED_VALUES))).toBe(0);
});

test("each value and each list item counts as one filter", () => {
  expect(countFilters({ ...NO_FILTERS, roleType: "nanny", districts: ["1004", "1028"] })).toBe(3);
});

test("filters survive a round trip through the form", () => {
  const filters = { ...NO_FILTERS, roleType: "maid", liveIn: "yes", salaryMin: 12_000 } as const;

  expect(feedFilterSchema.parse(buildFilterFormValues(filters))).toEqual(filters);
});

test.each(["0", "๐"])("a lowest salary of %s is no limit", (salaryMin) => {
  expect(feedFilterSchema.parse({ ...UNFILTERED_VALUES, salaryMin })).toEqual(NO_FILTERS);
});

test("a salary in Thai digits is accepted", () => {
  expect(feedFilterSchema.parse({ ...UNFILTERED_VALUES, salaryMax: "๑๕๐๐๐" }).salaryMax).toBe(
    15_000,
  );
});

test.each([
  [{ salaryMin: "15,5" }, "salaryMin", "validation.salary"],
  [{ salaryMin: "20000", salaryMax: "15000" }, "salaryMax", "validation.salaryRange"],
])("%j is an error on %s", (values, fieldName, message) => {
  const { error } = feedFilterSchema.safeParse({ ...UNFILTERED_VALUES, ...values });

  expect(error?.issues).toMatchObject([{ path: [fieldName], message }]);
});
