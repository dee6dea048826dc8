import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, ScrollView, StyleSheet } from "react-native";

import { useDeleteLogPhotoMutation } from "../../api/dayLogs";
import { Chip } from "../../components/Chip";
import { Notice } from "../../components/Notice";
import { StateView } from "../../components/StateView";
import { usePullToRefresh } from "../../components/usePullToRefresh";
import { isRunningNap, type LogEntry } from "../../domain/dayLogs";
import type { GuideEntry } from "../../domain/guides";
import { hasWritableTasks, type Hire } from "../../domain/hires";
import { getUserName } from "../../i18n/labels";
import { useMe } from "../../store/hooks";
import { contentColumn, spacing } from "../../theme/spacing";
import { useIsCompact } from "../../theme/useIsCompact";
import { PhotoViewerHost } from "../common/PhotoViewer";
import { FailedWriteNotice } from "./FailedWriteNotice";
import { LogDeletionSheet } from "./LogDeletionSheet";
import { LogNote } from "./LogNote";
import { LogPhoto } from "./LogPhoto";
import { LogRow } from "./LogRow";
import type { DayLog } from "./useDayLog";

interface Props {
  hire: Hire;
  log: DayLog;
  dayEntries: LogEntry[];
  guideChildren: GuideEntry[];
  date: string;
  now: string;
  onEdit: (entry: LogEntry) => void;
  onEndNap: (nap: LogEntry) => void;
}

/** One day's entries. It scrolls to the end when an entry is added there. */
export function LogTimeline({
  hire,
  log,
  dayEntries,
  guideChildren,
  date,
  now,
  onEdit,
  onEndNap,
}: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const isCompact = useIsCompact();
  const scrollView = useRef<ScrollView>(null);
  const shownLastId = useRef<string>(undefined);
  const refreshProps = usePullToRefresh(log.query.refetch);
  const [photoEntryId, setPhotoEntryId] = useState<string | null>(null);
  const [deletePhoto] = useDeleteLogPhotoMutation();
  const isWritable = hasWritableTasks(hire);
  const name = getUserName(t, hire.otherUser);

  function scrollToNewEntry() {
    const lastId = dayEntries.at(-1)?.id;
    if (lastId !== shownLastId.current) {
      scrollView.current?.scrollToEnd({ animated: shownLastId.current !== undefined });
    }
    shownLastId.current = lastId;
  }

  function listCaptions({ childId, authorId }: LogEntry): string[] {
    const child = guideChildren.find(({ id }) => id === childId);
    const isByFamily = (authorId === me.id) === (me.role === "family");
    const author = authorId === me.id ? t("log.addedByYou") : t("log.addedBy", { name });
    return [
      ...(child && guideChildren.length > 1 ? [child.name] : []),
      ...(isByFamily ? [author] : []),
    ];
  }

  function renderEntry(entry: LogEntry) {
    const isOwn = entry.authorId === me.id;
    const writes = log.listWrites(entry.id);
    return (
      <LogRow
        key={entry.id}
        entry={entry}
        date={date}
        now={now}
        captions={listCaptions(entry)}
        isQueued={writes.length > 0}
        onEdit={isOwn ? () => onEdit(entry) : undefined}
      >
        <LogNote entry={entry} />
        <LogPhoto
          entry={entry}
          writes={writes}
          onDelete={isOwn || me.role === "family" ? () => setPhotoEntryId(entry.id) : undefined}
        />
        {isOwn && isWritable && isRunningNap(entry, now) && (
          <Chip
            label={t("log.wokeUp")}
            icon="sunny"
            iconTone="orange"
            onPress={() => onEndNap(entry)}
          />
        )}
      </LogRow>
    );
  }

  const emptyMessage =
    me.role === "helper" ? t("log.empty.helper") : t("log.empty.family", { name });
  return (
    <PhotoViewerHost>
      <ScrollView
        ref={scrollView}
        refreshControl={<RefreshControl {...refreshProps} />}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
        onContentSizeChange={scrollToNewEntry}
      >
        {dayEntries.length === 0 && (
          <StateView
            icon="sunny"
            tone="orange"
            title={t("log.empty.title")}
            message={isWritable ? emptyMessage : undefined}
          />
        )}
        {dayEntries.map(renderEntry)}
        {log.writes.map(
          (write) => write.errorCode !== null && <FailedWriteNotice key={write.id} write={write} />,
        )}
        {!isWritable && (
          <Notice tone="neutral" icon="lock-closed-outline" message={t("log.readOnly")} />
        )}
      </ScrollView>
      {photoEntryId !== null && (
        <LogDeletionSheet
          title={t("log.deletePhoto")}
          onConfirm={() => deletePhoto({ hireId: hire.id, entryId: photoEntryId }).unwrap()}
          onClose={() => setPhotoEntryId(null)}
        />
      )}
    </PhotoViewerHost>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  compactContent: { gap: spacing.xs / 2, paddingVertical: spacing.xs },
});
