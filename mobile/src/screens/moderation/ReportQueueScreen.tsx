import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { refreshReports, useListReportQueueInfiniteQuery } from "../../api/moderation";
import type { Schemas } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { Row } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import { formatTimeAgo } from "../../i18n/dates";
import type { ScreenProps } from "../../navigation/types";
import { useAppDispatch } from "../../store/hooks";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { REASON_ICONS } from "../safety/reasonIcons";
import { QueueSummary } from "./QueueSummary";
import { QUEUE_POLLING_INTERVAL_MS } from "./useOpenReportCount";
import { UserCard } from "./UserCard";

export function ReportQueueScreen({ navigation }: ScreenProps<"ReportQueue">) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useListReportQueueInfiniteQuery(undefined, {
    pollingInterval: QUEUE_POLLING_INTERVAL_MS,
  });
  const invalidateReports = useCallback(() => void dispatch(refreshReports()), [dispatch]);
  useFocusEffect(invalidateReports);

  function refreshQueue() {
    invalidateReports();
    return query.refetch();
  }

  return (
    <Screen>
      <Header title={t("tabs.Reports")} />
      <OfflineNotice />
      <PagedList
        query={{ ...query, refetch: refreshQueue }}
        header={<QueueSummary />}
        getKey={({ target }) => target.id}
        renderItem={(entry) => (
          <QueueEntryCard
            entry={entry}
            onPress={() => navigation.navigate("ReportDetail", { userId: entry.target.id })}
          />
        )}
        empty={
          <StateView
            icon="checkmark-done"
            tone="success"
            title={t("moderation.emptyTitle")}
            message={t("moderation.emptyMessage")}
            action={{ label: t("moderation.refresh"), icon: "refresh", onPress: refreshQueue }}
          />
        }
      />
    </Screen>
  );
}

function QueueEntryCard({
  entry,
  onPress,
}: {
  entry: Schemas["ReportQueueEntry"];
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const facts = [
    t("moderation.reportCount", { count: entry.reportCount }),
    t("moderation.reporterCount", { count: entry.reporterCount }),
    formatTimeAgo(t, entry.oldestAt),
  ];
  return (
    <UserCard
      user={entry.target}
      status={entry.targetStatus}
      description={facts.join(" · ")}
      isUrgent={entry.isUrgent}
      onPress={onPress}
    >
      <Row isWrapping>
        {entry.reasons.map((reason) => (
          <Badge
            key={reason}
            tone="warning"
            icon={REASON_ICONS[reason]}
            label={t(`safety.reasons.${reason}`)}
          />
        ))}
      </Row>
    </UserCard>
  );
}
