import { useTranslation } from "react-i18next";

import type { TaskSummary } from "../../domain/taskOccurrences";
import { getTaskTexts } from "../../domain/translations";
import { getTaskTitle } from "../../i18n/tasks";
import { useMe } from "../../store/hooks";
import { type AutoTranslation, useAutoTranslation } from "../common/useAutoTranslation";

/** Returns a template's title from the catalogue, or a typed title in the reader's language. */
export function useTaskTitle(task: TaskSummary | undefined): AutoTranslation {
  const { t } = useTranslation();
  const me = useMe();
  const translation = useAutoTranslation(
    task ? getTaskTexts(task, me).title : { source: "task_title", id: "", text: "" },
  );
  return task?.templateKey ? { ...translation, text: getTaskTitle(t, task) } : translation;
}
