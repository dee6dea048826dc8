import { calculateMinimumSalary, calculateWages, validateLabourTerms } from "../labourLaw";

const LAWFUL_TERMS = { salaryThb: 15_000, daysPerWeek: 5, hoursPerDay: 8 };

test("five or more days a week divide the salary by 30", () => {
  expect(calculateWages(LAWFUL_TERMS)).toEqual({ dailyThb: 500, hourlyThb: 62.5 });
});

test("fewer than five days a week divide the salary by the days worked", () => {
  const terms = { salaryThb: 5_200, daysPerWeek: 2, hoursPerDay: 4 };

  expect(calculateWages(terms)).toEqual({ dailyThb: 600, hourlyThb: 150 });
});

test.each([
  [1, 1_734],
  [4, 6_934],
  [5, 12_000],
  [7, 12_000],
])("the minimum salary for %i days a week is %i", (daysPerWeek, expectedSalary) => {
  expect(calculateMinimumSalary(daysPerWeek)).toBe(expectedSalary);
});

test.each([
  [{ salaryThb: 12_000, daysPerWeek: 6 }, []],
  [{ salaryThb: undefined }, []],
  [{ salaryThb: 11_999 }, [{ field: "salaryThb", code: "belowMinimumWage" }]],
  [{ daysPerWeek: 7, hoursPerDay: 6 }, [{ field: "daysPerWeek", code: "noRestDay" }]],
  [{ hoursPerDay: 9 }, [{ field: "hoursPerDay", code: "overDailyHours" }]],
  [
    { daysPerWeek: 7, hoursPerDay: 7 },
    [
      { field: "daysPerWeek", code: "noRestDay" },
      { field: "hoursPerDay", code: "overWeeklyHours" },
    ],
  ],
])("terms %j give the warnings %j", (terms, expectedWarnings) => {
  expect(validateLabourTerms({ ...LAWFUL_TERMS, ...terms })).toEqual(expectedWarnings);
});
