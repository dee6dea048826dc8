import { createSlice, isRejectedWithValue, type PayloadAction } from "@reduxjs/toolkit";

import { isUpdateRequiredError } from "../adapters/apiErrors";

const initialState = {
  isOnline: true,
  isCellular: false,
  isServerReachable: true,
  isUpdateRequired: false,
};

export const connectionSlice = createSlice({
  name: "connection",
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Partial<typeof initialState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isRejectedWithValue, (state, { payload }) => {
      if (isUpdateRequiredError(payload)) state.isUpdateRequired = true;
    }),
  selectors: {
    selectIsOffline: (state) => !state.isOnline || !state.isServerReachable,
  },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
