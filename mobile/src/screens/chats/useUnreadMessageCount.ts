export function useUnreadMessageCount(): number {
  return 0;
}
