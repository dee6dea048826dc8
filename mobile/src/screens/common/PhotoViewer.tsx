import { Image } from "expo-image";
import { createContext, type ReactNode, useContext, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useAdapters } from "../../adapters";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { ZoomViewer } from "../../components/ZoomViewer";
import { useMe } from "../../store/hooks";
import { mediaColors } from "../../theme/colors";
import { useAttachmentSource } from "./useAttachmentSource";

const OpenPhotoContext = createContext<((attachmentId: string) => void) | null>(null);

/** Returns `openPhoto(attachmentId)`, which shows the photo full screen. */
export function useOpenPhoto() {
  const openPhoto = useContext(OpenPhotoContext);
  if (!openPhoto) throw new Error("useOpenPhoto requires a PhotoViewerHost");
  return openPhoto;
}

/** Wrap a list of photos in it: Android dismisses a modal whose row is clipped. */
export function PhotoViewerHost({ children }: { children: ReactNode }) {
  const [attachmentId, setAttachmentId] = useState<string | null>(null);
  return (
    <>
      <OpenPhotoContext value={setAttachmentId}>{children}</OpenPhotoContext>
      {attachmentId !== null && (
        <PhotoViewer attachmentId={attachmentId} onClose={() => setAttachmentId(null)} />
      )}
    </>
  );
}

function PhotoViewer({ attachmentId, onClose }: { attachmentId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { photoFiles } = useAdapters();
  // A report's evidence stays inside the app, and off the admin's disk.
  const isAdmin = useMe().role === "admin";
  const source = useAttachmentSource(attachmentId, "full");
  const thumbnailSource = useAttachmentSource(attachmentId, "thumbnail");
  const cachePolicy = isAdmin ? "none" : "disk";
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading");
  const [shareStatus, setShareStatus] = useState<"idle" | "pending" | "failed">("idle");

  function sharePhoto() {
    setShareStatus("pending");
    photoFiles.sharePhoto(`waijai-${attachmentId}.jpg`, source.uri, source.headers).then(
      () => setShareStatus("idle"),
      () => setShareStatus("failed"),
    );
  }

  function renderFooter() {
    if (status === "failed") {
      const action = { label: t("common.retry"), onPress: () => setStatus("loading") };
      return <Notice tone="danger" message={t("photos.loadFailed")} action={action} />;
    }
    return shareStatus === "failed" && <Notice tone="danger" message={t("photos.shareFailed")} />;
  }

  return (
    <ZoomViewer
      title={t("attachments.kinds.photo")}
      onClose={onClose}
      footer={renderFooter()}
      actions={
        !isAdmin && (
          <IconButton
            icon="share-outline"
            label={t("photos.share")}
            isDisabled={shareStatus === "pending"}
            onPress={sharePhoto}
          />
        )
      }
    >
      {status !== "loaded" && (
        <Image
          source={thumbnailSource}
          contentFit="contain"
          cachePolicy={cachePolicy}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === "loading" && (
        <ActivityIndicator size="large" color={mediaColors.text} style={StyleSheet.absoluteFill} />
      )}
      {status !== "failed" && (
        <Image
          testID="full-photo"
          accessibilityLabel={t("attachments.kinds.photo")}
          source={source}
          contentFit="contain"
          cachePolicy={cachePolicy}
          allowDownscaling={false}
          onLoad={() => setStatus("loaded")}
          onError={() => setStatus("failed")}
          style={StyleSheet.absoluteFill}
        />
      )}
    </ZoomViewer>
  );
}
