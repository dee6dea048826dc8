import type { Unsubscribe } from "../adapters/platform";
import type { AppStore, RootState } from ".";

/** Calls `listener` whenever the selected value changes by reference. */
export function observeState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value, previousValue: Value) => void,
): Unsubscribe {
  let currentValue = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selectValue(store.getState());
    if (currentValue !== previousValue) listener(currentValue, previousValue);
  });
}
