/** Sends queued writes: stored before the first attempt, in order within each queue. */
import { addListener, createAction } from "@reduxjs/toolkit";

import { createApiError, isRetryable, toApiError } from "../adapters/apiErrors";
import { endSessionOnAuthError, showPaywall } from "../api/globalErrors";
import type { SessionController } from "../auth/sessionContext";
import type { OutboxItem } from "../domain/outbox";
import { observeState } from "../store/observeState";
import { outboxRestored, writeFailed, writeRemoved, writeRetried } from "../store/outboxSlice";
import { deleteOrphanedFiles, deleteUnusedFiles, listAttachmentFileNames } from "./attachmentFiles";
import { sendWrite } from "./sendWrite";

const STORAGE_NAME = "outbox";
const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
// An item that cannot be stored fails like one that the server rejects.
const STORAGE_ERROR = createApiError(400, null);

/** Sends now, without waiting for the backoff. */
export const outboxFlushRequested = createAction("outbox/flushRequested");

function getQueueId(item: OutboxItem): string {
  switch (item.kind) {
    case "message":
      // Attachments have a queue of their own, so that an upload holds up no text.
      return item.attachment ? `${item.chatId}:attachments` : item.chatId;
    case "tick":
      return item.hireId;
    case "logEntry":
    case "logDeletion":
      return `${item.hireId}:log`;
    case "logPhoto":
      return `${item.hireId}:attachments`;
    case "swipe":
      return "swipes";
    case "languages":
      return "account";
  }
}

export const startOutbox: SessionController = async (context) => {
  const { store, storage, adapters, user } = context;
  const activeQueueIds = new Set<string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  const storeOutbox = () => storage.write(STORAGE_NAME, store.getState().outbox);
  const findNextItem = (queueId: string) =>
    store.getState().outbox.find((item) => item.errorCode === null && getQueueId(item) === queueId);

  function scheduleRetry() {
    const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS);
    clearTimeout(retryTimer);
    retryTimer = setTimeout(flushOutbox, delayMs * (0.5 + Math.random() / 2));
  }

  async function retryAfterPurchase(item: OutboxItem) {
    if (await store.dispatch(showPaywall())) store.dispatch(writeRetried(item.id));
  }

  /** Resolves with whether the item's queue may go on. */
  async function sendItem(item: OutboxItem): Promise<boolean> {
    try {
      await storeOutbox();
      if (isStopped) return false;
      await sendWrite(context, item);
      failureCount = 0;
      store.dispatch(writeRemoved(item.id));
    } catch (cause) {
      if (isStopped) return false;
      const error = toApiError(cause) ?? STORAGE_ERROR;
      store.dispatch(endSessionOnAuthError(error));
      if (error.status === 401 || error.code === "account_suspended") return false;
      // A daily limit outlasts the backoff, and each attempt would upload the file again.
      if (isRetryable(error) && error.code !== "daily_limit") {
        scheduleRetry();
        return false;
      }
      store.dispatch(writeFailed({ id: item.id, errorCode: error.code }));
      if (error.status === 402) void retryAfterPurchase(item);
    }
    return !isStopped;
  }

  async function flushQueue(queueId: string) {
    if (activeQueueIds.has(queueId)) return;
    activeQueueIds.add(queueId);
    let item = findNextItem(queueId);
    while (item && (await sendItem(item))) item = findNextItem(queueId);
    activeQueueIds.delete(queueId);
  }

  function flushOutbox() {
    for (const item of store.getState().outbox) void flushQueue(getQueueId(item));
  }

  function handleOutboxChange(items: OutboxItem[], previousItems: OutboxItem[]) {
    const fileNames = listAttachmentFileNames(previousItems);
    // `sendItem` stores the outbox again, and shows a failure on its item.
    storeOutbox().then(
      () => deleteUnusedFiles(adapters.outboxFiles, user.id, fileNames, items),
      () => undefined,
    );
    flushOutbox();
  }

  const storedItems = (await storage.read<OutboxItem[]>(STORAGE_NAME)) ?? [];
  await deleteOrphanedFiles(adapters.outboxFiles, user.id, storedItems);
  store.dispatch(outboxRestored(storedItems));
  flushOutbox();
  return [
    observeState(store, (state) => state.outbox, handleOutboxChange),
    adapters.socket.subscribe("connected", flushOutbox),
    store.dispatch(addListener({ actionCreator: outboxFlushRequested, effect: flushOutbox })),
    () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  ];
};
