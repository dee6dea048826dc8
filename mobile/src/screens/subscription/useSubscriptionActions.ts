import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters";
import type { Purchase } from "../../adapters/billing";
import {
  BILLING_OUTAGE,
  subscriptionsApi,
  useGetBillingStatusQuery,
  useSubmitReceiptMutation,
} from "../../api/subscriptions";
import { getErrorMessage } from "../../i18n/labels";
import { useAppDispatch, useMe } from "../../store/hooks";

export type SubscriptionActions = ReturnType<typeof useSubscriptionActions>;

/** Runs the store's flows and sends their receipts to the server. */
export function useSubscriptionActions(onAccessGranted: () => void) {
  const { t } = useTranslation();
  const { billing } = useAdapters();
  const dispatch = useAppDispatch();
  const me = useMe();
  const billingQuery = useGetBillingStatusQuery(me.id);
  const [submitReceipt] = useSubmitReceiptMutation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  /** Resolves with whether the family has access afterwards. */
  async function submitPurchase({ receipt }: Purchase): Promise<boolean> {
    const { entitlement } = await submitReceipt(receipt).unwrap();
    const hasAccess = entitlement === "subscriber";
    if (hasAccess && me.family?.entitlement !== "subscriber") onAccessGranted();
    return hasAccess;
  }

  async function purchaseSubscription() {
    // A payment whose receipt never reached the server must not be charged again.
    const { purchase } = await billing.getStatus(me.id).catch(throwBillingOutage);
    if (purchase?.status === "active" && (await submitPurchase(purchase))) return;

    const result = await billing.purchase(me.id).catch(throwBillingOutage);
    if (result === "refused") setErrorMessage(t("subscription.refused"));
    if (typeof result === "string") return;
    if (!(await submitPurchase(result))) setErrorMessage(t("subscription.noActivePurchase"));
  }

  async function restorePurchase() {
    const purchase = await billing.restore(me.id).catch(throwBillingOutage);
    const hasAccess = purchase !== null && (await submitPurchase(purchase));
    if (!hasAccess) setErrorMessage(t("subscription.noActivePurchase"));
  }

  async function manageSubscription() {
    await billing.manage(me.id).catch(throwBillingOutage);
    const { purchase } = await billing.getStatus(me.id).catch(throwBillingOutage);
    if (purchase) await submitPurchase(purchase);
  }

  async function runAction(action: () => Promise<void>) {
    if (isBusy) return;
    setIsBusy(true);
    setErrorMessage(null);
    await action().catch((error) => setErrorMessage(getErrorMessage(t, error)));
    setIsBusy(false);
    dispatch(subscriptionsApi.util.prefetch("getBillingStatus", me.id, { force: true }));
  }

  return {
    billingQuery,
    errorMessage,
    isBusy,
    purchaseSubscription: () => runAction(purchaseSubscription),
    restorePurchase: () => runAction(restorePurchase),
    manageSubscription: () => runAction(manageSubscription),
  };
}

function throwBillingOutage(): never {
  throw BILLING_OUTAGE;
}
