import { listFeedCards } from "../api/helperCards";
import type { Swipe } from "../domain/outbox";
import type { AppThunk } from "../store";
import { lastSwipeChanged } from "../store/feedSlice";
import { writeQueued, writeRemoved } from "../store/outboxSlice";

/**
 * Queues `swipe` in the outbox. It replaces the swipe that the feed offers to undo, and can be
 * undone itself only if the feed holds the card that would return.
 */
export function queueSwipe(swipe: Swipe, { isUndoable = true } = {}): AppThunk {
  return (dispatch, getState) => {
    const { helperId, decision } = swipe;
    const isInFeed = listFeedCards(getState()).some(({ id }) => id === helperId);
    dispatch(writeQueued({ kind: "swipe", ...swipe }));
    dispatch(lastSwipeChanged(decision && isUndoable && isInFeed ? { ...swipe, decision } : null));
  };
}

/** Deletes the unsent likes from the outbox, which returns their cards to the feed. */
export function revertQueuedLikes(): AppThunk {
  return (dispatch, getState) => {
    const { outbox, feed } = getState();
    for (const item of outbox) {
      if (item.kind !== "swipe" || item.decision !== "like") continue;
      dispatch(writeRemoved(item.id));
      if (item.helperId === feed.lastSwipe?.helperId) dispatch(lastSwipeChanged(null));
    }
  };
}
