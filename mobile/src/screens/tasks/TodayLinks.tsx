import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Avatar } from "../../components/Avatar";
import { ListGroup, ListRow } from "../../components/List";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import type { Hire } from "../../domain/hires";
import { isOpen, type Occurrence } from "../../domain/taskOccurrences";
import { getUserName } from "../../i18n/labels";
import { spacing, touchTargets } from "../../theme/spacing";
import { useTaskLists } from "./useTaskLists";

/** Counts the missed occurrences that have no reason yet or, if there is none, those that have. */
export function MissedTasksLink({
  occurrences,
  onPress,
}: {
  occurrences: Occurrence[];
  onPress: () => void;
}) {
  const { t } = useTranslation();
  if (occurrences.length === 0) return null;
  const unansweredCount = occurrences.filter(({ completion }) => !completion?.skipReason).length;
  return (
    <Touchable style={styles.missedLink} onPress={onPress}>
      <Text variant="captionStrong" color="textMuted" style={styles.missedCount}>
        {unansweredCount > 0
          ? t("tasks.missed.count", { total: unansweredCount })
          : t("tasks.missed.skippedCount", { total: occurrences.length })}
      </Text>
      <Text variant="captionStrong" color="primary">
        {t("tasks.missed.review")}
      </Text>
    </Touchable>
  );
}

interface OtherHireProps {
  hire: Hire;
  today: string;
  onPress: () => void;
}

/** Leads to another hire while it has open tasks today. */
export function OtherHireLink({ hire, today, onPress }: OtherHireProps) {
  const { t } = useTranslation();
  const total = useTaskLists(hire.id, today).lists?.today.filter(isOpen).length ?? 0;
  if (total === 0) return null;
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar user={hire.otherUser} size={40} />}
        label={getUserName(t, hire.otherUser)}
        description={t("tasks.openToday", { total })}
        onPress={onPress}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  missedLink: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: touchTargets.min,
  },
  missedCount: { flex: 1 },
});
