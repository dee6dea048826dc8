import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useListReviewQueueInfiniteQuery } from "../../api/reviews";
import type { Schemas } from "../../api/types";
import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Header } from "../../components/Header";
import { Icon } from "../../components/Icon";
import { Screen } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import { Text } from "../../components/Text";
import { getDistrictName } from "../../domain/districts";
import { formatTimeAgo } from "../../i18n/dates";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { useRefetchOnFocus } from "../common/useRefetchOnFocus";

export function ReviewQueueScreen() {
  const { t } = useTranslation();
  const query = useListReviewQueueInfiniteQuery();
  useRefetchOnFocus(query);
  const totals = query.data?.pages[0];
  const subtitle = totals?.oldestSubmittedAt
    ? t("reviewQueue.summary", {
        total: totals.pendingCount,
        timeAgo: formatTimeAgo(t, totals.oldestSubmittedAt),
      })
    : undefined;

  return (
    <Screen>
      <Header title={t("tabs.Reviews")} subtitle={subtitle} />
      <OfflineNotice />
      <PagedList
        query={query}
        getKey={(item) => item.helperId}
        renderItem={(item) => <QueueCard item={item} />}
        empty={
          <StateView
            icon="checkmark-done"
            tone="success"
            title={t("reviewQueue.emptyTitle")}
            message={t("reviewQueue.emptyMessage")}
            action={{ label: t("reviewQueue.refresh"), icon: "refresh", onPress: query.refetch }}
          />
        }
      />
    </Screen>
  );
}

function QueueCard({ item }: { item: Schemas["ReviewQueueItem"] }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate("ReviewDetail", { helperId: item.helperId })}>
      <Row gap="md">
        <Avatar user={item} size={64} />
        <Column gap="xs" isFlexible>
          <Text variant="h3">{item.displayName}</Text>
          <Text variant="caption" color="textMuted">
            {t(`roleTypes.${item.roleType}`)} · {getDistrictName(item.district, i18n.language)}
          </Text>
          <Row gap="xs" isWrapping>
            <Badge tone="warning" icon="time" label={formatTimeAgo(t, item.submittedAt)} />
            {item.submissionNumber > 1 && (
              <Badge tone="neutral" icon="refresh" label={t("reviewQueue.resubmitted")} />
            )}
          </Row>
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Card>
  );
}
