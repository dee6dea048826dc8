import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useAdapters } from "../../../adapters";
import { isRetryable, toApiError } from "../../../adapters/apiErrors";
import type { LocalMedia, MediaKind } from "../../../adapters/media";
import { uploadMedia, type UploadProgress } from "../../../api/uploads";
import type { DraftMedia } from "../../../domain/helperProfile";
import { findDurationError } from "../../../domain/mediaLimits";
import { useAppDispatch } from "../../../store/hooks";
import type { ProfileForm } from "./useProfileForm";

export type MediaUpload = ReturnType<typeof useMediaUpload>;

/** Uploads the form's video or ID photo. Leaving the editor cancels the transfer. */
function useMediaUpload(form: ProfileForm, kind: MediaKind) {
  const dispatch = useAppDispatch();
  const { mediaCapture } = useAdapters();
  const fieldName: "video" | "document" = kind === "video" ? "video" : "document";
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const [errorCode, setErrorCode] = useState<string | null>(null);
  // The uploaded file that the current attempt replaces.
  const [previousMedia, setPreviousMedia] = useState<DraftMedia | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function cancelUpload() {
    abortControllerRef.current?.abort();
    setProgress(null);
  }

  async function transferMedia(id: string, media: LocalMedia, fallbackMedia: DraftMedia | null) {
    cancelUpload();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const draftMedia = { id, localUri: media.uri, durationSeconds: media.durationSeconds };
    const onProgress = (update: UploadProgress) => {
      if (!signal.aborted) setProgress(update);
    };
    form.setValue(fieldName, { ...draftMedia, isUploaded: false });
    setErrorCode(null);
    setProgress({ fraction: 0, byteCount: null });

    try {
      await dispatch(uploadMedia(id, media, { signal, onProgress }));
      if (signal.aborted) return;
      form.setValue(fieldName, { ...draftMedia, isUploaded: true });
    } catch (cause) {
      if (signal.aborted) return;
      setErrorCode(toApiError(cause)?.code ?? "unknown");
      if (!isRetryable(cause)) form.setValue(fieldName, fallbackMedia);
    }
    setProgress(null);
  }

  function startUpload(media: LocalMedia) {
    const durationError = findDurationError(media);
    if (durationError) return setErrorCode(durationError);
    const currentMedia = form.getValues(fieldName);
    const fallbackMedia = currentMedia?.isUploaded ? currentMedia : previousMedia;
    setPreviousMedia(fallbackMedia);
    void transferMedia(randomUUID(), media, fallbackMedia);
  }

  function retryUpload() {
    const media = form.getValues(fieldName);
    if (!media?.localUri) return;
    const { id, localUri, durationSeconds } = media;
    void transferMedia(id, { kind, uri: localUri, durationSeconds }, previousMedia);
  }

  function restorePreviousMedia() {
    setErrorCode(null);
    form.setValue(fieldName, previousMedia);
  }

  /** Uploads what a system picker returns, unless the user cancels it. */
  async function uploadPickerResult(result: Promise<LocalMedia | null>) {
    const media = await result.catch(() => setErrorCode(`${kind}_unreadable`));
    if (media) startUpload(media);
  }

  return {
    kind,
    fieldName,
    progress,
    errorCode,
    hasPreviousMedia: previousMedia !== null,
    restorePreviousMedia,
    startUpload,
    retryUpload,
    cancelUpload,
    uploadFromGallery: () => uploadPickerResult(mediaCapture.pickFromGallery(kind)),
    uploadFromSystemCamera: () => uploadPickerResult(mediaCapture.takePhoto()),
  };
}

/** Both uploads. A file that was picked while Android killed the app is uploaded on mount. */
export function useMediaUploads(form: ProfileForm): Record<MediaKind, MediaUpload> {
  const { mediaCapture } = useAdapters();
  const uploads = { video: useMediaUpload(form, "video"), photo: useMediaUpload(form, "photo") };
  const uploadRecoveredMedia = useEffectEvent((media: LocalMedia | null) => {
    if (media) uploads[media.kind].startUpload(media);
  });

  useEffect(() => {
    void mediaCapture.recoverPickedMedia().then((media) => uploadRecoveredMedia(media));
  }, [mediaCapture]);

  return uploads;
}
