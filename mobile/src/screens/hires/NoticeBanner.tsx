import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useWithdrawNoticeMutation } from "../../api/hires";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { Notice } from "../../components/Notice";
import { getBangkokToday } from "../../domain/dates";
import type { Hire } from "../../domain/hires";
import { formatShortDate, formatWeekdayDate } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import { useMe } from "../../store/hooks";

/** The last working day of an active hire under notice. Its giver can withdraw it before then. */
export function NoticeBanner({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const me = useMe();
  const [withdrawNotice] = useWithdrawNoticeMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!hire.notice || hire.status === "ended") return null;

  const { lastWorkingDay, givenBy, givenAt } = hire.notice;
  const isOwn = givenBy === me.id;
  const values = { name: getUserName(t, hire.otherUser), date: formatShortDate(t, givenAt) };
  const action = { label: t("notice.withdraw.action"), onPress: () => setIsConfirming(true) };
  return (
    <>
      <Notice
        icon="hourglass-outline"
        title={t("notice.lastDayIs", { date: formatWeekdayDate(t, lastWorkingDay) })}
        message={t(isOwn ? "notice.givenByYou" : "notice.givenBy", values)}
        action={isOwn && getBangkokToday() < lastWorkingDay ? action : undefined}
      />
      <ConfirmActionSheet
        isVisible={isConfirming}
        title={t("notice.withdraw.title")}
        message={t("notice.withdraw.message")}
        confirmLabel={t("notice.withdraw.confirm")}
        dismissLabel={t("common.back")}
        onConfirm={() => withdrawNotice(hire.id).unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
