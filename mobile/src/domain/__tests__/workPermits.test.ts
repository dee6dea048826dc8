import { getPermitStatus } from "../workPermits";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-06-01T00:00:00Z") }));
afterEach(() => jest.useRealTimers());

test.each([
  ["2027-05-31", "expired"],
  ["2027-06-01", "expiring"],
  ["2027-07-01", "expiring"],
  ["2027-07-02", "valid"],
])("a permit whose last day is %s is %s", (expiresOn, expectedStatus) => {
  expect(getPermitStatus(expiresOn)).toBe(expectedStatus);
});
