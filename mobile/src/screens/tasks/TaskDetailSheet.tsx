import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteTaskMutation } from "../../api/tasks";
import { Button, ButtonRow } from "../../components/Button";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { Field } from "../../components/Field";
import { IconTile } from "../../components/IconTile";
import { ListGroup, ListRow } from "../../components/List";
import { Sheet } from "../../components/Sheet";
import { hasWritableTasks, type Hire } from "../../domain/hires";
import type { TaskSummary } from "../../domain/taskOccurrences";
import { getTaskTexts } from "../../domain/translations";
import { formatRelativeDay, formatTime, formatWeekday } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import { useMe } from "../../store/hooks";
import { categoryIcons, categoryTones } from "../../theme/colors";
import { AutoTranslatedText, OriginalText } from "../common/AutoTranslatedText";
import { EditTaskSheet } from "./EditTaskSheet";
import { useTaskTitle } from "./useTaskTitle";

interface Props {
  task: TaskSummary;
  hire: Hire;
  onClose: () => void;
}

export function TaskDetailSheet({ task, hire, onClose }: Props) {
  const { t } = useTranslation();
  const [action, setAction] = useState<"edit" | "delete" | null>(null);
  const [deleteTask] = useDeleteTaskMutation();
  const me = useMe();
  const titleTranslation = useTaskTitle(task);
  const title = titleTranslation.text;

  async function confirmDeletion() {
    await deleteTask({ hireId: hire.id, taskId: task.id }).unwrap();
    onClose();
  }

  const footer = hasWritableTasks(hire) && (
    <ButtonRow>
      <Button
        variant="dangerTonal"
        icon="trash-outline"
        label={t("common.delete")}
        onPress={() => setAction("delete")}
      />
      <Button icon="create-outline" label={t("common.edit")} onPress={() => setAction("edit")} />
    </ButtonRow>
  );
  const author =
    task.createdBy === hire.otherUser.id
      ? t("tasks.details.addedBy", { name: getUserName(t, hire.otherUser) })
      : t("tasks.details.addedByYou");

  return (
    <Sheet isVisible title={title} subtitle={author} footer={footer} onClose={onClose}>
      <OriginalText translation={titleTranslation} originalText={task.title} />
      <ListGroup>
        <ListRow
          leading={
            <IconTile
              icon={categoryIcons[task.category]}
              tone={categoryTones[task.category]}
              size={32}
            />
          }
          label={t(`categories.${task.category}`)}
        />
        <ListRow
          leading={<IconTile icon="repeat" tone="neutral" size={32} />}
          label={t(`tasks.recurrence.${task.recurrence}`)}
          value={formatDueDay(t, task)}
        />
        <ListRow
          leading={<IconTile icon="time-outline" tone="neutral" size={32} />}
          label={t("tasks.form.dueTime")}
          value={formatTime(task.dueTime)}
        />
      </ListGroup>
      {task.notes !== "" && (
        <Field label={t("offers.terms.notes")}>
          <AutoTranslatedText {...getTaskTexts(task, me).notes} />
        </Field>
      )}
      {action === "edit" && (
        <EditTaskSheet task={task} hire={hire} onClose={() => setAction(null)} />
      )}
      <ConfirmActionSheet
        isVisible={action === "delete"}
        isDestructive
        title={t("tasks.details.deleteTitle")}
        message={t("tasks.details.deleteMessage", { title })}
        confirmLabel={t("tasks.details.deleteConfirm")}
        onConfirm={confirmDeletion}
        onClose={() => setAction(null)}
      />
    </Sheet>
  );
}

function formatDueDay(t: TFunction, { dueDate, weekday }: TaskSummary): string | undefined {
  if (dueDate !== null) return formatRelativeDay(t, dueDate);
  return weekday === null ? undefined : formatWeekday(t, weekday);
}
