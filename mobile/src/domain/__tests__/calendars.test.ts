import { buildCalendar, buildEntry } from "../../test-utils/calendars";
import { canReportSickDay, countRequestsToAnswer, groupIntoWeeks, selectDate } from "../calendars";
import { buildEntryDraft, parseEntryDraft } from "../entryForm";

const SINGLE_DATE = { firstDate: "2027-01-12", lastDate: "2027-01-12" };
const RANGE = { firstDate: "2027-01-12", lastDate: "2027-01-15" };

describe("groupIntoWeeks", () => {
  test("puts Friday 1 January in the fifth column", () => {
    const [firstWeek] = groupIntoWeeks(buildCalendar().days);

    expect(firstWeek!.findIndex((day) => day?.date === "2027-01-01")).toBe(4);
  });

  test.each([
    ["2027-02-01", 4],
    ["2027-05-01", 6],
  ])("gives the month of %s %i weeks", (month, expectedCount) => {
    expect(groupIntoWeeks(buildCalendar({ month }).days)).toHaveLength(expectedCount);
  });

  test("gives no weeks for no days", () => {
    expect(groupIntoWeeks([])).toEqual([]);
  });
});

test.each([
  ["starts with one date", null, "2027-01-12", SINGLE_DATE],
  ["extends one date to a later one", SINGLE_DATE, "2027-01-15", RANGE],
  [
    "replaces a later date",
    { firstDate: "2027-01-20", lastDate: "2027-01-20" },
    "2027-01-12",
    SINGLE_DATE,
  ],
  [
    "replaces a range",
    { firstDate: "2027-01-04", lastDate: "2027-01-05" },
    "2027-01-12",
    SINGLE_DATE,
  ],
])("selectDate %s", (_name, range, date, expectedRange) => {
  expect(selectDate(range, date)).toEqual(expectedRange);
});

test("countRequestsToAnswer leaves out the user's own requests", () => {
  const requests = [buildEntry(), buildEntry({ id: "entry-2", actions: ["withdraw"] })];

  expect(countRequestsToAnswer(buildCalendar({ requests }))).toBe(1);
});

test.each([
  ["a working day", "2027-01-13", true],
  ["a rest day", "2027-01-16", false],
  ["a day of requested leave", "2027-01-14", false],
])("canReportSickDay on %s", (_name, date, expected) => {
  expect(canReportSickDay(buildCalendar({ requests: [buildEntry()] }), date)).toBe(expected);
});

describe("parseEntryDraft", () => {
  const draft = buildEntryDraft("2027-01-12");

  test.each(["15,000", "15 000", "15.000", "๑๕๐๐๐", "฿15000"])(
    "reads %s as 15000",
    (amountText) => {
      expect(parseEntryDraft("bonus", { ...draft, amountText })?.amountThb).toBe(15_000);
    },
  );

  test.each(["", "0", "-5", "15,5", "99999999999"])("refuses the amount '%s'", (amountText) => {
    expect(parseEntryDraft("bonus", { ...draft, amountText })).toBeNull();
  });

  test("drops the half day once the dates are a range", () => {
    const values = parseEntryDraft("sick_leave", { ...draft, dates: RANGE, isHalfDay: true });

    expect(values?.isHalfDay).toBe(false);
  });
});
