import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image as InlineImage, StyleSheet } from "react-native";

import type { Schemas } from "../../api/types";
import { PhotoFrame } from "../../components/PhotoFrame";
import { Touchable } from "../../components/Touchable";
import type { LocalAttachment } from "../../domain/attachments";
import { attachmentRequested } from "../../store/chatSlice";
import { selectIsOffline } from "../../store/connectionSlice";
import { useAppDispatch, useAppSelector, useMe } from "../../store/hooks";
import { useOpenPhoto } from "./PhotoViewer";
import { useAttachmentSource, useOutboxFileUri } from "./useAttachmentSource";

const FADE_DURATION_MS = 150;
const PROMPT_ICONS = {
  blurred: "eye-off-outline",
  deferred: "download-outline",
  failed: "refresh",
} as const;

interface Props {
  photo: Omit<Schemas["PhotoAttachment"], "placeholder"> & { placeholder?: string };
  /** Shows only the placeholder until a tap. */
  isBlurred?: boolean;
}

/** A stored photo's thumbnail, which opens the viewer. It needs a `PhotoViewerHost` above it. */
export function AttachmentPhoto({ photo, isBlurred = false }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openPhoto = useOpenPhoto();
  const isAdmin = useMe().role === "admin";
  const source = useAttachmentSource(photo.id, "thumbnail");
  const isDataSaverOn = useAppSelector((state) => state.preferences.isDataSaverOn);
  const isRequested = useAppSelector((state) => photo.id in state.chat.requestedAttachmentIds);
  const isOffline = useAppSelector(selectIsOffline);
  const [failure, setFailure] = useState<{ wasOffline: boolean } | null>(null);
  // A photo that failed offline loads by itself once the network is back.
  const hasFailed = failure !== null && (isOffline || !failure.wasOffline);

  function getHiddenReason(): keyof typeof PROMPT_ICONS | null {
    if (isBlurred && !isRequested) return "blurred";
    if (isDataSaverOn && !isRequested) return "deferred";
    return hasFailed ? "failed" : null;
  }
  const hiddenReason = getHiddenReason();
  const prompt = hiddenReason
    ? { icon: PROMPT_ICONS[hiddenReason], label: t(`photos.prompts.${hiddenReason}`) }
    : undefined;

  function loadPhoto() {
    setFailure(null);
    dispatch(attachmentRequested(photo.id));
  }

  return (
    <Touchable
      aria-label={prompt ? `${t("attachments.kinds.photo")}, ${prompt.label}` : t("photos.open")}
      onPress={() => (prompt ? loadPhoto() : openPhoto(photo.id))}
    >
      <PhotoFrame photo={photo} prompt={prompt}>
        {!!photo.placeholder && (
          <InlineImage source={{ uri: photo.placeholder }} style={StyleSheet.absoluteFill} />
        )}
        {!prompt && (
          <Image
            testID="thumbnail"
            source={source}
            cachePolicy={isAdmin ? "none" : "disk"}
            transition={FADE_DURATION_MS}
            onError={() => setFailure({ wasOffline: isOffline })}
            style={StyleSheet.absoluteFill}
          />
        )}
      </PhotoFrame>
    </Touchable>
  );
}

/** A photo in the outbox, with the progress of its upload. */
export function OutboxPhoto({ photo }: { photo: LocalAttachment & { kind: "photo" } }) {
  const { t } = useTranslation();
  const uri = useOutboxFileUri(photo);
  const fraction = useAppSelector((state) => state.chat.uploadFractions[photo.id]);
  const prompt =
    fraction === undefined
      ? undefined
      : ({
          icon: "cloud-upload-outline",
          label: t("photos.uploading", { percent: Math.round(fraction * 100) }),
        } as const);
  return (
    <PhotoFrame photo={photo} prompt={prompt}>
      <Image
        accessibilityLabel={t("attachments.kinds.photo")}
        source={uri}
        style={StyleSheet.absoluteFill}
      />
    </PhotoFrame>
  );
}
