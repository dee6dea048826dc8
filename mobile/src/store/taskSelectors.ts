import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { hiresApi } from "../api/hires";
import { tasksApi } from "../api/tasks";
import { hasWritableTasks } from "../domain/hires";
import type { RootState } from ".";

const selectHiresQuery = hiresApi.endpoints.getHires.select();

export const selectWritableHires = createSelector(
  [(state: RootState) => selectHiresQuery(state).data],
  (page) => page?.items.filter(hasWritableTasks) ?? [],
);

/** Selects the tasks of each writable hire. The result keeps its reference until one changes. */
export function createTaskPagesSelector() {
  return lruMemoize(
    (state: RootState) =>
      selectWritableHires(state).map(
        ({ id }) => tasksApi.endpoints.getTasks.select(id)(state).data,
      ),
    { resultEqualityCheck: shallowEqual },
  );
}

const selectQueuedTicks = createSelector([(state: RootState) => state.outbox], (outbox) =>
  outbox.filter((item) => item.kind === "tick"),
);

export const selectPendingTicks = createSelector([selectQueuedTicks], (ticks) =>
  ticks.filter((tick) => tick.errorCode === null),
);

export const selectFailedTicks = createSelector([selectQueuedTicks], (ticks) =>
  ticks.filter((tick) => tick.errorCode !== null),
);
