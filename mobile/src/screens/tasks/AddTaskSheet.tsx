import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { toApiError } from "../../adapters/apiErrors";
import { useCreateTaskMutation, useUpdateTaskMutation } from "../../api/tasks";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { Column } from "../../components/Stack";
import { getBangkokNow } from "../../domain/dates";
import { hasWeekdays, type Hire } from "../../domain/hires";
import { trimText } from "../../domain/scripts";
import { buildTaskFormValues, type TaskFormOutput, taskFormSchema } from "../../domain/taskForm";
import type { Task } from "../../domain/taskOccurrences";
import {
  getTemplateRecurrence,
  TASK_TEMPLATES,
  type TaskTemplate,
} from "../../domain/taskTemplates";
import { getUserName } from "../../i18n/labels";
import { spacing } from "../../theme/spacing";
import { FormSheet } from "../common/FormSheet";
import { useCreateRecord } from "../common/useCreateRecord";
import { CategoryPicker } from "./CategoryPicker";
import { TaskFormFields } from "./TaskFormFields";

const FIRST_VERSION = 1;

interface Props {
  hire: Hire;
  onAdded: (task: Task) => void;
  onAddSeveral: () => void;
  onClose: () => void;
}

export function AddTaskSheet({ hire, onAdded, onAddSeveral, onClose }: Props) {
  const { t } = useTranslation();
  const [templateCategory, setTemplateCategory] = useState<Task["category"] | null>(null);
  const [createTask] = useCreateTaskMutation();
  const [updateTask, { error: updateError }] = useUpdateTaskMutation();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(taskFormSchema),
    defaultValues: buildTaskFormValues(
      getBangkokNow(),
      hasWeekdays(hire) ? { recurrence: "workdays" } : {},
    ),
  });
  const { field: category } = useController({ control, name: "category" });
  const [title, notes] = useWatch({ control, name: ["title", "notes"] });

  const getTemplateTitle = ({ key }: TaskTemplate) => t(`tasks.templates.${key}`);
  const selectedTemplate = TASK_TEMPLATES.find(
    (template) => getTemplateTitle(template) === trimText(title),
  );
  const shownTemplates = TASK_TEMPLATES.filter(
    (template) => templateCategory === null || template.category === templateCategory,
  );

  function selectCategory(value: Task["category"]) {
    category.onChange(value);
    setTemplateCategory(value);
  }

  function applyTemplate(template: TaskTemplate) {
    setValue("title", getTemplateTitle(template), { shouldValidate: true });
    setValue("category", template.category);
    setValue("recurrence", getTemplateRecurrence(template, hire));
    setValue("dueTime", template.dueTime);
  }

  const { submitValues, error, isCorrecting } = useCreateRecord({
    createRecord: (values: TaskFormOutput, id) =>
      createTask({
        hireId: hire.id,
        task: { ...values, id, templateKey: selectedTemplate?.key ?? null },
      }).unwrap(),
    correctRecord(values, taskId) {
      // If the other user has edited the task, the first correction is rejected with its version.
      const version = Number(toApiError(updateError)?.details.currentVersion ?? FIRST_VERSION);
      return updateTask({ taskId, edit: { ...values, version } }).unwrap();
    },
    onSaved: onAdded,
  });
  const hasChanges = notes !== "" || (title !== "" && !selectedTemplate);
  const addLabel =
    hire.otherUser.role === "helper"
      ? t("tasks.form.addForHelper", { name: getUserName(t, hire.otherUser) })
      : t("tasks.form.addForSelf");

  return (
    <FormSheet
      title={t("tasks.add")}
      subtitle={t("tasks.form.subtitle")}
      submitLabel={isCorrecting ? t("common.replaceFirstTry") : addLabel}
      hasChanges={hasChanges}
      error={error}
      onSubmit={handleSubmit(submitValues)}
      onClose={onClose}
    >
      <Column gap="sm">
        <CategoryPicker value={category.value} onChange={selectCategory} />
        <ScrollView
          key={templateCategory}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.templates}
          contentContainerStyle={styles.templatesContent}
        >
          {shownTemplates.map((template) => (
            <Chip
              key={template.key}
              label={getTemplateTitle(template)}
              isSelected={template === selectedTemplate}
              onPress={() => applyTemplate(template)}
            />
          ))}
        </ScrollView>
      </Column>
      <TaskFormFields hire={hire} control={control} />
      <Button
        variant="ghost"
        icon="list"
        label={t("tasks.routine.open")}
        isDisabled={hasChanges}
        onPress={onAddSeveral}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the sheet's edges.
  templates: { marginHorizontal: -spacing.xl },
  templatesContent: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
