import type { Unsubscribe } from "../adapters/platform";
import type { AppStore, RootState } from "../store";
import { observeState } from "../store/observeState";
import { preferencesChanged } from "../store/preferencesSlice";

/** A choice that the server has not acknowledged precedes the one that it reports. */
function selectAccountUiLanguage({ outbox, session }: RootState) {
  const pendingWrite = outbox
    .filter((item) => item.kind === "languages")
    .findLast(({ languages }) => languages.uiLang);
  return pendingWrite?.languages.uiLang ?? session.me?.uiLang;
}

/** Applies each change of the account's interface language, on whichever phone it was made. */
export function syncAccountUiLanguage(store: AppStore): Unsubscribe {
  return observeState(store, selectAccountUiLanguage, (uiLang) => {
    if (uiLang) store.dispatch(preferencesChanged({ uiLang }));
  });
}
