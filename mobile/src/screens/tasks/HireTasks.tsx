import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { SectionHeading } from "../../components/List";
import { ErrorNotice } from "../../components/Notice";
import { OverflowShadow, useScrollOverflow } from "../../components/OverflowShadow";
import { SegmentedControl } from "../../components/SegmentedControl";
import { SheetHost } from "../../components/Sheet";
import { Column } from "../../components/Stack";
import { usePullToRefresh } from "../../components/usePullToRefresh";
import { parseBangkokTime } from "../../domain/dates";
import { hasWritableTasks, type Hire } from "../../domain/hires";
import {
  createTick,
  findDayOffReason,
  isDone,
  listTodayOccurrences,
  type Occurrence,
  type Task,
  type TaskSummary,
} from "../../domain/taskOccurrences";
import { contentColumn, spacing } from "../../theme/spacing";
import { useIsCompact } from "../../theme/useIsCompact";
import { useCurrentMinute } from "../common/useCurrentMinute";
import { OfflineNotice } from "../common/OfflineNotice";
import { QueryView } from "../common/QueryView";
import { ResumeListingNotice } from "../hires/ResumeListingNotice";
import { useReadScreenNotifications } from "../notifications/useReadScreenNotifications";
import { AddTaskSheet } from "./AddTaskSheet";
import { formatDayHeading, formatDayOffReason, formatHireSubtitle } from "./dayLabels";
import { DayOffLine, DayProgress } from "./DayProgress";
import { EmptyTaskList } from "./EmptyTaskList";
import { HireHeader } from "./HireHeader";
import { HireShortcuts } from "./HireShortcuts";
import { NewHirePrompts } from "./NewHirePrompts";
import { RoutineSheet } from "./RoutineSheet";
import { TaskDetailSheet } from "./TaskDetailSheet";
import { TaskNotices } from "./TaskNotices";
import { TaskRow, TaskRowsSkeleton } from "./TaskRow";
import { TodayFooter } from "./TodayFooter";
import { UntickSheet } from "./UntickSheet";
import { useEarlierOccurrences } from "./useEarlierOccurrences";
import { useQueueTick } from "./useQueueTick";
import { TASK_VIEWS, type TaskView, useTaskLists } from "./useTaskLists";

interface Props {
  hire: Hire;
  hires: Hire[];
  onSelectHire: (hireId: string) => void;
  onRefresh: () => unknown;
}

