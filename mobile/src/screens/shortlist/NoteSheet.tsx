import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { shortlistApi } from "../../api/shortlist";
import type { Schemas } from "../../api/types";
import { FormTextField } from "../../components/TextField";
import { noteField } from "../../domain/fields";
import { FormSheet } from "../common/FormSheet";

const noteSchema = z.object({ text: noteField });

interface Props {
  helper: Schemas["ShortlistItem"];
  onClose: () => void;
}

export function NoteSheet({ helper, onClose }: Props) {
  const { t } = useTranslation();
  const [saveNote, { error }] = shortlistApi.useSaveShortlistNoteMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { text: helper.note },
  });

  const submitForm = handleSubmit(async ({ text }) => {
    const result = await saveNote({ helperId: helper.id, text });
    if (!result.error) onClose();
  });

  return (
    <FormSheet
      title={helper.displayName}
      submitLabel={t("common.save")}
      hasChanges={formState.isDirty}
      error={error}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        multiline
        autoFocus
        label={t("shortlist.note")}
        hint={t("shortlist.noteHint")}
      />
    </FormSheet>
  );
}
