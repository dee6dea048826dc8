import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGiveNoticeMutation } from "../../api/hires";
import { DateTimeField } from "../../components/DateTimeField";
import { Notice } from "../../components/Notice";
import { Text } from "../../components/Text";
import { addDays, getBangkokToday } from "../../domain/dates";
import type { Hire } from "../../domain/hires";
import { formatDate } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import { FormSheet } from "../common/FormSheet";

// The same limit as the server's services/hires/notices.py.
const MAX_NOTICE_DAY_COUNT = 365;

export function NoticeSheet({ hire, onClose }: { hire: Hire; onClose: () => void }) {
  const { t } = useTranslation();
  const [giveNotice, { error }] = useGiveNoticeMutation();
  const { suggestedLastWorkingDay: suggestedDay } = hire;
  const [lastWorkingDay, setLastWorkingDay] = useState(suggestedDay);
  const today = getBangkokToday();
  const isValid = today <= lastWorkingDay && lastWorkingDay <= addDays(today, MAX_NOTICE_DAY_COUNT);

  async function submitNotice() {
    if (!isValid) return;
    const result = await giveNotice({ hireId: hire.id, lastWorkingDay });
    if (!result.error) onClose();
  }

  return (
    <FormSheet
      title={t("notice.give")}
      subtitle={getUserName(t, hire.otherUser)}
      submitLabel={t("notice.send")}
      hasChanges={lastWorkingDay !== suggestedDay}
      error={error}
      onSubmit={submitNotice}
      onClose={onClose}
    >
      <DateTimeField
        mode="date"
        label={t("notice.lastDay")}
        value={lastWorkingDay}
        minimumDate={today}
        error={isValid ? undefined : "validation.grantEndDate"}
        onChange={setLastWorkingDay}
      />
      <Notice
        tone={lastWorkingDay < suggestedDay ? "warning" : "neutral"}
        icon="information-circle-outline"
        message={t("notice.legalDate", { date: formatDate(t, suggestedDay) })}
      />
      <Text variant="caption" color="textMuted">
        {t("notice.effects")}
      </Text>
    </FormSheet>
  );
}
