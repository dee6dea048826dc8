import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { EditorStep, ProfileValues } from "../domain/helperProfile";

export interface EditorPosition {
  step: EditorStep;
  /** Once the summary has been reached, each step returns to it. */
  isRevising: boolean;
}

export interface ProfileDraft {
  /** The submission that the draft changes, or 0. A later submission makes the draft obsolete. */
  submissionNumber: number;
  values: ProfileValues;
  position: EditorPosition;
}

export const profileDraftSlice = createSlice({
  name: "profileDraft",
  initialState: null as ProfileDraft | null,
  reducers: {
    profileDraftChanged: (_draft, { payload }: PayloadAction<ProfileDraft | null>) => payload,
  },
});

export const { profileDraftChanged } = profileDraftSlice.actions;
