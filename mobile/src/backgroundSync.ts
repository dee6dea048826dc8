/** What the system's periodic background task does, whether or not the app has any screen. */
import type { Adapters } from "./adapters";
import { invalidateTags } from "./api/client";
import { getAppRuntime } from "./auth/appRuntime";
import { renewReminders } from "./notifications/startReminders";
import { showMissedNotifications } from "./notifications/systemNotifications";
import { outboxFlushRequested } from "./offline/outbox";
import type { AppStore } from "./store";

// The system may end a task after about 30 seconds.
const SYNC_TIMEOUT_MS = 20_000;

function isIdle(store: AppStore): boolean {
  const { api: cache, outbox } = store.getState();
  return (
    outbox.every(({ errorCode }) => errorCode !== null) &&
    Object.values(cache.queries).every((query) => query?.status !== "pending")
  );
}

/** Resolves when the outbox is sent and no query is in flight, or after SYNC_TIMEOUT_MS. */
function waitUntilIdle(store: AppStore): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, SYNC_TIMEOUT_MS);
    const unsubscribe = store.subscribe(finishIfIdle);
    function finish() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
    function finishIfIdle() {
      if (isIdle(store)) finish();
    }
    finishIfIdle();
  });
}

async function syncSession(store: AppStore): Promise<void> {
  store.dispatch(outboxFlushRequested());
  store.dispatch(invalidateTags(["Me", "Hires", "Tasks", "Calendar", "Interviews"]));
  await Promise.all([store.dispatch(showMissedNotifications()), waitUntilIdle(store)]);
  await store.dispatch(renewReminders());
}

export async function runBackgroundSync(adapters: Adapters): Promise<void> {
  const runtime = getAppRuntime(adapters);
  try {
    await runtime.acquire();
    const { status, me } = runtime.store.getState().session;
    if (status === "signedIn" && me?.role !== "admin") await syncSession(runtime.store);
  } finally {
    runtime.release();
  }
}
