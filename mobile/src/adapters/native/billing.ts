import type { BillingAdapters } from "../billing";

/** `Billing` without a vendor: it sells nothing, and an admin grants subscriptions. */
export const billingAdapters: BillingAdapters = {
  billing: {
    getStatus: async () => ({ plan: null, purchase: null }),
    purchase: async () => "unavailable",
    restore: async () => null,
    manage: async () => undefined,
  },
};
