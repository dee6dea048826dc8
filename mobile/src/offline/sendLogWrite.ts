import { NETWORK_ERROR, toApiError } from "../adapters/apiErrors";
import { dayLogsApi } from "../api/dayLogs";
import type { ApiError } from "../api/types";
import type { SessionContext } from "../auth/sessionContext";
import type { LogWrite } from "../domain/dayLogs";
import { uploadAttachment } from "./attachmentFiles";

const { saveLogEntry, deleteLogEntry, attachLogPhoto } = dayLogsApi.endpoints;
const UNTRACKED = { track: false };

export async function sendLogWrite(context: SessionContext, write: LogWrite): Promise<void> {
  const { dispatch } = context.store;
  try {
    if (write.kind === "logEntry") await dispatch(saveLogEntry.initiate(write, UNTRACKED)).unwrap();
    else if (write.kind === "logPhoto") await sendLogPhoto(context, write);
    else await dispatch(deleteLogEntry.initiate(write, UNTRACKED)).unwrap();
  } catch (error) {
    const { status, code } = toApiError(error) ?? {};
    const isClosed =
      code === "log_closed" || (code === "blocked" && context.user.role === "helper");
    // A deleted entry has nothing left to change, and a closed log must leave nothing on the phone.
    if (status !== 404 && !isClosed) throw error;
  }
}

/** A photo has a queue of its own, so it waits for its entry and fails with it. */
async function sendLogPhoto(context: SessionContext, write: LogWrite & { kind: "logPhoto" }) {
  const { store } = context;
  const entryWrite = store
    .getState()
    .outbox.find((item) => item.kind === "logEntry" && item.entryId === write.entryId);
  if (entryWrite?.errorCode)
    throw { status: 400, code: entryWrite.errorCode, details: {} } satisfies ApiError;
  if (entryWrite) throw NETWORK_ERROR;
  await uploadAttachment(context, write.chatId, write.attachment);
  await store.dispatch(attachLogPhoto.initiate(write, UNTRACKED)).unwrap();
}
