import { i18n } from "../../../i18n";
import { buildCall } from "../../../test-utils/calls";
import { describeCall, formatCallDuration } from "../describeCall";

const ANSWERED = { status: "ended", answeredAt: "2027-01-10T09:00:00Z" } as const;
const CONNECTED = { ...ANSWERED, connectedAt: "2027-01-10T09:00:03Z" } as const;

test.each([
  [{ ...CONNECTED, endedAt: "2027-01-10T09:00:48Z" }, "caller", "Video call · 45 sec"],
  [{ ...CONNECTED, endedAt: "2027-01-10T09:12:10Z" }, "callee", "Video call · 12 min"],
  [{ ...ANSWERED, endedAt: "2027-01-10T09:00:30Z" }, "caller", "Call didn’t connect"],
  [{ status: "ended", endReason: "failed" }, "caller", "Call didn’t connect"],
  [{ status: "missed", endReason: "failed" }, "callee", "Missed call"],
  [{ status: "missed" }, "caller", "No answer"],
  [{ status: "missed" }, "callee", "Missed call"],
  [{ status: "missed", endReason: "busy" }, "caller", "Busy"],
  [{ status: "missed", endReason: "cancelled" }, "caller", "Call cancelled"],
  [{ status: "missed", endReason: "cancelled" }, "callee", "Missed call"],
  [{ status: "ended", endReason: "declined" }, "caller", "Call declined"],
] as const)("%j reads for the %s as %s", (overrides, userId, expected) => {
  expect(describeCall(i18n.t, buildCall({ callerId: "caller", ...overrides }), userId)).toBe(
    expected,
  );
});

test.each([
  [-500, "00:00"],
  [267_900, "04:27"],
  [3_867_000, "1:04:27"],
])("%d ms is shown as %s", (durationMs, expected) => {
  expect(formatCallDuration(durationMs)).toBe(expected);
});
