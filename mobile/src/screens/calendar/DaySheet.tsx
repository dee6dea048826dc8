import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { type CalendarDay, listEntriesOn, type MonthCalendar } from "../../domain/calendars";
import { formatShortDate, formatWeekdayDate } from "../../i18n/dates";
import { formatHolidayName } from "../../i18n/hireEntries";
import { getDayAppearance } from "./dayAppearance";
import { EntryCard } from "./EntryCard";

interface Props {
  calendar: MonthCalendar;
  day: CalendarDay;
  /** Undefined while the calendar is read-only. */
  onAdd?: () => void;
  onClose: () => void;
}

export function DaySheet({ calendar, day, onAdd, onClose }: Props) {
  const { t } = useTranslation();
  const { date, holidayDate } = day;
  const { label } = getDayAppearance(t, calendar, day);
  return (
    <Sheet
      isVisible
      title={formatWeekdayDate(t, date)}
      subtitle={holidayDate ? `${label} · ${formatHolidayName(t, day.holidayKey)}` : label}
      footer={onAdd && <Button icon="add" label={t("calendar.addOnDay")} onPress={onAdd} />}
      onClose={onClose}
    >
      {holidayDate !== null && holidayDate !== date && (
        <Text color="textMuted">
          {t("calendar.movedHoliday", { date: formatShortDate(t, holidayDate) })}
        </Text>
      )}
      {listEntriesOn(calendar, date).map((entry) => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
    </Sheet>
  );
}
