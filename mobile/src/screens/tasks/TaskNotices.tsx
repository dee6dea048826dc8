import { useTranslation } from "react-i18next";

import { tasksApi } from "../../api/tasks";
import { Notice } from "../../components/Notice";
import type { Hire } from "../../domain/hires";
import type { OutboxItem } from "../../domain/outbox";
import { getUserName } from "../../i18n/labels";
import { useAppSelector } from "../../store/hooks";
import { selectFailedTicks } from "../../store/taskSelectors";
import { NoticeBanner } from "../hires/NoticeBanner";
import { RefusedWriteNotice } from "../common/RefusedWriteNotice";
import { useTaskTitle } from "./useTaskTitle";

/** Why the list is read-only, and the ticks of any hire that the server rejected. */
export function TaskNotices({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const failedTicks = useAppSelector(selectFailedTicks);
  const name = getUserName(t, hire.otherUser);
  // The notice of a tick that the end of the hire refused has the same message.
  const isEndExplained = failedTicks.some(({ errorCode }) => errorCode === "hire_ended");
  return (
    <>
      <NoticeBanner hire={hire} />
      {hire.status === "ended" && !isEndExplained && (
        <Notice tone="neutral" icon="lock-closed-outline" message={t("errors.hire_ended")} />
      )}
      {hire.status === "active" && hire.visibility !== "visible" && (
        <Notice icon="lock-closed-outline" message={t("tasks.frozen", { name })} />
      )}
      {failedTicks.map((tick) => (
        <FailedTickNotice key={tick.id} tick={tick} />
      ))}
    </>
  );
}

function FailedTickNotice({ tick }: { tick: OutboxItem & { kind: "tick" } }) {
  const { data: page } = tasksApi.endpoints.getTasks.useQueryState(tick.hireId);
  const task = page?.items.find(({ id }) => id === tick.taskId);
  const title = useTaskTitle(task).text;
  return <RefusedWriteNotice write={tick} subject={task && title} />;
}
