import type { TFunction } from "i18next";

import type { IconName } from "../../components/Icon";
import type { Interview } from "../../domain/interviews";
import { formatRelativeDay, formatTime } from "../../i18n/dates";

export const MODE_ICONS: Record<Interview["mode"], IconName> = {
  video: "videocam",
  in_person: "people",
};

/** Tomorrow, 10:00 or Monday 1 Feb, 10:00. */
export function formatInterviewTime(t: TFunction, timestamp: string): string {
  return t("dates.dateTime", {
    date: formatRelativeDay(t, timestamp),
    time: formatTime(timestamp),
  });
}
