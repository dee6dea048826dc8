import type { ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAdapters } from "../../../adapters";
import type { UploadProgress } from "../../../api/uploads";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { IconTile } from "../../../components/IconTile";
import { Notice } from "../../../components/Notice";
import { ProgressBar } from "../../../components/ProgressBar";
import { Column, Row } from "../../../components/Stack";
import { Text } from "../../../components/Text";
import { BYTES_PER_MEGABYTE } from "../../../domain/mediaLimits";
import { getErrorMessage } from "../../../i18n/labels";
import type { MediaUpload } from "./useMediaUpload";
import type { ProfileForm } from "./useProfileForm";

export interface MediaStepProps {
  form: ProfileForm;
  upload: MediaUpload;
  onCapture: () => unknown;
}

/** A media step's footer: the upload's state, then its next action. `children` ends the step. */
export function UploadFooter({ children, ...props }: MediaStepProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const { control } = props.form;
  const { fieldName: name, progress, errorCode, cancelUpload, retryUpload } = props.upload;
  const { hasPreviousMedia, restorePreviousMedia } = props.upload;
  const media = useWatch({ control, name });
  const isInvalid = useFormState({ control, name }).errors[name] !== undefined;
  const errorMessage = errorCode && getErrorMessage(t, { code: errorCode });

  if (progress) return <TransferProgress progress={progress} onCancel={cancelUpload} />;
  if (media && !media.isUploaded) {
    return (
      <>
        <Notice
          tone={errorCode ? "danger" : "warning"}
          icon="cloud-upload-outline"
          message={errorMessage ?? t("upload.stopped")}
        />
        <Button size="large" icon="refresh" label={t("common.retry")} onPress={retryUpload} />
        {hasPreviousMedia && (
          <Button variant="ghost" label={t("upload.keepPrevious")} onPress={restorePreviousMedia} />
        )}
      </>
    );
  }

  function renderNotice() {
    if (errorMessage) return <Notice tone="danger" message={errorMessage} />;
    if (isInvalid) return <Notice tone="danger" message={t(`validation.${name}`)} />;
    if (!media?.localUri) return null;
    return <Notice tone="success" icon="checkmark-circle" message={t("upload.done")} />;
  }

  return (
    <>
      {renderNotice()}
      {media ? children : <CaptureButtons {...props} />}
    </>
  );
}

export function CaptureButtons({
  upload,
  onCapture,
  isRetake,
}: MediaStepProps & { isRetake?: boolean }) {
  const { t } = useTranslation();
  const { mediaCapture } = useAdapters();
  const { kind } = upload;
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
        onPress={() => upload.uploadPickerResult(mediaCapture.pickFromGallery(kind))}
        style={styles.button}
      />
    </Row>
  );
}

function formatMegabytes(byteCount: number): string {
  return (byteCount / BYTES_PER_MEGABYTE).toFixed(1);
}

function TransferProgress({
  progress,
  onCancel,
}: {
  progress: UploadProgress;
  onCancel: () => void;
}) {
  const { t } = useTranslation();
  const { fraction, byteCount } = progress;
  const label = t(byteCount === null ? "upload.compressing" : "upload.uploading");
  return (
    <Column gap="md">
      <Row gap="md">
        <IconTile icon={byteCount === null ? "contract" : "cloud-upload"} />
        <Column isFlexible>
          <Text variant="bodyStrong">{label}</Text>
          {byteCount !== null && (
            <Text variant="caption" color="textMuted">
              {t("upload.bytes", {
                sent: formatMegabytes(fraction * byteCount),
                total: formatMegabytes(byteCount),
              })}
            </Text>
          )}
        </Column>
        <Text variant="h3" color="primary">
          {Math.round(fraction * 100)}%
        </Text>
        <IconButton icon="close" label={t("upload.cancel")} onPress={onCancel} />
      </Row>
      <ProgressBar fraction={fraction} label={label} />
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: "stretch" },
  button: { flexGrow: 1, minWidth: "45%" },
});
