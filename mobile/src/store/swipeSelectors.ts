import { createSelector } from "@reduxjs/toolkit";

import type { RootState } from ".";

/** The latest decision in the outbox for each helper id. It overrides the server's. */
export const selectPendingDecisions = createSelector(
  [(state: RootState) => state.outbox],
  (outbox) =>
    new Map(
      outbox
        .filter((item) => item.kind === "swipe")
        .filter(({ errorCode }) => errorCode === null)
        .map(({ helperId, decision }) => [helperId, decision]),
    ),
);

/** The helpers whom the feed hides although a loaded page may contain them. */
export const selectSwipedHelperIds = createSelector(
  [(state: RootState) => state.feed.swipedHelperIds, selectPendingDecisions],
  (acknowledgedIds, pendingDecisions) => {
    const helperIds = new Set(acknowledgedIds);
    for (const [helperId, decision] of pendingDecisions) {
      if (decision === null) helperIds.delete(helperId);
      else helperIds.add(helperId);
    }
    return helperIds;
  },
);
