import type { Plan } from "../adapters/billing";
import type { Subscription } from "../api/types";
import { getBangkokNow } from "./dates";

export interface SubscriptionSummary {
  state: "active" | "granted" | "cancelled" | "pastDue" | "unpaid" | "ended";
  /** When the subscription renews, or when access ends or ended. */
  date: string;
}

/** Returns null for a family that has never subscribed. */
export function summarizeSubscription(subscription: Subscription): SubscriptionSummary | null {
  const { status, periodEnd, gracePeriodEnd, isGrant } = subscription;
  const hasAccess = subscription.entitlement === "subscriber";
  if (periodEnd === null) return null;
  if (gracePeriodEnd) return { state: hasAccess ? "pastDue" : "unpaid", date: gracePeriodEnd };
  if (!hasAccess) return { state: "ended", date: periodEnd };
  if (status === "cancelled") return { state: "cancelled", date: periodEnd };
  return { state: isGrant ? "granted" : "active", date: periodEnd };
}

/** Returns the date of the first renewal of a purchase made today. */
export function getFirstRenewalDate({ period }: Plan): string {
  return getBangkokNow()
    .plus({ [period]: 1 })
    .toISODate();
}

/** Returns when the current access ends by itself, or null if there is none or it renews. */
export function getAccessEnd(subscription: Subscription): string | null {
  const summary = summarizeSubscription(subscription);
  const isEnding = subscription.entitlement === "subscriber" && summary?.state !== "active";
  return summary && isEnding ? summary.date : null;
}
