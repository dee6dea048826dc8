import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

import {
  paywallClosed,
  type PaywallContext,
  paywallOpened,
  type SuspensionReason,
  suspensionReported,
} from "../api/globalErrors";
import { meApi } from "../api/me";
import { subscriptionsApi } from "../api/subscriptions";
import type { Me } from "../api/types";

export type SignOutReason = "requested" | "expired" | "suspended" | "deleted";

interface SessionState {
  /** "unavailable": the token cannot be read, or its account is neither cached nor reachable. */
  status: "starting" | "unavailable" | "signedOut" | "signedIn";
  token: string | null;
  me: Me | null;
  signOutReason: SignOutReason | null;
  /** It applies while `signOutReason` is "suspended". */
  suspensionReason: SuspensionReason;
  paywall: PaywallContext | null;
}

const initialState: SessionState = {
  status: "starting",
  token: null,
  me: null,
  signOutReason: null,
  suspensionReason: null,
  paywall: null,
};

const isMeResponse = isAnyOf(
  meApi.endpoints.changeEmail.matchFulfilled,
  meApi.endpoints.getMe.matchFulfilled,
  meApi.endpoints.updateFamilyProfile.matchFulfilled,
  meApi.endpoints.updatePreferences.matchFulfilled,
);

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    credentialsLoaded(state, { payload }: PayloadAction<{ token: string; me: Me | null }>) {
      Object.assign(state, payload);
    },
    sessionStarted(state) {
      state.status = "signedIn";
      state.signOutReason = null;
    },
    sessionUnavailable(state) {
      state.status = "unavailable";
    },
    sessionEnded: (_state, { payload }: PayloadAction<SignOutReason | null>) => ({
      ...initialState,
      status: "signedOut" as const,
      signOutReason: payload,
    }),
    signOutNoticeDismissed(state) {
      state.signOutReason = null;
    },
    meChanged(state, { payload }: PayloadAction<Me>) {
      state.me = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(suspensionReported, (state, { payload }) => {
        state.suspensionReason = payload;
      })
      .addCase(paywallOpened, (state, { payload }) => {
        state.paywall = payload;
      })
      .addCase(paywallClosed, (state) => {
        state.paywall = null;
      })
      .addMatcher(isMeResponse, (state, { payload }) => {
        state.me = payload;
      })
      // The request that the paywall interrupted resumes before the account is fetched again.
      .addMatcher(subscriptionsApi.endpoints.submitReceipt.matchFulfilled, (state, { payload }) => {
        if (state.me?.family) state.me.family.entitlement = payload.entitlement;
      }),
});

export const {
  credentialsLoaded,
  sessionStarted,
  sessionUnavailable,
  sessionEnded,
  signOutNoticeDismissed,
  meChanged,
} = sessionSlice.actions;
