import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useGetQueueStatsQuery } from "../../api/moderation";
import type { Schemas } from "../../api/types";
import { Card } from "../../components/Card";
import { SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatTimeAgo } from "../../i18n/dates";

/** The length of each admin queue, and the age of its oldest entry. */
export function QueueSummary() {
  const { t } = useTranslation();
  const { data } = useGetQueueStatsQuery();
  return (
    <Row gap="md" style={styles.row}>
      <QueueTile label={t("moderation.reportedUsers")} stat={data?.reports} />
      <QueueTile label={t("moderation.waitingProfiles")} stat={data?.reviews} />
    </Row>
  );
}

function QueueTile({ label, stat }: { label: string; stat?: Schemas["QueueStat"] }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.tile}>
      <Text variant="captionStrong">{label}</Text>
      {stat ? (
        <Column>
          <Text variant="display" color="primary">
            {stat.count}
          </Text>
          <Text variant="footnote" color="textMuted">
            {stat.oldestAt
              ? t("moderation.oldest", { timeAgo: formatTimeAgo(t, stat.oldestAt) })
              : t("moderation.noneWaiting")}
          </Text>
        </Column>
      ) : (
        <SkeletonBlock width="60%" height={54} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  tile: { flex: 1, gap: 0, justifyContent: "space-between" },
});
