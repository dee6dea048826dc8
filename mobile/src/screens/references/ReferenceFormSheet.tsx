import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCreateReferenceMutation } from "../../api/references";
import { Notice } from "../../components/Notice";
import { FormTextField } from "../../components/TextField";
import type { Hire } from "../../domain/hires";
import { referenceFormSchema } from "../../domain/references";
import { getUserName } from "../../i18n/labels";
import { FormSheet } from "../common/FormSheet";
import { RatingField } from "./RatingField";

export function ReferenceFormSheet({ hire, onClose }: { hire: Hire; onClose: () => void }) {
  const { t } = useTranslation();
  const [referenceId] = useState(randomUUID);
  const [createReference, { error }] = useCreateReferenceMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(referenceFormSchema),
    defaultValues: { rating: 0, text: "" },
  });
  const { field: rating, fieldState } = useController({ control, name: "rating" });
  const name = getUserName(t, hire.otherUser);
  const submitReference = handleSubmit(async (values) => {
    const result = await createReference({ hireId: hire.id, id: referenceId, ...values });
    if (!result.error) onClose();
  });

  return (
    <FormSheet
      title={t("references.formTitle", { name })}
      subtitle={t("references.formHint")}
      submitLabel={t("references.submit")}
      hasChanges={formState.isDirty}
      error={error}
      onSubmit={submitReference}
      onClose={onClose}
    >
      <RatingField
        value={rating.value}
        error={fieldState.error?.message}
        onChange={rating.onChange}
      />
      <FormTextField
        control={control}
        name="text"
        multiline
        label={t("references.text")}
        hint={t("references.maskingHint")}
      />
      <Notice
        tone="neutral"
        icon="eye-off-outline"
        message={t("references.blindNotice", { name })}
      />
    </FormSheet>
  );
}
