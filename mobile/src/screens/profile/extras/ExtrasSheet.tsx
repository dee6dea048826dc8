import type { ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUpdateProfileExtrasMutation } from "../../../api/helperProfile";
import type { Language, Schemas } from "../../../api/types";
import type { ExtrasSection, ProfileExtras } from "../../../domain/profileExtras";
import { FormSheet } from "../../common/FormSheet";

export interface SectionSheetProps {
  extras: ProfileExtras;
  /** The languages that the helper speaks. */
  languages: Language[];
  onClose: () => void;
}

interface Props<Values extends FieldValues> {
  section: ExtrasSection;
  form: UseFormReturn<Values>;
  onClose: () => void;
  children: ReactNode;
}

/** Saves only the fields of `form`, so the other sections keep their values. */
export function ExtrasSheet<Values extends Schemas["ProfileExtrasInput"]>({
  section,
  form,
  onClose,
  children,
}: Props<Values>) {
  const { t } = useTranslation();
  const [updateExtras, { error }] = useUpdateProfileExtrasMutation();
  const submitForm = form.handleSubmit(async (values) => {
    const { data: profile } = await updateExtras(values);
    if (profile) onClose();
  });
  return (
    <FormSheet
      title={t(`extras.sections.${section}`)}
      submitLabel={t("common.save")}
      hasChanges={form.formState.isDirty}
      error={error}
      onSubmit={submitForm}
      onClose={onClose}
    >
      {children}
    </FormSheet>
  );
}
