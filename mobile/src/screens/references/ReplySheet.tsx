import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useReplyToReferenceMutation } from "../../api/references";
import { Text } from "../../components/Text";
import { FormTextField } from "../../components/TextField";
import { type Reference, replyFormSchema } from "../../domain/references";
import { FormSheet } from "../common/FormSheet";
import { MaskPreview } from "./MaskPreview";
import { useMaskPreview } from "./useMaskPreview";

export function ReplySheet({ reference, onClose }: { reference: Reference; onClose: () => void }) {
  const { t } = useTranslation();
  const [replyToReference] = useReplyToReferenceMutation();
  const { maskedText, error, publishText, closePreview } = useMaskPreview(onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(replyFormSchema),
    defaultValues: { text: "" },
  });
  const submitReply = handleSubmit(({ text }) =>
    publishText(text, (expectedText) =>
      replyToReference({ referenceId: reference.id, text, expectedText }),
    ),
  );

  return (
    <FormSheet
      title={t("references.reply.action")}
      subtitle={t("references.reply.hint")}
      submitLabel={t(maskedText ? "references.preview.confirm" : "references.reply.submit")}
      hasChanges={formState.isDirty}
      error={error}
      onSubmit={submitReply}
      onClose={onClose}
    >
      {maskedText ? (
        <MaskPreview maskedText={maskedText} onEdit={closePreview} />
      ) : (
        <>
          <Text color="textMuted">{reference.text}</Text>
          <FormTextField
            control={control}
            name="text"
            multiline
            label={t("references.reply.own")}
            hint={t("references.maskingHint")}
          />
        </>
      )}
    </FormSheet>
  );
}
