import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters";
import type { UserSummary } from "../../api/types";
import { Button } from "../../components/Button";
import type { Interview } from "../../domain/interviews";
import { formatTime, formatWeekdayDate } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import { useErrorToast } from "../common/useErrorToast";

interface Props {
  interview: Interview;
  otherUser: UserSummary;
  scheduledAt: string;
}

/** Opens the share sheet with who, when and where. The other user is not told. */
export function SendToFriendButton({ interview, otherUser, scheduledAt }: Props) {
  const { t } = useTranslation();
  const { shareText } = useAdapters();
  const showErrorToast = useErrorToast();

  function shareInterview() {
    // The date is absolute, since the friend may read the text on another day.
    const time = t("dates.dateTime", {
      date: formatWeekdayDate(t, scheduledAt),
      time: formatTime(scheduledAt),
    });
    const lines = [
      t("interviews.share.who", { name: getUserName(t, otherUser) }),
      t("dates.bangkokTime", { time }),
      interview.location,
    ];
    return shareText(lines.filter(Boolean).join("\n")).catch(showErrorToast);
  }

  return (
    <Button
      variant="tonal"
      icon="share-social"
      label={t("interviews.share.action")}
      onPress={shareInterview}
    />
  );
}
