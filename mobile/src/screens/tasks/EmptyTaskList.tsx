import { useTranslation } from "react-i18next";

import { StateView } from "../../components/StateView";
import type { TaskView } from "./useTaskLists";

const ICONS = { today: "sunny", upcoming: "calendar", done: "checkmark-done" } as const;

interface Props {
  view: TaskView;
  hasHint: boolean;
  onAddSeveral?: () => void;
}

export function EmptyTaskList({ view, hasHint, onAddSeveral }: Props) {
  const { t } = useTranslation();
  return (
    <StateView
      icon={ICONS[view]}
      title={t(`tasks.empty.${view}.title`)}
      message={hasHint ? t(`tasks.empty.${view}.message`) : undefined}
      action={
        onAddSeveral && { label: t("tasks.routine.open"), icon: "list", onPress: onAddSeveral }
      }
    />
  );
}
