export type DragAxis = "horizontal" | "vertical";
export type FeedAction = "like" | "pass" | "next" | "previous";

/** The drag distance, in dp, beyond which a release performs the action. */
export const ACTION_THRESHOLD = 100;
// A release counts as if the drag went on at its velocity for this long.
const PROJECTION_SECONDS = 0.12;
// Keeps a tap that slips from counting as a flick.
const MIN_FLICK_DISTANCE = 30;

/** Returns the action that a released drag performs, or null if the card springs back. */
export function resolveDragAction(
  axis: DragAxis,
  distance: number,
  velocity: number,
): FeedAction | null {
  "worklet";
  const projectedDistance = distance + velocity * PROJECTION_SECONDS;
  const isReversing = Math.sign(projectedDistance) !== Math.sign(distance);
  if (isReversing || Math.abs(distance) < MIN_FLICK_DISTANCE) return null;
  if (Math.abs(projectedDistance) < ACTION_THRESHOLD) return null;
  if (axis === "horizontal") return distance > 0 ? "like" : "pass";
  return distance > 0 ? "previous" : "next";
}
