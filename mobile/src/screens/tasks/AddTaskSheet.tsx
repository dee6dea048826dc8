import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useCreateTaskMutation } from "../../api/tasks";
import { Chip } from "../../components/Chip";
import { Column } from "../../components/Stack";
import { getBangkokNow } from "../../domain/dates";
import type { Hire } from "../../domain/hires";
import { trimText } from "../../domain/scripts";
import { buildTaskFormValues, type TaskFormOutput, taskFormSchema } from "../../domain/taskForm";
import type { Task } from "../../domain/taskOccurrences";
import { TASK_TEMPLATES, type TaskTemplate } from "../../domain/taskTemplates";
import { getUserName } from "../../i18n/labels";
import { spacing } from "../../theme/spacing";
import { FormSheet } from "../common/FormSheet";
import { CategoryPicker } from "./CategoryPicker";
import { TaskFormFields } from "./TaskFormFields";

interface Props {
  hire: Hire;
  onAdded: (task: Task) => void;
  onClose: () => void;
}

export function AddTaskSheet({ hire, onAdded, onClose }: Props) {
  const { t } = useTranslation();
  const [taskId] = useState(randomUUID);
  const [templateCategory, setTemplateCategory] = useState<Task["category"] | null>(null);
  const [createTask, { error }] = useCreateTaskMutation();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(taskFormSchema),
    defaultValues: buildTaskFormValues(getBangkokNow()),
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
    setValue("recurrence", template.recurrence);
    setValue("dueTime", template.dueTime);
  }

  async function submitTask(values: TaskFormOutput) {
    const { data: task } = await createTask({
      hireId: hire.id,
      task: { ...values, id: taskId, templateKey: selectedTemplate?.key ?? null },
    });
    if (task) onAdded(task);
  }

  return (
    <FormSheet
      title={t("tasks.add")}
      subtitle={t("tasks.form.subtitle")}
      submitLabel={
        hire.otherUser.role === "helper"
          ? t("tasks.form.addForHelper", { name: getUserName(t, hire.otherUser) })
          : t("tasks.form.addForSelf")
      }
      hasChanges={notes !== "" || (title !== "" && !selectedTemplate)}
      error={error}
      onSubmit={handleSubmit(submitTask)}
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
      <TaskFormFields control={control} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the sheet's edges.
  templates: { marginHorizontal: -spacing.xl },
  templatesContent: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
