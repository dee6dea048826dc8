import type { BillingAdapters } from "../billing";

export const billingAdapters: BillingAdapters = {};
