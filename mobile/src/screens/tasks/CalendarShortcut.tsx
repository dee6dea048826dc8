import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useGetCurrentCalendarQuery } from "../../api/calendars";
import { countRequestsToAnswer } from "../../domain/calendars";
import type { Hire } from "../../domain/hires";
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
