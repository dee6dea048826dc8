import { chatsApi } from "../../api/chats";
import { selectIsOffline } from "../../store/connectionSlice";
import { createFakeAdapters } from "../../test-utils/fakes";
import { createRefusal } from "../../test-utils/fakes/server";
import { startSession } from "../../test-utils/startSession";
import { buildFamily } from "../../test-utils/users";

async function startConnectedSession() {
  const adapters = createFakeAdapters();
  const { store } = await startSession(adapters, buildFamily());
  return {
    server: adapters.server,
    isOffline: () => selectIsOffline(store.getState()),
    /** It fails with a network error unless the test sets a handler. */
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

test("a reconnect shows the app as online", async () => {
  const { server, isOffline } = await startConnectedSession();
  server.sendEvent("connectionFailed", createRefusal(503, "unknown"));
  expect(isOffline()).toBe(true);

  server.sendEvent("connected");

  expect(isOffline()).toBe(false);
});
