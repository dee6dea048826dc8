import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetCurrentCalendarQuery } from "../../api/calendars";
import { canReportSickDay, countRequestsToAnswer } from "../../domain/calendars";
import { parseBangkokTime } from "../../domain/dates";
import { hasWritableTasks, type Hire } from "../../domain/hires";
import { ENTRY_STYLES } from "../calendar/entryStyles";
import { SickTodaySheet } from "../calendar/SickTodaySheet";
import { useCurrentMinute } from "../common/useCurrentMinute";
import { Shortcut } from "./Shortcut";

export function CalendarShortcut({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useGetCurrentCalendarQuery(hire.id).currentData?.calendar;
  return (
    <Shortcut
      icon="calendar"
      tone="blue"
      label={t("calendar.title")}
      badgeCount={calendar && hire.visibility === "visible" ? countRequestsToAnswer(calendar) : 0}
      onPress={() => navigation.navigate("HireCalendar", { hireId: hire.id })}
    />
  );
}

/** Shown to a helper on a working day. */
export function SickTodayShortcut({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const calendar = useGetCurrentCalendarQuery(hire.id).currentData?.calendar;
  const today = parseBangkokTime(useCurrentMinute()).toISODate();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      {calendar && hasWritableTasks(hire) && canReportSickDay(calendar, today) && (
        <Shortcut
          {...ENTRY_STYLES.sick_leave}
          label={t("entry.sickToday.shortcut")}
          accessibleLabel={t("entry.sickToday.title")}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      {isSheetVisible && (
        <SickTodaySheet hire={hire} today={today} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}
