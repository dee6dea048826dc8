import { useState } from "react";

/** Returns the props of a refresh control that spins only for the user's own pull. */
export function usePullToRefresh(refresh?: () => unknown) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refresh?.();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
