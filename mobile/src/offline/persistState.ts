import type { UnknownAction } from "@reduxjs/toolkit";

import type { Unsubscribe } from "../adapters/platform";
import type { AppStore, RootState } from "../store";
import { observeState } from "../store/observeState";
import type { JsonStorage } from "./jsonStorage";

/** Restores the value stored under `name`, then stores the selected value after each change. */
export async function persistState<Value>(
  { store, storage }: { store: AppStore; storage: JsonStorage },
  name: string,
  selectValue: (state: RootState) => Value,
  createRestoreAction: (value: Value) => UnknownAction,
): Promise<Unsubscribe> {
  const storedValue = await storage.read<Value>(name);
  if (storedValue !== null) store.dispatch(createRestoreAction(storedValue));
  return observeState(store, selectValue, (value) => void storage.write(name, value));
}
