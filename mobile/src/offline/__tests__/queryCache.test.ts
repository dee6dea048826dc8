import { chatsApi } from "../../api/chats";
import { api } from "../../api/client";
import { selectListedChat } from "../../realtime/chatUpdates";
import { buildMessages, disconnectChatServer, serveChat } from "../../test-utils/chats";
import { createFakeAdapters } from "../../test-utils/fakes";
import { createRefusal } from "../../test-utils/fakes/server";
import { startSession } from "../../test-utils/startSession";
import { buildFamily } from "../../test-utils/users";

const { getNotes } = api.injectEndpoints({
  endpoints: (build) => ({
    getNotes: build.query({ query: () => ({ url: "/notes" }), providesTags: ["Persisted"] }),
  }),
}).endpoints;

const refuseWith = (status, code) => () => Promise.reject(createRefusal(status, code));
const selectNotes = (store) => getNotes.select(undefined)(store.getState()).data;
const findNotesKey = async ({ storage }) =>
  (await storage.getAllKeys()).find((key) => key.includes("getNotes"));

async function startWithCachedNotes() {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /notes", ["note"]);
  const session = await startSession(adapters, buildFamily());
  await session.store.dispatch(getNotes.initiate(undefined));
  adapters.server.setHandler("GET /notes", refuseWith(0, "network"));
  return { adapters, ...session };
}

test("a persisted query opens after a restart without a network", async () => {
  const { adapters, stopApp } = await startWithCachedNotes();
  stopApp();

  const { store } = await startSession(adapters, buildFamily());

  expect(selectNotes(store)).toEqual(["note"]);
});

test("a persisted query that the server refuses is not restored", async () => {
  const { adapters, store, stopApp } = await startWithCachedNotes();
  adapters.server.setHandler("GET /notes", refuseWith(404, "not_found"));
  await store.dispatch(getNotes.initiate(undefined));
  stopApp();

  const restarted = await startSession(adapters, buildFamily());

  expect(selectNotes(restarted.store)).toBeUndefined();
});

test("a refused query is not stored again by a later network error", async () => {
  const { adapters, store, stopApp } = await startWithCachedNotes();
  adapters.server.setHandler("GET /notes", refuseWith(404, "not_found"));
  await store.dispatch(getNotes.initiate(undefined));
  adapters.server.setHandler("GET /notes", refuseWith(0, "network"));
  await store.dispatch(getNotes.initiate(undefined));
  stopApp();

  const restarted = await startSession(adapters, buildFamily());

  expect(selectNotes(restarted.store)).toBeUndefined();
});

test("an unreadable stored query does not stop the session from starting", async () => {
  const { adapters, stopApp } = await startWithCachedNotes();
  stopApp();
  await adapters.storage.setItem(await findNotesKey(adapters), "{truncated");

  const { store } = await startSession(adapters, buildFamily());

  expect(store.getState().session.status).toBe("signedIn");
});

test("a restart does not write an unchanged query again", async () => {
  const { adapters, stopApp } = await startWithCachedNotes();
  stopApp();
  const setItem = jest.spyOn(adapters.storage, "setItem");

  await startSession(adapters, buildFamily());

  expect(setItem).not.toHaveBeenCalledWith(await findNotesKey(adapters), expect.anything());
});

test("the list of chats opens after a restart without a network", async () => {
  const { adapters, store, stopApp } = await startWithCachedNotes();
  serveChat(adapters, buildMessages(1, 3));
  await store.dispatch(chatsApi.endpoints.listChats.initiate());
  stopApp();
  disconnectChatServer(adapters);

  const restarted = await startSession(adapters, buildFamily());

  expect(selectListedChat(restarted.store.getState(), "chat-1").lastMessage.text).toBe("Message 3");
});

test("a stored query of an endpoint that no longer exists is removed", async () => {
  const adapters = createFakeAdapters();
  const key = "waijai:1:family-1:cache:query:getRetired(undefined)";
  await adapters.storage.setItem(key, '{"endpointName":"getRetired","value":[],"storedAt":1}');

  await startSession(adapters, buildFamily());

  expect(await adapters.storage.getItem(key)).toBeNull();
});

test("a query still loads when the disk is full", async () => {
  const { adapters, store } = await startWithCachedNotes();
  adapters.storage.setItem = () => Promise.reject(new Error("database or disk is full"));
  adapters.server.setHandler("GET /notes", ["new note"]);

  await store.dispatch(getNotes.initiate(undefined));

  expect(selectNotes(store)).toEqual(["new note"]);
});

test("a query whose first request is refused is not stored", async () => {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /notes", refuseWith(404, "not_found"));
  const { store } = await startSession(adapters, buildFamily());

  await store.dispatch(getNotes.initiate(undefined));

  expect(await findNotesKey(adapters)).toBeUndefined();
});
