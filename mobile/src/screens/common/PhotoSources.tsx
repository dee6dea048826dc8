import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAdapters } from "../../adapters";
import { Button } from "../../components/Button";
import { ErrorNotice, Notice } from "../../components/Notice";
import { Column, Row } from "../../components/Stack";
import type { PhotoPicker } from "./usePhotoPicker";

/** The camera and gallery buttons of `picker`, under its last failure. */
export function PhotoSources({ picker, maxCount }: { picker: PhotoPicker; maxCount: number }) {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();
  const isDisabled = maxCount <= 0 || picker.isPreparing;
  return (
    <Column gap="md">
      {picker.isCameraDenied && (
        <Notice
          tone="danger"
          icon="camera-outline"
          title={t("capturePermission.photo.deniedTitle")}
          message={t("capturePermission.deniedMessage")}
          action={{ label: t("common.openSettings"), onPress: () => void openSystemSettings() }}
        />
      )}
      {picker.errorCode !== null && <ErrorNotice error={{ code: picker.errorCode }} />}
      <Row isWrapping style={styles.buttons}>
        <Button
          variant="tonal"
          icon="camera-outline"
          label={t("capture.photo")}
          isDisabled={isDisabled}
          onPress={picker.takePhoto}
          style={styles.button}
        />
        <Button
          variant="tonal"
          icon="images-outline"
          label={t("capture.gallery")}
          isDisabled={isDisabled}
          onPress={() => picker.choosePhotos(maxCount)}
          style={styles.button}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: "stretch" },
  button: { flexGrow: 1, minWidth: "45%" },
});
