import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  useChooseHolidaysMutation,
  useGetCurrentCalendarQuery,
  useGetHolidaysQuery,
} from "../../api/calendars";
import { Button } from "../../components/Button";
import { toggleValue } from "../../components/Chip";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { ErrorNotice, Notice } from "../../components/Notice";
import { Screen, ScrollBody } from "../../components/Screen";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useToast } from "../../components/Toast";
import { addDays, getBangkokToday, parseBangkokTime } from "../../domain/dates";
import { getUserName } from "../../i18n/labels";
import type { ScreenProps } from "../../navigation/types";
import { useMe } from "../../store/hooks";
import { DiscardGuard } from "../common/DiscardGuard";
import { OfflineNotice } from "../common/OfflineNotice";
import { QueryView } from "../common/QueryView";
import { useReadScreenNotifications } from "../notifications/useReadScreenNotifications";
import { AddHolidaySheet } from "./AddHolidaySheet";
import { HolidayList } from "./HolidayList";
import { useWritableHire } from "./useCalendar";

/** A year's paid holidays. The family chooses them, and the helper reads them. */
export function HolidaysScreen({ navigation, route }: ScreenProps<"HireHolidays">) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { role } = useMe();
  const { hireId, year } = route.params;
  const hire = useWritableHire(hireId);
  const calendar = useGetCurrentCalendarQuery(hireId).currentData?.calendar;
  const query = useGetHolidaysQuery({ hireId, year });
  const [chooseHolidays, { error }] = useChooseHolidaysMutation();
  const [toggledDates, setToggledDates] = useState<string[]>([]);
  const [isAddVisible, setIsAddVisible] = useState(false);
  useReadScreenNotifications("HireHolidays", hireId);

  const { items = [], minCount = 0 } = query.currentData ?? {};
  const storedDates = items.filter(({ isChosen }) => isChosen).map(({ date }) => date);
  const dates = toggledDates.reduce(toggleValue, storedDates);
  const hasChanges = toggledDates.length > 0;
  const tomorrow = addDays(getBangkokToday(), 1);
  const firstOpenDate = tomorrow > `${year}` ? tomorrow : `${year}-01-01`;
  const canChoose =
    role === "family" && hire?.status === "active" && parseBangkokTime(firstOpenDate).year === year;

  function toggleDate(date: string) {
    setToggledDates(toggleValue(toggledDates, date));
  }

  async function saveHolidays() {
    const { data } = await chooseHolidays({ hireId, year, dates });
    if (!data || !hire) return;
    setToggledDates([]);
    showToast(t("entry.told", { name: getUserName(t, hire.otherUser) }));
  }

  const footer = hasChanges && (
    <>
      {dates.length < minCount && <Notice message={t("errors.too_few_holidays")} />}
      <ErrorNotice error={error} />
      <Button
        size="large"
        label={t("common.save")}
        isDisabled={dates.length < minCount}
        onPress={saveHolidays}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Header
        title={t("holidays.title")}
        subtitle={query.currentData && t("holidays.count", { count: dates.length })}
        onBack={navigation.goBack}
      >
        {canChoose && query.currentData && (
          <IconButton
            icon="add"
            variant="primary"
            label={t("holidays.add")}
            onPress={() => setIsAddVisible(true)}
          />
        )}
      </Header>
      <OfflineNotice />
      <Row style={styles.years}>
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t("holidays.previousYear")}
          isDisabled={hasChanges || !calendar || parseBangkokTime(calendar.firstDate).year >= year}
          onPress={() => navigation.setParams({ year: year - 1 })}
        />
        <Text role="heading" variant="h3">
          {t("dates.year", { year })}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t("holidays.nextYear")}
          isDisabled={hasChanges || year > parseBangkokTime(calendar?.month ?? tomorrow).year}
          onPress={() => navigation.setParams({ year: year + 1 })}
        />
      </Row>
      <QueryView query={query}>
        {() => (
          <ScrollBody onRefresh={query.refetch}>
            <HolidayList
              options={items}
              chosenDates={dates}
              onToggle={canChoose ? toggleDate : undefined}
            />
            <Text variant="caption" color="textMuted">
              {t("holidays.rules", { minCount })}
            </Text>
          </ScrollBody>
        )}
      </QueryView>
      {isAddVisible && (
        <AddHolidaySheet
          firstOpenDate={firstOpenDate}
          onAdd={(date) => !dates.includes(date) && toggleDate(date)}
          onClose={() => setIsAddVisible(false)}
        />
      )}
      <DiscardGuard hasChanges={hasChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({ years: { justifyContent: "center" } });
