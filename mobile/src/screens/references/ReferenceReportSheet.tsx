import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useReportReferenceMutation } from "../../api/references";
import { Field } from "../../components/Field";
import { FormTextField } from "../../components/TextField";
import { useToast } from "../../components/Toast";
import type { ReferencePart } from "../../domain/references";
import { reportFormSchema, type ReportFormValues } from "../../domain/reports";
import { ReasonChoices } from "../safety/ReasonChoices";
import { FormSheet } from "../common/FormSheet";
import { useCreateRecord } from "../common/useCreateRecord";

interface Props {
  referenceId: string;
  part: ReferencePart;
  onClose: () => void;
}

export function ReferenceReportSheet({ referenceId, part, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [reportReference] = useReportReferenceMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { details: "" },
  });
  const { field: reason, fieldState } = useController({ control, name: "reason" });
  const sendReport = (values: ReportFormValues, id: string) =>
    reportReference({ referenceId, part, id, ...values }).unwrap();
  const { submitValues, error, isCorrecting } = useCreateRecord({
    createRecord: sendReport,
    // A filed report is never edited, so a correction is a second report.
    correctRecord: (values, _createdId, newId) => sendReport(values, newId),
    onSaved() {
      onClose();
      showToast(t("report.sentTitle"));
    },
  });

  return (
    <FormSheet
      title={t(`references.report.${part}`)}
      subtitle={t("report.subtitle")}
      submitLabel={t(isCorrecting ? "report.submitAddition" : "report.submit")}
      hasChanges={Boolean(formState.dirtyFields.details)}
      error={error}
      onSubmit={handleSubmit(submitValues)}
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
