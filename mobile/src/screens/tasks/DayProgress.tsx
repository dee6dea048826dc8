import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../components/Icon";
import { SectionHeading } from "../../components/List";
import { ProgressBar } from "../../components/ProgressBar";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { isDone, type Occurrence } from "../../domain/taskOccurrences";
import { formatWeekdayDate } from "../../i18n/dates";

export function DayProgress({ today, occurrences }: { today: string; occurrences: Occurrence[] }) {
  const { t } = useTranslation();
  const counts = { done: occurrences.filter(isDone).length, total: occurrences.length };
  const isAllDone = counts.done === counts.total;
  const label = isAllDone ? t("tasks.allDone") : t("tasks.progress", counts);
  return (
    <Row isWrapping style={styles.row}>
      <SectionHeading>{formatWeekdayDate(t, today)}</SectionHeading>
      <View style={styles.bar}>
        <ProgressBar tone="success" label={label} fraction={counts.done / counts.total} />
      </View>
      <Text variant="captionStrong" color={isAllDone ? "success" : "textMuted"}>
        {label}
      </Text>
    </Row>
  );
}

/** Replaces `DayProgress` on a day off. */
export function DayOffLine({ message }: { message: string }) {
  return (
    <Row>
      <Icon name="sunny-outline" size={18} color="textMuted" />
      <Text variant="captionStrong" color="textMuted">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 }, bar: { flexGrow: 1, minWidth: 24 } });
