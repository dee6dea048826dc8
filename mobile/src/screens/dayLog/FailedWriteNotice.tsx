import { useTranslation } from "react-i18next";

import type { OutboxLogWrite } from "../../domain/outbox";
import { formatDateTime } from "../../i18n/dates";
import { RefusedWriteNotice } from "../common/RefusedWriteNotice";

export function FailedWriteNotice({ write }: { write: OutboxLogWrite }) {
  const { t } = useTranslation();
  const subject =
    write.kind === "logEntry"
      ? `${t(`log.kinds.${write.fields.kind}`)}, ${formatDateTime(t, write.fields.occurredAt)}`
      : t(write.kind === "logPhoto" ? "log.kinds.photo" : "log.deleteEntry");
  return <RefusedWriteNotice write={write} subject={subject} />;
}
