/** Starts and ends the signed-in session, with the controllers that run during it. */
import { addListener } from "@reduxjs/toolkit";

import type { Adapters } from "../adapters";
import type { Unsubscribe } from "../adapters/platform";
import { api } from "../api/client";
import { sessionRejected } from "../api/globalErrors";
import { meApi } from "../api/me";
import type { Me, Schemas } from "../api/types";
import { deleteOrphanedFiles } from "../offline/attachmentFiles";
import { createJsonStorage } from "../offline/jsonStorage";
import { connectSocket } from "../realtime/connection";
import type { AppStore } from "../store";
import { observeState } from "../store/observeState";
import { writeQueued } from "../store/outboxSlice";
import { preferencesChanged } from "../store/preferencesSlice";
import {
  credentialsLoaded,
  sessionEnded,
  sessionStarted,
  sessionUnavailable,
  type SignOutReason,
} from "../store/sessionSlice";
import { listSessionControllers } from "./sessionControllers";
import { syncAccountUiLanguage } from "./uiLanguage";

const ME_STORAGE_NAME = "me";

export type SessionManager = ReturnType<typeof createSessionManager>;

export function createSessionManager(store: AppStore, adapters: Adapters) {
  const deviceStorage = createJsonStorage(adapters.storage, "device");
  let stopFunctions: Unsubscribe[] = [];

  async function startSession(token: string, me: Me) {
    store.dispatch(credentialsLoaded({ token, me }));
    await deviceStorage.write(ME_STORAGE_NAME, me);
    const context = {
      store,
      adapters,
      user: me,
      storage: createJsonStorage(adapters.storage, me.id),
    };
    stopFunctions = [
      syncAccountUiLanguage(store),
      observeState(
        store,
        (state) => state.session.me,
        (changedMe) => void deviceStorage.write(ME_STORAGE_NAME, changedMe),
      ),
    ];
    for (const startController of listSessionControllers(me.role)) {
      stopFunctions.push(...(await startController(context)));
      // A controller's first request may already have been rejected with 401.
      if (store.getState().session.token !== token) return stopControllers();
    }
    // The socket connects after the last controller has subscribed, so that none misses an event.
    store.dispatch(connectSocket());
    store.dispatch(sessionStarted());
  }

  function stopControllers() {
    stopFunctions.splice(0).forEach((stop) => stop());
  }

  async function endSession(reason: SignOutReason) {
    const userId = store.getState().session.me?.id;
    stopControllers();
    store.dispatch(sessionEnded(reason));
    store.dispatch(api.util.resetApiState());
    await Promise.all([
      adapters.tokenStorage.deleteToken(),
      deviceStorage.remove([ME_STORAGE_NAME]),
    ]);
    if (userId) {
      const storage = createJsonStorage(adapters.storage, userId);
      const isForced = reason === "expired" || reason === "suspended";
      await storage.remove(await storage.listNames(isForced ? "cache:" : ""));
      if (!isForced) await deleteOrphanedFiles(adapters.outboxFiles, userId, []);
    }
    // `clearMediaCache` rejects while a player is still being released.
    await adapters.clearMediaCache().catch(() => undefined);
  }

  async function fetchAccount(token: string): Promise<Me> {
    store.dispatch(credentialsLoaded({ token, me: null }));
    return store.dispatch(meApi.endpoints.getMe.initiate(undefined, { subscribe: false })).unwrap();
  }

  store.dispatch(
    addListener({ actionCreator: sessionRejected, effect: ({ payload }) => endSession(payload) }),
  );

  return {
    async restoreSession() {
      try {
        const token = await adapters.tokenStorage.readToken();
        if (!token) {
          // The system may end the app while a suspended user reads the appeal's code in her mail.
          const hasUnsentAppeal = store.getState().signIn.appealText !== "";
          return void store.dispatch(sessionEnded(hasUnsentAppeal ? "suspended" : null));
        }
        await startSession(
          token,
          (await deviceStorage.read<Me>(ME_STORAGE_NAME)) ?? (await fetchAccount(token)),
        );
      } catch {
        // A locked keychain or an unreachable server is not a sign-out.
        stopControllers();
        if (store.getState().session.status !== "signedOut") store.dispatch(sessionUnavailable());
      }
    },
    async signIn({ token, me }: Schemas["SignInResult"]) {
      await adapters.tokenStorage.writeToken(token);
      const uiLang = store.getState().signIn.chosenUiLang ?? me.uiLang;
      store.dispatch(preferencesChanged({ uiLang }));
      await startSession(token, me);
      if (uiLang !== me.uiLang && store.getState().session.token === token) {
        store.dispatch(writeQueued({ kind: "languages", languages: { uiLang } }));
      }
    },
    /** Revokes a token that no session uses. If the server cannot be told, it expires unused. */
    async revokeToken(token: string) {
      const headers = { Authorization: `Bearer ${token}` };
      await adapters.httpClient.delete("/auth/session", { headers }).catch(() => undefined);
    },
    /** Signs out on this phone even if the server cannot be told. */
    async signOut() {
      stopControllers();
      await store.dispatch(meApi.endpoints.deleteSession.initiate());
      await endSession("requested");
    },
    endSession,
    stopControllers,
  };
}
