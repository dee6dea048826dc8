import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetHiresQuery } from "../../api/hires";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { ListGroup, ListRow } from "../../components/List";
import { Notice } from "../../components/Notice";
import { Screen, ScrollBody } from "../../components/Screen";
import { type EntryDetail, isAwaitingAnswer } from "../../domain/calendars";
import { getBangkokToday, parseBangkokTime } from "../../domain/dates";
import { formatEntryDates, formatEntryQuantity, formatEntryTitle } from "../../i18n/hireEntries";
import type { ScreenProps } from "../../navigation/types";
import { useIsCompact } from "../../theme/useIsCompact";
import { OfflineNotice } from "../common/OfflineNotice";
import { useReadScreenNotifications } from "../notifications/useReadScreenNotifications";
import { formatWeekdays, formatWorkHours } from "../offers/offerLabels";
import { Balances } from "./Balances";
import { CalendarQueryView } from "./CalendarQueryView";
import { DaySheet } from "./DaySheet";
import { EntryCard } from "./EntryCard";
import { ENTRY_STYLES, HOLIDAY_STYLE } from "./entryStyles";
import { MonthCard } from "./MonthCard";
import { useCalendarMonths, useWritableHire } from "./useCalendar";

export function CalendarScreen({ navigation, route }: ScreenProps<"HireCalendar">) {
  const { t } = useTranslation();
  const { hireId } = route.params;
  const isCompact = useIsCompact();
  // The month is a route parameter, so that a notification can change it while the screen is open.
  const months = useCalendarMonths(hireId, route.params.date, (date) =>
    navigation.setParams({ date }),
  );
  const isWritable = useWritableHire(hireId) !== undefined;
  const areHiresLoaded = useGetHiresQuery().data !== undefined;
  const [openDate, setOpenDate] = useState<string | null>(null);
  useReadScreenNotifications("HireCalendar", hireId);

  const today = getBangkokToday();
  const calendar = months.shown.currentData?.calendar;
  const headerCalendar = calendar ?? months.current.currentData?.calendar;
  const openDay = calendar?.days.find(({ date }) => date === openDate);

  // A compact screen has no room under the month, so a request to answer goes above it.
  const isAboveMonth = (request: EntryDetail) =>
    isCompact && isWritable && isAwaitingAnswer(request);
  const renderRequest = (request: EntryDetail) => <EntryCard key={request.id} entry={request} />;

  function openForm(date?: string) {
    setOpenDate(null);
    navigation.navigate("HireEntryForm", { hireId, date });
  }

  return (
    <Screen>
      <Header
        title={t("calendar.title")}
        subtitle={
          headerCalendar
            ? `${formatWeekdays(t, headerCalendar.weekdays)}, ${formatWorkHours(headerCalendar)}`
            : undefined
        }
        onBack={navigation.goBack}
      >
        {isWritable && headerCalendar && (
          <IconButton icon="add" variant="primary" label={t("calendar.add")} onPress={openForm} />
        )}
      </Header>
      <OfflineNotice />
      <CalendarQueryView hireId={hireId} query={months.current}>
        {(currentCalendar) => (
          <ScrollBody onRefresh={months.shown.refetch}>
            {areHiresLoaded && !isWritable && (
              <Notice tone="neutral" icon="lock-closed-outline" message={t("calendar.readOnly")} />
            )}
            {currentCalendar.requests.filter(isAboveMonth).map(renderRequest)}
            <MonthCard
              months={months}
              currentCalendar={currentCalendar}
              highlightedDates={{ firstDate: today, lastDate: today }}
              onPressDate={setOpenDate}
            />
            {currentCalendar.requests
              .filter((request) => !isAboveMonth(request))
              .map(renderRequest)}
            <Balances calendar={calendar ?? currentCalendar} />
            {calendar && calendar.entries.length > 0 && (
              <ListGroup title={t("calendar.thisMonth")}>
                {calendar.entries.map((entry) => (
                  <ListRow
                    key={entry.id}
                    leading={<IconTile {...ENTRY_STYLES[entry.kind]} size={36} />}
                    label={formatEntryTitle(t, entry)}
                    description={formatEntryDates(t, entry)}
                    value={formatEntryQuantity(t, entry)}
                    onPress={() =>
                      setOpenDate(
                        entry.firstDate < calendar.month ? calendar.month : entry.firstDate,
                      )
                    }
                  />
                ))}
              </ListGroup>
            )}
            <ListGroup>
              <ListRow
                leading={<IconTile {...HOLIDAY_STYLE} size={36} />}
                label={t("holidays.title")}
                onPress={() => {
                  const { year } = parseBangkokTime(months.month ?? today);
                  navigation.navigate("HireHolidays", { hireId, year });
                }}
              />
            </ListGroup>
          </ScrollBody>
        )}
      </CalendarQueryView>
      {calendar && openDay && (
        <DaySheet
          calendar={calendar}
          day={openDay}
          onAdd={isWritable ? () => openForm(openDay.date) : undefined}
          onClose={() => setOpenDate(null)}
        />
      )}
    </Screen>
  );
}
