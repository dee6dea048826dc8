import { screen } from "@testing-library/react-native";

import { unavailableBilling } from "../../../adapters/native/billing";
import type { Subscription } from "../../../api/types";
import { pressButton, pressControl } from "../../../test-utils/controls";
import { createFakeAdapters, type FakeAdapters } from "../../../test-utils/fakes";
import { ACTIVE_PURCHASE, MONTHLY_PLAN } from "../../../test-utils/fakes/billing";
import { buildApiError } from "../../../test-utils/fakes/server";
import { renderApp } from "../../../test-utils/renderApp";
import { buildFamily } from "../../../test-utils/users";

const NO_SUBSCRIPTION: Subscription = {
  status: "none",
  entitlement: "paywalled",
  periodEnd: null,
  gracePeriodEnd: null,
  isGrant: false,
};
const ACTIVE_SUBSCRIPTION: Subscription = {
  ...NO_SUBSCRIPTION,
  status: "active",
  entitlement: "subscriber",
  periodEnd: "2027-02-11T00:00:00Z",
};

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
  adapters.server.setHandler("GET /subscription", NO_SUBSCRIPTION);
  adapters.server.setHandler("PUT /subscription", () => {
    adapters.server.setHandler("GET /me", buildFamily());
    adapters.server.setHandler("GET /subscription", ACTIVE_SUBSCRIPTION);
    return ACTIVE_SUBSCRIPTION;
  });
});

async function openSubscriptionScreen(
  family = buildFamily({ entitlement: "paywalled", freeViewsLeft: 0 }),
) {
  await renderApp(adapters, family);
  await pressControl("tab", "More");
  await pressButton("Subscription");
}

test.each([
  "Unlimited profiles",
  "Translated chat and video calls",
  "Job posts and offers",
  "Shared daily tasks",
  "Pays for the platform only.",
])("the offer states “%s”", async (text) => {
  await openSubscriptionScreen();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("an ended subscription replaces the free profiles as the reason", async () => {
  adapters.server.setHandler("GET /subscription", {
    ...NO_SUBSCRIPTION,
    periodEnd: "2027-01-05T00:00:00Z",
  });

  await openSubscriptionScreen();

  await screen.findByText("Subscription ended");
  expect(screen.queryByText("You’ve opened your 5 free profiles.")).toBeNull();
});

test("a purchase shows the renewal date", async () => {
  await openSubscriptionScreen();

  await pressButton("Subscribe");

  expect(await screen.findByText("Renews on 11 Feb 2027.")).toBeOnTheScreen();
});

test("a purchase sends its receipt", async () => {
  await openSubscriptionScreen();

  await pressButton("Subscribe");

  expect(adapters.server.getRequests("PUT /subscription")).toMatchObject([
    { body: { receipt: "receipt-1" } },
  ]);
});

test("a paid purchase that the server lacks is submitted without a second charge", async () => {
  adapters.billing.getStatus.mockResolvedValue({ plan: MONTHLY_PLAN, purchase: ACTIVE_PURCHASE });
  await openSubscriptionScreen();

  await pressButton("Subscribe");

  await screen.findByText("You have full access");
  expect(adapters.billing.purchase).not.toHaveBeenCalled();
});

test("a receipt that the server rejects grants nothing", async () => {
  adapters.server.setHandler("PUT /subscription", () => {
    throw buildApiError(409, "receipt_in_use");
  });
  await openSubscriptionScreen();

  await pressButton("Subscribe");

  await screen.findByText("This purchase belongs to another Waijai account.");
  expect(screen.getByText("You’ve opened your 5 free profiles.")).toBeOnTheScreen();
});

test("restoring an active purchase grants access", async () => {
  adapters.billing.restore.mockResolvedValue(ACTIVE_PURCHASE);
  await openSubscriptionScreen();

  await pressButton("Restore purchase");

  expect(await screen.findByText("You have full access")).toBeOnTheScreen();
});

test("a declined payment shows the error", async () => {
  adapters.billing.purchase.mockResolvedValue("refused");
  await openSubscriptionScreen();

  await pressButton("Subscribe");

  expect(await screen.findByText(/^The payment was declined/)).toBeOnTheScreen();
});

test("a store outage during a purchase shows the error", async () => {
  adapters.billing.purchase.mockRejectedValue(new Error("unreachable"));
  await openSubscriptionScreen();

  await pressButton("Subscribe");

  expect(await screen.findByText(/can’t reach the store/)).toBeOnTheScreen();
});

test("the receipt is sent again after managing the subscription", async () => {
  adapters.server.setHandler("GET /subscription", ACTIVE_SUBSCRIPTION);
  adapters.billing.getStatus.mockResolvedValue({ plan: MONTHLY_PLAN, purchase: ACTIVE_PURCHASE });
  await openSubscriptionScreen(buildFamily());

  await pressButton("Manage subscription");

  expect(adapters.server.getRequests("PUT /subscription")).toHaveLength(1);
});

test("an overdue payment can be updated in the store", async () => {
  adapters.server.setHandler("GET /subscription", {
    ...ACTIVE_SUBSCRIPTION,
    status: "past_due",
    gracePeriodEnd: "2027-02-14T00:00:00Z",
  });
  await openSubscriptionScreen(buildFamily());

  await pressButton("Update payment");

  expect(adapters.billing.manage).toHaveBeenCalledWith("family-1");
});

test("the terms open in the in-app browser", async () => {
  await openSubscriptionScreen();

  await pressButton("Terms");

  expect(adapters.openWebPage).toHaveBeenCalledWith("https://api.waijai.test/legal/terms?lang=en");
});

test("restoring without a purchase shows an error", async () => {
  await openSubscriptionScreen();

  await pressButton("Restore purchase");

  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});

test("the price loads on retry after a store outage", async () => {
  adapters.billing.getStatus.mockRejectedValueOnce(new Error("unreachable"));
  await openSubscriptionScreen();
  await screen.findByText(/can’t reach the store/);

  await pressButton("Try again");

  expect(await screen.findByText("฿990")).toBeOnTheScreen();
});

test("the production adapter offers contact instead of a checkout", async () => {
  Object.assign(adapters, { billing: unavailableBilling });

  await openSubscriptionScreen();

  await screen.findByRole("button", { name: "Contact the Waijai team" });
  expect(screen.queryByRole("button", { name: "Subscribe" })).toBeNull();
});

test("the production adapter yields no receipt", async () => {
  const billing = unavailableBilling;

  expect(await billing.purchase("family-1")).toBe("unavailable");
  expect(await billing.restore("family-1")).toBeNull();
});
