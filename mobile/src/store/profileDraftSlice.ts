import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { EditorStep, ProfileValues } from "../domain/helperProfile";

export interface EditorPosition {
  step: EditorStep;
  /** Once the summary has been reached, each step returns to it. */
  isRevising: boolean;
}

export interface ProfileDraft {
  /** The submission that the draft changes, or 0. */
  submissionNumber: number;
  values: ProfileValues;
  /** The saved values that the draft started from. A draft of release 1.0.0 has none. */
  baseValues?: ProfileValues;
  position: EditorPosition;
}

/** Without `baseValues`, a draft cannot be merged into a later submission. */
export function isDraftUsable(
  draft: ProfileDraft | null,
  submissionNumber: number,
): draft is ProfileDraft {
  return draft?.baseValues !== undefined || draft?.submissionNumber === submissionNumber;
}

export const profileDraftSlice = createSlice({
  name: "profileDraft",
  initialState: null as ProfileDraft | null,
  reducers: {
    profileDraftChanged: (_draft, { payload }: PayloadAction<ProfileDraft | null>) => payload,
  },
});

export const { profileDraftChanged } = profileDraftSlice.actions;
