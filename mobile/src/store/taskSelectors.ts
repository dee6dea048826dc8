import { createSelector } from "@reduxjs/toolkit";

import { hiresApi } from "../api/hires";
import { hasWritableTasks } from "../domain/hires";
import type { RootState } from ".";

const selectHiresQuery = hiresApi.endpoints.getHires.select();

export const selectWritableHires = createSelector(
  [(state: RootState) => selectHiresQuery(state).data],
  (page) => page?.items.filter(hasWritableTasks) ?? [],
);

const selectQueuedTicks = createSelector([(state: RootState) => state.outbox], (outbox) =>
  outbox.filter((item) => item.kind === "tick"),
);

export const selectPendingTicks = createSelector([selectQueuedTicks], (ticks) =>
  ticks.filter((tick) => tick.errorCode === null),
);

export const selectFailedTicks = createSelector([selectQueuedTicks], (ticks) =>
  ticks.filter((tick) => tick.errorCode !== null),
);
