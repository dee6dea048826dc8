import { addDays, getBangkokToday, parseBangkokTime } from "../dates";

afterEach(() => jest.useRealTimers());

test.each([
  ["2027-01-10T16:59:59Z", "2027-01-10"],
  ["2027-01-10T17:00:00Z", "2027-01-11"],
])("at %s the date in Bangkok is %s", (now, expectedDate) => {
  jest.useFakeTimers({ now: new Date(now) });

  expect(getBangkokToday()).toBe(expectedDate);
});

test("adding days counts the leap day", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
});

test("text that is not an ISO date is an error that names it", () => {
  expect(() => parseBangkokTime("10/01/2027")).toThrow("isoText=10/01/2027");
});
