import { useTranslation } from "react-i18next";

import { tasksApi } from "../../api/tasks";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Stack";
import type { Hire } from "../../domain/hires";
import type { OutboxItem } from "../../domain/outbox";
import { getErrorMessage, getUserName } from "../../i18n/labels";
import { useAppDispatch, useAppSelector, useMe } from "../../store/hooks";
import { writeRemoved, writeRetried } from "../../store/outboxSlice";
import { selectFailedTicks, selectWritableHires } from "../../store/taskSelectors";
import { NoticeBanner } from "../hires/NoticeBanner";
import { useTaskTitle } from "./useTaskTitle";

// The server refuses such a tick whatever the state of the hire.
const FINAL_ERROR_CODES = ["hire_ended", "tick_date_out_of_range", "invalid_input"];

/** Why the list is read-only, and the ticks of any hire that the server rejected. */
export function TaskNotices({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const failedTicks = useAppSelector(selectFailedTicks);
  const name = getUserName(t, hire.otherUser);
  return (
    <>
      <NoticeBanner hire={hire} />
      {hire.status === "ended" && (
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
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data: page } = tasksApi.endpoints.getTasks.useQueryState(tick.hireId);
  const task = page?.items.find(({ id }) => id === tick.taskId);
  const title = useTaskTitle(task).text;
  const isWritable = useAppSelector(selectWritableHires).some(({ id }) => id === tick.hireId);
  const isPaywalled = useMe().family?.entitlement === "paywalled";
  const canRetry = isWritable && !isPaywalled && !FINAL_ERROR_CODES.includes(tick.errorCode ?? "");
  return (
    <Notice
      tone="danger"
      title={task && t("tasks.tickFailed", { title })}
      message={getErrorMessage(t, { code: tick.errorCode })}
    >
      <Row isWrapping>
        {canRetry && (
          <Button
            variant="dangerTonal"
            icon="refresh"
            label={t("common.retry")}
            onPress={() => dispatch(writeRetried(tick.id))}
          />
        )}
        <Button
          variant="dangerTonal"
          icon="trash-outline"
          label={t("common.discard")}
          onPress={() => dispatch(writeRemoved(tick.id))}
        />
      </Row>
    </Notice>
  );
}
