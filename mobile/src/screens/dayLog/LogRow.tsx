import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { parseBangkokTime } from "../../domain/dates";
import type { LogEntry } from "../../domain/dayLogs";
import { formatDateTime, formatTime } from "../../i18n/dates";
import { formatLogEntry } from "../../i18n/dayLogs";
import { spacing, touchTargets } from "../../theme/spacing";
import { LOG_STYLES } from "./logStyles";

const TIME_WIDTH = 42;
const TILE_SIZE = 34;

interface Props {
  entry: LogEntry;
  /** The day on screen. A nap may begin before it or end after it. */
  date: string;
  now: string;
  /** Short facts for the second line, such as the child's name. */
  captions: string[];
  isQueued: boolean;
  onEdit?: () => void;
  /** The note, the photo and the actions. */
  children: ReactNode;
}

export function LogRow({ entry, date, now, captions, isQueued, onEdit, children }: Props) {
  const { t } = useTranslation();
  const { occurredAt, endedAt } = entry;
  const title = formatLogEntry(t, entry, now);
  const isOnDay = (time: string) => parseBangkokTime(time).toISODate() === date;
  const formatNapTime = (time: string) =>
    isOnDay(time) ? formatTime(time) : formatDateTime(t, time);
  const caption = [
    ...captions,
    !isOnDay(occurredAt) && t("log.since", { time: formatNapTime(occurredAt) }),
    endedAt && t("log.until", { time: formatNapTime(endedAt) }),
  ]
    .filter(Boolean)
    .join(" · ");

  const summary = (
    <Row testID="log-row" style={styles.summary}>
      <Text variant="caption" color="textMuted" align="right" style={styles.time}>
        {formatTime(isOnDay(occurredAt) ? occurredAt : date)}
      </Text>
      <IconTile {...LOG_STYLES[entry.kind]} size={TILE_SIZE} />
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {caption !== "" && (
          <Text variant="footnote" color="textMuted">
            {caption}
          </Text>
        )}
      </Column>
      {isQueued && (
        <Column accessible role="img" aria-label={t("log.notSentYet")}>
          <Icon name="time-outline" size={18} color="textMuted" />
        </Column>
      )}
      {onEdit && <Icon name="chevron-forward" size={16} color="textFaint" />}
    </Row>
  );

  return (
    <Column>
      {onEdit ? <Touchable onPress={onEdit}>{summary}</Touchable> : summary}
      <Column gap="sm" style={styles.content}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: touchTargets.min },
  time: { minWidth: TIME_WIDTH },
  content: { alignItems: "flex-start", paddingLeft: TIME_WIDTH + TILE_SIZE + 2 * spacing.sm },
});
