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
import { MaskPreview } from "./MaskPreview";
import { RatingField } from "./RatingField";
import { useMaskPreview } from "./useMaskPreview";

export function ReferenceFormSheet({ hire, onClose }: { hire: Hire; onClose: () => void }) {
  const { t } = useTranslation();
  const [referenceId] = useState(randomUUID);
  const [isCorrection, setIsCorrection] = useState(false);
  const [createReference] = useCreateReferenceMutation();
  const { maskedText, error, publishText, closePreview } = useMaskPreview(onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(referenceFormSchema),
    defaultValues: { rating: 0, text: "" },
  });
  const { field: rating, fieldState } = useController({ control, name: "rating" });
  const name = getUserName(t, hire.otherUser);
  const submitReference = handleSubmit((values) =>
    publishText(values.text, async (expectedText) => {
      const input = { id: referenceId, ...values, expectedText, isCorrection };
      const result = await createReference({ hireId: hire.id, ...input });
      if (result.error?.code === "already_created") setIsCorrection(true);
      return result;
    }),
  );
  const sendLabelKey = isCorrection ? "common.replaceFirstTry" : "references.submit";

  return (
    <FormSheet
      title={t("references.formTitle", { name })}
      subtitle={t("references.formHint")}
      submitLabel={t(maskedText ? "references.preview.confirm" : sendLabelKey)}
      hasChanges={formState.isDirty}
      error={error}
      onSubmit={submitReference}
      onClose={onClose}
    >
      {maskedText ? (
        <MaskPreview maskedText={maskedText} rating={rating.value} onEdit={closePreview} />
      ) : (
        <>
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
        </>
      )}
    </FormSheet>
  );
}
