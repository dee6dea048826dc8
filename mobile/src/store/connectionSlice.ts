import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const initialState = { isOnline: true, isCellular: false, isServerReachable: true };

export const connectionSlice = createSlice({
  name: "connection",
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Partial<typeof initialState>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectIsOffline: (state) => !state.isOnline || !state.isServerReachable,
  },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
