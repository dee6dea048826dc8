import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { ConfirmActionSheet } from "../../../components/ConfirmActionSheet";
import { ListGroup, ListRow } from "../../../components/List";
import { FIELD_STEPS, type FieldStep, profileSchema } from "../../../domain/helperProfile";
import { useAppSelector } from "../../../store/hooks";
import { FIELD_ICONS, useFieldFormatter } from "../../common/profileFields";
import type { ProfileForm } from "./useProfileForm";

interface Props {
  form: ProfileForm;
  onOpenStep: (step: FieldStep) => void;
  onDiscard?: () => void;
}

export function SummaryStep({ form, onOpenStep, onDiscard }: Props) {
  const { t } = useTranslation();
  const formatField = useFieldFormatter();
  const values = useWatch({ control: form.control });
  const hasChanges = useAppSelector((state) => state.profileDraft !== null);
  const [isDiscarding, setIsDiscarding] = useState(false);

  function renderRow(step: FieldStep) {
    const value = profileSchema.shape[step].safeParse(values[step]).data;
    return (
      <ListRow
        key={step}
        icon={value === undefined ? "alert-circle" : FIELD_ICONS[step]}
        label={t(`editorSteps.${step}.label`)}
        description={value === undefined ? t("editor.needsFix") : formatField(step, value)}
        isDestructive={value === undefined}
        onPress={() => onOpenStep(step)}
      />
    );
  }

  return (
    <>
      <ListGroup>{FIELD_STEPS.map(renderRow)}</ListGroup>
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
