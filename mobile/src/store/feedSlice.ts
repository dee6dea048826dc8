import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { isHelperUnavailable } from "../api/helperCards";
import { isPermanentSwipeError, swipesApi } from "../api/swipes";
import type { SwipeDecision } from "../api/types";
import { type FeedFilters, NO_FILTERS } from "../domain/feedFilters";
import type { FamilyNeeds } from "../domain/jobPosts";
import type { Swipe } from "../domain/outbox";

/** These settings persist between launches. */
export interface FeedSettings {
  filters: FeedFilters;
  isMuted: boolean;
  isHintDismissed: boolean;
  /** The answers from onboarding, until the family publishes a post. */
  postDraft: FamilyNeeds | null;
}

interface FeedState {
  settings: FeedSettings;
  /**
   * The helpers whose swipe was acknowledged since launch. Loaded and pending pages may contain
   * them.
   */
  swipedHelperIds: string[];
  /** The swipe that Undo takes back. */
  lastSwipe: (Swipe & { decision: SwipeDecision }) | null;
}

const initialState: FeedState = {
  settings: { filters: NO_FILTERS, isMuted: true, isHintDismissed: false, postDraft: null },
  swipedHelperIds: [],
  lastSwipe: null,
};

const { setSwipe } = swipesApi.endpoints;

export const feedSlice = createSlice({
  name: "feed",
  initialState,
  reducers: {
    feedSettingsChanged(state, { payload }: PayloadAction<Partial<FeedSettings>>) {
      Object.assign(state.settings, payload);
      // The new filters may hide the card that Undo would return.
      if (payload.filters) state.lastSwipe = null;
    },
    lastSwipeChanged(state, { payload }: PayloadAction<FeedState["lastSwipe"]>) {
      state.lastSwipe = payload;
    },
    swipesSynchronized(state) {
      state.swipedHelperIds = [];
      state.lastSwipe = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(setSwipe.matchFulfilled, (state, { meta }) => {
        const { helperId, decision } = meta.arg.originalArgs;
        state.swipedHelperIds = state.swipedHelperIds.filter((id) => id !== helperId);
        if (decision) state.swipedHelperIds.push(helperId);
      })
      .addMatcher(setSwipe.matchRejected, (state, { meta, payload: error }) => {
        const { helperId } = meta.arg.originalArgs;
        if (!isPermanentSwipeError(error)) return;
        if (isHelperUnavailable(error)) state.swipedHelperIds.push(helperId);
        if (state.lastSwipe?.helperId === helperId) state.lastSwipe = null;
      }),
});

export const { feedSettingsChanged, lastSwipeChanged, swipesSynchronized } = feedSlice.actions;
