import { i18n } from "..";
import { formatDate, formatRelativeDay, formatTime, formatTimeAgo } from "../dates";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-10T18:00:00Z") }));
afterEach(() => jest.useRealTimers());

test.each([
  ["en", "1 Feb 2027"],
  ["th", "1 ก.พ. 2570"],
  ["ja", "2027年2月1日"],
])("a date in %s reads %s", (language, text) => {
  expect(formatDate(i18n.getFixedT(language), "2027-02-01")).toBe(text);
});

test("a timestamp shows Bangkok time", () => {
  expect(formatTime("2027-01-10T02:05:00Z")).toBe("9:05");
});

test.each([
  ["2027-01-11", "Today"],
  ["2027-01-10", "Yesterday"],
  ["2027-01-12", "Tomorrow"],
  ["2027-01-15", "Friday 15 Jan"],
])("at 01:00 on 11 January in Bangkok, %s is %s", (date, text) => {
  expect(formatRelativeDay(i18n.getFixedT("en"), date)).toBe(text);
});

test("Thai plurals work without the engine's Intl.PluralRules", () => {
  expect(formatTimeAgo(i18n.getFixedT("th"), "2027-01-10T17:00:00Z")).toBe("1 ชั่วโมงที่แล้ว");
});

test.each([
  ["2027-01-10T17:59:30Z", "just now"],
  ["2027-01-10T17:55:00Z", "5 min ago"],
  ["2027-01-07T12:00:00Z", "3 days ago"],
])("at 18:00 UTC on 10 January, %s is %s", (timestamp, text) => {
  expect(formatTimeAgo(i18n.getFixedT("en"), timestamp)).toBe(text);
});
