import { waitFor } from "@testing-library/react-native";

import { api } from "../../api/client";
import { paywallClosed } from "../../api/refusals";
import { createJsonStorage } from "../../offline/jsonStorage";
import { meChanged } from "../../store/sessionSlice";
import { createFakeAdapters } from "../../test-utils/fakes";
import { createRefusal } from "../../test-utils/fakes/server";
import { startSession } from "../../test-utils/startSession";
import { buildFamily, buildHelper } from "../../test-utils/users";

const { getNotes, saveNote } = api.injectEndpoints({
  endpoints: (build) => ({
    getNotes: build.query({ query: () => ({ url: "/notes" }), providesTags: ["Persisted"] }),
    saveNote: build.mutation({ query: () => ({ method: "POST", url: "/notes" }) }),
  }),
}).endpoints;

const refuseWith = (status, code) => () => Promise.reject(createRefusal(status, code));
const selectNotes = (store) => getNotes.select(undefined)(store.getState()).data;

async function startWithCachedNotes() {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /notes", ["note"]);
  const session = await startSession(adapters, buildFamily());
  await session.store.dispatch(getNotes.initiate(undefined));
  adapters.server.setHandler("GET /notes", refuseWith(0, "network"));
  return { adapters, ...session };
}

test.each([
  [401, "invalid_token", "expired"],
  [403, "account_suspended", "suspended"],
])("%i %s signs out as %s", async (status, code, reason) => {
  const { adapters, store } = await startWithCachedNotes();
  adapters.server.setHandler("GET /notes", refuseWith(status, code));

  await store.dispatch(getNotes.initiate(undefined));

  expect(store.getState().session).toMatchObject({ status: "signedOut", signOutReason: reason });
});

test("another 403 keeps the session", async () => {
  const { adapters, store } = await startWithCachedNotes();
  adapters.server.setHandler("POST /notes", refuseWith(403, "blocked"));

  await store.dispatch(saveNote.initiate(undefined));

  expect(store.getState().session.status).toBe("signedIn");
});

test("a forced sign-out removes the cache and keeps the drafts", async () => {
  const { adapters, sessionManager } = await startWithCachedNotes();
  const storage = createJsonStorage(adapters.storage, buildFamily().id);
  await storage.write("draft", "Hello");

  await sessionManager.endSession("expired");

  expect(await storage.listNames("cache:")).toEqual([]);
  expect(await storage.read("draft")).toBe("Hello");
});

test("a second account does not see the first one's queries", async () => {
  const { adapters, stopApp } = await startWithCachedNotes();
  stopApp();

  const { store } = await startSession(adapters, buildHelper());

  expect(selectNotes(store)).toBeUndefined();
});

test("sign-out leaves no token or data on the phone, even offline", async () => {
  const { adapters, sessionManager } = await startWithCachedNotes();

  await sessionManager.signOut();

  expect([await adapters.tokenStorage.readToken(), await adapters.storage.getAllKeys()]).toEqual([
    null,
    [],
  ]);
});

test("sign-out deletes the cached media", async () => {
  const { adapters, sessionManager } = await startWithCachedNotes();

  await sessionManager.signOut();

  expect(adapters.clearMediaCache).toHaveBeenCalledTimes(1);
});

test("a locked keychain is not a sign-out", async () => {
  const { adapters, store, sessionManager } = await startWithCachedNotes();
  adapters.tokenStorage.readToken = () => Promise.reject(new Error("locked"));

  await sessionManager.restoreSession();

  expect(store.getState().session.status).toBe("unavailable");
});

test.each([
  ["subscriber", 2],
  ["paywalled", 1],
])(
  "after the paywall closes on a %s family, a refused write has %i attempts",
  async (entitlement, attemptCount) => {
    const { adapters, store } = await startWithCachedNotes();
    adapters.server.setHandler("POST /notes", refuseWith(402, "subscription_required"));
    const request = store.dispatch(saveNote.initiate(undefined));
    await waitFor(() => expect(store.getState().session.paywall).toEqual({}));

    store.dispatch(meChanged(buildFamily({ entitlement })));
    store.dispatch(paywallClosed());
    await request;

    expect(adapters.server.getRequests("POST /notes")).toHaveLength(attemptCount);
  },
);
