import type { ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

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
import { CaptureButtons } from "./CaptureButtons";
import type { MediaUpload } from "./useMediaUploads";
import type { ProfileForm } from "./useProfileForm";

export interface MediaStepProps {
  form: ProfileForm;
  upload: MediaUpload;
  onCapture: () => unknown;
}

interface Props extends MediaStepProps {
  /** The button that completes the step. It shows once the file is uploaded. */
  children: ReactNode;
}

/** A media step's footer: the upload's state, then its next action. */
export function UploadFooter({ form: { control }, upload, onCapture, children }: Props) {
  const { t } = useTranslation();
  const { fieldName: name, progress, errorCode, cancelUpload, retryUpload } = upload;
  const { hasPreviousMedia, restorePreviousMedia } = upload;
  const media = useWatch({ control, name });
  const isInvalid = useFormState({ control, name }).errors[name] !== undefined;
  const errorMessage = errorCode && getErrorMessage(t, { code: errorCode });
  const restoreButton = hasPreviousMedia && (
    <Button variant="ghost" label={t("upload.keepPrevious")} onPress={restorePreviousMedia} />
  );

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
        {restoreButton}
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
      {media ? children : <CaptureButtons upload={upload} onCapture={onCapture} />}
      {!media && errorCode !== null && restoreButton}
    </>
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
