import type { Billing } from "../billing";

/** `Billing` without a vendor: it sells nothing, and an admin grants subscriptions. */
export const unavailableBilling: Billing = {
  getStatus: async () => ({ plan: null, purchase: null }),
  purchase: async () => "unavailable",
  restore: async () => null,
  manage: async () => undefined,
};
