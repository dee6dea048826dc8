import { createSlice } from "@reduxjs/toolkit";

export const profileDraftSlice = createSlice({
  name: "profileDraft",
  initialState: {},
  reducers: {},
});
