/** Requests translations in the background, and retries those that failed. */
import { addListener } from "@reduxjs/toolkit";

import { isRetryable } from "../adapters/apiErrors";
import { fetchTranslation, type TranslationQuery } from "../api/translations";
import type { SessionController } from "../auth/sessionContext";
import { getTranslationKey, isTranslationPaywalled } from "../domain/translations";
import { translationRequested } from "../store/translationSlice";

// Android allows 5 requests to one host, so a slow translator must not occupy them all.
const MAX_CONCURRENT_REQUESTS = 2;
const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 120_000;

export const startTranslationQueue: SessionController = ({ store, adapters: { socket } }) => {
  const waitingQueries = new Map<string, TranslationQuery>();
  const failedQueries = new Map<string, TranslationQuery>();
  const runningKeys = new Set<string>();
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = true;

  function enqueueQuery(query: TranslationQuery) {
    const key = getTranslationKey(query.text, query.language);
    failedQueries.delete(key);
    if (!runningKeys.has(key)) waitingQueries.set(key, query);
    sendWaitingQueries();
  }

  function sendWaitingQueries() {
    for (const [key, query] of waitingQueries) {
      if (runningKeys.size >= MAX_CONCURRENT_REQUESTS) return;
      waitingQueries.delete(key);
      const { translation, session } = store.getState();
      if (key in translation.texts || isTranslationPaywalled(session.me, query.source)) continue;
      void sendQuery(key, query);
    }
  }

  async function sendQuery(key: string, query: TranslationQuery) {
    runningKeys.add(key);
    const { data, error } = await store.dispatch(fetchTranslation(query));
    runningKeys.delete(key);
    if (!isRunning) return;

    // The server has another language while the outbox holds a change of the chat language.
    if (error ? isRetryable(error) : data?.language !== query.language) {
      failedQueries.set(key, query);
    } else if (data) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      retryOldestQuery();
    }
    scheduleRetry();
    sendWaitingQueries();
  }

  /** Retries go one at a time, so that an outage does not use up the user's rate limit. */
  function retryOldestQuery() {
    const [oldestQuery] = failedQueries.values();
    if (oldestQuery) enqueueQuery(oldestQuery);
  }

  function scheduleRetry() {
    if (retryTimer !== undefined || failedQueries.size === 0) return;
    retryTimer = setTimeout(() => {
      retryTimer = undefined;
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      retryOldestQuery();
      scheduleRetry();
    }, retryDelayMs);
  }

  return [
    store.dispatch(
      addListener({
        actionCreator: translationRequested,
        effect: ({ payload }) => enqueueQuery(payload),
      }),
    ),
    socket.subscribe("connected", retryOldestQuery),
    () => {
      isRunning = false;
      clearTimeout(retryTimer);
    },
  ];
};
