import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { ErrorNotice } from "../../components/Notice";
import { OptionSheet } from "../../components/OptionSheet";
import { SelectField } from "../../components/SelectField";
import { Sheet } from "../../components/Sheet";
import { FormTextField } from "../../components/TextField";
import {
  REJECTION_REASONS,
  rejectionSchema,
  type RejectionValues,
} from "../../domain/profileReview";

interface Props {
  isVisible: boolean;
  helperName: string;
  onSubmit: (values: RejectionValues) => Promise<void>;
  onClose: () => void;
}

/** Keeps its reason and note while closed, so that the admin can look at the profile again. */
export function RejectionSheet({ isVisible, helperName, onSubmit, onClose }: Props) {
  const { t } = useTranslation();
  const [isChoosingReason, setIsChoosingReason] = useState(false);
  const [error, setError] = useState<unknown>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rejectionSchema),
    defaultValues: { note: "" },
  });
  const reason = useController({ control, name: "reason" });
  const hasFailedCheck = reason.field.value === "background_check_failed";

  const submitForm = handleSubmit((values) => {
    setError(undefined);
    return onSubmit(values).catch(setError);
  });

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button variant="danger" label={t("review.sendRejection")} onPress={submitForm} />
    </>
  );
  return (
    <Sheet
      isVisible={isVisible}
      title={t(hasFailedCheck ? "review.checkFailedTitle" : "review.rejectTitle", {
        name: helperName,
      })}
      onClose={onClose}
      footer={footer}
    >
      <SelectField
        label={t("review.reasonLabel")}
        placeholder={t("review.chooseReason")}
        valueLabel={reason.field.value ? t(`rejectionReasons.${reason.field.value}`) : null}
        error={reason.fieldState.error?.message}
        onPress={() => setIsChoosingReason(true)}
      />
      <FormTextField
        control={control}
        name="note"
        multiline
        label={t("review.noteLabel")}
        hint={t(hasFailedCheck ? "review.checkFailedHint" : "review.noteHint")}
      />
      <OptionSheet
        isVisible={isChoosingReason}
        title={t("review.reasonLabel")}
        options={REJECTION_REASONS.map((value) => ({
          value,
          label: t(`rejectionReasons.${value}`),
        }))}
        value={reason.field.value}
        onChange={reason.field.onChange}
        onClose={() => setIsChoosingReason(false)}
      />
    </Sheet>
  );
}
