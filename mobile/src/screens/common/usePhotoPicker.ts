import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState } from "react";

import { useAdapters } from "../../adapters";
import type { EncodedPhoto, PhotoFiles } from "../../adapters/attachments";
import type { LocalAttachment } from "../../domain/attachments";
import { photoPickerChanged } from "../../store/chatSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";

const MAX_EDGE_PIXELS = 1280;
const MAX_PHOTO_BYTES = 290_000;
const JPEG_QUALITIES = [0.8, 0.65, 0.5, 0.35, 0.2];

/** A resized photo, ready for `queueWriteWithFile`. */
export interface PickedPhoto {
  attachment: LocalAttachment & { kind: "photo" };
  uri: string;
}

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;

/** Uses the highest of JPEG_QUALITIES that fits MAX_PHOTO_BYTES, or else the lowest. */
async function resizePhoto(photoFiles: PhotoFiles, sourceUri: string): Promise<PickedPhoto> {
  let photo: EncodedPhoto | undefined;
  for (const quality of JPEG_QUALITIES) {
    photo = await photoFiles.encodePhoto(sourceUri, MAX_EDGE_PIXELS, quality);
    if (photo.byteCount <= MAX_PHOTO_BYTES) break;
  }
  const { uri, width, height } = photo!;
  return { uri, attachment: { id: randomUUID(), kind: "photo", width, height } };
}

/**
 * Takes or chooses photos, and passes each to `onPick` once it is resized. `pickerId` names the
 * caller, which gets the photo at its next mount if Android kills the app behind the camera.
 */
export function usePhotoPicker(pickerId: string, onPick: (photo: PickedPhoto) => void) {
  const dispatch = useAppDispatch();
  const { mediaCapture, photoFiles } = useAdapters();
  const wasOpen = useAppSelector((state) => state.chat.stored.openPhotoPickerId === pickerId);
  const [isPreparing, setIsPreparing] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [errorCode, setErrorCode] = useState<string | null>(null);

  async function addPhoto(uri: string) {
    try {
      onPick(await resizePhoto(photoFiles, uri));
    } catch {
      const byteCount = await photoFiles.getByteCount(uri).catch(() => null);
      setErrorCode(byteCount === 0 ? "photo_empty" : "photo_unreadable");
    }
  }

  async function addPickedPhotos(uris: string[]) {
    dispatch(photoPickerChanged(undefined));
    setIsPreparing(true);
    // A decoded photo takes about 50 MB, so they are resized one at a time.
    for (const uri of uris) await addPhoto(uri);
    setIsPreparing(false);
  }

  function receivePickerResult(result: Promise<string[]>) {
    return result.then(addPickedPhotos, () => {
      dispatch(photoPickerChanged(undefined));
      setErrorCode("photo_unreadable");
    });
  }

  function runPicker(listUris: () => Promise<string[]>) {
    setErrorCode(null);
    setIsCameraDenied(false);
    dispatch(photoPickerChanged(pickerId));
    return receivePickerResult(listUris());
  }

  async function takePhoto() {
    if ((await mediaCapture.requestPermission("photo")) !== "granted") setIsCameraDenied(true);
    else
      await runPicker(() => mediaCapture.takePhoto().then((photo) => (photo ? [photo.uri] : [])));
  }

  const recoverPhoto = useEffectEvent(() => {
    if (!wasOpen) return;
    void receivePickerResult(
      mediaCapture.recoverPickedMedia().then((photo) => (photo ? [photo.uri] : [])),
    );
  });
  useEffect(() => recoverPhoto(), []);

  return {
    isPreparing,
    isCameraDenied,
    errorCode,
    takePhoto,
    choosePhotos: (maxCount: number) => runPicker(() => photoFiles.pickPhotos(maxCount)),
  };
}