/** One hire's header, its shortcuts and its Today, Upcoming and Done lists. */
export function HireTasks({ hire, hires, onSelectHire, onRefresh }: Props) {
  const { t } = useTranslation();
  const queueTick = useQueueTick(hire.id);
  const now = useCurrentMinute();
  const today = parseBangkokTime(now).toISODate();
  const { query, lists } = useTaskLists(hire.id, today);
  const earlier = useEarlierOccurrences(hire, lists?.fromDate);
  const refreshProps = usePullToRefresh(() => Promise.all([query.refetch(), onRefresh()]));
  const [selectedView, setSelectedView] = useState<TaskView>(
    hire.status === "ended" ? "done" : "today",
  );
  const [openSheet, setOpenSheet] = useState<"add" | "routine" | null>(null);
  const [openedTask, setOpenedTask] = useState<TaskSummary | null>(null);
  const [occurrenceToUntick, setOccurrenceToUntick] = useState<Occurrence | null>(null);
  const isCompact = useIsCompact();
  const { hasOverflow, scrollProps } = useScrollOverflow();
  useReadScreenNotifications("Tasks", hire.id);

  const views = TASK_VIEWS.filter((value) => value !== "upcoming" || hire.status === "active");
  const view = views.includes(selectedView) ? selectedView : "done";
  const isWritable = hasWritableTasks(hire);
  const recentOccurrences = lists?.[view] ?? [];
  const occurrences =
    view === "done" ? [...recentOccurrences, ...earlier.occurrences] : recentOccurrences;
  const dayOffReason = lists && findDayOffReason(lists.calendar, today);
  const isDayOffShown = view === "today" && dayOffReason !== undefined;
  const closeSheet = () => setOpenSheet(null);

  function showAddedTasks(tasks: Task[]) {
    closeSheet();
    const isDueToday = listTodayOccurrences(tasks, today, lists?.calendar).length > 0;
    setSelectedView(isDueToday ? "today" : "upcoming");
  }

  function invertTick(occurrence: Occurrence) {
    queueTick(createTick(occurrence, new Date().toISOString()));
  }

  /** An earlier day's tick leaves the list when it is undone, so that asks first. */
  function toggleOccurrence(occurrence: Occurrence) {
    const isEarlierTick = view === "done" && isDone(occurrence) && occurrence.date < today;
    if (isEarlierTick) setOccurrenceToUntick(occurrence);
    else invertTick(occurrence);
  }

  function renderOccurrence({ item, index }: { item: Occurrence; index: number }) {
    const startsDay = view !== "today" && item.date !== occurrences[index - 1]?.date;
    const endsDay = view !== "today" && item.date !== occurrences[index + 1]?.date;
    // A recurring task is ticked on its own day; a one-time task may be done early.
    const isEarly = view === "upcoming" && item.task.recurrence !== "once";
    const isRecent = index < recentOccurrences.length;
    return (
      <Column gap="sm" style={endsDay && styles.groupEnd}>
        {startsDay && (
          <SectionHeading>
            {formatDayHeading(
              t,
              hire,
              item.date,
              view === "upcoming" ? lists?.calendar : undefined,
            )}
          </SectionHeading>
        )}
        <TaskRow
          occurrence={item}
          hire={hire}
          now={now}
          isTickable={isWritable && isRecent && !isEarly}
          isFirst={index === 0 || startsDay}
          isLast={index === occurrences.length - 1 || endsDay}
          onToggle={() => toggleOccurrence(item)}
          onOpen={() => setOpenedTask(item.task)}
        />
      </Column>
    );
  }

  // The prompts follow the list once it has tasks, so that they hide none.
  const prompts = (
    <>
      <NewHirePrompts hire={hire} />
      <ResumeListingNotice hire={hire} />
    </>
  );
  const header = (
    <Column gap={isCompact ? "sm" : "md"} style={styles.header}>
      <HireShortcuts hire={hire} />
      <TaskNotices hire={hire} />
      {lists?.tasks.length === 0 && prompts}
      {lists && (
        <SegmentedControl
          options={views.map((value) => ({ value, label: t(`tasks.views.${value}`) }))}
          value={view}
          onChange={setSelectedView}
        />
      )}
      {isDayOffShown && (
        <DayOffLine
          message={t("tasks.nothingDue", { reason: formatDayOffReason(t, hire, dayOffReason) })}
        />
      )}
      {view === "today" && !dayOffReason && occurrences.length > 0 && (
        <DayProgress today={today} occurrences={occurrences} />
      )}
    </Column>
  );
  const emptyState = (
    <QueryView query={query} skeleton={<TaskRowsSkeleton />}>
      {() => (
        <EmptyTaskList
          view={view}
          hasHint={isWritable && !isDayOffShown}
          onAddSeveral={
            isWritable && lists?.tasks.length === 0 ? () => setOpenSheet("routine") : undefined
          }
        />
      )}
    </QueryView>
  );
  const earlierControls = (
    <Column gap="sm">
      <ErrorNotice error={earlier.error} />
      <Button
        variant="ghost"
        label={t("tasks.showEarlier")}
        isLoading={earlier.isLoading}
        onPress={earlier.loadMore}
      />
    </Column>
  );
  const footer = (
    <Column gap="sm" style={styles.footer}>
      {view === "done" && earlier.hasMore && earlierControls}
      {view === "today" && lists && (
        <TodayFooter hire={hire} today={today} missedOccurrences={lists.missed} />
      )}
      {lists && lists.tasks.length > 0 && prompts}
    </Column>
  );

  return (
    <SheetHost>
      <View style={styles.container}>
        <HireHeader
          hire={hire}
          hires={hires}
          today={today}
          subtitle={formatHireSubtitle(t, hire, lists !== undefined && !dayOffReason)}
          onSelectHire={onSelectHire}
        >
          {isWritable && lists && (
            <IconButton
              variant="primary"
              icon="add"
              label={t("tasks.add")}
              onPress={() => setOpenSheet("add")}
            />
          )}
        </HireHeader>
        <OfflineNotice message={t("tasks.offline")} />
        <FlatList
          {...refreshProps}
          {...scrollProps}
          data={occurrences}
          keyExtractor={({ task, date }) => `${task.id}:${date}`}
          renderItem={renderOccurrence}
          contentContainerStyle={styles.content}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
          ListFooterComponent={footer}
        />
        {hasOverflow && <OverflowShadow />}
        {openSheet === "add" && (
          <AddTaskSheet
            hire={hire}
            onAdded={(task) => showAddedTasks([task])}
            onAddSeveral={() => setOpenSheet("routine")}
            onClose={closeSheet}
          />
        )}
        {openSheet === "routine" && lists && (
          <RoutineSheet
            hire={hire}
            tasks={lists.tasks}
            onAdded={showAddedTasks}
            onClose={closeSheet}
          />
        )}
        {occurrenceToUntick && (
          <UntickSheet
            occurrence={occurrenceToUntick}
            onConfirm={() => invertTick(occurrenceToUntick)}
            onClose={() => setOccurrenceToUntick(null)}
          />
        )}
        {openedTask && (
          <TaskDetailSheet
            task={lists?.tasks.find(({ id }) => id === openedTask.id) ?? openedTask}
            hire={hire}
            onClose={() => setOpenedTask(null)}
          />
        )}
      </View>
    </SheetHost>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { paddingBottom: spacing.sm },
  groupEnd: { paddingBottom: spacing.lg },
  footer: { paddingTop: spacing.sm },
});
