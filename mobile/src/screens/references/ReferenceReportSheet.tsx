import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useReportReferenceMutation } from "../../api/references";
import { Field } from "../../components/Field";
import { FormTextField } from "../../components/TextField";
import { useToast } from "../../components/Toast";
import type { ReferencePart } from "../../domain/references";
import { reportFormSchema } from "../../domain/reports";
import { ReasonChoices } from "../safety/ReasonChoices";
import { FormSheet } from "../common/FormSheet";

interface Props {
  referenceId: string;
  part: ReferencePart;
  onClose: () => void;
}

export function ReferenceReportSheet({ referenceId, part, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [reportId] = useState(randomUUID);
  const [reportReference, { error }] = useReportReferenceMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { details: "" },
  });
  const { field: reason, fieldState } = useController({ control, name: "reason" });
  const submitReport = handleSubmit(async (values) => {
    const result = await reportReference({ referenceId, part, id: reportId, ...values });
    if (result.error) return;
    onClose();
    showToast(t("report.sentTitle"));
  });

  return (
    <FormSheet
      title={t(`references.report.${part}`)}
      subtitle={t("report.subtitle")}
      submitLabel={t("report.submit")}
      hasChanges={Boolean(formState.dirtyFields.details)}
      error={error}
      onSubmit={submitReport}
      onClose={onClose}
    >
      <Field label={t("report.reason")} error={fieldState.error && "validation.reportReason"}>
        <ReasonChoices value={reason.value} onChange={reason.onChange} />
      </Field>
      <FormTextField
        control={control}
        name="details"
        multiline
        label={t("report.details")}
        placeholder={t("report.detailsPlaceholder")}
      />
    </FormSheet>
  );
}
