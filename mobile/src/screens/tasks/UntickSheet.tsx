import { useTranslation } from "react-i18next";

import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import type { Occurrence } from "../../domain/taskOccurrences";
import { formatShortDate } from "../../i18n/dates";
import { useTaskTitle } from "./useTaskTitle";

interface Props {
  occurrence: Occurrence;
  onConfirm: () => void;
  onClose: () => void;
}

export function UntickSheet({ occurrence: { task, date }, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const title = useTaskTitle(task).text;
  return (
    <ConfirmActionSheet
      {...sheetProps}
      isVisible
      isDestructive
      title={t("tasks.untick.title")}
      message={t("tasks.untick.message", { title, date: formatShortDate(t, date) })}
      confirmLabel={t("tasks.untick.confirm")}
    />
  );
}
