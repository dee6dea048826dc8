import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useDeletePastJobMutation, useSavePastJobMutation } from "../../../api/helperProfile";
import { Button } from "../../../components/Button";
import { ConfirmActionSheet } from "../../../components/ConfirmActionSheet";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { Column, Row } from "../../../components/Stack";
import { FormTextField } from "../../../components/TextField";
import type { Submission } from "../../../domain/helperProfile";
import { createPastJobFormSchema, type PastJob } from "../../../domain/profileExtras";
import { FormSheet } from "../../common/FormSheet";
import { MaskPreview } from "../../references/MaskPreview";
import { useMaskPreview } from "../../references/useMaskPreview";

const ROLE_TYPES = ["nanny", "maid", "both"] as const;

interface Props {
  /** `job` is undefined for a new job. */
  job: PastJob | undefined;
  submission: Submission;
  onClose: () => void;
}

export function PastJobSheet({ job, submission, onClose }: Props) {
  const { t } = useTranslation();
  const [jobId] = useState(() => job?.id ?? randomUUID());
  const [savePastJob] = useSavePastJobMutation();
  const { maskedText, error, publishText, closePreview } = useMaskPreview(onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createPastJobFormSchema(submission.birthYear)),
    defaultValues: {
      roleType: job?.roleType ?? submission.roleType,
      startYear: job?.startYear.toString() ?? "",
      endYear: job?.endYear.toString() ?? "",
      description: job?.description ?? "",
    },
  });
  const { field: roleType } = useController({ control, name: "roleType" });
  const submitJob = handleSubmit((values) =>
    publishText(values.description, (expectedText) =>
      savePastJob({ jobId, ...values, expectedText }),
    ),
  );

  return (
    <FormSheet
      title={t(job ? "pastJobs.edit" : "pastJobs.add")}
      submitLabel={t("common.save")}
      hasChanges={formState.isDirty}
      error={error}
      onSubmit={submitJob}
      onClose={onClose}
    >
      {maskedText ? (
        <MaskPreview maskedText={maskedText} onEdit={closePreview} />
      ) : (
        <>
          <SegmentedControl
            options={ROLE_TYPES.map((value) => ({ value, label: t(`roleTypes.${value}`) }))}
            value={roleType.value}
            onChange={roleType.onChange}
          />
          <Row gap="md" style={{ alignItems: "flex-start" }}>
            {(["startYear", "endYear"] as const).map((name) => (
              <Column key={name} isFlexible>
                <FormTextField
                  control={control}
                  name={name}
                  label={t(`pastJobs.${name}`)}
                  inputMode="numeric"
                />
              </Column>
            ))}
          </Row>
          <FormTextField
            control={control}
            name="description"
            multiline
            label={t("pastJobs.description")}
            hint={t("pastJobs.descriptionHint")}
          />
          {job && <DeleteJobButton jobId={jobId} onDeleted={onClose} />}
        </>
      )}
    </FormSheet>
  );
}

function DeleteJobButton({ jobId, onDeleted }: { jobId: string; onDeleted: () => void }) {
  const { t } = useTranslation();
  const [deletePastJob] = useDeletePastJobMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="trash-outline"
        label={t("common.delete")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmActionSheet
        isVisible={isConfirming}
        isDestructive
        title={t("pastJobs.deleteTitle")}
        message={t("pastJobs.deleteMessage")}
        confirmLabel={t("common.delete")}
        onConfirm={() => deletePastJob(jobId).unwrap().then(onDeleted)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
