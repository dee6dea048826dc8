/** Counts the open sheets, which cover the lower part of the screen. */
import { useSyncExternalStore } from "react";

const listeners = new Set<() => void>();
let openSheetCount = 0;

function addToCount(delta: number) {
  openSheetCount += delta;
  listeners.forEach((listener) => listener());
}

function subscribeToCount(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Counts one sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  addToCount(1);
  return () => addToCount(-1);
}

export function useIsSheetOpen(): boolean {
  return useSyncExternalStore(subscribeToCount, () => openSheetCount > 0);
}
