import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from "@reduxjs/toolkit";

import type { Adapters } from "../adapters";
import { api } from "../api/client";
import { callSlice } from "./callSlice";
import { chatSlice } from "./chatSlice";
import { connectionSlice } from "./connectionSlice";
import { feedSlice } from "./feedSlice";
import { outboxSlice } from "./outboxSlice";
import { preferencesSlice } from "./preferencesSlice";
import { profileDraftSlice } from "./profileDraftSlice";
import { sessionEnded, sessionSlice } from "./sessionSlice";
import { signInSlice } from "./signInSlice";
import { systemNotificationSlice } from "./systemNotificationSlice";
import { translationSlice } from "./translationSlice";

const combinedReducer = combineSlices(
  api,
  callSlice,
  chatSlice,
  connectionSlice,
  feedSlice,
  outboxSlice,
  preferencesSlice,
  profileDraftSlice,
  sessionSlice,
  signInSlice,
  systemNotificationSlice,
  translationSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** When a session ends, only the state that belongs to the phone remains. */
function reduceRootState(state: RootState | undefined, action: UnknownAction): RootState {
  const retainedState =
    state && sessionEnded.match(action)
      ? { preferences: state.preferences, connection: state.connection, signIn: state.signIn }
      : state;
  return combinedReducer(retainedState, action);
}

export function createStore(adapters: Adapters) {
  return configureStore({
    reducer: reduceRootState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: adapters },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
    // The default waits for an animation frame, which never comes in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: "tick" } }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore["dispatch"];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Adapters, UnknownAction>;
