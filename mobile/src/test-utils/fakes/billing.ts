import type { Billing, Plan, Purchase } from "../../adapters/billing";

export const MONTHLY_PLAN: Plan = { priceText: "฿990", period: "month" };
export const ACTIVE_PURCHASE: Purchase = { status: "active", receipt: "receipt-1" };

export function createFakeBilling(): jest.Mocked<Billing> {
  return {
    getStatus: jest.fn().mockResolvedValue({ plan: MONTHLY_PLAN, purchase: null }),
    purchase: jest.fn().mockResolvedValue(ACTIVE_PURCHASE),
    restore: jest.fn().mockResolvedValue(null),
    manage: jest.fn().mockResolvedValue(undefined),
  };
}
