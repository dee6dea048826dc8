import { buildLogEntry } from "../../test-utils/dayLogs";
import { setUpMondayClock } from "../../test-utils/hires";
import {
  applyLogWrites,
  buildLogFields,
  computeDayTotals,
  filterDayEntries,
  getMealName,
  getNextShiftKind,
} from "../dayLogs";
import { createLogFormSchema, getLogFormValues } from "../logForm";

const SUNDAY = "2027-01-10";
const MONDAY = "2027-01-11";
const buildTime = (date: string, clockTime: string) => `${date}T${clockTime}:00+07:00`;
const NOW = buildTime(MONDAY, "09:00");
const NIGHT_NAP = buildLogEntry({
  kind: "nap",
  occurredAt: buildTime(SUNDAY, "23:30"),
  endedAt: buildTime(MONDAY, "01:00"),
});

setUpMondayClock();

test.each([
  [SUNDAY, 30],
  [MONDAY, 60],
])("a nap across midnight gives %s a total of %i minutes", (date, minuteCount) => {
  const dayEntries = filterDayEntries([NIGHT_NAP], date, NOW);

  expect(computeDayTotals(dayEntries, date, NOW)).toEqual({ nap: minuteCount });
});

test.each([
  ["ends at midnight", { endedAt: buildTime(MONDAY, "00:00") }, 0],
  ["is still running", { endedAt: null }, 1],
  ["has had no end for 24 hours", { occurredAt: buildTime(SUNDAY, "09:00"), endedAt: null }, 0],
])("a nap that %s gives the next day its expected rows", (_case, overrides, rowCount) => {
  expect(filterDayEntries([{ ...NIGHT_NAP, ...overrides }], MONDAY, NOW)).toHaveLength(rowCount);
});

test("the photo total counts attached photos and omits deleted ones", () => {
  const entries = [
    buildLogEntry({ photo: { id: "photo-1", width: 4, height: 3, placeholder: "" } }),
    buildLogEntry({ kind: "photo" }),
    buildLogEntry({ kind: "photo", isPhotoDeleted: true }),
  ];

  expect(computeDayTotals(entries, MONDAY, NOW)).toEqual({ meal: 1, photo: 2 });
});

test("queued writes add and delete entries in time order", () => {
  const fields = { ...buildLogFields("nappy", buildTime(MONDAY, "07:00"), null), version: 1 };

  const entries = applyLogWrites(
    [buildLogEntry({ id: "kept" }), buildLogEntry({ id: "deleted" })],
    [
      { kind: "logEntry", hireId: "hire-1", entryId: "added", fields },
      { kind: "logDeletion", hireId: "hire-1", entryId: "deleted" },
    ],
    "helper-1",
  );

  expect(entries.map(({ id }) => id)).toEqual(["added", "kept"]);
});

test.each([
  ["arrival", MONDAY, "08:00", "departure"],
  ["arrival", SUNDAY, "20:00", "departure"],
  ["arrival", SUNDAY, "08:00", "arrival"],
  ["departure", MONDAY, "08:00", "arrival"],
  ["meal", MONDAY, "08:00", "departure"],
] as const)("after %s on %s at %s the next shift kind is %s", (kind, date, clockTime, nextKind) => {
  const entry = buildLogEntry({ kind, occurredAt: buildTime(date, clockTime) });

  expect(getNextShiftKind([entry], NOW)).toBe(nextKind);
});

test.each([
  ["07:30", "breakfast"],
  ["11:45", "lunch"],
  ["15:00", "snack"],
  ["18:00", "dinner"],
])("a meal at %s is %s", (clockTime, name) => {
  expect(getMealName(buildTime(MONDAY, clockTime))).toBe(name);
});

describe("the form", () => {
  function parseForm(initialTime: string, changes: object) {
    const values = getLogFormValues(buildLogFields("nap", initialTime, null));
    return createLogFormSchema(initialTime).safeParse({ ...values, ...changes });
  }

  test("ends a nap on the next day if its end time precedes its start", () => {
    const { data } = parseForm(buildTime(SUNDAY, "23:30"), { endTime: "01:00" });

    expect(data?.endedAt).toBe("2027-01-10T18:00:00.000Z");
  });

  test("keeps the seconds of an unchanged time", () => {
    const { data } = parseForm("2027-01-11T01:00:42.000Z", { endTime: "08:00" });

    expect(data?.endedAt).toBe("2027-01-11T01:00:42.000Z");
  });

  test.each([
    [{ time: "09:01" }, "time"],
    [{ endTime: "07:00" }, "endTime"],
    [{ kind: "note", note: " " }, "note"],
  ])("refuses %j", (changes, field) => {
    expect(parseForm(buildTime(MONDAY, "08:00"), changes).error?.issues).toMatchObject([
      { path: [field] },
    ]);
  });
});
