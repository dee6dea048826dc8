import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../../components/Button";
import { Row } from "../../../components/Stack";
import type { MediaUpload } from "./useMediaUploads";

interface Props {
  upload: MediaUpload;
  onCapture: () => unknown;
  isRetake?: boolean;
}

/** Opens the camera or the gallery. */
export function CaptureButtons({
  upload: { kind, uploadFromGallery },
  onCapture,
  isRetake,
}: Props) {
  const { t } = useTranslation();
  return (
    <Row isWrapping style={styles.buttons}>
      <Button
        variant={isRetake ? "tonal" : "primary"}
        icon={kind === "video" ? "videocam-outline" : "camera-outline"}
        label={t(isRetake ? "capture.retake" : `capture.${kind}`)}
        onPress={onCapture}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon="images-outline"
        label={t("capture.gallery")}
        onPress={uploadFromGallery}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: "stretch" },
  button: { flexGrow: 1, minWidth: "45%" },
});
