import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import {
  refreshReports,
  useGetQueueStatsQuery,
  useListReportQueueInfiniteQuery,
} from "../../api/moderation";
import type { Schemas } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import { formatTimeAgo } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import type { ScreenProps } from "../../navigation/types";
import { useAppDispatch } from "../../store/hooks";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { QueueRow } from "../reviews/QueueRow";
import { QUEUE_POLLING_INTERVAL_MS } from "./useOpenReportCount";

export function ReportQueueScreen({ navigation }: ScreenProps<"ReportQueue">) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useListReportQueueInfiniteQuery(undefined, {
    pollingInterval: QUEUE_POLLING_INTERVAL_MS,
  });
  const oldestAt = useGetQueueStatsQuery().data?.reports.oldestAt;
  const invalidateReports = useCallback(() => void dispatch(refreshReports()), [dispatch]);
  useFocusEffect(invalidateReports);

  function refreshQueue() {
    invalidateReports();
    return query.refetch();
  }

  return (
    <Screen>
      <Header
        title={t("tabs.Reports")}
        subtitle={
          oldestAt ? t("moderation.oldest", { timeAgo: formatTimeAgo(t, oldestAt) }) : undefined
        }
      />
      <OfflineNotice />
      <PagedList
        query={{ ...query, refetch: refreshQueue }}
        layout="grouped"
        getKey={({ target }) => target.id}
        renderItem={(entry) => (
          <ReportedUserRow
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

function ReportedUserRow({
  entry,
  onPress,
}: {
  entry: Schemas["ReportQueueEntry"];
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const facts = [
    t(`roles.${entry.target.role}`),
    t("moderation.reportCount", { count: entry.reportCount }),
    formatTimeAgo(t, entry.oldestAt),
  ];
  return (
    <QueueRow
      user={entry.target}
      name={getUserName(t, entry.target)}
      badge={
        entry.targetStatus === "suspended" ? (
          <Badge tone="danger" icon="pause-circle" label={t("moderation.suspended")} />
        ) : (
          entry.isUrgent && (
            <Badge tone="danger" icon="alert-circle" label={t("moderation.urgent")} />
          )
        )
      }
      description={entry.reasons.map((reason) => t(`safety.reasons.${reason}`)).join(" · ")}
      footnote={facts.join(" · ")}
      onPress={onPress}
    />
  );
}
