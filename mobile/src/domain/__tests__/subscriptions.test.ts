import type { Subscription } from "../../api/types";
import { getFirstRenewalDate, summarizeSubscription } from "../subscriptions";

const PERIOD_END = "2027-02-11T00:00:00Z";
const GRACE_END = "2027-02-14T00:00:00Z";
const ACTIVE: Subscription = {
  status: "active",
  entitlement: "subscriber",
  periodEnd: PERIOD_END,
  gracePeriodEnd: null,
  isGrant: false,
};

afterEach(() => jest.useRealTimers());

test.each<[string, Partial<Subscription>, string]>([
  ["active", {}, PERIOD_END],
  ["granted", { isGrant: true }, PERIOD_END],
  ["cancelled", { status: "cancelled" }, PERIOD_END],
  ["pastDue", { status: "past_due", gracePeriodEnd: GRACE_END }, GRACE_END],
  [
    "unpaid",
    { status: "past_due", gracePeriodEnd: GRACE_END, entitlement: "paywalled" },
    GRACE_END,
  ],
  ["ended", { status: "cancelled", entitlement: "free_tier" }, PERIOD_END],
  ["ended", { isGrant: true, entitlement: "paywalled" }, PERIOD_END],
])("state is %s for %j", (state, overrides, date) => {
  expect(summarizeSubscription({ ...ACTIVE, ...overrides })).toEqual({ state, date });
});

test("a family that never subscribed has no summary", () => {
  expect(summarizeSubscription({ ...ACTIVE, status: "none", periodEnd: null })).toBeNull();
});

test("a purchase on 31 January in Bangkok renews on 28 February", () => {
  jest.useFakeTimers({ now: new Date("2027-01-30T18:00:00Z") });

  expect(getFirstRenewalDate({ priceText: "฿990", period: "month" })).toBe("2027-02-28");
});
