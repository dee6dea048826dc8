import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { toApiError } from "../../adapters/apiErrors";
import { useGetGuideQuery } from "../../api/guides";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { Column } from "../../components/Stack";
import { parseBangkokTime } from "../../domain/dates";
import { computeDayTotals, filterDayEntries, getLogFields } from "../../domain/dayLogs";
import { hasWritableTasks, type Hire } from "../../domain/hires";
import { getUserName } from "../../i18n/labels";
import { useMe } from "../../store/hooks";
import { contentColumn, spacing } from "../../theme/spacing";
import { OfflineNotice } from "../common/OfflineNotice";
import { ErrorView, isPermanentError } from "../common/QueryView";
import { useCurrentMinute } from "../common/useCurrentMinute";
import { ChildChips } from "./ChildChips";
import { ClosedDayLog } from "./ClosedDayLog";
import { DayTotals } from "./DayTotals";
import { LogDeletionSheet } from "./LogDeletionSheet";
import { type LogDraft, LogEntrySheet } from "./LogEntrySheet";
import { LogKeypad } from "./LogKeypad";
import { LogSkeleton } from "./LogSkeleton";
import { LogTimeline } from "./LogTimeline";
import { useDayLog } from "./useDayLog";
import { useQuickEntries } from "./useQuickEntries";
import { WeekStrip } from "./WeekStrip";

interface Props {
  hire: Hire;
  /** The screen follows the last day of the log while `selectedDate` is undefined. */
  selectedDate: string | undefined;
  onSelectDate: (date: string | undefined) => void;
  onBack: () => void;
}

export function OpenDayLog({ hire, selectedDate, onSelectDate, onBack }: Props) {
  const { t } = useTranslation();
  const isHelper = useMe().role === "helper";
  const now = useCurrentMinute();
  const [selectedChildId, setSelectedChildId] = useState<string | null>(null);
  const [draft, setDraft] = useState<LogDraft | null>(null);
  const lastDate = parseBangkokTime(hire.endedAt ?? now).toISODate();
  const date = selectedDate ?? lastDate;
  const log = useDayLog(hire, date, parseBangkokTime(now).toISODate());
  const guide = useGetGuideQuery(hire.id).currentData;
  const guideChildren = guide?.entries.filter(({ kind }) => kind === "child") ?? [];
  const child = guideChildren.find(
    ({ id }) => id === selectedChildId || guideChildren.length === 1,
  );
  const childId = child?.id ?? null;
  const quickEntries = useQuickEntries({ log, date, now, childId, onDraft: setDraft });

  const { error, currentData, refetch } = log.query;
  if (toApiError(error)?.code === "log_closed") return <ClosedDayLog onBack={onBack} />;
  const isRefused = isPermanentError(error);
  const isWritable = hasWritableTasks(hire) && !isRefused;
  const childEntries = log.entries.filter(
    (entry) => !isRefused && (!childId || !entry.childId || entry.childId === childId),
  );
  const dayEntries = filterDayEntries(childEntries, date, now);
  const name = getUserName(t, hire.otherUser);

  function renderDay() {
    // Queued entries show even if the week could not be fetched.
    if (isRefused || (!currentData && dayEntries.length === 0)) {
      return error ? <ErrorView error={error} onRetry={refetch} /> : <LogSkeleton />;
    }
    return (
      <LogTimeline
        key={date}
        {...{ hire, log, dayEntries, guideChildren, date, now }}
        onEdit={(entry) => setDraft({ entry, fields: getLogFields(entry) })}
        onEndNap={quickEntries.endNap}
      />
    );
  }

  function renderSheet(shownDraft: LogDraft) {
    const { entry } = shownDraft;
    const closeSheet = () => setDraft(null);
    if (entry && !isWritable) {
      return (
        <LogDeletionSheet
          title={t("log.deleteEntry")}
          onConfirm={() => log.deleteEntry(entry.id)}
          onClose={closeSheet}
        />
      );
    }
    return (
      <LogEntrySheet {...shownDraft} log={log} guideChildren={guideChildren} onClose={closeSheet} />
    );
  }

  return (
    <Screen footer={isHelper && isWritable && <LogKeypad {...quickEntries.keypadProps} />}>
      <Header
        title={child ? t("log.childTitle", { name: child.name }) : t("log.title")}
        subtitle={t(isHelper && isWritable ? "log.seenLive" : "guide.sharedWith", { name })}
        onBack={onBack}
      >
        {isWritable && (
          <IconButton
            variant="primary"
            icon="add"
            label={t("log.add")}
            onPress={quickEntries.openBlankDraft}
          />
        )}
      </Header>
      <OfflineNotice />
      <WeekStrip
        date={date}
        firstDate={parseBangkokTime(hire.startedAt).toISODate()}
        lastDate={lastDate}
        hasEntries={(day) => filterDayEntries(childEntries, day, now).length > 0}
        onChange={(day) => onSelectDate(day === lastDate ? undefined : day)}
      />
      {guideChildren.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.childBar}
          contentContainerStyle={styles.chips}
        >
          <ChildChips guideChildren={guideChildren} value={childId} onChange={setSelectedChildId} />
        </ScrollView>
      )}
      <DayTotals date={date} totals={computeDayTotals(dayEntries, date, now)} />
      <Column isFlexible style={styles.day}>
        {renderDay()}
      </Column>
      {draft && renderSheet(draft)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  childBar: { ...contentColumn, flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  day: { overflow: "hidden" },
});
