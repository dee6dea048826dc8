/** Keeps the socket connected, and refreshes server state after any time without it. */
import { AppState } from "react-native";

import { isRetryable } from "../adapters/apiErrors";
import { api } from "../api/client";
import { meApi } from "../api/me";
import { checkSessionRefusal } from "../api/refusals";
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
  const meSubscription = store.dispatch(meApi.endpoints.getMe.initiate());
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState !== "active") return;
    store.dispatch(connectSocket());
    store.dispatch(api.util.invalidateTags(["Me", "Persisted"]));
  });
  const unsubscribers = [
    socket.subscribe("connected", () => {
      store.dispatch(connectionChanged({ isServerReachable: true }));
      // Refetches every query in use, except those that turn refetchOnReconnect off.
      store.dispatch(api.internalActions.onOnline());
    }),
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
  ];

  return () => {
    meSubscription.unsubscribe();
    appStateSubscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    socket.disconnect();
    store.dispatch(connectionChanged({ isServerReachable: true }));
  };
};
