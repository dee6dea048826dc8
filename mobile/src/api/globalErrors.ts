/** The API errors that concern the whole app rather than one screen: 401, suspension and 402. */
import { addListener, createAction } from "@reduxjs/toolkit";

import type { ApiThunk } from "./thunk";
import type { ApiError, Schemas } from "./types";

export interface PaywallContext {
  /** The helper whom the family was trying to reach. */
  helperName?: string;
}

export const sessionRejected = createAction<"expired" | "suspended">("session/rejected");
export type SuspensionReason = Schemas["AdminUserResponse"]["suspensionReason"];

export const suspensionReported = createAction<SuspensionReason>("session/suspensionReported");
export const paywallOpened = createAction<PaywallContext>("paywall/opened");
export const paywallClosed = createAction("paywall/closed");

/** Ends the session if `error` says that it is no longer valid. */
export function endSessionOnAuthError(error: ApiError): ApiThunk {
  return (dispatch) => {
    if (error.code === "invalid_token") dispatch(sessionRejected("expired"));
    if (error.code !== "account_suspended") return;
    dispatch(sessionRejected("suspended"));
    // This comes second, since the end of a session resets the store.
    dispatch(suspensionReported((error.details.reason ?? null) as SuspensionReason));
  };
}

/** Shows the paywall. Resolves when it closes, with whether the family is now a subscriber. */
export function showPaywall(context: PaywallContext = {}): ApiThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    new Promise((resolve) => {
      dispatch(
        addListener({
          actionCreator: paywallClosed,
          effect: (_action, { unsubscribe }) => {
            unsubscribe();
            resolve(getState().session.me?.family?.entitlement === "subscriber");
          },
        }),
      );
      dispatch(paywallOpened(context));
    });
}
