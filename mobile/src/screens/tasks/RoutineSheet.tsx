import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCreateTaskMutation } from "../../api/tasks";
import { toggleValue } from "../../components/Chip";
import { IconTile } from "../../components/IconTile";
import { ChoiceRow, ListGroup } from "../../components/List";
import { getBangkokNow } from "../../domain/dates";
import type { Hire } from "../../domain/hires";
import type { Task } from "../../domain/taskOccurrences";
import {
  getTemplateRecurrence,
  TASK_CATEGORIES,
  TASK_TEMPLATES,
  type TaskTemplate,
} from "../../domain/taskTemplates";
import { formatTime, formatWeekday } from "../../i18n/dates";
import { categoryIcons, categoryTones } from "../../theme/colors";
import { FormSheet } from "../common/FormSheet";

interface Props {
  hire: Hire;
  /** The hire's tasks. A template that one of them already repeats is not offered. */
  tasks: Task[];
  onAdded: (tasks: Task[]) => void;
  onClose: () => void;
}

/** Adds several templates at once, each with its own time and recurrence. */
export function RoutineSheet({ hire, tasks, onAdded, onClose }: Props) {
  const { t } = useTranslation();
  const [createTask, { error }] = useCreateTaskMutation();
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  // Each template keeps its id, so that a retry after a partial failure adds no task twice.
  const [templates] = useState(() =>
    TASK_TEMPLATES.filter(
      ({ key }) => !tasks.some((task) => task.templateKey === key && task.recurrence !== "once"),
    ).map((template) => ({ ...template, id: randomUUID() })),
  );
  const [weekday] = useState(() => pickWeekday(hire));

  async function addTemplates() {
    const addedTasks: Task[] = [];
    for (const template of templates.filter(({ key }) => selectedKeys.includes(key))) {
      const { id, key, category, dueTime } = template;
      const recurrence = getTemplateRecurrence(template, hire);
      const title = t(`tasks.templates.${key}`);
      const { data: task } = await createTask({
        hireId: hire.id,
        task: { id, templateKey: key, title, category, recurrence, weekday, dueTime, notes: "" },
      });
      if (!task) return;
      addedTasks.push(task);
    }
    if (addedTasks.length > 0) onAdded(addedTasks);
    else onClose();
  }

  function describeTemplate(template: TaskTemplate): string {
    const recurrence = getTemplateRecurrence(template, hire);
    const schedule =
      recurrence === "weekly" ? formatWeekday(t, weekday) : t(`tasks.recurrence.${recurrence}`);
    return `${formatTime(template.dueTime)} · ${schedule}`;
  }

  function renderCategory(category: Task["category"]) {
    const rows = templates.filter((template) => template.category === category);
    if (rows.length === 0) return null;
    return (
      <ListGroup key={category} title={t(`categories.${category}`)}>
        {rows.map((template) => (
          <ChoiceRow
            key={template.key}
            isMultiple
            leading={
              <IconTile icon={categoryIcons[category]} tone={categoryTones[category]} size={32} />
            }
            label={t(`tasks.templates.${template.key}`)}
            description={describeTemplate(template)}
            isSelected={selectedKeys.includes(template.key)}
            onPress={() => setSelectedKeys(toggleValue(selectedKeys, template.key))}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <FormSheet
      title={t("tasks.routine.open")}
      subtitle={t("tasks.routine.subtitle")}
      submitLabel={
        selectedKeys.length > 0
          ? t("tasks.routine.add", { total: selectedKeys.length })
          : t("common.done")
      }
      hasChanges={selectedKeys.length > 0}
      error={error}
      onSubmit={addTemplates}
      onClose={onClose}
    >
      {TASK_CATEGORIES.map(renderCategory)}
    </FormSheet>
  );
}

/** A weekly template falls on today's weekday, or on the first one that the helper works. */
function pickWeekday({ terms: { weekdays } }: Hire): number {
  const { weekday } = getBangkokNow();
  return weekdays?.includes(weekday) ? weekday : (weekdays?.[0] ?? weekday);
}
