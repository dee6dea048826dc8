import type { TFunction } from "i18next";

import type { IconName } from "../../components/Icon";
import { isPhoneOnBangkokTime } from "../../domain/dates";
import type { Interview } from "../../domain/interviews";
import { formatRelativeDay, formatTime } from "../../i18n/dates";

export const MODE_ICONS: Record<Interview["mode"], IconName> = {
  video: "videocam",
  in_person: "people",
  trial_day: "briefcase",
};

/** Tomorrow, 10:00 or Monday 1 Feb, 10:00. */
export function formatInterviewTime(t: TFunction, timestamp: string): string {
  return t("dates.dateTime", {
    date: formatRelativeDay(t, timestamp),
    time: formatTime(timestamp),
  });
}

/** `formatInterviewTime`, followed by "(Bangkok time)" on a phone in another zone. */
export function formatZonedInterviewTime(t: TFunction, timestamp: string): string {
  const time = formatInterviewTime(t, timestamp);
  return isPhoneOnBangkokTime(timestamp) ? time : t("dates.bangkokTime", { time });
}
