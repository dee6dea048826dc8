/** The files of outbox items: saved before the item is queued, and deleted after it has left. */
import type { OutboxFiles } from "../adapters/attachments";
import type { ApiError } from "../api/types";
import { uploadAttachmentFile } from "../api/uploads";
import type { SessionContext } from "../auth/sessionContext";
import { getAttachmentFileName, type LocalAttachment } from "../domain/attachments";
import type { OutboxItem, OutboxWrite } from "../domain/outbox";
import type { AppThunk } from "../store";
import { uploadProgressChanged } from "../store/chatSlice";
import { observeState } from "../store/observeState";
import { writeQueued } from "../store/outboxSlice";

const SAVE_ERROR: ApiError = { status: 400, code: "attachment_not_saved", details: {} };
const MISSING_FILE_ERROR: ApiError = { status: 400, code: "attachment_missing", details: {} };

export function listAttachmentFileNames(items: OutboxItem[]): string[] {
  return items.flatMap((item) =>
    "attachment" in item && item.attachment ? getAttachmentFileName(item.attachment) : [],
  );
}

/** Copies the file at `uri` for `write.attachment`, then queues. Rejects with an `ApiError`. */
export function queueWriteWithFile(
  write: OutboxWrite & { attachment: LocalAttachment },
  uri: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { outboxFiles }) => {
    const userId = getState().session.me?.id;
    if (!userId) throw SAVE_ERROR;
    await outboxFiles
      .saveFile(userId, getAttachmentFileName(write.attachment), uri)
      .catch(() => Promise.reject(SAVE_ERROR));
    if (getState().session.me?.id === userId) dispatch(writeQueued(write));
  };
}

/** Uploads an outbox item's file, until the item leaves the outbox. Rejects with an `ApiError`. */
export async function uploadAttachment(
  { store, adapters, user }: SessionContext,
  chatId: string,
  attachment: LocalAttachment,
): Promise<void> {
  const fileName = getAttachmentFileName(attachment);
  const reportProgress = (fraction: number | null) =>
    store.dispatch(uploadProgressChanged({ attachmentId: attachment.id, fraction }));
  const abortController = new AbortController();
  const stopObserving = observeState(
    store,
    (state) => state.outbox,
    (items) => listAttachmentFileNames(items).includes(fileName) || abortController.abort(),
  );
  try {
    const file = await adapters.outboxFiles.findFile(user.id, fileName);
    if (!file) throw MISSING_FILE_ERROR;
    await store.dispatch(
      uploadAttachmentFile(chatId, attachment, file, {
        signal: abortController.signal,
        onProgress: ({ fraction }) => reportProgress(fraction),
      }),
    );
  } finally {
    stopObserving();
    reportProgress(null);
  }
}

/** Deletes those of `fileNames` that none of `items` has. A failure leaves them for next time. */
export async function deleteUnusedFiles(
  outboxFiles: OutboxFiles,
  userId: string,
  fileNames: string[],
  items: OutboxItem[],
): Promise<void> {
  const usedNames = listAttachmentFileNames(items);
  const unusedNames = fileNames.filter((name) => !usedNames.includes(name));
  await Promise.allSettled(unusedNames.map((name) => outboxFiles.deleteFile(userId, name)));
}

/** Deletes every file of the user that none of `items` has, as a crash or a sign-out leaves. */
export async function deleteOrphanedFiles(
  outboxFiles: OutboxFiles,
  userId: string,
  items: OutboxItem[],
): Promise<void> {
  const fileNames = await outboxFiles.listFileNames(userId).catch(() => []);
  await deleteUnusedFiles(outboxFiles, userId, fileNames, items);
}
