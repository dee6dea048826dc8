/** File uploads, which bypass axios so that the file streams from disk. */
import { createApiError, NETWORK_ERROR } from "../adapters/apiErrors";
import type { LocalMedia } from "../adapters/media";
import { MAX_UPLOAD_BYTES } from "../domain/mediaLimits";
import type { AppThunk } from "../store";
import { checkSessionRefusal } from "./refusals";
import type { paths } from "./schema";
import type { ApiError } from "./types";

const UPLOAD_PATHS = {
  video: "/me/videos/{video_id}",
  photo: "/me/documents/{document_id}",
} satisfies Record<string, keyof paths>;

export interface UploadProgress {
  fraction: number;
  /** Null while the file is being compressed. */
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

/** Compresses and uploads `media` as `mediaId`. Rejects with an `ApiError`. */
export function uploadMedia(
  mediaId: string,
  media: LocalMedia,
  { signal, onProgress }: UploadOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiUrl, mediaFiles }) => {
    const unreadableError: ApiError = {
      status: 422,
      code: `${media.kind}_unreadable`,
      details: {},
    };
    const tooLargeError: ApiError = { status: 413, code: `${media.kind}_too_large`, details: {} };

    const file = await mediaFiles
      .prepareFile(media, {
        signal,
        onProgress: (fraction) => onProgress({ fraction, byteCount: null }),
      })
      .catch(() => Promise.reject(unreadableError));
    if (signal.aborted) throw NETWORK_ERROR;
    if (file.byteCount > MAX_UPLOAD_BYTES[media.kind]) throw tooLargeError;

    onProgress({ fraction: 0, byteCount: file.byteCount });
    const { status, body } = await mediaFiles
      .uploadFile(file, {
        url: apiUrl + UPLOAD_PATHS[media.kind].replace(/\{\w+\}/, mediaId),
        headers: {
          Authorization: `Bearer ${getState().session.token}`,
          "Content-Type": "application/octet-stream",
        },
        signal,
        onProgress: (fraction) => onProgress({ fraction, byteCount: file.byteCount }),
      })
      .catch(() => Promise.reject(NETWORK_ERROR));
    if (status === 200) return;

    const error = status === 413 ? tooLargeError : createApiError(status, parseJsonOrNull(body));
    dispatch(checkSessionRefusal(error));
    throw error;
  };
}
