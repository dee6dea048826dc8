import { chatsApi } from "../../api/chats";
import { notificationsApi } from "../../api/notifications";
import { profileViewsApi } from "../../api/profileViews";
import { selectListedChat } from "../../realtime/chatUpdates";
import type { AppStore } from "../../store";
import { buildMessages, disconnectChatServer, serveChat } from "../../test-utils/chats";
import { createFakeAdapters, type FakeAdapters } from "../../test-utils/fakes";
import { buildApiError } from "../../test-utils/fakes/server";
import { buildHelperDetail } from "../../test-utils/helperCards";
import { buildInboxNotification } from "../../test-utils/notifications";
import { startSession } from "../../test-utils/startSession";
import { buildFamily } from "../../test-utils/users";

const { getProfilePreview } = profileViewsApi.endpoints;

const createErrorHandler = (status: number, code: string) => () =>
  Promise.reject(buildApiError(status, code));
const selectPreview = (store: AppStore) =>
  getProfilePreview.select(undefined)(store.getState()).data;
const findPreviewKey = async ({ storage }: FakeAdapters) =>
  (await storage.getAllKeys()).find((key) => key.includes("getProfilePreview"));

async function startWithCachedPreview() {
  const adapters = createFakeAdapters();
  adapters.server.setHandler(
    "GET /me/profile-preview",
    buildHelperDetail({ displayName: "Stored" }),
  );
  const session = await startSession(adapters, buildFamily());
  await session.store.dispatch(getProfilePreview.initiate(undefined));
  adapters.server.setHandler("GET /me/profile-preview", createErrorHandler(0, "network"));
  return { adapters, ...session };
}

test("a persisted query opens after a restart without a network", async () => {
  const { adapters, stopApp } = await startWithCachedPreview();
  stopApp();

  const { store } = await startSession(adapters, buildFamily());

  expect(selectPreview(store)).toEqual(buildHelperDetail({ displayName: "Stored" }));
});

test("a persisted query that the server rejects is not restored", async () => {
  const { adapters, store, stopApp } = await startWithCachedPreview();
  adapters.server.setHandler("GET /me/profile-preview", createErrorHandler(404, "not_found"));
  await store.dispatch(getProfilePreview.initiate(undefined));
  stopApp();

  const restarted = await startSession(adapters, buildFamily());

  expect(selectPreview(restarted.store)).toBeUndefined();
});

test("a rejected query is not stored again by a later network error", async () => {
  const { adapters, store, stopApp } = await startWithCachedPreview();
  adapters.server.setHandler("GET /me/profile-preview", createErrorHandler(404, "not_found"));
  await store.dispatch(getProfilePreview.initiate(undefined));
  adapters.server.setHandler("GET /me/profile-preview", createErrorHandler(0, "network"));
  await store.dispatch(getProfilePreview.initiate(undefined));
  stopApp();

  const restarted = await startSession(adapters, buildFamily());

  expect(selectPreview(restarted.store)).toBeUndefined();
});

test("an unreadable stored query does not stop the session from starting", async () => {
  const { adapters, stopApp } = await startWithCachedPreview();
  stopApp();
  await adapters.storage.setItem((await findPreviewKey(adapters))!, "{truncated");

  const { store } = await startSession(adapters, buildFamily());

  expect(store.getState().session.status).toBe("signedIn");
});

test("a restart does not write an unchanged query again", async () => {
  const { adapters, stopApp } = await startWithCachedPreview();
  stopApp();
  const setItem = jest.spyOn(adapters.storage, "setItem");

  await startSession(adapters, buildFamily());

  expect(setItem).not.toHaveBeenCalledWith(await findPreviewKey(adapters), expect.anything());
});

test("the list of chats opens after a restart without a network", async () => {
  const { adapters, store, stopApp } = await startWithCachedPreview();
  serveChat(adapters, buildMessages(1, 3));
  await store.dispatch(chatsApi.endpoints.listChats.initiate());
  stopApp();
  disconnectChatServer(adapters);

  const restarted = await startSession(adapters, buildFamily());

  expect(selectListedChat(restarted.store.getState(), "chat-1")!.lastMessage!.text).toBe(
    "Message 3",
  );
});

