import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUpdateProfileExtrasMutation } from "../../../api/helperProfile";
import { FormTextField } from "../../../components/TextField";
import { bioFormSchema } from "../../../domain/profileExtras";
import { FormSheet } from "../../common/FormSheet";
import { MaskPreview } from "../../references/MaskPreview";
import { useMaskPreview } from "../../references/useMaskPreview";
import type { SectionSheetProps } from "./ExtrasSheet";

export function BioSheet({ extras, onClose }: SectionSheetProps) {
  const { t } = useTranslation();
  const [updateExtras] = useUpdateProfileExtrasMutation();
  const { maskedText, error, publishText, closePreview } = useMaskPreview(onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(bioFormSchema),
    defaultValues: { bio: extras.bio },
  });
  const submitBio = handleSubmit(({ bio }) =>
    publishText(bio, (expectedText) => updateExtras({ bio, expectedText })),
  );

  return (
    <FormSheet
      title={t("extras.sections.bio")}
      submitLabel={t("common.save")}
      hasChanges={formState.isDirty}
      error={error}
      onSubmit={submitBio}
      onClose={onClose}
    >
      {maskedText ? (
        <MaskPreview maskedText={maskedText} onEdit={closePreview} />
      ) : (
        <FormTextField
          control={control}
          name="bio"
          multiline
          label={t("extras.bioLabel")}
          placeholder={t("extras.bioExample")}
          hint={t("references.maskingHint")}
        />
      )}
    </FormSheet>
  );
}
