import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { UiLanguage } from "../api/types";
import type { ThemeMode } from "../theme/useTheme";

/** Settings of this phone, kept across accounts. */
interface Preferences {
  uiLang: UiLanguage;
  themeMode: ThemeMode;
  isDataSaverOn: boolean;
  wasHeadsetAccessOffered: boolean;
}

const initialState: Preferences = {
  uiLang: "en",
  themeMode: "system",
  isDataSaverOn: false,
  wasHeadsetAccessOffered: false,
};

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
