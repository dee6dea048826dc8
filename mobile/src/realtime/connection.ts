/** Keeps the socket connected, and refreshes server state after any time without it. */
import { addListener, isRejectedWithValue } from "@reduxjs/toolkit";
import { AppState } from "react-native";

import { isRetryable, isUpdateRequiredError, toApiError } from "../adapters/apiErrors";
import { api, invalidateTags } from "../api/client";
import { endSessionOnAuthError } from "../api/globalErrors";
import { meApi } from "../api/me";
import { ALL_TAGS } from "../api/tags";
import { translationsApi } from "../api/translations";
import type { SessionController } from "../auth/sessionContext";
import type { AppThunk } from "../store";
import { connectionChanged } from "../store/connectionSlice";
import { observeState } from "../store/observeState";

/**
 * A random delay up to this spreads the refetches of the apps that lost the same server. An open
 * chat catches up at once.
 */
const MAX_REFETCH_DELAY_MS = 5000;

/** Connects now, without waiting for the backoff. */
export function connectSocket(): AppThunk {
  return (_dispatch, getState, { socket }) => {
    const { token } = getState().session;
    if (token) socket.connect(token);
  };
}

export const startConnection: SessionController = ({ store, adapters: { socket } }) => {
  let isSocketConnected = false;
  let isAutomaticReconnect = false;
  let refetchTimer: ReturnType<typeof setTimeout> | undefined;

  /** Refetches every query in use, except those that turn `refetchOnReconnect` off. */
  function refetchQueries() {
    // `onOnline` skips a request in flight, whose response may predate an event that was missed.
    for (const request of store.dispatch(api.util.getRunningQueriesThunk())) {
      // No event outdates a translation.
      const { endpointName } = store.getState().api.queries[request.queryCacheKey] ?? {};
      if (endpointName === translationsApi.endpoints.getTranslation.name) continue;
      void request.then(({ error }) => {
        const isRejected = error !== undefined && !isRetryable(error);
        if (isSocketConnected && !isRejected) request.refetch();
      });
    }
    store.dispatch(api.internalActions.onOnline());
  }

  function handleConnect() {
    isSocketConnected = true;
    store.dispatch(connectionChanged({ isServerReachable: true, isUpdateRequired: false }));
    clearTimeout(refetchTimer);
    if (isAutomaticReconnect) {
      refetchTimer = setTimeout(refetchQueries, MAX_REFETCH_DELAY_MS * Math.random());
    } else {
      refetchQueries();
    }
    isAutomaticReconnect = false;
  }

  /** A handshake that stalls, or is closed without an error, takes Socket.IO 20 s to report. */
  function handleRequestError(error: unknown) {
    if (toApiError(error)?.status !== 0 || isSocketConnected) return;
    store.dispatch(connectionChanged({ isServerReachable: false }));
  }

  const meSubscription = store.dispatch(meApi.endpoints.getMe.initiate());
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState !== "active") return;
    store.dispatch(connectSocket());
    store.dispatch(invalidateTags(ALL_TAGS));
  });
  return [
    socket.subscribe("reconnecting", () => (isAutomaticReconnect = true)),
    socket.subscribe("connected", handleConnect),
    socket.subscribe("disconnected", () => (isSocketConnected = false)),
    store.dispatch(
      addListener({
        predicate: (action) => isRejectedWithValue(action),
        effect: ({ payload }) => handleRequestError(payload),
      }),
    ),
    socket.subscribe("connectionFailed", (error) => {
      store.dispatch(connectionChanged({ isServerReachable: !isRetryable(error) }));
      if (isUpdateRequiredError(error))
        store.dispatch(connectionChanged({ isUpdateRequired: true }));
      store.dispatch(endSessionOnAuthError(error));
    }),
    observeState(
      store,
      (state) => state.connection.isOnline,
      (isOnline) => isOnline && store.dispatch(connectSocket()),
    ),
    meSubscription.unsubscribe,
    () => {
      isSocketConnected = false;
      clearTimeout(refetchTimer);
      appStateSubscription.remove();
      socket.disconnect();
      store.dispatch(connectionChanged({ isServerReachable: true }));
    },
  ];
};
