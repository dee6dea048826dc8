/** Refetches what depends on a family's account, whichever device or job changed it. */
import { addListener, isRejectedWithValue } from "@reduxjs/toolkit";

import { toApiError } from "../adapters/apiErrors";
import { invalidateTags } from "../api/client";
import { subscriptionsApi } from "../api/subscriptions";
import { ALL_TAGS, type Tag } from "../api/tags";
import type { SessionController } from "../auth/sessionContext";
import { getAccessEnd } from "../domain/subscriptions";
import type { RootState } from "../store";
import { observeState } from "../store/observeState";

// The delay stays below setTimeout's maximum of about 24 days.
const MAX_CHECK_DELAY_MS = 24 * 3600 * 1000;
// The phone's clock may be ahead of the server's, so a check that finds access is repeated.
const MIN_CHECK_DELAY_MS = 60_000;

const selectSubscriptionQuery = subscriptionsApi.endpoints.getSubscription.select();
const selectEntitlement = (state: RootState) => state.session.me?.family?.entitlement;

/** The account fields by which recommendations are scored and explained. */
function selectScoringKey({ session: { me } }: RootState): string {
  return [me?.family?.district, me?.uiLang, me?.chatLang].join();
}

export const startAccountSync: SessionController = ({ store, user }) => {
  if (user.role !== "family") return [];
  const dispatchInvalidation = (tags: readonly Tag[]) => store.dispatch(invalidateTags(tags));
  let checkTimer: ReturnType<typeof setTimeout> | undefined;

  /** Access that ends with the passing of time has no server event. */
  function scheduleAccessCheck() {
    clearTimeout(checkTimer);
    const { data: subscription } = selectSubscriptionQuery(store.getState());
    const accessEnd = subscription && getAccessEnd(subscription);
    if (!accessEnd) return;
    const remainingMs = Date.parse(accessEnd) - Date.now();
    const delayMs =
      remainingMs > 0 ? Math.min(remainingMs, MAX_CHECK_DELAY_MS) : MIN_CHECK_DELAY_MS;
    checkTimer = setTimeout(() => {
      dispatchInvalidation(["Me"]);
      scheduleAccessCheck();
    }, delayMs);
  }

  function handleRequestError(error: unknown) {
    const isSubscriber = selectEntitlement(store.getState()) === "subscriber";
    if (isSubscriber && toApiError(error)?.status === 402) dispatchInvalidation(["Me"]);
  }

  return [
    store.dispatch(subscriptionsApi.endpoints.getSubscription.initiate()).unsubscribe,
    observeState(store, (state) => selectSubscriptionQuery(state).data, scheduleAccessCheck),
    observeState(store, selectEntitlement, () => dispatchInvalidation(ALL_TAGS)),
    observeState(store, selectScoringKey, () => dispatchInvalidation(["Feed", "Recommendations"])),
    store.dispatch(
      addListener({
        predicate: (action) => isRejectedWithValue(action),
        effect: ({ payload }) => handleRequestError(payload),
      }),
    ),
    () => clearTimeout(checkTimer),
  ];
};
