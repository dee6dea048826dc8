import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { type FeedFilters, NO_FILTERS } from "../domain/feedFilters";

/** Kept between launches. */
export interface FeedSettings {
  filters: FeedFilters;
  isMuted: boolean;
  isHintDismissed: boolean;
}

interface FeedState {
  settings: FeedSettings;
  /** Swiped since launch. Loaded pages still contain them, and so may a response in flight. */
  swipedHelperIds: string[];
}

const initialState: FeedState = {
  settings: { filters: NO_FILTERS, isMuted: true, isHintDismissed: false },
  swipedHelperIds: [],
};

export const feedSlice = createSlice({
  name: "feed",
  initialState,
  reducers: {
    feedSettingsChanged(state, { payload }: PayloadAction<Partial<FeedSettings>>) {
      Object.assign(state.settings, payload);
    },
    helperSwiped(state, { payload: helperId }: PayloadAction<string>) {
      state.swipedHelperIds.push(helperId);
    },
    helperRestored(state, { payload: helperId }: PayloadAction<string>) {
      state.swipedHelperIds = state.swipedHelperIds.filter((id) => id !== helperId);
    },
    swipesSynchronized(state) {
      state.swipedHelperIds = [];
    },
  },
});

export const { feedSettingsChanged, helperSwiped, helperRestored, swipesSynchronized } =
  feedSlice.actions;
