import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import { isTimeOffKind, type MonthCalendar } from "../../domain/calendars";
import { getBangkokToday } from "../../domain/dates";
import { buildEntryDraft } from "../../domain/entryForm";
import { formatBaht } from "../../domain/numbers";
import { formatWeekdayDate } from "../../i18n/dates";
import type { ScreenProps } from "../../navigation/types";
import { CalendarQueryView } from "./CalendarQueryView";
import { EntryForm } from "./EntryForm";
import { KindList } from "./KindList";
import { useCalendarMonths, useWritableHire } from "./useCalendar";

/** Asks for the kind of a new entry, unless the route names it, and then for its values. */
export function EntryFormScreen({ navigation, route }: ScreenProps<"HireEntryForm">) {
  const { t } = useTranslation();
  const { hireId, kind, date, amountThb } = route.params;
  const hire = useWritableHire(hireId);
  const [shownDate, setShownDate] = useState(date);
  const months = useCalendarMonths(hireId, shownDate, setShownDate);
  const calendar = months.current.currentData?.calendar;

  if (hire && kind && calendar) {
    const draft = buildEntryDraft(
      date ?? (isTimeOffKind(kind) ? undefined : getNearestDate(calendar)),
    );
    const initialDraft = { ...draft, amountText: amountThb ? formatBaht(amountThb) : "" };
    return <EntryForm {...{ hire, kind, calendar, months, initialDraft }} />;
  }
  return (
    <Screen>
      <Header
        title={t("calendar.add")}
        subtitle={date && formatWeekdayDate(t, date)}
        onBack={navigation.goBack}
      />
      <CalendarQueryView hireId={hireId} query={months.current}>
        {(currentCalendar) =>
          hire ? (
            <KindList
              calendar={months.shown.currentData?.calendar ?? currentCalendar}
              onSelect={(selectedKind) => navigation.setParams({ kind: selectedKind })}
            />
          ) : (
            <StateView icon="lock-closed-outline" tone="neutral" title={t("calendar.readOnly")} />
          )
        }
      </CalendarQueryView>
    </Screen>
  );
}

/** Returns today, or the hire's date that is nearest to it. */
function getNearestDate({ firstDate, lastDate }: MonthCalendar): string {
  const today = getBangkokToday();
  if (today < firstDate) return firstDate;
  return lastDate !== null && today > lastDate ? lastDate : today;
}
