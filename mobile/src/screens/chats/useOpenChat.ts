export function useOpenChat() {
  return async (_target: { helperId: string; helperName?: string } | { jobPostId: string }) => {};
}
