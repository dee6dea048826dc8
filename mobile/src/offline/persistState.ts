import type { UnknownAction } from "@reduxjs/toolkit";

import type { Unsubscribe } from "../adapters/platform";
import type { SessionController } from "../auth/sessionContext";
import type { AppStore, RootState } from "../store";
import { chatStateRestored } from "../store/chatSlice";
import { feedSettingsChanged } from "../store/feedSlice";
import { observeState } from "../store/observeState";
import { profileDraftChanged } from "../store/profileDraftSlice";
import type { JsonStorage } from "./jsonStorage";

/** Restores the value stored under `name`, then stores the selected value after each change. */
export async function persistState<Value>(
  { store, storage }: { store: AppStore; storage: JsonStorage },
  name: string,
  selectValue: (state: RootState) => Value,
  createRestoreAction: (value: Value) => UnknownAction,
): Promise<Unsubscribe> {
  const storedValue = await storage.read<Value>(name);
  // A field that a later release added keeps its initial value.
  const initialValue = selectValue(store.getState());
  if (storedValue !== null)
    store.dispatch(createRestoreAction({ ...initialValue, ...storedValue }));
  return observeState(store, selectValue, (value) => void storage.write(name, value));
}

/** Keeps the user's drafts, chat settings and feed settings between launches. */
export const persistUserState: SessionController = async (context) => [
  await persistState(context, "chats", (state) => state.chat.stored, chatStateRestored),
  await persistState(context, "feedSettings", (state) => state.feed.settings, feedSettingsChanged),
  await persistState(context, "profileDraft", (state) => state.profileDraft, profileDraftChanged),
];
