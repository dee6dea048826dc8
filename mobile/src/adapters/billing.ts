import type { Schemas } from "../api/types";

export interface Plan {
  /** The price as the store formats it, with its currency. */
  priceText: string;
  period: "month" | "year";
}

/** The app only forwards `receipt`. The server decides what it grants. */
export interface Purchase {
  status: Schemas["SubscriptionResponse"]["status"];
  receipt: string;
}

export interface BillingStatus {
  /** The plan is null if nothing can be bought in this app. */
  plan: Plan | null;
  purchase: Purchase | null;
}

export type CheckoutResult = Purchase | "dismissed" | "refused" | "unavailable";

/** The store that sells the subscription. Every method rejects while it is unreachable. */
export interface Billing {
  getStatus(accountId: string): Promise<BillingStatus>;
  purchase(accountId: string): Promise<CheckoutResult>;
  /** Resolves with null if the store account has no purchase. */
  restore(accountId: string): Promise<Purchase | null>;
  /** Opens the store's subscription settings, and resolves when the user returns. */
  manage(accountId: string): Promise<void>;
}
