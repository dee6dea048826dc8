import { waitFor } from "@testing-library/react-native";

import { paywallClosed } from "../../api/globalErrors";
import { notificationsApi } from "../../api/notifications";
import { profileViewsApi } from "../../api/profileViews";
import { createJsonStorage } from "../../offline/jsonStorage";
import type { AppStore } from "../../store";
import { meChanged } from "../../store/sessionSlice";
import { createFakeAdapters } from "../../test-utils/fakes";
import { buildApiError } from "../../test-utils/fakes/server";
import { buildHelperDetail } from "../../test-utils/helperCards";
import { startSession } from "../../test-utils/startSession";
import { buildFamily, buildHelper } from "../../test-utils/users";

const { getProfilePreview } = profileViewsApi.endpoints;
const { markInboxRead } = notificationsApi.endpoints;

const createErrorHandler = (status: number, code: string) => () =>
  Promise.reject(buildApiError(status, code));
const selectPreview = (store: AppStore) =>
  getProfilePreview.select(undefined)(store.getState()).data;

async function startWithCachedPreview() {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /me/profile-preview", buildHelperDetail());
  const session = await startSession(adapters, buildFamily());
  await session.store.dispatch(getProfilePreview.initiate(undefined));
  adapters.server.setHandler("GET /me/profile-preview", createErrorHandler(0, "network"));
  return { adapters, ...session };
}

test.each([
  [401, "invalid_token", "expired"],
  [403, "account_suspended", "suspended"],
])("%i %s signs out as %s", async (status, code, reason) => {
  const { adapters, store } = await startWithCachedPreview();
  adapters.server.setHandler("GET /me/profile-preview", createErrorHandler(status, code));

  await store.dispatch(getProfilePreview.initiate(undefined));

  expect(store.getState().session).toMatchObject({ status: "signedOut", signOutReason: reason });
});

test("another 403 keeps the session", async () => {
  const { adapters, store } = await startWithCachedPreview();
  adapters.server.setHandler("POST /notifications/read-all", createErrorHandler(403, "blocked"));

  await store.dispatch(markInboxRead.initiate(undefined));

  expect(store.getState().session.status).toBe("signedIn");
});

test("a forced sign-out removes the cache and keeps the drafts", async () => {
  const { adapters, sessionManager } = await startWithCachedPreview();
  const storage = createJsonStorage(adapters.storage, buildFamily().id);
  await storage.write("draft", "Hello");

  await sessionManager.endSession("expired");

  expect(await storage.listNames("cache:")).toEqual([]);
  expect(await storage.read("draft")).toBe("Hello");
});

test("a second account does not see the first one's queries", async () => {
  const { adapters, stopApp } = await startWithCachedPreview();
  stopApp();

  const { store } = await startSession(adapters, buildHelper());

  expect(selectPreview(store)).toBeUndefined();
});

test("sign-out leaves no token or data on the phone, even offline", async () => {
  const { adapters, sessionManager } = await startWithCachedPreview();

  await sessionManager.signOut();

  expect(await adapters.tokenStorage.readToken()).toBeNull();
  expect(await adapters.storage.getAllKeys()).toEqual([]);
});

test("sign-out deletes the cached media", async () => {
  const { adapters, sessionManager } = await startWithCachedPreview();

  await sessionManager.signOut();

  expect(adapters.clearMediaCache).toHaveBeenCalledTimes(1);
});

test("a locked keychain is not a sign-out", async () => {
  const { adapters, store, sessionManager } = await startWithCachedPreview();
  adapters.tokenStorage.readToken = () => Promise.reject(new Error("locked"));

  await sessionManager.restoreSession();

  expect(store.getState().session.status).toBe("unavailable");
});

test.each([
  ["subscriber", 2],
  ["paywalled", 1],
] as const)(
  "after the paywall closes on a %s family, a rejected write has %i attempts",
  async (entitlement, attemptCount) => {
    const { adapters, store } = await startWithCachedPreview();
    adapters.server.setHandler(
      "POST /notifications/read-all",
      createErrorHandler(402, "subscription_required"),
    );
    const request = store.dispatch(markInboxRead.initiate(undefined));
    await waitFor(() => expect(store.getState().session.paywall).toEqual({}));

    store.dispatch(meChanged(buildFamily({ entitlement })));
    store.dispatch(paywallClosed());
    await request;

    expect(adapters.server.getRequests("POST /notifications/read-all")).toHaveLength(attemptCount);
  },
);
