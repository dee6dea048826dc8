/** Keeps the socket connected, and refreshes server state after any time without it. */
import { addListener, isRejectedWithValue } from "@reduxjs/toolkit";
import { AppState } from "react-native";

import { isRetryable } from "../adapters/apiErrors";
import { api } from "../api/client";
import { meApi } from "../api/me";
import { checkSessionRefusal } from "../api/refusals";
import type { ApiError } from "../api/types";
import type { SessionController } from "../auth/sessionContext";
import type { AppThunk } from "../store";
import { connectionChanged } from "../store/connectionSlice";
import { observeState } from "../store/observeState";

/** Connects now, without waiting for the backoff. */
export function connectSocket(): AppThunk {
  return (_dispatch, getState, { socket }) => {
    const { token } = getState().session;
    if (token) socket.connect(token);
  };
}

export const startConnection: SessionController = ({ store, adapters: { socket } }) => {
  let isSocketConnected = false;

  /** Refetches every query in use, except those that turn `refetchOnReconnect` off. */
  function refetchQueries() {
    // `onOnline` skips a request in flight, whose response may predate an event that was missed.
    for (const request of store.dispatch(api.util.getRunningQueriesThunk())) {
      void request.then(({ error }) => {
        const isRefused = error !== undefined && !isRetryable(error as ApiError);
        if (isSocketConnected && !isRefused) request.refetch();
      });
    }
    store.dispatch(api.internalActions.onOnline());
  }

  /** A handshake that stalls, or is closed without an error, takes Socket.IO 20 s to report. */
  function handleRequestError({ status }: ApiError) {
    if (status !== 0 || isSocketConnected) return;
    store.dispatch(connectionChanged({ isServerReachable: false }));
  }

  const meSubscription = store.dispatch(meApi.endpoints.getMe.initiate());
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState !== "active") return;
    store.dispatch(connectSocket());
    store.dispatch(api.util.invalidateTags(["Me", "Persisted"]));
  });
  return [
    socket.subscribe("connected", () => {
      isSocketConnected = true;
      store.dispatch(connectionChanged({ isServerReachable: true }));
      refetchQueries();
    }),
    socket.subscribe("disconnected", () => (isSocketConnected = false)),
    store.dispatch(
      addListener({
        predicate: (action) => isRejectedWithValue(action),
        effect: ({ payload }) => handleRequestError(payload as ApiError),
      }),
    ),
    socket.subscribe("connectionFailed", (error) => {
      store.dispatch(connectionChanged({ isServerReachable: !isRetryable(error) }));
      store.dispatch(checkSessionRefusal(error));
    }),
    socket.subscribe("me.updated", () => store.dispatch(api.util.invalidateTags(["Me"]))),
    observeState(
      store,
      (state) => state.connection.isOnline,
      (isOnline) => isOnline && store.dispatch(connectSocket()),
    ),
    meSubscription.unsubscribe,
    () => {
      isSocketConnected = false;
      appStateSubscription.remove();
      socket.disconnect();
      store.dispatch(connectionChanged({ isServerReachable: true }));
    },
  ];
};
