import { io } from "socket.io-client";

import { createApiError, isRetryable, NETWORK_ERROR } from "../apiErrors";
import type { ClientEventReplies, RealtimeSocket, SocketEvents } from "../platform";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
/**
 * The first retry's delay is uniform from 0 to twice this, since a server drops all its sockets at
 * once.
 */
const MEAN_RECONNECTION_DELAY_MS = 3000;
const MAX_RECONNECTION_DELAY_MS = 10_000;

interface Acknowledgement<Body = unknown> {
  status: number;
  body: Body;
}

export function createSocket(apiUrl: string, appVersion: string): RealtimeSocket {
  const socket = io(apiUrl, {
    autoConnect: false,
    transports: ["websocket"],
    reconnectionDelay: MEAN_RECONNECTION_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    randomizationFactor: 1,
  });
  const subscriptions = new Set<{ eventName: string; listener: (payload: never) => void }>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function notifyListeners(eventName: keyof SocketEvents, payload?: unknown) {
    for (const subscription of [...subscriptions]) {
      if (subscription.eventName === eventName) subscription.listener(payload as never);
    }
  }

  /** Disconnecting first cancels a pending backoff. */
  function reconnectSocket() {
    socket.disconnect().connect();
  }

  socket.onAny(notifyListeners);
  socket.io.on("reconnect", () => notifyListeners("reconnecting"));
  socket.on("connect", () => notifyListeners("connected"));
  socket.on("disconnect", (reason) => {
    notifyListeners("disconnected");
    // Socket.IO does not reconnect after the server closes the socket. A new handshake's error
    // gives the cause.
    if (reason === "io server disconnect") socket.connect();
  });
  socket.on("connect_error", ({ data }: Error & { data?: Acknowledgement }) => {
    const error = data ? createApiError(data.status, data.body) : NETWORK_ERROR;
    // Socket.IO does not retry a rejected handshake, although a 5xx is temporary.
    if (!socket.active && isRetryable(error)) {
      retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS * Math.random());
    }
    notifyListeners("connectionFailed", error);
  });

  return {
    connect(token) {
      if (socket.connected) return;
      socket.auth = { token, appVersion };
      socket.io.opts.extraHeaders = { Authorization: `Bearer ${token}` };
      reconnectSocket();
    },
    disconnect() {
      clearTimeout(retryTimer);
      socket.disconnect();
    },
    subscribe(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
    async emit(eventName, payload) {
      // Socket.IO would buffer the event and send it late, when a call invite is stale.
      if (!socket.connected) throw NETWORK_ERROR;
      const connectionId = socket.id;
      const acknowledgement: Acknowledgement<ClientEventReplies[typeof eventName]> = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(eventName as string, payload)
        .catch(() => {
          // A network change leaves the connection half-open, which pings detect only after 45 s.
          if (socket.id === connectionId) reconnectSocket();
          throw NETWORK_ERROR;
        });
      if (acknowledgement.status >= 400) {
        throw createApiError(acknowledgement.status, acknowledgement.body);
      }
      return acknowledgement.body;
    },
  };
}
