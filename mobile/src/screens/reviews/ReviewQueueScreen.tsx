export function ReviewQueueScreen() {
  return null;
}
