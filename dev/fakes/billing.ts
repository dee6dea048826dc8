import type { Billing, CheckoutResult, Plan, Purchase } from "mobile/src/adapters/billing";

export type CheckoutChoice = Purchase["status"] | Exclude<CheckoutResult, Purchase> | "outage";

export interface CheckoutRequest {
  title: string;
  choose: (choice: CheckoutChoice) => void;
}

const purchasesByAccountId = new Map<string, Purchase>();
let plan: Plan | null = { priceText: "฿990", period: "month" };
let showCheckout: (request: CheckoutRequest) => void = ({ choose }) => choose("dismissed");

/** Registers the sheet in which a tester chooses the store's answer. */
export function setCheckoutPresenter(presenter: typeof showCheckout) {
  showCheckout = presenter;
}

async function runCheckout(title: string, accountId: string): Promise<CheckoutResult> {
  const choice = await new Promise<CheckoutChoice>((choose) => showCheckout({ title, choose }));
  if (choice === "outage") throw new Error("the fake store is unreachable");
  if (choice === "unavailable") plan = null;
  if (choice === "unavailable" || choice === "refused" || choice === "dismissed") return choice;

  // The format that the server's FakeReceiptVerifier accepts.
  const purchase = { status: choice, receipt: `test-receipt:${choice}:${accountId}` };
  purchasesByAccountId.set(accountId, purchase);
  return purchase;
}

export const fakeBilling: Billing = {
  getStatus: async (accountId) => ({
    plan,
    purchase: purchasesByAccountId.get(accountId) ?? null,
  }),
  purchase: (accountId) => runCheckout("Test checkout", accountId),
  async restore(accountId) {
    const result = await runCheckout("Test restore", accountId);
    return typeof result === "string" ? null : result;
  },
  manage: async (accountId) => void (await runCheckout("Test subscription settings", accountId)),
};
