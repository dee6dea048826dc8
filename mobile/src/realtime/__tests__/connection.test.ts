import { chatsApi } from "../../api/chats";
import { meApi } from "../../api/me";
import type { ChatDetail } from "../../api/types";
import { connectionChanged, selectIsOffline } from "../../store/connectionSlice";
import { controlAppState } from "../../test-utils/calls";
import { buildChat } from "../../test-utils/chats";
import { createFakeAdapters } from "../../test-utils/fakes";
import { buildApiError } from "../../test-utils/fakes/server";
import { startSession } from "../../test-utils/startSession";
import { buildFamily } from "../../test-utils/users";

const CHAT_ROUTE = "GET /chats/chat-1";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask"] }));
afterEach(() => jest.useRealTimers());

async function startConnectedSession() {
  const adapters = createFakeAdapters();
  const { store, stopApp } = await startSession(adapters, buildFamily());
  await jest.advanceTimersByTimeAsync(0);
  return {
    store,
    stopApp,
    getChat: () => chatsApi.endpoints.getChat.select("chat-1")(store.getState()).data,
    server: adapters.server,
    isOffline: () => selectIsOffline(store.getState()),
    /** The request fails with a network error unless the test sets a handler. */
    fetchChat: () => store.dispatch(chatsApi.endpoints.getChat.initiate("chat-1")),
  };
}

test("a network error without a socket shows the app as offline", async () => {
  const { server, isOffline, fetchChat } = await startConnectedSession();
  server.sendEvent("disconnected");

  await fetchChat();

  expect(isOffline()).toBe(true);
});

test("a network error beside a connected socket leaves the app online", async () => {
  const { isOffline, fetchChat } = await startConnectedSession();

  await fetchChat();

  expect(isOffline()).toBe(false);
});

test("a connection that fails with a server error shows the app as offline", async () => {
  const { server, isOffline } = await startConnectedSession();

  server.sendEvent("connectionFailed", buildApiError(503, "unknown"));

  expect(isOffline()).toBe(true);
});

test("a reconnect shows the app as online", async () => {
  const { server, isOffline } = await startConnectedSession();
  server.sendEvent("connectionFailed", buildApiError(503, "unknown"));

  server.sendEvent("connected");

  expect(isOffline()).toBe(false);
});

test("a return to the network connects without waiting for the backoff", async () => {
  const { server, store } = await startConnectedSession();
  store.dispatch(connectionChanged({ isOnline: false }));

  store.dispatch(connectionChanged({ isOnline: true }));

  expect(server.socket.connect).toHaveBeenCalledTimes(2);
});

test("a return to the foreground refetches the account", async () => {
  const setAppState = controlAppState();
  const { server, store } = await startConnectedSession();
  server.setHandler("GET /me", buildFamily({ displayName: "Emma B" }));

  setAppState("active");
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().session.me!.family!.displayName).toBe("Emma B");
});

test("an event refreshes the account while another request is in flight", async () => {
  const { server, store } = await startConnectedSession();
  server.setHandler("GET /me/export", () => new Promise(() => undefined));
  store.dispatch(meApi.endpoints.getExport.initiate());
  server.setHandler("GET /me", buildFamily({ displayName: "Emma B" }));

  server.sendEvent("me.updated");
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().session.me!.family!.displayName).toBe("Emma B");
});

describe("a request that is in flight when the socket connects", () => {
  async function connectDuringRequest(respond: () => ChatDetail | Promise<ChatDetail>) {
    const session = await startConnectedSession();
    session.server.setHandler(CHAT_ROUTE, async () => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      return respond();
    });
    session.fetchChat();
    await jest.advanceTimersByTimeAsync(50);
    session.server.setHandler(CHAT_ROUTE, buildChat({ unreadCount: 1 }));
    session.server.sendEvent("connected");
    return session;
  }

  test.each([
    ["a response", () => buildChat({ unreadCount: 0 })],
    ["a network error", () => Promise.reject(buildApiError(0, "network"))],
  ])("is repeated after %s", async (_outcome, respond) => {
    const { getChat } = await connectDuringRequest(respond);

    await jest.advanceTimersByTimeAsync(100);

    expect(getChat()?.unreadCount).toBe(1);
  });

  test("is not repeated after an error response", async () => {
    const { server } = await connectDuringRequest(() =>
      Promise.reject(buildApiError(404, "not_found")),
    );

    await jest.advanceTimersByTimeAsync(100);

    expect(server.getRequests(CHAT_ROUTE)).toHaveLength(1);
  });

  test("is not repeated after the session has stopped", async () => {
    const { server, stopApp } = await connectDuringRequest(() => buildChat());

    stopApp();
    await jest.advanceTimersByTimeAsync(100);

    expect(server.getRequests(CHAT_ROUTE)).toHaveLength(1);
  });
});

describe("after an automatic reconnect", () => {
  beforeEach(() => jest.spyOn(Math, "random").mockReturnValue(0.5));
  afterEach(() => jest.mocked(Math.random).mockRestore());

  async function startReconnectedSession() {
    const session = await startConnectedSession();
    const handleRequest = jest.fn(() => buildFamily());
    session.server.setHandler("GET /me", handleRequest);
    for (const eventName of ["disconnected", "reconnecting", "connected"] as const) {
      session.server.sendEvent(eventName);
    }
    return { ...session, handleRequest };
  }

  test.each([
    [2499, 0],
    [2500, 1],
  ])(
    "%i ms into a random delay of 2,500 ms, %i refetches ran",
    async (elapsedMs, expectedCount) => {
      const { handleRequest } = await startReconnectedSession();

      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(handleRequest).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test("a connection that the app requested refetches at once", async () => {
    const { server, handleRequest } = await startReconnectedSession();

    server.sendEvent("connected");
    await jest.advanceTimersByTimeAsync(0);

    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  test("the end of the session cancels the refetch", async () => {
    const { stopApp, handleRequest } = await startReconnectedSession();

    stopApp();
    await jest.advanceTimersByTimeAsync(5000);

    expect(handleRequest).not.toHaveBeenCalled();
  });
});
