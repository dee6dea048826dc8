import { getLocales } from "expo-localization";

import type { Adapters } from "../adapters";
import type { Unsubscribe } from "../adapters/platform";
import { api } from "../api/client";
import { chooseUiLanguage } from "../domain/languages";
import { i18n } from "../i18n";
import { createJsonStorage } from "../offline/jsonStorage";
import { persistState } from "../offline/persistState";
import { migrateStorage } from "../offline/storageMigrations";
import type { AppStore } from "../store";
import { connectionChanged } from "../store/connectionSlice";
import { observeState } from "../store/observeState";
import { preferencesChanged } from "../store/preferencesSlice";
import { signInChanged } from "../store/signInSlice";
import type { SessionManager } from "./sessionManager";

/** Restores the phone's preferences and session, and follows its language and network. */
export async function startApp(
  store: AppStore,
  adapters: Adapters,
  sessionManager: SessionManager,
): Promise<Unsubscribe> {
  const uiLang = chooseUiLanguage(getLocales().map(({ languageCode }) => languageCode));
  store.dispatch(preferencesChanged({ uiLang }));
  await migrateStorage(adapters.storage);
  const storage = createJsonStorage(adapters.storage, "device");
  const stopFunctions = [
    await persistState(
      { store, storage },
      "preferences",
      (state) => state.preferences,
      preferencesChanged,
    ),
    await persistState({ store, storage }, "signIn", (state) => state.signIn, signInChanged),
    observeState(
      store,
      (state) => state.preferences.uiLang,
      (language) => void i18n.changeLanguage(language),
    ),
    adapters.network.subscribe((networkState) => store.dispatch(connectionChanged(networkState))),
    sessionManager.stopControllers,
    () => store.dispatch(api.util.resetApiState()),
  ];
  await i18n.changeLanguage(store.getState().preferences.uiLang);
  await sessionManager.restoreSession();
  return () => stopFunctions.forEach((stop) => stop());
}
