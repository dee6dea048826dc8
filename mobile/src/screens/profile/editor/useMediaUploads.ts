import { skipToken } from "@reduxjs/toolkit/query";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useWatch } from "react-hook-form";

import { useAdapters } from "../../../adapters";
import { isRetryable, toApiError } from "../../../adapters/apiErrors";
import type { LocalMedia } from "../../../adapters/media";
import { useGetUploadedVideoQuery } from "../../../api/helperProfile";
import { uploadMedia, type UploadProgress } from "../../../api/uploads";
import type { DraftMedia, EditorStep, UploadStep } from "../../../domain/helperProfile";
import { findDurationError } from "../../../domain/mediaLimits";
import { selectIsOffline } from "../../../store/connectionSlice";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import type { ProfileForm } from "./useProfileForm";

export type MediaUpload = ReturnType<typeof useMediaUpload>;

interface UploadFailure {
  code: string;
  isRetryable?: boolean;
}

/** Calls `retry` once the network is back after an outage, as soon as `hasFailed` holds. */
function useRetryAfterOutage(hasFailed: boolean, retry: () => void) {
  const isOffline = useAppSelector(selectIsOffline);
  const hadOutageRef = useRef(false);
  const retryLatest = useEffectEvent(retry);
  useEffect(() => {
    if (isOffline) {
      hadOutageRef.current = true;
    } else if (hasFailed && hadOutageRef.current) {
      hadOutageRef.current = false;
      retryLatest();
    }
  }, [hasFailed, isOffline]);
}

/** Uploads the file of one field. Leaving the editor cancels the transfer. */
function useMediaUpload(form: ProfileForm, fieldName: UploadStep) {
  const dispatch = useAppDispatch();
  const { mediaCapture } = useAdapters();
  const kind: LocalMedia["kind"] = fieldName === "video" ? "video" : "photo";
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const [failure, setFailure] = useState<UploadFailure | null>(null);
  // The uploaded file that the current attempt replaces.
  const [previousMedia, setPreviousMedia] = useState<DraftMedia | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);
  useRetryAfterOutage(failure?.isRetryable === true, retryUpload);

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
    setFailure(null);
    setProgress({ fraction: 0, byteCount: null });

    try {
      await dispatch(uploadMedia(id, media, { signal, onProgress }));
      if (signal.aborted) return;
      form.setValue(fieldName, { ...draftMedia, isUploaded: true });
    } catch (cause) {
      if (signal.aborted) return;
      setFailure({ code: toApiError(cause)?.code ?? "unknown", isRetryable: isRetryable(cause) });
      if (!isRetryable(cause)) form.setValue(fieldName, fallbackMedia);
    }
    setProgress(null);
  }

  function startUpload(media: LocalMedia) {
    const durationError = findDurationError(media);
    if (durationError) return setFailure({ code: durationError });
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
    setFailure(null);
    form.setValue(fieldName, previousMedia);
  }

  /** Empties the field, and shows `errorCode` as the cause if one is given. */
  function clearMedia(errorCode?: string) {
    cancelUpload();
    setFailure(errorCode ? { code: errorCode } : null);
    form.setValue(fieldName, null);
  }

  /** Uploads what a system picker returns, unless the user cancels it. */
  async function uploadPickerResult(result: Promise<LocalMedia | null>) {
    const media = await result.catch(() => setFailure({ code: `${kind}_unreadable` }));
    if (media) startUpload(media);
  }

  return {
    kind,
    fieldName,
    progress,
    errorCode: failure?.code ?? null,
    hasPreviousMedia: previousMedia !== null,
    restorePreviousMedia,
    clearMedia,
    startUpload,
    retryUpload,
    cancelUpload,
    uploadFromGallery: () => uploadPickerResult(mediaCapture.pickFromGallery(kind)),
    uploadFromSystemCamera: () => uploadPickerResult(mediaCapture.takePhoto()),
  };
}

/** Takes a video that the server could not convert out of the form. */
function useConversionFailure(form: ProfileForm, upload: MediaUpload) {
  const video = useWatch({ control: form.control, name: "video" });
  const { currentData } = useGetUploadedVideoQuery(video?.isUploaded ? video.id : skipToken);
  const hasFailed = currentData?.status === "failed";
  const clearVideo = useEffectEvent(() => upload.clearMedia("video_conversion_failed"));
  useEffect(() => {
    if (hasFailed) clearVideo();
  }, [hasFailed]);
}

/**
 * Every upload of the editor. A file that was picked while Android killed the app is uploaded on
 * mount, and `step` says which document a photo is.
 */
export function useMediaUploads(form: ProfileForm, step: EditorStep) {
  const { mediaCapture } = useAdapters();
  const uploads: Record<UploadStep, MediaUpload> = {
    video: useMediaUpload(form, "video"),
    document: useMediaUpload(form, "document"),
    workPermit: useMediaUpload(form, "workPermit"),
  };
  useConversionFailure(form, uploads.video);
  const uploadRecoveredMedia = useEffectEvent((media: LocalMedia | null) => {
    const photoUpload = step === "workPermit" ? uploads.workPermit : uploads.document;
    if (media) (media.kind === "video" ? uploads.video : photoUpload).startUpload(media);
  });

  // A photo that was taken for a chat must not become the ID photo.
  const isOtherPickerOpen = useAppSelector((state) => !!state.chat.stored.openPhotoPickerId);
  useEffect(() => {
    if (isOtherPickerOpen) return;
    void mediaCapture.recoverPickedMedia().then((media) => uploadRecoveredMedia(media));
  }, [isOtherPickerOpen, mediaCapture]);

  return uploads;
}
