import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { accountToolsApi } from "../../api/accountTools";
import { FormTextField } from "../../components/TextField";
import { requiredNoteField } from "../../domain/fields";
import { FormSheet } from "../common/FormSheet";
import { useCreateRecord } from "../common/useCreateRecord";

const noteSchema = z.object({ text: requiredNoteField });

export function AdminNoteSheet({ userId, onClose }: { userId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [createNote] = accountToolsApi.useCreateAdminNoteMutation();
  const [deleteNote] = accountToolsApi.useDeleteAdminNoteMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { text: "" },
  });
  const { submitValues, error, isCorrecting } = useCreateRecord({
    createRecord: ({ text }: { text: string }, id) => createNote({ userId, id, text }).unwrap(),
    async correctRecord({ text }, createdId, id) {
      await createNote({ userId, id, text }).unwrap();
      return deleteNote(createdId).unwrap();
    },
    onSaved: onClose,
  });

  return (
    <FormSheet
      title={t("adminNotes.add")}
      submitLabel={t(isCorrecting ? "common.replaceFirstTry" : "common.save")}
      hasChanges={formState.isDirty}
      error={error}
      onSubmit={handleSubmit(submitValues)}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        multiline
        autoFocus
        label={t("adminNotes.text")}
        hint={t("adminNotes.audience")}
      />
    </FormSheet>
  );
}
