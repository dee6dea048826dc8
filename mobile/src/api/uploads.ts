/** File uploads, which bypass axios so that the file streams from disk. */
import { createApiError, NETWORK_ERROR } from "../adapters/apiErrors";
import type { LocalMedia, PreparedFile } from "../adapters/media";
import type { LocalAttachment } from "../domain/attachments";
import { MAX_UPLOAD_BYTES } from "../domain/mediaLimits";
import { endSessionOnAuthError } from "./globalErrors";
import type { paths } from "./schema";
import { isSupportRequest } from "./support";
import type { ApiThunk } from "./thunk";
import type { ApiError } from "./types";

const UPLOAD_PATHS = {
  video: "/me/videos/{video_id}",
  photo: "/me/documents/{document_id}",
} satisfies Record<string, keyof paths>;
const ATTACHMENT_PATHS: Record<LocalAttachment["kind"], keyof paths> = {
  photo: "/chats/{chat_id}/photos/{attachment_id}",
  voice: "/chats/{chat_id}/voice-recordings/{attachment_id}",
};
const SUPPORT_PHOTO_PATH: keyof paths = "/support/{conversation_id}/photos/{attachment_id}";

// The timeout also covers the server's probe of a video, during which no progress is reported.
const STALL_TIMEOUT_MS = 60_000;
const STALLED_ERROR: ApiError = { status: 0, code: "upload_stalled", details: {} };

export interface UploadProgress {
  fraction: number;
  /** The size is null while the file is being compressed. */
  byteCount: number | null;
}

interface UploadOptions {
  signal: AbortSignal;
  onProgress: (progress: UploadProgress) => void;
}

function parseJsonOrNull(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/** Runs `transfer`, and aborts it once it reports no progress for STALL_TIMEOUT_MS. */
function runUntilStalled<Result>(
  signal: AbortSignal,
  transfer: (signal: AbortSignal, reportProgress: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  return new Promise<Result>((resolve, reject) => {
    function abortTransfer(error: ApiError) {
      reject(error);
      controller.abort();
    }
    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(() => abortTransfer(STALLED_ERROR), STALL_TIMEOUT_MS);
    }
    signal.addEventListener("abort", () => abortTransfer(NETWORK_ERROR));
    restartTimer();
    transfer(controller.signal, restartTimer).then(resolve, () => reject(NETWORK_ERROR));
  }).finally(() => clearTimeout(timer));
}

/** Sends `file` as the body of a PUT to `path`. `kind` starts the code of a size error. */
function sendFile(
  path: string,
  kind: keyof typeof MAX_UPLOAD_BYTES,
  file: PreparedFile,
  { signal, onProgress }: UploadOptions,
): ApiThunk<Promise<void>> {
  return async (dispatch, getState, { apiUrl, mediaFiles }) => {
    const tooLargeError: ApiError = { status: 413, code: `${kind}_too_large`, details: {} };
    if (signal.aborted) throw NETWORK_ERROR;
    if (file.byteCount > MAX_UPLOAD_BYTES[kind]) throw tooLargeError;

    onProgress({ fraction: 0, byteCount: file.byteCount });
    const { status, body } = await runUntilStalled(signal, (transferSignal, reportProgress) =>
      mediaFiles.uploadFile(file, {
        url: apiUrl + path,
        headers: {
          Authorization: `Bearer ${getState().session.token}`,
          "Content-Type": "application/octet-stream",
        },
        signal: transferSignal,
        onProgress(fraction) {
          if (transferSignal.aborted) return;
          reportProgress();
          onProgress({ fraction, byteCount: file.byteCount });
        },
      }),
    );
    if (status === 200) return;

    const error = status === 413 ? tooLargeError : createApiError(status, parseJsonOrNull(body));
    dispatch(endSessionOnAuthError(error));
    throw error;
  };
}

/** Compresses and uploads a profile's `media` as `mediaId`. Rejects with an `ApiError`. */
export function uploadMedia(
  mediaId: string,
  media: LocalMedia,
  { signal, onProgress }: UploadOptions,
): ApiThunk<Promise<void>> {
  return async (dispatch, _getState, { mediaFiles }) => {
    const unreadableError: ApiError = {
      status: 422,
      code: `${media.kind}_unreadable`,
      details: {},
    };
    const file = await mediaFiles
      .prepareFile(media, {
        signal,
        onProgress: (fraction) => onProgress({ fraction, byteCount: null }),
      })
      .catch(() => Promise.reject(unreadableError));
    const path = UPLOAD_PATHS[media.kind].replace(/\{\w+\}/, mediaId);
    await dispatch(sendFile(path, media.kind, file, { signal, onProgress }));
  };
}

/** Rejects with an `ApiError`. */
export function uploadAttachmentFile(
  chatId: string,
  { id, kind }: LocalAttachment,
  file: PreparedFile,
  options: UploadOptions,
): ApiThunk<Promise<void>> {
  return (dispatch, getState) => {
    const template = isSupportRequest({ getState }, chatId)
      ? SUPPORT_PHOTO_PATH
      : ATTACHMENT_PATHS[kind];
    const path = template.replace("{attachment_id}", id).replace(/\{\w+\}/, chatId);
    return dispatch(sendFile(path, kind, file, options));
  };
}
