import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { SignUp } from "../api/auth";
import type { UiLanguage } from "../api/types";
import { sessionEnded, sessionStarted, signOutNoticeDismissed } from "./sessionSlice";

/** What the user has entered before signing in. It is stored, so that it survives a restart. */
interface SignInState {
  /** `codeRequest` is set while the code screen is open. */
  codeRequest: { email: string; signUp?: SignUp; sentTimeMs: number } | null;
  /** A language chosen while signed out. It replaces the account's at sign-in. */
  chosenUiLang: UiLanguage | null;
  /** The unsent text of a suspended user's appeal. */
  appealText: string;
}

const initialState: SignInState = { codeRequest: null, chosenUiLang: null, appealText: "" };

export const signInSlice = createSlice({
  name: "signIn",
  initialState,
  reducers: {
    signInChanged(state, { payload }: PayloadAction<Partial<SignInState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, () => initialState)
      .addCase(sessionEnded, (state, { payload: reason }) => {
        // A launch without a token also ends the session: with no reason, or to reopen an appeal.
        const isLaunch = reason === null || (reason === "suspended" && state.appealText !== "");
        return isLaunch ? state : initialState;
      })
      // The phone's next user must not read the appeal.
      .addCase(signOutNoticeDismissed, (state) => {
        state.appealText = "";
      }),
});

export const { signInChanged } = signInSlice.actions;
