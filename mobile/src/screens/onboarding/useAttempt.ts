import { useRef, useState } from "react";

import { toApiError } from "../../adapters/apiErrors";
import type { ApiError } from "../../api/types";

export interface Failure {
  error: ApiError | undefined;
  retry: () => Promise<void>;
}

/** Runs one action at a time, and keeps the latest failure with a function that retries it. */
export function useAttempt() {
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  // Autofill and the keyboard's return key can both submit before state updates.
  const isPendingRef = useRef(false);

  async function runAttempt(action: () => Promise<unknown>) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setFailure(null);
    try {
      await action();
    } catch (error) {
      setFailure({ error: toApiError(error), retry: () => runAttempt(action) });
    }
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { runAttempt, isPending, failure, clearFailure: () => setFailure(null) };
}
