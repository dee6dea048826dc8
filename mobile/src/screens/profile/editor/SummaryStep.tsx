import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { ConfirmActionSheet } from "../../../components/ConfirmActionSheet";
import { ListGroup, ListRow } from "../../../components/List";
import {
  type FieldStep,
  isUploadStep,
  profileSchema,
  SUMMARY_STEPS,
  type UploadStep,
} from "../../../domain/helperProfile";
import { getErrorMessage } from "../../../i18n/labels";
import { useAppSelector } from "../../../store/hooks";
import { FIELD_ICONS, useFieldFormatter } from "../../common/profileFields";
import type { MediaUpload } from "./useMediaUploads";
import type { ProfileForm } from "./useProfileForm";

interface Props {
  form: ProfileForm;
  uploads: Record<UploadStep, MediaUpload>;
  onOpenStep: (step: FieldStep) => void;
  onDiscard?: () => void;
}

export function SummaryStep({ form, uploads, onOpenStep, onDiscard }: Props) {
  const { t } = useTranslation();
  const formatField = useFieldFormatter();
  const values = useWatch({ control: form.control });
  const hasChanges = useAppSelector((state) => state.profileDraft !== null);
  const [isDiscarding, setIsDiscarding] = useState(false);

  function describeProblem(step: FieldStep): string {
    const upload = isUploadStep(step) ? uploads[step] : null;
    if (upload?.errorCode) return getErrorMessage(t, { code: upload.errorCode });
    return t("editor.needsFix");
  }

  function renderRow(step: FieldStep) {
    const rowProps = { label: t(`editorSteps.${step}.label`), onPress: () => onOpenStep(step) };
    if (isUploadStep(step) && uploads[step].progress) {
      return (
        <ListRow
          key={step}
          {...rowProps}
          icon="cloud-upload-outline"
          description={t("upload.uploading")}
        />
      );
    }
    const { success, data } = profileSchema.shape[step].safeParse(values[step]);
    return (
      <ListRow
        key={step}
        {...rowProps}
        icon={success ? FIELD_ICONS[step] : "alert-circle"}
        description={success ? formatField(step, data) : describeProblem(step)}
        isDestructive={!success}
      />
    );
  }

  return (
    <>
      <ListGroup>{SUMMARY_STEPS.map(renderRow)}</ListGroup>
      {onDiscard && hasChanges && (
        <Button variant="ghost" label={t("editor.discard")} onPress={() => setIsDiscarding(true)} />
      )}
      <ConfirmActionSheet
        isVisible={isDiscarding}
        isDestructive
        title={t("common.discardTitle")}
        message={t("editor.discardMessage")}
        confirmLabel={t("common.discard")}
        onConfirm={() => onDiscard?.()}
        onClose={() => setIsDiscarding(false)}
      />
    </>
  );
}
