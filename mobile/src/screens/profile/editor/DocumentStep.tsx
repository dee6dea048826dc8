import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../../components/Button";
import { IconTile } from "../../../components/IconTile";
import { Photo } from "../../../components/Photo";
import { Column } from "../../../components/Stack";
import { Text } from "../../../components/Text";
import { radii } from "../../../theme/spacing";
import { CaptureButtons } from "./CaptureButtons";
import { MediaPlaceholder } from "./MediaPlaceholder";
import { Tip } from "./Tip";
import type { MediaStepProps } from "./UploadFooter";

/** The photo of the ID or of the work permit. */
export function DocumentStep({ form, upload, onCapture }: MediaStepProps) {
  const { t } = useTranslation();
  const { fieldName } = upload;
  const document = useWatch({ control: form.control, name: fieldName });
  const isPermit = fieldName === "workPermit";
  const storedKey = isPermit ? "workPermit.stored" : "capture.idStored";
  const emptyIcon = isPermit ? "document-text" : "id-card";
  return (
    <>
      {document?.localUri ? (
        <Photo
          accessibilityLabel={t(`editorSteps.${fieldName}.label`)}
          uri={document.localUri}
          contentFit="contain"
          cachePolicy="none"
          style={styles.photo}
        />
      ) : (
        <MediaPlaceholder label={t("capture.photo")} onPress={onCapture} style={styles.placeholder}>
          <IconTile icon={document ? "lock-closed" : emptyIcon} size={64} isRound />
          <Text variant="caption" color="textMuted" align="center">
            {t(document ? storedKey : "capture.tipCorners")}
          </Text>
        </MediaPlaceholder>
      )}
      {document && <CaptureButtons upload={upload} onCapture={onCapture} isRetake />}
      {document && isPermit && (
        <Button
          variant="ghost"
          icon="trash-outline"
          label={t("workPermit.delete")}
          onPress={() => upload.clearMedia()}
        />
      )}
      <Column gap="md">
        <Tip icon="sunny" tone="orange" message={t("capture.tipDaylight")} />
        <Tip
          icon="lock-closed"
          tone="blue"
          message={t(isPermit ? "workPermit.privacy" : "capture.idPrivacy")}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1.586, borderRadius: radii.lg },
  placeholder: { minHeight: 180 },
});
