import type { PayLine } from "../../../domain/payStatements";
import { i18n } from "../../../i18n";
import { setUpMondayClock } from "../../../test-utils/hires";
import { buildStatement } from "../../../test-utils/payStatements";
import { describeLine } from "../payLabels";

const ADVANCE = {
  kind: "advance",
  amountThb: -1_333,
  date: "2027-04-02",
  instalmentNumber: 1,
  instalmentCount: 3,
  dueThb: 1_333,
  remainingThb: 2_667,
} as const;

setUpMondayClock();

test.each<[PayLine, string]>([
  [
    {
      kind: "salary",
      amountThb: 7_500,
      salaryThb: 15_000,
      firstDate: "2027-02-15",
      lastDate: "2027-02-28",
      dayCount: 14,
      daysInMonth: 28,
    },
    "15 Feb – 28 Feb\n฿15,000 × 14 ÷ 28",
  ],
  [
    { kind: "unpaid_leave", amountThb: -1_067, dayCount: 2, dailyRateThb: 533.33, isCapped: false },
    "2 days × ฿533.33",
  ],
  [
    { kind: "extra_hours", amountThb: 282, date: "2027-04-07", hourCount: 3, hourlyRateThb: 94 },
    "3 hours × ฿94 · 7 Apr",
  ],
  [ADVANCE, "฿2,667 left after this"],
  [{ ...ADVANCE, amountThb: -550, remainingThb: 783 }, "฿1,333 was due · ฿783 left after this"],
  [{ kind: "late_change", amountThb: -500, month: "2027-02-01" }, "February 2027"],
])("a line shows its arithmetic: %#", (line, expectedDescription) => {
  const { description } = describeLine(i18n.getFixedT("en"), line, buildStatement());

  expect(description).toBe(expectedDescription);
});
