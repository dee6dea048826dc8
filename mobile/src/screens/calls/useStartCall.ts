export function useStartCall() {
  return async (
    _target: { chatId: string } | { helperId: string },
    _peer: { id: string; displayName: string | null; posterUrl: string | null },
  ) => {};
}
