import type { BillingAdapters } from "mobile/src/adapters/billing";

export const billingAdapters: BillingAdapters = {};
