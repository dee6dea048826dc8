import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Stack";
import type { OutboxLogWrite } from "../../domain/outbox";
import { formatDateTime } from "../../i18n/dates";
import { getErrorMessage } from "../../i18n/labels";
import { useAppDispatch } from "../../store/hooks";
import { writeRemoved, writeRetried } from "../../store/outboxSlice";

export function FailedWriteNotice({ write }: { write: OutboxLogWrite }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const subject =
    write.kind === "logEntry"
      ? `${t(`log.kinds.${write.fields.kind}`)}, ${formatDateTime(t, write.fields.occurredAt)}`
      : t(write.kind === "logPhoto" ? "log.kinds.photo" : "log.deleteEntry");
  return (
    <Notice
      tone="danger"
      title={t("tasks.tickFailed", { title: subject })}
      message={getErrorMessage(t, { code: write.errorCode })}
    >
      <Row isWrapping>
        <Button
          variant="dangerTonal"
          icon="refresh"
          label={t("common.retry")}
          onPress={() => dispatch(writeRetried(write.id))}
        />
        <Button
          variant="dangerTonal"
          icon="trash-outline"
          label={t("common.discard")}
          onPress={() => dispatch(writeRemoved(write.id))}
        />
      </Row>
    </Notice>
  );
}