test("a stored query of an endpoint that no longer exists is removed", async () => {
  const adapters = createFakeAdapters();
  const key = "waijai:1:family-1:cache:query:getRetired(undefined)";
  await adapters.storage.setItem(key, '{"endpointName":"getRetired","value":[],"storedAt":1}');

  await startSession(adapters, buildFamily());

  expect(await adapters.storage.getItem(key)).toBeNull();
});

test("a query still loads when the disk is full", async () => {
  const { adapters, store } = await startWithCachedPreview();
  adapters.storage.setItem = () => Promise.reject(new Error("database or disk is full"));
  adapters.server.setHandler(
    "GET /me/profile-preview",
    buildHelperDetail({ displayName: "Changed" }),
  );

  await store.dispatch(getProfilePreview.initiate(undefined));

  expect(selectPreview(store)).toEqual(buildHelperDetail({ displayName: "Changed" }));
});

test("a query whose first request is rejected is not stored", async () => {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /me/profile-preview", createErrorHandler(404, "not_found"));
  const { store } = await startSession(adapters, buildFamily());

  await store.dispatch(getProfilePreview.initiate(undefined));

  expect(await findPreviewKey(adapters)).toBeUndefined();
});

test("the inbox opens after a restart without a network", async () => {
  const { listNotifications } = notificationsApi.endpoints;
  const { adapters, store, stopApp } = await startWithCachedPreview();
  adapters.server.setHandler("GET /notifications", {
    items: [buildInboxNotification({ id: "n-1" })],
    nextCursor: null,
  });
  await store.dispatch(listNotifications.initiate());
  stopApp();
  adapters.server.setHandler("GET /notifications", createErrorHandler(0, "network"));

  const restarted = await startSession(adapters, buildFamily());

  expect(listNotifications.select()(restarted.store.getState()).data!.pages[0]!.items).toEqual([
    buildInboxNotification({ id: "n-1" }),
  ]);
});

test("a long list is stored up to the last page that fits", async () => {
  const { listNotifications } = notificationsApi.endpoints;
  const { adapters, store, stopApp } = await startWithCachedPreview();
  adapters.server.setHandler("GET /notifications", {
    items: [buildInboxNotification({ data: { text: "x".repeat(40_000) } })],
    nextCursor: "next",
  });
  await store.dispatch(listNotifications.initiate());
  await store.dispatch(listNotifications.initiate(undefined, { direction: "forward" }));
  await store.dispatch(listNotifications.initiate(undefined, { direction: "forward" }));
  stopApp();
  adapters.server.setHandler("GET /notifications", createErrorHandler(0, "network"));

  const restarted = await startSession(adapters, buildFamily());

  expect(listNotifications.select()(restarted.store.getState()).data!.pages).toHaveLength(2);
});

describe("a fallback query", () => {
  const { openHelperProfile } = profileViewsApi.endpoints;
  const openProfile = (store: AppStore) =>
    store.dispatch(openHelperProfile.initiate({ helperId: "mali" }));

  async function storeProfile() {
    const { adapters, store, stopApp } = await startWithCachedPreview();
    adapters.server.setHandler("PUT /profile-views/mali", {
      helper: buildHelperDetail(),
      isLiked: false,
    });
    await openProfile(store);
    stopApp();
    return adapters;
  }

  test("is not requested in the background", async () => {
    const adapters = await storeProfile();

    await startSession(adapters, buildFamily());

    expect(adapters.server.getRequests("PUT /profile-views/mali")).toHaveLength(1);
  });

  test("is deleted from the phone once the server rejects it", async () => {
    const adapters = await storeProfile();
    const { store } = await startSession(adapters, buildFamily());
    adapters.server.setHandler("PUT /profile-views/mali", createErrorHandler(404, "not_found"));

    await openProfile(store);

    expect(await adapters.storage.getAllKeys()).not.toContainEqual(expect.stringContaining("mali"));
  });
});
