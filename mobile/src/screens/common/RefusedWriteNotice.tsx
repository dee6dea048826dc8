import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Stack";
import type { OutboxItem } from "../../domain/outbox";
import { isPermanentRefusal } from "../../domain/refusedWrites";
import { getErrorMessage } from "../../i18n/labels";
import { useAppDispatch, useAppSelector, useMe } from "../../store/hooks";
import { writeRemoved, writeRetried } from "../../store/outboxSlice";
import { selectWritableHires } from "../../store/taskSelectors";

interface Props {
  write: OutboxItem & { hireId: string };
  /** The name of the task or the log entry, if the phone still has it. */
  subject: string | undefined;
}

/** A tick or a log write that the server refused. It offers a retry only while one can succeed. */
export function RefusedWriteNotice({ write: { id, hireId, errorCode }, subject }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isWritable = useAppSelector(selectWritableHires).some((hire) => hire.id === hireId);
  const isPaywalled = useMe().family?.entitlement === "paywalled";
  const canRetry = isWritable && !isPaywalled && !isPermanentRefusal(errorCode);
  return (
    <Notice
      tone="danger"
      title={subject && t("tasks.tickFailed", { title: subject })}
      message={getErrorMessage(t, { code: errorCode })}
    >
      <Row isWrapping>
        {canRetry && (
          <Button
            variant="dangerTonal"
            icon="refresh"
            label={t("common.retry")}
            onPress={() => dispatch(writeRetried(id))}
          />
        )}
        <Button
          variant="dangerTonal"
          icon="trash-outline"
          label={t("common.discard")}
          onPress={() => dispatch(writeRemoved(id))}
        />
      </Row>
    </Notice>
  );
}
