export function usePendingReviewCount(): number {
  return 0;
}
