import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { toApiError } from "../../adapters/apiErrors";
import { useUpdateTaskMutation } from "../../api/tasks";
import { getBangkokNow } from "../../domain/dates";
import type { Hire } from "../../domain/hires";
import { buildTaskFormValues, type TaskFormOutput, taskFormSchema } from "../../domain/taskForm";
import type { TaskSummary } from "../../domain/taskOccurrences";
import { getTaskTitle } from "../../i18n/tasks";
import { FormSheet } from "../common/FormSheet";
import { CategoryPicker } from "./CategoryPicker";
import { TaskFormFields } from "./TaskFormFields";

interface Props {
  task: TaskSummary;
  hire: Hire;
  onClose: () => void;
}

export function EditTaskSheet({ task, hire, onClose }: Props) {
  const { t } = useTranslation();
  // `version` is fixed at mount, so that the server rejects an edit that would overwrite another.
  const [version, setVersion] = useState(task.version);
  const [updateTask, { error }] = useUpdateTaskMutation();
  const shownTitle = getTaskTitle(t, task);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(taskFormSchema),
    // Fields that the user has not touched follow the other side's edits, so saving keeps those.
    values: buildTaskFormValues(getBangkokNow(), { ...task, title: shownTitle }),
    resetOptions: { keepDirtyValues: true },
  });
  const { field: category } = useController({ control, name: "category" });

  async function submitEdit(values: TaskFormOutput) {
    // The stored title may be in the other side's language; sending it keeps the template.
    const title = values.title === shownTitle ? task.title : values.title;
    const result = await updateTask({ taskId: task.id, edit: { ...values, title, version } });
    if (result.data) {
      onClose();
      return;
    }
    const currentVersion = toApiError(result.error)?.details.currentVersion;
    if (typeof currentVersion === "number") setVersion(currentVersion);
  }

  return (
    <FormSheet
      title={t("tasks.form.editTitle")}
      submitLabel={t("common.save")}
      hasChanges={Object.keys(formState.dirtyFields).length > 0}
      error={error}
      onSubmit={handleSubmit(submitEdit)}
      onClose={onClose}
    >
      <CategoryPicker value={category.value} onChange={category.onChange} />
      <TaskFormFields hire={hire} control={control} />
    </FormSheet>
  );
}
