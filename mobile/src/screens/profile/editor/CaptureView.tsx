import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { useAdapters } from "../../../adapters";
import type { CapturePermission, LocalMedia } from "../../../adapters/media";
import { Button } from "../../../components/Button";
import { Header } from "../../../components/Header";
import { Screen } from "../../../components/Screen";
import { PermissionDeniedView, StateView } from "../../../components/StateView";
import { Recorder } from "./Recorder";
import { useBackHandler } from "./useBackHandler";
import type { MediaUpload } from "./useMediaUploads";

interface Props {
  upload: MediaUpload;
  onClose: () => void;
}

/** Explains and requests the camera permission, then opens the recorder or the system camera. */
export function CaptureView({ upload, onClose }: Props) {
  const { kind, fieldName } = upload;
  const { t } = useTranslation();
  const { mediaCapture } = useAdapters();
  const [permission, setPermission] = useState<CapturePermission | null>(null);
  const isRecorderOpen = permission === "granted" && kind === "video";

  useBackHandler(!isRecorderOpen, onClose);

  useEffect(() => {
    const readPermission = () => void mediaCapture.getPermission(kind).then(setPermission);
    readPermission();
    // The user may come back from the phone's settings.
    const subscription = AppState.addEventListener("change", readPermission);
    return () => subscription.remove();
  }, [kind, mediaCapture]);

  function acceptRecording(video: LocalMedia) {
    onClose();
    upload.startUpload(video);
  }

  function openGallery() {
    onClose();
    void upload.uploadFromGallery();
  }

  async function requestPermission() {
    const isGranted = (await mediaCapture.requestPermission(kind)) === "granted";
    setPermission(isGranted ? "granted" : "denied");
    if (isGranted && kind === "photo") {
      onClose();
      void upload.uploadFromSystemCamera();
    }
  }

  if (isRecorderOpen) return <Recorder onAccept={acceptRecording} onClose={onClose} />;

  const galleryButton = (
    <Button
      variant="secondary"
      icon="images-outline"
      label={t("capture.gallery")}
      onPress={openGallery}
    />
  );
  return (
    <Screen>
      <Header title={t(`editorSteps.${fieldName}.label`)} onBack={onClose} />
      {permission === "denied" && (
        <PermissionDeniedView
          icon="videocam-off"
          title={t(`capturePermission.${kind}.deniedTitle`)}
          message={t("capturePermission.deniedMessage")}
        >
          {galleryButton}
        </PermissionDeniedView>
      )}
      {permission !== null && permission !== "denied" && (
        <StateView
          icon={kind === "video" ? "videocam" : "camera"}
          title={t(`capturePermission.${kind}.title`)}
          message={t(`capturePermission.${kind}.message`)}
          action={{ label: t("common.continue"), onPress: requestPermission }}
        >
          {galleryButton}
        </StateView>
      )}
    </Screen>
  );
}
